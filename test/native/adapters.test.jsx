// The adapters in src/device/, on each library's real JavaScript over mocked native modules.

import { once } from 'node:events'
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { pathToFileURL } from 'node:url'

import { render, screen } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter, Platform } from 'react-native'

import { createStandInComponents } from '#dev/stand-ins/components.jsx'
import { createStandInDevice } from '#dev/stand-ins/device.js'

import { becomeHermes } from './support/hermes-globals.js'
import { nativeError } from './support/native-files.js'
import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules({ hasFirebase: true })
becomeHermes()

const device = require('#device/device.js').createDevice({ serverUrl: 'https://khizana.test' })
const { biometrics, fileSystem, notifications, picker, transfer } = device
const { cacheDir, documentsDir } = fileSystem
const { PRESS } = require('@notifee/react-native').EventType

function shapeOf (part) {
  if (typeof part !== 'object') return typeof part

  return Object.fromEntries(Object.entries(part).map(([name, value]) => [name, shapeOf(value)]))
}

const download = (options) => transfer.download({ url: device.serverUrl, path: `${cacheDir}/file`, ...options })
const nextCallOf = (call) => new Promise((resolve) => call.mockImplementationOnce(resolve))
const lastNotification = () => native.NotifeeApiModule.displayNotification.mock.lastCall?.[0]

async function askServerThatSays (text, ask) {
  const server = createServer((request, response) => response.end(text)).listen(0, '127.0.0.1')
  await once(server, 'listening')

  return ask(`http://127.0.0.1:${server.address().port}/`).finally(() => server.close())
}

beforeEach(() => { jest.clearAllMocks() })

test('every adapter has the shape of its stand-in', () => {
  const { components } = createStandInComponents()
  const standIn = createStandInDevice({ platform: Platform.OS, serverUrl: device.serverUrl, components })

  expect(shapeOf(device)).toEqual(shapeOf(standIn.device))
})

test('a missing file measures as null', async () => {
  expect(await fileSystem.stat(`${cacheDir}/missing`)).toBeNull()
})

test('a move replaces the file in its way', async () => {
  writeFileSync(`${documentsDir}/new`, 'new')
  writeFileSync(`${documentsDir}/old`, 'old')

  await fileSystem.move({ from: `${documentsDir}/new`, to: `${documentsDir}/old` })

  expect(readFileSync(`${documentsDir}/old`, 'utf8')).toBe('new')
})

test('a download that fills the phone fails with no_space', async () => {
  native.ReactNativeFs.downloadFile.mockRejectedValue(Platform.select({
    android: nativeError('RNFS', 'write failed: ENOSPC (No space left on device)'),
    ios: nativeError('NSPOSIXErrorDomain:28', 'No space left on device')
  }))

  await expect(download()).rejects.toMatchObject({ code: 'no_space' })
})

test("a refused download gives the server's code", async () => {
  native.ReactNativeFs.downloadFile.mockResolvedValue({ statusCode: 403, headers: { 'error-code': 'no_access' } })

  expect(await download()).toEqual({ status: 403, errorCode: 'no_access' })
})

test('a cut that the library would wait on for ever fails the download', async () => {
  native.ReactNativeFs.downloadFile.mockReturnValue(new Promise(() => {}))
  const downloading = download()

  const [reportResumable] = native.ReactNativeFs.onDownloadResumable.mock.lastCall
  reportResumable({ jobId: native.ReactNativeFs.downloadFile.mock.lastCall[0].jobId })

  await expect(downloading).rejects.toThrow('Network request failed')
})

test('an aborted download is stopped on the native side', async () => {
  native.ReactNativeFs.downloadFile.mockReturnValue(new Promise(() => {}))
  const controller = new AbortController()
  const downloading = download({ signal: controller.signal })

  controller.abort()

  await expect(downloading).rejects.toMatchObject({ name: 'AbortError' })
  expect(native.ReactNativeFs.stopDownload).toHaveBeenCalledTimes(1)
})

test('reading into memory gives the bytes as base64', async () => {
  const answer = await askServerThatSays('secret', (url) => transfer.read({ url, headers: {} }))

  expect(answer).toEqual({ status: 200, errorCode: null, base64: btoa('secret') })
})

test('an answer waits for no timer, since Android stops them in the background', async () => {
  const setTimer = jest.spyOn(globalThis, 'setTimeout')

  const answer = await askServerThatSays('مرحبًا', (url) => device.fetch(url, { method: 'GET', headers: {} }))

  expect(await answer.text()).toBe('مرحبًا')
  expect(setTimer).not.toHaveBeenCalled()
})

test('a wake of the running app runs its task, on Android as a headless one', async () => {
  const task = jest.fn(async () => {})
  device.background.onWake(task)
  const finished = nextCallOf(native.RNBackgroundFetch.finish)

  DeviceEventEmitter.emit('fetch', { taskId: 'wake', timeout: false })

  expect(await finished).toBe('wake')
  expect(task).toHaveBeenCalledTimes(1)
  expect(native.HeadlessTasks.start).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }))
})

