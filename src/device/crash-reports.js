// Sends crash traces to Crashlytics. A build without the Firebase config files sends nothing.

import { getApps } from '@react-native-firebase/app'
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics'

import { traceOnly } from './trace-only.js'

export function createCrashReports () {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null
  if (!crashlytics?.isCrashlyticsCollectionEnabled) return { record: logInDevelopment }

  // Crashlytics has just taken over uncaught errors, and would send their messages.
  const { ErrorUtils } = globalThis
  const reportUncaught = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaught(traceOnly(error), isFatal))

  return { record: (error) => recordError(crashlytics, traceOnly(error)) }
}

function logInDevelopment (error) {
  if (globalThis.__DEV__) console.error(error)
}
