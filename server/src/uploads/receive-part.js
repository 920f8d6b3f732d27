// Takes one part of an open upload: seals it into the store, then confirms it in the database.

import { PART_BYTES } from '@khizana/common/limits.js'
import { sql } from 'drizzle-orm'

import { placeholders } from '#server/db/placeholders.js'
import { prepared } from '#server/db/prepared.js'
import { uploads } from '#server/db/schema/uploads.js'
import { inTransaction } from '#server/db/transaction.js'
import { ApiError } from '#server/http/api-error.js'
import { findWrappedKey, recordBlob, recordPart } from '#server/storage/blob-rows.js'
import { newBlob, unwrapBlobKey } from '#server/storage/master-keys.js'
import { ORIGINAL, discardParts, writePart } from '#server/storage/parts.js'
import { renewHold } from './open-upload.js'
import { holdEnd, isHeld } from './quota.js'
import { readBody, requireDeclaredSize } from './request-body.js'
import { findUpload, isUpload, requireUpload, requireUploadAccess } from './upload-rows.js'

const advance = prepared('advance_upload', (db) => db
  .update(uploads)
  .set({
    ...placeholders(['blobId', 'confirmedBytes', 'lastActiveAt']),
    // Drizzle cannot encode a null for a time's placeholder, so this one goes past it.
    heldUntil: sql`${sql.placeholder('heldUntil')}`,
    mismatched: false
  })
  .where(isUpload(placeholders(['uploaderUid', 'id']))))

export async function receivePart (services, { caller, id, number, request, hashes }) {
  const { db, store, clock } = services

  const upload = await requireUpload(db, { caller, id })
  await requireUploadAccess(services, { caller, folderId: upload.folderId })

  const { start, sizeBytes } = placeOfPart({ upload, number })
  requireDeclaredSize(request, sizeBytes)
  if (start + sizeBytes <= upload.confirmedBytes) return { offset: upload.confirmedBytes }

  if (!isHeld(upload, clock.now())) await renewHold(services, { caller, upload })

  const blob = await blobOf(services, upload)
  const { hash, offset: hashedBytes } = hashes.resume(blob.id)
  const continuesHash = hashedBytes === start
  const source = readBody(request, { sizeBytes, observe: (chunk) => continuesHash && hash.update(chunk) })
  const part = await writePart(store, { key: blob.key, kind: ORIGINAL, number, sizeBytes, source })

  if (await confirmPart(services, { caller, upload, blob, part })) {
    if (continuesHash) hashes.remember(blob.id, { hash, offset: start + sizeBytes })
    return { offset: start + sizeBytes }
  }

  await discardParts(services, [part])
  return { offset: (await requireUpload(db, { caller, id })).confirmedBytes }
}

function placeOfPart ({ upload, number }) {
  const confirmedParts = Math.ceil(upload.confirmedBytes / PART_BYTES)
  if (number > confirmedParts + 1) throw new ApiError('parts_missing')

  const start = (number - 1) * PART_BYTES
  if (number > 1 && start >= upload.sizeBytes) throw new ApiError('size_mismatch')

  return { start, sizeBytes: Math.min(PART_BYTES, upload.sizeBytes - start) }
}

async function blobOf ({ db, settings }, { blobId }) {
  if (!blobId) return newBlob(settings)

  const wrapped = await findWrappedKey(db, blobId)
  if (!wrapped) throw new ApiError('parts_missing')

  return { id: blobId, key: unwrapBlobKey(settings, wrapped) }
}

// False when the upload moved on while the part was arriving: a retry beat it, or it was cancelled.
function confirmPart (services, { caller, upload, blob, part }) {
  return inTransaction(services, async (tx) => {
    const current = await findUpload(tx, { caller, id: upload.id, lock: true })
    const isUnchanged = ['blobId', 'confirmedBytes', 'sizeBytes', 'ownerUid']
      .every((field) => current?.[field] === upload[field])
    if (!isUnchanged) return false

    const now = services.clock.now()
    if (upload.blobId) await recordPart(tx, { ...part, blobId: blob.id })
    else await recordBlob(tx, { blob, ownerUid: upload.ownerUid, part, now })

    await advance(tx, {
      ...current,
      blobId: blob.id,
      confirmedBytes: current.confirmedBytes + part.sizeBytes,
      // A hold that has ended comes back only through the quota's check.
      heldUntil: isHeld(current, now) ? holdEnd(now) : null,
      lastActiveAt: new Date(now)
    })

    return true
  })
}
