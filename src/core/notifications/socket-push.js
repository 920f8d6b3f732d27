// The PushService that ships. With no vendor, its messages come over our own socket, so a closed
// app hears nothing until its next contact.

import uuid from 'react-native-uuid'

export function createSocketPush ({ live }) {
  async function register () {
    return `socket:${uuid.v4()}`
  }

  function onMessage (handler) {
    return live.subscribe(async (event) => {
      if (event.kind === 'shareReceived') await handler(event)
      // A share may have arrived while there was no socket.
      if (event.kind === 'ready') await handler({ kind: 'shareReceived' })
    })
  }

  return { register, onMessage }
}
