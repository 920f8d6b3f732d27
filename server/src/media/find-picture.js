// Finds a thumbnail or preview, having the worker make it first if it has not yet.

import { setTimeout as pause } from 'node:timers/promises'
import { mediaKind } from '@khizana/common/media-kind.js'
import { SECOND_MS } from '@khizana/common/time.js'

import { requireAccess } from '#server/access/gate.js'
import { ApiError } from '#server/http/api-error.js'
import { findJob, hurryJob } from '#server/jobs/queue.js'
import { findContent } from '#server/storage/content.js'
import { findMediaFacts } from './register-media.js'

const LOOK_EVERY_MS = 50
const PATIENCE_MS = 20 * SECOND_MS

/** `kind` is 'thumbnail' or 'preview'. */
export async function findPicture (services, { caller, fileId, kind }) {
  const { item } = await requireAccess(services, { caller, itemId: fileId, type: 'file', need: 'view' })

  const picture = mediaKind(item.mime) && await pictureOf(services, { blobId: item.blobId, kind })
  if (!picture) throw new ApiError('no_thumbnail')

  return picture
}

/** Gives null for content that no picture can be made of. */
export async function pictureOf (services, { blobId, kind }) {
  const stored = await findContent(services, { blobId, kind })
  if (stored) return stored

  const facts = await findMediaFacts(services.db, blobId)
  if (facts && !facts.hasPictures) return null

  await makeNow(services, blobId)
  return findContent(services, { blobId, kind })
}

// The worker may be on another machine, so its progress is read from the job's row.
async function makeNow ({ db, clock, jobs }, blobId) {
  await hurryJob(db, { kind: 'pictures', blobId, now: clock.now() })
  jobs.wake({ urgent: true })

  for (let waitedMs = 0; waitedMs < PATIENCE_MS; waitedMs += LOOK_EVERY_MS) {
    await pause(LOOK_EVERY_MS)

    const job = await findJob(db, { kind: 'pictures', blobId })
    if (!job) return

    const isPutOff = !job.leaseId && job.failures > 0 && job.dueAt > clock.now()
    if (isPutOff) break
  }

  throw new ApiError('unavailable', { message: 'The picture is not ready; try again later' })
}
