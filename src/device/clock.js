// The phone's time. On Android, timers wait while the app is in the background with no task running.

export const clock = {
  now: () => Date.now(),

  after (ms, task) {
    const timer = setTimeout(task, ms)

    return () => clearTimeout(timer)
  }
}
