// Ends an upload that came in parts: checks the whole against its stated hash, then makes the file.

import { and, eq } from 'drizzle-orm'

import { uploads } from '#server/db/schema/uploads.js'
import { inTransaction } from '#server/db/transaction.js'
import { ApiError } from '#server/http/api-error.js'
import { deleteUnfinishedBlob } from '#server/storage/blob-rows.js'
import { readAll } from '#server/storage/byte-reader.js'
import { findContent, readContent } from '#server/storage/content.js'
import { DamagedObject } from '#server/storage/errors.js'
import { newBlob } from '#server/storage/master-keys.js'
import { discardParts } from '#server/storage/parts.js'
import { makeFile } from './make-file.js'
import { SNIFFED_BYTES, sniffType } from './sniff-type.js'
import { isUpload, requireUpload, requireUploadAccess } from './upload-rows.js'
import { uploadedFileJson } from './uploaded-file-json.js'

const HASH_OF_NOTHING = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855'

export async function completeUpload (services, { caller, id, hashes }) {
  const upload = await requireUpload(services.db, { caller, id })
  if (upload.fileId) return uploadedFileJson(services, { caller, fileId: upload.fileId })

  await requireUploadAccess(services, { caller, folderId: upload.folderId })

  // With nothing received, an upload can still end with a file that its owner already has.
  const received = await checkParts(services, { upload, hashes })
  const made = await makeFile(services, { caller, upload, received })

  return uploadedFileJson(services, { caller, ...made })
}

// Null unless every part is there and together they have the stated hash.
async function checkParts (services, { upload, hashes }) {
  if (upload.sizeBytes === 0) return checkEmptyFile(services, upload)
  if (upload.confirmedBytes < upload.sizeBytes) return null

  const found = await findContent(services, { blobId: upload.blobId })
  if (!found) return null

  const content = { ...found, sizeBytes: upload.sizeBytes }
  const read = (range) => readContent(services, content, range)

  try {
    const head = await readAll(read({ end: SNIFFED_BYTES - 1 }))
    const contentHash = await hashes.finish(upload.blobId, (start) => read({ start }))
    if (contentHash === upload.contentHash) {
      return { blob: { ...content, id: upload.blobId }, mime: await sniffType(head), newParts: [] }
    }

    await startOver(services, { upload, mismatched: true })
  } catch (error) {
    if (!(error instanceof DamagedObject)) throw error
    await startOver(services, { upload, mismatched: false })
  }

  return null
}

async function checkEmptyFile ({ settings }, upload) {
  if (upload.contentHash !== HASH_OF_NOTHING) throw new ApiError('hash_mismatch')

  return { blob: newBlob(settings), mime: await sniffType(Buffer.alloc(0)), newParts: [] }
}

// Throws the parts away and frees the hold. The upload stays open, at offset 0.
async function startOver (services, { upload, mismatched }) {
  const parts = await inTransaction(services, async (tx) => {
    const [reset] = await tx.update(uploads)
      .set({ blobId: null, confirmedBytes: 0, heldUntil: null, mismatched })
      .where(and(isUpload(upload), eq(uploads.blobId, upload.blobId)))
      .returning({ id: uploads.id })

    return reset ? deleteUnfinishedBlob(tx, upload.blobId) : []
  })

  await discardParts(services, parts)
}
