// The adapter for the phone's connection.

import { setImmediate as nextTurn } from 'node:timers/promises'

import { DeviceEventEmitter } from 'react-native'

import { mockAppState } from './support/app-state.js'
import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const setAppState = mockAppState()
const { createNetwork } = require('#device/network.js')

async function watchNetwork () {
  const listener = jest.fn()
  createNetwork().subscribe(listener)
  await nextTurn()

  return listener
}

test.each([
  { type: 'unknown', connected: true },
  { type: 'none', connected: false }
])('a connection of type $type gives connected: $connected', async ({ type, connected }) => {
  const listener = await watchNetwork()

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected: false, details: {} })

  expect(listener).toHaveBeenLastCalledWith({ connected, unmeteredWifi: false })
})

test("Wi-Fi that was marked as metered in the phone's settings is noticed on return", async () => {
  const listener = await watchNetwork()
  const metered = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } }
  native.RNCNetInfo.getCurrentState.mockResolvedValueOnce(metered)

  setAppState('active')
  await nextTurn()

  expect(listener).toHaveBeenLastCalledWith({ connected: true, unmeteredWifi: false })
})
