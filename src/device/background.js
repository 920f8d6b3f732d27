// Has the system wake the app now and then. Android also does so after the app was closed or the
// phone restarted, in a headless task. iOS does not.

import BackgroundFetch from 'react-native-background-fetch'

const SHORTEST_INTERVAL_MINUTES = 15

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

    BackgroundFetch.registerHeadlessTask(runHeadless)
    BackgroundFetch.configure(SCHEDULE, run, finish).catch(reportUnlessTurnedOff)
  }

  // On iOS a person can turn background refresh off, and backup then runs only in the open app.
  async function reportUnlessTurnedOff (error) {
    if (await BackgroundFetch.status() === BackgroundFetch.STATUS_AVAILABLE) crashReports.record(error)
  }

  return { onWake }
}
