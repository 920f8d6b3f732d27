// Runs index.js under Jest as a phone would, against a real server.

import { AppRegistry, AppState, Linking } from 'react-native'

import { startServerProcess } from '#test/support/server-process.js'

import settings from '../../../app.json'
import { mockNativeModules } from './native-modules.js'

/** Call it once, at the top of a test file. `server` is filled in before the first test. */
export function phoneForThisFile ({ appState }) {
  const native = mockNativeModules()
  const server = {}
  let core = null

  AppState.currentState = appState
  Linking.getInitialURL.mockResolvedValue(null)

  // With a cold cache these take long to compile, which must not count against a test's time.
  require('#device/device.js')
  require('#views/root.jsx')

  beforeAll(async () => { Object.assign(server, await startServerProcess()) })
  afterAll(async () => {
    await core?.stop()
    await server.stop()
  })

  /** Gives the component that index.js registers. */
  function runEntry () {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
    settings.serverUrl = server.url
    require('../../../index.js')

    const [, provideApp] = registerComponent.mock.calls.find(([name]) => name === settings.name)
    const App = provideApp()
    core = App().props.core

    return App
  }

  return { native, server, runEntry }
}
