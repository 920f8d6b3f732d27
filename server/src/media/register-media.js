// Puts a new photo or video in line for its pictures, in the very transaction that stores it, so
// that no crash can leave one without them.

import { mediaKind } from '@khizana/common/media-kind.js'
import { eq, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { mediaFacts } from '#server/db/schema/media.js'
import { addJob } from '#server/jobs/queue.js'

const selectFacts = prepared('find_media_facts', (db) =>
  db.select().from(mediaFacts).where(eq(mediaFacts.blobId, sql.placeholder('blobId'))))

export async function findMediaFacts (db, blobId) {
  const [facts] = await selectFacts(db, { blobId })

  return facts
}

/** Gives `{ waiting, takenAt, durationSeconds }`, or null for content that is not media. */
export async function registerMedia (tx, { blobId, mime, isNew, now }) {
  if (!mediaKind(mime)) return null

  const facts = !isNew && await findMediaFacts(tx, blobId)
  if (facts) return { waiting: false, takenAt: facts.takenAt, durationSeconds: facts.durationSeconds }

  await addJob(tx, { kind: 'pictures', blobId, now })
  return { waiting: true, takenAt: null, durationSeconds: null }
}
