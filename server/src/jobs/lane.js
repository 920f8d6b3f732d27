// Works through the jobs of one kind, a few at a time. Each kind has a lane of its own, so that an
// hour-long video holds up no thumbnail.

import { leaseJob } from './queue.js'
import { runJob } from './run-job.js'

const POLL_MS = 500

// While uploads reach this process closer together than this, a lane runs one job at a time and
// leaves the machine to them.
const RUSH_GAP_MS = 150

/** Resolves once `signal` has aborted and the jobs under way have been handed back. */
export async function workLane (services, { kind, task, width, signal }) {
  const { db, clock, log, jobs } = services
  const running = new Set()
  const alarm = createAlarm()
  let rushEndsAt = 0

  const stopListening = jobs.onWake(({ urgent }) => {
    if (!urgent) rushEndsAt = clock.now() + RUSH_GAP_MS
    alarm.ring()
  })
  signal.addEventListener('abort', alarm.ring)

  function start (job) {
    const run = runJob(services, { job, task, signal })
      .catch((error) => log.warn({ error, kind }, 'a job was left to the end of its lease'))
      .finally(() => {
        running.delete(run)
        alarm.ring()
      })

    running.add(run)
  }

  async function nextJob () {
    const atOnce = clock.now() < rushEndsAt ? 1 : width
    if (running.size >= atOnce) return

    return leaseJob(db, { kind, now: clock.now() })
      .catch((error) => log.warn({ error, kind }, 'could not look for jobs'))
  }

  while (!signal.aborted) {
    const job = await nextJob()

    if (job) start(job)
    else await alarm.wait(POLL_MS)
  }

  stopListening()
  await Promise.all(running)
}

// A ring that comes while nobody waits is kept for the next wait.
function createAlarm () {
  let ring
  let rung = new Promise((resolve) => { ring = resolve })

  return {
    ring: () => ring(),

    async wait (ms) {
      const timer = setTimeout(ring, ms)
      await rung
      clearTimeout(timer)
      rung = new Promise((resolve) => { ring = resolve })
    }
  }
}
