// The one transaction that turns checked bytes into a file. The blob, the item, the charge to the
// quota and the end of the upload are committed together or not at all.

import { randomUUID } from 'node:crypto'

import { childRights } from '#server/access/rights.js'
import { inTransaction, together } from '#server/db/transaction.js'
import { ensureGalleryFolder } from '#server/files/gallery-folder.js'
import { insertItem } from '#server/files/insert-item.js'
import { lockOwner } from '#server/files/lock-owner.js'
import { ApiError } from '#server/http/api-error.js'
import { registerMedia } from '#server/media/register-media.js'
import { discardParts } from '#server/storage/parts.js'
import { findAlreadyStored, findStoredBlob } from './already-stored.js'
import { keepOneBlob } from './keep-one-blob.js'
import { chargeQuota, isHeld } from './quota.js'
import { findUpload, finishUpload, requireSameFile, requireUploadAccess } from './upload-rows.js'

/**
 * `received` is `{ blob, mime, newParts }`, where `newParts` are those with no row yet, or null when
 * the bytes are not all there. Gives `{ fileId }`, with `row` and `can` when the file is new.
 */
export async function makeFile (services, { caller, upload, received }) {
  const { events, jobs, clock } = services
  const { made, changedFolderIds = [], hasMediaJob, unusedParts } = await inTransaction(
    services, (tx) => writeRows({ db: tx, clock }, { caller, upload, received })
  )

  for (const folderId of changedFolderIds) events.folderChanged({ ownerUid: upload.ownerUid, folderId })
  if (hasMediaJob) jobs.wake()
  await discardParts(services, unusedParts)

  return made
}

// An owner's uploads pass through here one at a time, so each round trip saved speeds up a backup.
async function writeRows ({ db: tx, clock }, { caller, upload, received }) {
  const owner = await lockOwner(tx, upload.ownerUid)
  const [access, known, storedBlob] = await together([
    requireUploadAccess({ db: tx, clock }, { caller, folderId: upload.folderId }),
    findUpload(tx, { caller, id: upload.id, lock: true }),
    findStoredBlob(tx, upload)
  ])

  if (known) requireSameFile({ known, asked: upload })
  if (known?.fileId) return { made: { fileId: known.fileId }, unusedParts: received?.newParts ?? [] }

  const stored = await findAlreadyStored(tx, { upload, blob: storedBlob })
  if (!stored.needsNoBytes) requireBytes({ known, upload, received })

  const arrival = { upload, known, received, stored, now: clock.now() }
  if (stored.twin) return endWithTwin(tx, arrival)

  return endWithNewFile(tx, { caller, owner, access, arrival })
}

// Parts are checked before the transaction, and may have been cancelled or thrown away since.
function requireBytes ({ known, upload, received }) {
  if (received?.newParts.length > 0) return
  if (!known) throw new ApiError('no_such_upload')
  if (received && known.blobId === upload.blobId) return

  throw new ApiError(known.mismatched ? 'hash_mismatch' : 'parts_missing')
}

async function endWithTwin (tx, arrival) {
  const fileId = arrival.stored.twin.id

  const { media, unusedParts } = await keepContent(tx, arrival)
  await finishUpload(tx, { ...arrival.upload, fileId, lastActiveAt: new Date(arrival.now) })

  return { made: { fileId }, hasMediaJob: media?.waiting, unusedParts }
}

async function endWithNewFile (tx, { caller, owner, access, arrival }) {
  const { upload, known, now } = arrival
  const areHeld = Boolean(known) && isHeld(known, now)

  const [{ blob, media, unusedParts }, gallery] = await together([
    keepContent(tx, arrival),
    upload.source === 'gallerySync' && ensureGalleryFolder(tx, { owner, caller, now }),
    chargeQuota(tx, { ownerUid: owner.uid, bytes: upload.sizeBytes, areHeld, now })
  ])

  const fileId = randomUUID()
  const parentId = gallery ? gallery.id : upload.folderId
  const [row] = await together([
    insertFile(tx, { fileId, parentId, caller, upload, blob, media, now }),
    finishUpload(tx, { ...upload, fileId, lastActiveAt: new Date(now) })
  ])

  return {
    made: {
      fileId,
      row: access.isOwner ? row : asIfFirstSeen({ row, upload }),
      can: childRights(access, 'file')
    },
    changedFolderIds: gallery.created ? [null, parentId] : [parentId],
    hasMediaJob: media?.waiting,
    unusedParts
  }
}

async function keepContent (tx, arrival) {
  const { blob, unusedParts } = await keepOneBlob(tx, arrival)

  const isNew = blob.id !== arrival.stored.blob?.id
  const media = await registerMedia(tx, { blobId: blob.id, mime: blob.mime, isNew, now: arrival.now })

  return { blob, media, unusedParts }
}

function insertFile (tx, { fileId, parentId, caller, upload, blob, media, now }) {
  return insertItem(tx, {
    id: fileId,
    type: 'file',
    ownerUid: upload.ownerUid,
    parentId,
    name: upload.name,
    uploader: caller,
    blobId: blob.id,
    mime: blob.mime,
    sizeBytes: upload.sizeBytes,
    contentHash: upload.contentHash,
    source: upload.source,
    deviceAssetId: upload.deviceAssetId,
    takenAt: media?.takenAt ?? upload.takenAt,
    durationSeconds: media?.durationSeconds ?? null,
    now
  })
}

// Facts already read from equal content would tell a recipient that the owner has it elsewhere.
function asIfFirstSeen ({ row, upload }) {
  return { ...row, takenAt: row.takenAt && (upload.takenAt ?? row.createdAt), durationSeconds: null }
}
