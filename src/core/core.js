// Everything that the app does, with no screen. The root view and the background task share one.

import { createApi } from './api/api.js'
import { networkChanged } from './connection/slice.js'
import { createSession } from './session/session.js'
import { signedOut } from './session/slice.js'
import { createStore } from './store.js'
import { whenActive } from './when-active.js'

export function createCore ({ device }) {
  const store = createStore()
  const session = createSession({ device, store, api: createApi({ device }) })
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

  // A locked phone may refuse its keychain to an app started in the background, so it is read again
  // once the app is opened. Giving up would show Sign-in, and a new sign-in erases offline files.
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

  return { device, store, session, account: session.account, start: startOnce, stop }
}
