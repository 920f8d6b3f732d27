// A clock that a test moves by hand. Unless it is frozen, it also flows with real time.

export function createMovableClock ({ frozen = false } = {}) {
  const createdAt = Date.now()
  const timers = new Set()
  let advancedMs = 0
  let setBackMs = 0

  // Timers count elapsed time, as a phone's do, so setting the date back does not delay them.
  const elapsed = () => advancedMs + (frozen ? 0 : Date.now() - createdAt)

  function cancel (timer) {
    clearTimeout(timer.handle)
    timers.delete(timer)
  }

  function fire (timer) {
    cancel(timer)
    timer.task()
  }

  function followRealTime (timer) {
    if (frozen) return

    clearTimeout(timer.handle)
    timer.handle = setTimeout(() => fire(timer), Math.max(0, timer.dueAt - elapsed()))
  }

  function nextTimer () {
    return [...timers].sort((first, second) => first.dueAt - second.dueAt)[0]
  }

  function nextDueIn () {
    return timers.size > 0 ? Math.max(0, nextTimer().dueAt - elapsed()) : null
  }

  return {
    now: () => createdAt + elapsed() - setBackMs,
    nextDueIn,

    after (ms, task) {
      const timer = { dueAt: elapsed() + Math.ceil(ms), task }
      timers.add(timer)
      followRealTime(timer)

      return () => cancel(timer)
    },

    advance (ms) {
      let leftMs = ms

      while (timers.size > 0 && nextDueIn() <= leftMs) {
        const stepMs = nextDueIn()
        advancedMs += stepMs
        leftMs -= stepMs
        fire(nextTimer())
      }

      advancedMs += leftMs
      timers.forEach(followRealTime)
    },

    setBack (ms) {
      setBackMs += ms
    }
  }
}

/**
 * The clock as one run of the app sees it. Its timers die with it, and one that falls due while it
 * is not `isAwake()` waits until `changed` brings that about.
 */
export function clockForRun ({ clock, run, isAwake, changed }) {
  function after (ms, task) {
    if (!run.isAlive()) return () => {}

    const waits = [run.onEnd(cancel), clock.after(ms, onDue)]

    function cancel () {
      for (const stopWaiting of waits.splice(0)) stopWaiting()
    }

    function onDue () {
      waits.push(changed.subscribe(fireIfAwake))
      fireIfAwake()
    }

    function fireIfAwake () {
      if (waits.length === 0 || !isAwake()) return

      cancel()
      task()
    }

    return cancel
  }

  return { now: () => clock.now(), after }
}
