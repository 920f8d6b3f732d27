// Runs one leased job to its end: done, put off for another try, or given up.

import { HOUR_MS, SECOND_MS } from '@khizana/common/time.js'

import { isOutage } from '#server/http/outage.js'
import { UnreadableMedia } from '#server/media/unreadable-media.js'
import { DamagedObject } from '#server/storage/errors.js'
import { finishJob, LEASE_MS, renewLease, returnJob } from './queue.js'

const RENEW_EVERY_MS = LEASE_MS / 3
const MAX_FAILURES = 5

/** A `task` is `{ run, giveUp }`. `giveUp` records that the work cannot be done. */
export async function runJob (services, { job, task, signal }) {
  const { db, clock, log } = services
  const renewal = setInterval(() => {
    renewLease(db, { job, now: clock.now() })
      .catch((error) => log.warn({ error }, 'could not renew the lease on a job'))
  }, RENEW_EVERY_MS)

  try {
    await task.run(services, { ...job, signal })
    await finishJob(db, job)
  } catch (error) {
    if (signal.aborted) await returnJob(db, { job, dueAt: clock.now(), failures: job.failures })
    else await settleFailure(services, { job, task, error })
  } finally {
    clearInterval(renewal)
  }
}

async function settleFailure (services, { job, task, error }) {
  const { db, clock, log } = services
  const failures = job.failures + 1
  log.warn({ error, kind: job.kind, blobId: job.blobId, failures }, 'a job failed')

  if (isWorthAnotherTry({ error, failures })) {
    const pauseMs = Math.min(2 ** failures * SECOND_MS, HOUR_MS)
    return returnJob(db, { job, dueAt: clock.now() + pauseMs, failures })
  }

  await task.giveUp(services, job)
  await finishJob(db, job)
}

function isWorthAnotherTry ({ error, failures }) {
  if (error instanceof UnreadableMedia || error instanceof DamagedObject) return false
  if (isOutage(error)) return true

  return failures < MAX_FAILURES
}
