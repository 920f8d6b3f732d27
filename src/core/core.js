// Everything that the app does, with no screen. The root view and the background task share one.

import { createApi } from './api/api.js'
import { networkChanged } from './connection/slice.js'
import { createSession } from './session/session.js'
import { signedOut } from './session/slice.js'
import { createStore } from './store.js'

export function createCore ({ device }) {
  const store = createStore()
  const api = createApi({ device })
  const session = createSession({ device, store, api })
  let starting = null
  let stopWatchingNetwork = null

  async function start () {
    stopWatchingNetwork = device.network.subscribe((network) => store.dispatch(networkChanged(network)))

    try {
      store.dispatch(networkChanged(await device.network.current()))
      await session.restore().catch(restoreOnceSeen)
    } catch (error) {
      // A keychain that cannot be read must not leave the app on its launch screen.
      device.crashReports.record(error)
      store.dispatch(signedOut())
    }
  }

  // A locked phone may refuse its keychain to an app that the system started. Sign-in would then
  // meet whoever opens the app, and signing in again would erase their offline files.
  async function restoreOnceSeen () {
    await whenActive(device.appState)
    await session.restore()
  }

  function startOnce () {
    starting ??= start()

    return starting
  }

  async function stop () {
    stopWatchingNetwork?.()
    await session.stop()
  }

  return { device, store, api, session, account: session.account, start: startOnce, stop }
}

function whenActive (appState) {
  if (appState.current() === 'active') return

  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((state) => {
      if (state !== 'active') return

      unsubscribe()
      resolve()
    })
  })
}
