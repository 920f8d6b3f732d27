// What the owner already has of an upload's content. Other owners' content is never looked at.

import { and, eq, isNull, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { blobs } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { ApiError } from '#server/http/api-error.js'

// The lock keeps the sweeper from dropping a blob that is about to be used again.
const selectBlob = prepared('find_stored_blob', (db) => db
  .select({ id: blobs.id, mime: blobs.mime, damaged: blobs.damaged })
  .from(blobs)
  .where(and(
    eq(blobs.ownerUid, sql.placeholder('ownerUid')),
    eq(blobs.contentHash, sql.placeholder('contentHash')),
    eq(blobs.sizeBytes, sql.placeholder('sizeBytes'))
  ))
  .for('key share'))

/** The owner's blob with the same bytes, if there is one. */
export async function findStoredBlob (tx, upload) {
  const [blob] = await selectBlob(tx, upload)

  return blob
}

/**
 * `blob` is what `findStoredBlob` gave. `twin` is a file that the upload ends with in place of a new
 * one: for a backup any file with this content, and for a manual upload a damaged one in the same
 * folder, which it repairs. A sound one in the same folder is refused as `duplicate_content`.
 */
export async function findAlreadyStored (tx, { upload, blob }) {
  if (!blob) return {}

  const isBackup = upload.source === 'gallerySync'
  if (!isBackup && upload.keepBoth) return { blob }

  const inSameFolder = eq(items.placeId, upload.folderId ?? upload.ownerUid)
  const [twin] = await tx.select({ id: items.id }).from(items)
    .where(and(eq(items.blobId, blob.id), isNull(items.trashId), isBackup ? undefined : inSameFolder))
    .orderBy(items.underLock, items.createdAt)
    .limit(1)
  if (twin && !isBackup && !blob.damaged) throw new ApiError('duplicate_content')

  return { blob, twin, needsNoBytes: Boolean(twin) && !blob.damaged }
}
