// The foreground service that a long backup runs under.

import { setImmediate as nextTurn } from 'node:timers/promises'

import { AppRegistry, AppState, Platform } from 'react-native'

import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const service = require('#device/progress-service.js').createProgressService()

const PROGRESS = { title: 'نسخ', body: '1 من 2', done: 1, total: 2 }

const lastNotification = () => native.NotifeeApiModule.displayNotification.mock.lastCall?.[0]

afterEach(service.endProgress)

test('the service is not started from the background', async () => {
  AppState.currentState = 'background'

  await service.showProgress(PROGRESS)

  expect(lastNotification()).toBeUndefined()
})

if (Platform.OS === 'android') {
  test('progress shown by the open app runs as a foreground service', async () => {
    AppState.currentState = 'active'

    await service.showProgress(PROGRESS)

    expect(lastNotification().android).toMatchObject({ asForegroundService: true, progress: { current: 1 } })
  })

  test('the processor is kept awake for as long as the service runs', async () => {
    const { acquire, release } = native.WakeLock
    const isHeld = () => acquire.mock.calls.length > release.mock.calls.length
    AppState.currentState = 'active'
    await service.showProgress(PROGRESS)

    AppRegistry.startHeadlessTask(1, 'app.notifee.foreground-service-headless-task', {})
    await nextTurn()
    const whileRunning = isHeld()
    await service.endProgress()

    expect([whileRunning, isHeld()]).toEqual([true, false])
  })
}
