// Equal content of one owner is one blob. This decides which: the stored one, or the one that has
// just arrived when there is none or it is damaged.

import { eq } from 'drizzle-orm'

import { blobs } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { deleteUnfinishedBlob, recordBlob } from '#server/storage/blob-rows.js'
import { afterBackupWindow, releaseBlobs } from '#server/storage/release.js'

/** Gives that blob's `{ id, mime }`, and the parts to discard after the commit. */
export async function keepOneBlob (tx, { upload, known, received, stored, now }) {
  const isStored = stored.blob && !stored.blob.damaged
  const blob = isStored
    ? stored.blob
    : await keepReceived(tx, { upload, received, damaged: stored.blob, now })

  const earlierParts = known?.blobId === blob.id ? [] : await deleteUnfinishedBlob(tx, known?.blobId)
  const newParts = isStored && received ? received.newParts : []

  return { blob, unusedParts: [...earlierParts, ...newParts] }
}

async function keepReceived (tx, { upload, received, damaged, now }) {
  const { ownerUid, contentHash, sizeBytes } = upload
  const { blob, mime, newParts: [part] } = received

  // The damaged blob gives up its hash first, since an owner's hashes are unique.
  if (damaged) await tx.update(blobs).set({ contentHash: null }).where(eq(blobs.id, damaged.id))

  await recordBlob(tx, { blob, ownerUid, part, checked: { contentHash, totalBytes: sizeBytes, mime }, now })

  if (damaged) {
    await tx.update(items).set({ blobId: blob.id }).where(eq(items.blobId, damaged.id))
    await releaseBlobs(tx, { blobIds: [damaged.id], removeAt: afterBackupWindow(now) })
  }

  return { id: blob.id, mime }
}
