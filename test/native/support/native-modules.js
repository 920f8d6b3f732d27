// Mocks the native modules and nothing above them, so that our adapters run on each library's real
// JavaScript, with a phone's globals. Call it before anything in src/device/ is loaded.

import { AppRegistry, NativeModules, Platform } from 'react-native'

import { becomeHermes } from './hermes-globals.js'
import { createNativeFiles } from './native-files.js'
import { createNativeNetworking } from './native-networking.js'

const resolving = (value) => jest.fn(async () => value)
const eventSource = () => jest.fn(() => ({ remove () {} }))

/** Resolves with the first argument of a mock's next call. */
export const nextCallOf = (call) => new Promise((resolve) => call.mockImplementationOnce(resolve))

function createDatabases () {
  const databases = {}
  const rowsOf = (name) => (databases[name] ??= new Map())

  return {
    getValues: async (name, keys) => keys.map((key) => ({ key, value: rowsOf(name).get(key) ?? null })),
    setValues: jest.fn(async (name, rows) => rows.forEach(({ key, value }) => rowsOf(name).set(key, value))),
    removeValues: async (name, keys) => keys.forEach((key) => rowsOf(name).delete(key)),
    getKeys: async (name) => [...rowsOf(name).keys()],
    clearStorage: async (name) => rowsOf(name).clear()
  }
}

function createKeychain () {
  const items = new Map()

  return {
    setGenericPasswordForOptions: async ({ service }, username, password) => items.set(service, { password }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
    getSupportedBiometryType: resolving('Fingerprint'),
    isPasscodeAuthAvailable: resolving(true)
  }
}

function createFirebase ({ hasFirebase }) {
  const withApps = (apps) => ({ getConstants: () => ({ NATIVE_FIREBASE_APPS: apps }) })
  if (!hasFirebase) return { NativeRNFBTurboApp: withApps([]) }

  return {
    NativeRNFBTurboApp: withApps([{ appConfig: { name: '[DEFAULT]' }, options: {} }]),
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({ isCrashlyticsCollectionEnabled: true, isErrorGenerationOnJSCrashEnabled: true }),
      setAttribute: resolving(),
      recordErrorPromise: resolving(),
      crashWithStackPromise: resolving()
    }
  }
}

function createModules ({ files, hasFirebase }) {
  return {
    ...files.modules,
    ReactNativeFs: {
      ...files.modules.ReactNativeFs,
      downloadFile: jest.fn(),
      stopDownload: jest.fn(),
      onDownloadProgress: eventSource(),
      onDownloadResumable: eventSource()
    },
    ...createNativeNetworking(files),
    RNAsyncStorage: createDatabases(),
    RNKeychainManager: createKeychain(),
    RNCNetInfo: {
      configure: jest.fn(),
      getCurrentState: resolving({ type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } })
    },
    RNCCameraRollPermission: {
      checkPermission: resolving('granted'),
      refreshPhotoSelection: resolving(true),
      requestReadWritePermission: resolving('granted')
    },
    PermissionsAndroid: { checkPermission: resolving(true), requestMultiplePermissions: resolving({}) },
    NotifeeApiModule: {
      ANDROID_API_LEVEL: 35,
      createChannel: resolving(),
      displayNotification: resolving(),
      cancelAllNotifications: resolving(),
      stopForegroundService: resolving(),
      getInitialNotification: resolving(null),
      getNotificationSettings: resolving({ authorizationStatus: 1 }),
      requestPermission: resolving({ authorizationStatus: 1 })
    },
    RNBackgroundFetch: { configure: resolving(2), finish: jest.fn() },
    RNDocumentPicker: {
      pick: jest.fn(),
      keepLocalCopy: jest.fn(),
      saveDocument: resolving({}),
      writeDocuments: jest.fn()
    },
    RNShare: { getConstants: () => ({}), open: resolving({ success: false }) },
    RNCClipboard: { setString: jest.fn() },
    VideoManager: { setPlayerPauseStateCmd: jest.fn(), setFullScreenCmd: jest.fn() },
    CameraView: { getCameraPermissionStatus: jest.fn(), requestCameraPermission: resolving('granted') },
    CameraDevices: { getConstants: () => ({ availableCameraDevices: [] }) },
    RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
    ...createFirebase({ hasFirebase }),
    HeadlessTasks: { start: jest.fn((name, taskId) => AppRegistry.startHeadlessTask(1, name, { taskId })) },
    WakeLock: { acquire: jest.fn(), release: jest.fn() },
    ScreenPrivacy: { setHidden: jest.fn() }
  }
}

/** Gives the modules by name, with the gallery's `addPhoto` and `removePhoto`. */
export function mockNativeModules ({ hasFirebase = false } = {}) {
  const files = createNativeFiles()
  afterEach(() => { jest.clearAllMocks() })
  afterAll(files.erase)

  for (const [name, calls] of Object.entries(createModules({ files, hasFirebase }))) {
    NativeModules[name] = { addListener () {}, removeListeners () {}, ...calls }
  }

  if (Platform.OS === 'android') {
    Object.assign(Platform.constants, { Version: 35, Manufacturer: 'Google', Model: 'Pixel 8' })
  }

  becomeHermes()

  return { ...NativeModules, addPhoto: files.addPhoto, removePhoto: files.removePhoto }
}
