// Has the system wake the app now and then. Android also does so after the app was closed or the
// phone restarted, in a headless task. iOS does not.

import { AppRegistry, NativeModules, Platform } from 'react-native'
import BackgroundFetch from 'react-native-background-fetch'

import { whenActive } from '#core/when-active.js'

import { appState } from './app-state.js'

const SHORTEST_INTERVAL_MINUTES = 15
const OWN_TASK = 'KhizanaWake'

const SCHEDULE = {
  minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false
}

const finish = (taskId) => BackgroundFetch.finish(taskId)

export function createBackground ({ crashReports }) {
  function onWake (task) {
    // An app that fails to report its finish is woken less often.
    async function run ({ taskId, timeout }) {
      if (!timeout) await task().catch(crashReports.record)
      finish(taskId)
    }

    const schedule = Platform.OS === 'android' ? scheduleOnAndroid : scheduleOnIos
    schedule(run).catch(crashReports.record)
  }

  return { onWake }
}

async function scheduleOnAndroid (run) {
  BackgroundFetch.registerHeadlessTask(run)
  AppRegistry.registerHeadlessTask(OWN_TASK, () => run)

  // Scheduling ends the wake that is under way, and in a headless launch that is this one.
  await whenActive(appState)

  // An app that was left but not closed is woken by an event. Its timers stay stopped unless a
  // headless task runs, so our own native module starts one.
  const startOwnTask = (taskId) => NativeModules.HeadlessTasks.start(OWN_TASK, taskId)
  await BackgroundFetch.configure(SCHEDULE, startOwnTask, finish)
}

async function scheduleOnIos (run) {
  try {
    await BackgroundFetch.configure(SCHEDULE, (taskId) => run({ taskId }), finish)
  } catch (error) {
    // A person can turn background refresh off, and backup then runs only in the open app.
    if (await BackgroundFetch.status() === BackgroundFetch.STATUS_AVAILABLE) throw error
  }
}
