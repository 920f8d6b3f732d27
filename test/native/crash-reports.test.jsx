// What reaches Crashlytics, in a build that has the Firebase config files.

import { mockNativeModules, nextCallOf } from './support/native-modules.js'

const native = mockNativeModules({ hasFirebase: true })
const crashReports = require('#device/crash-reports.js').createCrashReports()

test('a recorded error reaches Crashlytics without its message', async () => {
  const reported = nextCallOf(native.NativeRNFBTurboCrashlytics.recordErrorPromise)

  crashReports.record(new TypeError('وصية.pdf'))

  expect((await reported).message).toBe('TypeError')
})

test('an uncaught error reaches Crashlytics without its message', async () => {
  const reported = nextCallOf(native.NativeRNFBTurboCrashlytics.crashWithStackPromise)

  globalThis.ErrorUtils.reportFatalError(new TypeError('وصية.pdf'))

  expect((await reported).message).toBe('TypeError')
})
