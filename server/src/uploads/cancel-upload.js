// Cancels an open upload, which frees its hold on quota and its parts at once.

import { and, isNull } from 'drizzle-orm'

import { uploads } from '#server/db/schema/uploads.js'
import { inTransaction } from '#server/db/transaction.js'
import { deleteUnfinishedBlob } from '#server/storage/blob-rows.js'
import { discardParts } from '#server/storage/parts.js'
import { isUpload } from './upload-rows.js'

// An unknown id is no error, so that the call can be repeated. A finished upload keeps its file.
export async function cancelUpload (services, { caller, id }) {
  await deleteUpload(services, and(isUpload({ uploaderUid: caller.uid, id }), isNull(uploads.fileId)))
}

/** `where` must match at most one upload. */
export async function deleteUpload (services, where) {
  const parts = await inTransaction(services, async (tx) => {
    const [deleted] = await tx.delete(uploads).where(where).returning({ blobId: uploads.blobId })

    return deleteUnfinishedBlob(tx, deleted?.blobId)
  })

  await discardParts(services, parts)
}
