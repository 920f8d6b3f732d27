// What the app does with the few seconds that the system gives it while nobody is looking.

import { SECOND_MS } from '@khizana/common/time.js'

// Both systems end the task after about thirty seconds.
const WORK_MS = 20 * SECOND_MS

export async function runInBackground (core) {
  await core.start()

  const account = core.account()
  if (!account) return

  let cancelTimer
  const timeIsUp = new Promise((resolve) => {
    cancelTimer = core.device.clock.after(WORK_MS, resolve)
  })

  try {
    await Promise.all([
      account.backup.runFor({ ms: WORK_MS }),
      Promise.race([account.live.catchUp(), timeIsUp])
    ])
  } finally {
    cancelTimer()
  }
}
