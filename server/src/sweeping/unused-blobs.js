// Lets go of blobs that no file, live or in Trash, and no open upload points to.

import { and, eq, gt, inArray, notExists } from 'drizzle-orm'

import { blobs } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { uploads } from '#server/db/schema/uploads.js'
import { inTransaction } from '#server/db/transaction.js'
import { afterBackupWindow, releaseBlobs } from '#server/storage/release.js'

const BATCH_SIZE = 500

export async function releaseUnusedBlobs (services) {
  let lastId

  do {
    lastId = await inTransaction(services, (tx) => releaseBatch(tx, { lastId, now: services.clock.now() }))
  } while (lastId)
}

async function releaseBatch (tx, { lastId, now }) {
  const selectUnused = (condition) => tx.select({ id: blobs.id }).from(blobs).where(and(
    condition,
    notExists(tx.select({ id: items.id }).from(items).where(eq(items.blobId, blobs.id))),
    notExists(tx.select({ id: uploads.id }).from(uploads).where(eq(uploads.blobId, blobs.id)))
  ))

  // An upload that is reusing a blob holds a lock on it. One that committed just before ours was
  // taken shows only in a fresh query.
  const locked = await selectUnused(lastId && gt(blobs.id, lastId))
    .orderBy(blobs.id).limit(BATCH_SIZE).for('update', { skipLocked: true })
  const unused = await selectUnused(inArray(blobs.id, locked.map(({ id }) => id)))

  await releaseBlobs(tx, { blobIds: unused.map(({ id }) => id), removeAt: afterBackupWindow(now) })

  return locked.at(-1)?.id
}
