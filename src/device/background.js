// Has the system wake the app now and then. Android also does so after the app was closed or the
// phone restarted, in a headless task. iOS does not.

import { AppRegistry, NativeModules, Platform } from 'react-native'
import BackgroundFetch from 'react-native-background-fetch'

const SHORTEST_INTERVAL_MINUTES = 15
const OWN_TASK = 'KhizanaWake'

const SCHEDULE = {
  minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false
}

export function createBackground ({ crashReports }) {
  function onWake (task) {
    const finish = (taskId) => BackgroundFetch.finish(taskId)

    // An app that fails to report its finish is woken less often.
    async function run (taskId) {
      await task().catch(crashReports.record)
      finish(taskId)
    }

    async function runHeadless ({ taskId, timeout }) {
      if (timeout) finish(taskId)
      else await run(taskId)
    }

    // An app that was left but not closed is woken by an event. Android keeps its timers stopped
    // unless a headless task runs, so our own native module starts one.
    function onEvent (taskId) {
      if (Platform.OS === 'android') NativeModules.HeadlessTasks.start(OWN_TASK, taskId)
      else run(taskId)
    }

    AppRegistry.registerHeadlessTask(OWN_TASK, () => runHeadless)
    BackgroundFetch.registerHeadlessTask(runHeadless)
    BackgroundFetch.configure(SCHEDULE, onEvent, finish).catch(reportUnlessTurnedOff)
  }

  // On iOS a person can turn background refresh off, and backup then runs only in the open app.
  async function reportUnlessTurnedOff (error) {
    if (await BackgroundFetch.status() === BackgroundFetch.STATUS_AVAILABLE) crashReports.record(error)
  }

  return { onWake }
}
