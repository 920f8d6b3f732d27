// A fake PushService that emits events on demand. It is never slow and never refuses.

import { createChannel } from './channel.js'

export function createFakePush () {
  const messages = createChannel()

  return {
    service: { register: async () => 'fake-push-token', onMessage: messages.subscribe },
    emit: messages.emit
  }
}
