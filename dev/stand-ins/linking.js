// Stands in for src/device/linking.js.

import { createKeptEvents } from '#device/kept-events.js'

import { createChannel } from './channel.js'

export function createLinkingStandIn () {
  const arrivals = createChannel()
  const opened = []

  function open (run) {
    const links = createKeptEvents()
    run.listen(arrivals, links.emit)

    return {
      subscribe: links.subscribe,
      ...run.nativeCalls({
        initialUrl: () => run.launch.url ?? null,
        open (url) { opened.push(url) },
        openSettings () { opened.push('settings') }
      })
    }
  }

  return { open, controls: { opened, arrive: arrivals.emit } }
}
