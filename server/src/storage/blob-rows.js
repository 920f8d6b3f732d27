// Writes and removes the rows of blobs whose bytes are arriving.

import { eq, sql } from 'drizzle-orm'

import { placeholders } from '#server/db/placeholders.js'
import { prepared } from '#server/db/prepared.js'
import { blobs, objects } from '#server/db/schema/blobs.js'
import { isKeyConflict, outdatedKey } from './master-keys.js'

const UNCHECKED = { contentHash: null, sizeBytes: null, mime: null }

const selectWrappedKey = prepared('find_wrapped_key', (db) => db
  .select({ blobId: blobs.id, masterKeyId: blobs.masterKeyId, wrappedKey: blobs.wrappedKey })
  .from(blobs)
  .where(eq(blobs.id, sql.placeholder('blobId'))))

const upsertBlob = prepared('record_blob', (db) => {
  const checked = placeholders(Object.keys(UNCHECKED))

  return db.insert(blobs)
    .values({ ...placeholders(['id', 'ownerUid', 'masterKeyId', 'wrappedKey', 'createdAt']), ...checked })
    .onConflictDoUpdate({ target: blobs.id, set: checked })
})

export const recordPart = prepared('record_part', (db) => db
  .insert(objects).values(placeholders(['name', 'blobId', 'kind', 'number', 'sizeBytes'])))

export async function findWrappedKey (db, blobId) {
  const [wrapped] = await selectWrappedKey(db, { blobId })

  return wrapped
}

/** Adds the blob's row, or fills in `checked`, its `{ contentHash, sizeBytes, mime }`, once known. */
export async function recordBlob (tx, { blob, ownerUid, checked = UNCHECKED, now }) {
  const { id, masterKeyId, wrappedKey } = blob

  try {
    await upsertBlob(tx, { id, ownerUid, masterKeyId, wrappedKey, createdAt: new Date(now), ...checked })
  } catch (error) {
    throw isKeyConflict(error) ? outdatedKey() : error
  }
}

/**
 * Deletes a blob that never became a file, and gives its parts for `discardParts` after the commit.
 * No backup needs them, so they do not wait for the sweeper.
 */
export async function deleteUnfinishedBlob (tx, blobId) {
  if (!blobId) return []

  const parts = await tx.delete(objects).where(eq(objects.blobId, blobId)).returning({ name: objects.name })
  await tx.delete(blobs).where(eq(blobs.id, blobId))

  return parts
}
