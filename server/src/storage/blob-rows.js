// Writes and removes the rows of blobs whose bytes are arriving.

import { eq, sql } from 'drizzle-orm'

import { placeholders } from '#server/db/placeholders.js'
import { prepared } from '#server/db/prepared.js'
import { blobs, objects } from '#server/db/schema/blobs.js'
import { isKeyConflict, outdatedKey } from './master-keys.js'

const UNCHECKED = { contentHash: null, totalBytes: null, mime: null }

const selectWrappedKey = prepared('find_wrapped_key', (db) => db
  .select({ blobId: blobs.id, masterKeyId: blobs.masterKeyId, wrappedKey: blobs.wrappedKey })
  .from(blobs)
  .where(eq(blobs.id, sql.placeholder('blobId'))))

function upsertBlob (db) {
  const checked = { ...placeholders(['contentHash', 'mime']), sizeBytes: sql.placeholder('totalBytes') }

  return db.insert(blobs)
    .values({
      id: sql.placeholder('blobId'),
      ...placeholders(['ownerUid', 'masterKeyId', 'wrappedKey', 'createdAt']),
      ...checked
    })
    .onConflictDoUpdate({ target: blobs.id, set: checked })
}

function insertPart (db) {
  return db.insert(objects).values(placeholders(['name', 'blobId', 'kind', 'number', 'sizeBytes']))
}

const recordBlobAlone = prepared('record_blob', upsertBlob)

const recordBlobWithPart = prepared('record_blob_with_part', (db) =>
  insertPart(db.with(db.$with('blob').as(upsertBlob(db)))))

export const recordPart = prepared('record_part', insertPart)

export async function findWrappedKey (db, blobId) {
  const [wrapped] = await selectWrappedKey(db, { blobId })

  return wrapped
}

/**
 * Adds the blob's row, with that of its first `part` if one is given. `checked` is its
 * `{ contentHash, totalBytes, mime }` once they are known, and fills in a row that is already there.
 */
export async function recordBlob (tx, { blob, ownerUid, part, checked = UNCHECKED, now }) {
  const { id: blobId, masterKeyId, wrappedKey } = blob
  const row = { blobId, ownerUid, masterKeyId, wrappedKey, createdAt: new Date(now), ...checked }
  const record = part ? recordBlobWithPart : recordBlobAlone

  try {
    await record(tx, { ...row, ...part })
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