test('a tap that comes before anyone listens is kept for the first listener', () => {
  const notification = { id: 'share', data: { itemId: 'folder' } }
  const listener = jest.fn()
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: PRESS, detail: { notification } })

  notifications.onPress(listener)

  expect(listener).toHaveBeenCalledWith(notification)
})

test('a cancelled picker gives no files', async () => {
  native.RNDocumentPicker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'))

  expect(await picker.pickDocuments({ intoDir: documentsDir })).toEqual([])
})

test("a picked file ends in our folder, and the library's folder is removed", async () => {
  native.RNDocumentPicker.pick.mockResolvedValue([{ uri: 'picked:1', name: 'عقد.pdf', size: 8 }])
  native.RNDocumentPicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    mkdirSync(`${cacheDir}/random`)
    writeFileSync(`${cacheDir}/random/${fileName}`, 'contract')

    return [{ status: 'success', localUri: pathToFileURL(`${cacheDir}/random/${fileName}`).href }]
  })

  const [picked] = await picker.pickDocuments({ intoDir: documentsDir })

  expect(readFileSync(picked.path, 'utf8')).toBe('contract')
  expect(readdirSync(cacheDir)).toEqual([])
})

test('an empty file is picked, though the library refuses to copy it', async () => {
  native.RNDocumentPicker.pick.mockResolvedValue([{ uri: 'picked:1', name: 'فارغ.txt', size: 0 }])
  native.RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error' }])

  const [picked] = await picker.pickDocuments({ intoDir: documentsDir })

  expect(await fileSystem.stat(picked.path)).toMatchObject({ sizeBytes: 0 })
})

test('reading the guarded marker recognises the person', async () => {
  expect(await biometrics.confirm({ title: 'فتح' })).toBe(true)
})

test.each(['E_AUTH_CANCELED', 'E_BIOMETRIC_LOCKOUT'])('%s recognises nobody', async (code) => {
  native.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(nativeError(code))

  expect(await biometrics.confirm({ title: 'فتح' })).toBe(false)
})

test('a marker that the keychain cannot find recognises nobody', async () => {
  native.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValueOnce(false)

  expect(await biometrics.confirm({ title: 'فتح' })).toBe(false)
})

test('markup in a name stays text in a notification', async () => {
  await notifications.show({ id: 'share', title: '<b>عمر</b>', body: 'ملف', data: {} })

  expect(lastNotification().title).toBe(Platform.select({ android: '&lt;b>عمر&lt;/b>', ios: '<b>عمر</b>' }))
})

test('the foreground service is not started from the background', async () => {
  AppState.currentState = 'background'

  await notifications.showProgress({ title: 'نسخ', done: 1, total: 2 })

  expect(lastNotification()).toBeUndefined()
})

test('a recorded error reaches Crashlytics without its message', async () => {
  const reported = nextCallOf(native.NativeRNFBTurboCrashlytics.recordErrorPromise)

  device.crashReports.record(new TypeError('وصية.pdf'))

  expect((await reported).message).toBe('TypeError')
})

test('an uncaught error reaches Crashlytics without its message', async () => {
  const reported = nextCallOf(native.NativeRNFBTurboCrashlytics.crashWithStackPromise)

  globalThis.ErrorUtils.reportFatalError(new TypeError('وصية.pdf'))

  expect((await reported).message).toBe('TypeError')
})

test('the web view opens its own page and refuses any other', () => {
  const { WebView } = require('#device/web-view.jsx')
  render(<WebView testID='page' />)
  const { newSource: source, onShouldStartLoadWithRequest } = screen.getByTestId('page').props

  onShouldStartLoadWithRequest({ nativeEvent: { url: source.uri, lockIdentifier: 1 } })
  onShouldStartLoadWithRequest({ nativeEvent: { url: 'https://elsewhere.test/', lockIdentifier: 2 } })

  const answers = native.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls
  expect(answers).toEqual([[true, 1], [false, 2]])
})

if (Platform.OS === 'android') {
  test('progress shown by the open app runs as a foreground service', async () => {
    AppState.currentState = 'active'

    await notifications.showProgress({ title: 'نسخ', done: 1, total: 2 })
    await notifications.endProgress()

    expect(lastNotification().android).toMatchObject({ asForegroundService: true, progress: { current: 1 } })
  })

  test('Android 10 is never asked for the passcode prompt that it would refuse', async () => {
    const version = jest.replaceProperty(Platform.constants, 'Version', 29)

    await biometrics.confirm({ title: 'فتح', allowPasscode: true })
    version.restore()

    const [{ accessControl }] = native.RNKeychainManager.getGenericPasswordForOptions.mock.lastCall
    expect(accessControl).toBe('BiometryAny')
  })
}
