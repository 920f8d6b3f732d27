// One run of the app, from launch until it is killed. JavaScript cannot stop code that is under
// way, so a killed run is starved: its calls never settle and its listeners hear nothing more.

import { createChannel } from './channel.js'

export function forever () {
  return new Promise(() => {})
}

export function startAppRun (launch = {}) {
  const ending = createChannel()
  let alive = true

  function whileAlive (call) {
    return async (...input) => {
      if (!alive) return forever()

      try {
        return await call(...input)
      } finally {
        if (!alive) await forever()
      }
    }
  }

  return {
    launch,
    isAlive: () => alive,
    onEnd: ending.subscribe,

    /** Makes each function asynchronous, as a native call is, and dead once the run has ended. */
    nativeCalls (calls) {
      return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, whileAlive(call)]))
    },

    listen (channel, listener) {
      return channel.subscribe((event) => {
        if (alive) listener(event)
      })
    },

    end () {
      alive = false
      ending.emit()
    }
  }
}
