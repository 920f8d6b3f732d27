// The adapter that has the system wake the app.

import { setImmediate as nextTurn } from 'node:timers/promises'

import { DeviceEventEmitter, Platform } from 'react-native'

import { mockAppState } from './support/app-state.js'
import { mockNativeModules, nextCallOf } from './support/native-modules.js'

const native = mockNativeModules()
const setAppState = mockAppState()
const { createBackground } = require('#device/background.js')

// Each test launches again in the same JavaScript, and React Native warns of the repeated tasks.
jest.spyOn(console, 'warn').mockImplementation()

async function launch ({ state, task = async () => {} }) {
  setAppState(state)
  createBackground({ crashReports: { record: jest.fn() } }).onWake(task)
  await nextTurn()
}

function wakeUntilFinished () {
  const finished = nextCallOf(native.RNBackgroundFetch.finish)
  DeviceEventEmitter.emit('fetch', { taskId: 'wake', timeout: false })

  return finished
}

test('a wake of the running app runs its task, on Android as a headless one', async () => {
  const task = jest.fn(async () => {})
  await launch({ state: 'active', task })

  await wakeUntilFinished()

  expect(task).toHaveBeenCalledTimes(1)
  expect(native.HeadlessTasks.start).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }))
})

test('a task that fails still reports its finish', async () => {
  await launch({ state: 'active', task: () => Promise.reject(new Error('No server')) })

  expect(await wakeUntilFinished()).toBe('wake')
})

if (Platform.OS === 'android') {
  test('a launch with no screen does not schedule, which would end the wake that launched it', async () => {
    await launch({ state: 'background' })

    expect(native.RNBackgroundFetch.configure).not.toHaveBeenCalled()
  })

  test('wakes are scheduled once the app comes on screen', async () => {
    await launch({ state: 'background' })

    setAppState('active')
    await nextTurn()

    expect(native.RNBackgroundFetch.configure).toHaveBeenCalledTimes(1)
  })
}
