// Opens an upload, or resumes one, and holds room for it in its owner's quota.

import { MAX_OPEN_UPLOADS, PART_BYTES } from '@khizana/common/limits.js'
import { eq } from 'drizzle-orm'

import { devices } from '#server/db/schema/accounts.js'
import { uploads } from '#server/db/schema/uploads.js'
import { inTransaction } from '#server/db/transaction.js'
import { lockOwner } from '#server/files/lock-owner.js'
import { ApiError } from '#server/http/api-error.js'
import { findAlreadyStored, findStoredBlob } from './already-stored.js'
import { holdEnd, isHeld, requireRoom } from './quota.js'
import {
  askedUpload, findUpload, isUpload, requireSameFile, requireUpload, requireUploadAccess
} from './upload-rows.js'

const RETRY_AFTER_SECONDS = 60

export async function openUpload (services, { caller, ...fields }) {
  const resumed = await findUpload(services.db, { caller, id: fields.id })
  const asked = await askedUpload(services, { caller, ...fields, ignoreLocks: Boolean(resumed) })
  if (resumed) requireSameFile({ known: resumed, asked })

  return inTransaction(services, async (tx) => {
    await lockOwner(tx, asked.ownerUid)
    await tx.insert(uploads).values(asked).onConflictDoNothing()

    const known = await requireUpload(tx, { caller, id: asked.id, lock: true })
    requireSameFile({ known, asked })

    const upload = { ...known, keepBoth: known.keepBoth || asked.keepBoth }
    return takeHold({ ...services, db: tx }, { caller, upload })
  })
}

/** As in `openUpload`, a backup of content that its owner already has counts as fully sent. */
export async function describeUpload ({ db }, target) {
  const upload = await requireUpload(db, target)
  if (upload.source !== 'gallerySync') return uploadJson(upload)

  const blob = await findStoredBlob(db, upload)
  const { needsNoBytes } = await findAlreadyStored(db, { upload, blob })

  return uploadJson(upload, { needsNoBytes })
}

/** Takes again a hold that ended with an idle hour, a sign-out or a revoke. */
export async function renewHold (services, { caller, upload: { id, ownerUid } }) {
  await inTransaction(services, async (tx) => {
    await lockOwner(tx, ownerUid)

    const upload = await requireUpload(tx, { caller, id, lock: true })
    await takeHold({ ...services, db: tx }, { caller, upload })
  })
}

async function takeHold ({ db: tx, clock }, { caller, upload }) {
  if (upload.fileId) return uploadJson(upload)

  await requireUploadAccess({ db: tx, clock }, { caller, folderId: upload.folderId })
  if (upload.deviceId !== caller.deviceId) await requireFreeSlot(tx, caller.deviceId)

  // An upload that ends with a file the owner already has takes no room.
  const now = clock.now()
  const blob = await findStoredBlob(tx, upload)
  const { twin, needsNoBytes } = await findAlreadyStored(tx, { upload, blob })
  if (!twin && !isHeld(upload, now)) {
    await requireRoom(tx, { ownerUid: upload.ownerUid, bytes: upload.sizeBytes, now })
  }

  await tx.update(uploads).set({
    deviceId: caller.deviceId,
    keepBoth: upload.keepBoth,
    heldUntil: twin ? null : holdEnd(now),
    lastActiveAt: new Date(now)
  }).where(isUpload(upload))

  return uploadJson(upload, { needsNoBytes })
}

function uploadJson ({ id, sizeBytes, confirmedBytes }, { needsNoBytes } = {}) {
  return { id, partBytes: PART_BYTES, offset: needsNoBytes ? sizeBytes : confirmedBytes }
}

// The device's row is locked because uploads to different owners share no other lock.
async function requireFreeSlot (tx, deviceId) {
  const [device] = await tx.select({ id: devices.id }).from(devices)
    .where(eq(devices.id, deviceId)).for('no key update')
  if (!device) throw new ApiError('signed_out')

  if (await tx.$count(uploads, eq(uploads.deviceId, deviceId)) >= MAX_OPEN_UPLOADS) {
    throw new ApiError('rate_limited', {
      message: `A device can have at most ${MAX_OPEN_UPLOADS} open uploads`,
      retryAfter: RETRY_AFTER_SECONDS
    })
  }
}
