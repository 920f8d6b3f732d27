// The app's real core on a stand-in phone, with no screens. It loads under Node and under Jest.

import { randomUUID } from 'node:crypto'

import WebSocket from 'ws'

import { createCore } from '#core/core.js'
import { runInBackground } from '#core/run-in-background.js'
import { createStandInDevice } from '#dev/stand-ins/device.js'

/** `server` is a test server or a server process. The other options go to the stand-in device. */
export async function startPhone ({ server, platform = 'android', ...options }) {
  const { device, controls } = createStandInDevice({ platform, serverUrl: server.url, WebSocket, ...options })

  async function launch (launched) {
    const core = createCore({ device: launched })
    launched.background.onWake(() => runInBackground(core))
    phone.core = core
    phone.device = launched

    await core.start()
  }

  async function signIn (email = `${randomUUID()}@example.com`) {
    const { requestId } = await phone.core.session.requestCode(email)
    await phone.core.session.signIn({ requestId, code: await server.codeFor(email) })
    phone.email = email

    return phone.state().session.user
  }

  async function stop () {
    await phone.core.stop()
    controls.kill()
  }

  // React Query's timers are not the stand-in's, so they would outlive the killed app.
  function relaunch (launched) {
    phone.account()?.queryClient.clear()

    return launch(launched)
  }

  const phone = {
    controls,
    account: () => phone.core.account(),
    state: () => phone.core.store.getState(),
    restart: (how) => relaunch(controls.restart(how)),
    reinstall: () => relaunch(controls.reinstall()),
    signIn,
    stop
  }

  await launch(device)

  return phone
}
