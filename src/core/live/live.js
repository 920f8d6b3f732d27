// Stays connected to the server's events from the moment the app is first seen. Listeners hear
// 'ready' at each new contact, and must then assume that they have missed something.

import { SECOND_MS } from '@khizana/common/time.js'

import { watchConnection } from '#core/connection/watch-connection.js'
import { reportUnexpected } from '#core/report-unexpected.js'

import { openEventSocket } from './socket.js'

const FIRST_RETRY_MS = SECOND_MS
const LONGEST_RETRY_MS = 30 * SECOND_MS

export function createLive ({ api, device, store, token }) {
  const listeners = new Set()
  const report = reportUnexpected(device)
  let subscriptions = []
  let socket = null
  let wanted = false
  let failures = 0
  let cancelRetry = null

  function subscribe (listener) {
    listeners.add(listener)

    return () => listeners.delete(listener)
  }

  async function announce (event) {
    const tell = async (listener) => listener(event)

    await Promise.all([...listeners].map((listener) => tell(listener).catch(report)))
  }

  function onEvent (event) {
    failures = 0
    announce(event)
  }

  function onLost () {
    socket = null

    // The server closes the socket of a device that was signed out, and any call finds that out.
    api.session.me().catch(report)

    // The random part keeps phones from all coming back at the same moment after an outage.
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures)
    failures += 1
    cancelRetry = device.clock.after(longest * (1 + Math.random()) / 2, connect)
  }

  function connect () {
    cancelRetry?.()
    if (socket || !wanted || !store.getState().connection.online) return

    socket = openEventSocket({ device, token, onEvent, onLost })
  }

  function disconnect () {
    cancelRetry?.()
    socket?.close()
    socket = null
  }

  function onAppState (state) {
    if (state !== 'active') return

    wanted = true
    connect()
  }

  // A socket does not survive a change of network.
  function onNetwork () {
    disconnect()
    connect()
  }

  function start () {
    subscriptions = [device.appState.subscribe(onAppState), watchConnection(store, onNetwork)]
    onAppState(device.appState.current())
  }

  function stop () {
    for (const unsubscribe of subscriptions) unsubscribe()
    wanted = false
    disconnect()
  }

  // A background run is too short for a socket, but it is a contact all the same.
  const catchUp = () => announce({ kind: 'ready' })

  return { start, stop, subscribe, catchUp }
}
