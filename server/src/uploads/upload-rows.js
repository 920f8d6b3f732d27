// Finds an upload's row, and says what a request asks for in the same shape.

import { cleanName } from '@khizana/common/names.js'
import { and, eq, sql } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { placeholders } from '#server/db/placeholders.js'
import { prepared } from '#server/db/prepared.js'
import { uploads } from '#server/db/schema/uploads.js'
import { ApiError } from '#server/http/api-error.js'
import { believable } from '#server/media/taken-at.js'

const IDENTIFYING_FIELDS = ['sizeBytes', 'contentHash', 'source', 'folderId']

const selectUpload = (db) => db.select().from(uploads)
  .where(isUpload({ uploaderUid: sql.placeholder('uid'), id: sql.placeholder('id') }))

const selectFree = prepared('find_upload', selectUpload)
const selectLocked = prepared('lock_upload', (db) => selectUpload(db).for('update'))

// An upload sent in one request has no row before this. The name is not kept, since the file may be
// renamed, locked or deleted.
export const finishUpload = prepared('finish_upload', (db) => {
  const asked = placeholders(['id', 'uploaderUid', 'ownerUid', ...IDENTIFYING_FIELDS])
  const finished = {
    ...placeholders(['fileId', 'lastActiveAt']),
    confirmedBytes: asked.sizeBytes,
    name: '',
    blobId: null,
    deviceId: null,
    heldUntil: null
  }

  return db.insert(uploads).values({ ...asked, ...finished })
    .onConflictDoUpdate({ target: [uploads.uploaderUid, uploads.id], set: finished })
})

export function isUpload ({ uploaderUid, id }) {
  return and(eq(uploads.uploaderUid, uploaderUid), eq(uploads.id, id))
}

/** With `lock`, nothing else can change the row until the transaction ends. */
export async function findUpload (db, { caller, id, lock = false }) {
  const select = lock ? selectLocked : selectFree
  const [upload] = await select(db, { uid: caller.uid, id })

  return upload
}

export async function requireUpload (db, target) {
  const upload = await findUpload(db, target)
  if (!upload) throw new ApiError('no_such_upload')

  return upload
}

/** The upload that a request describes, once the gate has allowed it. */
export async function askedUpload (services, { caller, ignoreLocks, ...fields }) {
  // The gallery folder is the caller's own, and is looked up only when the file is made.
  const folderId = fields.source === 'gallerySync' ? null : fields.folderId ?? null
  const { ownerUid } = await requireUploadAccess(services, { caller, folderId, ignoreLocks })

  return {
    id: fields.id,
    uploaderUid: caller.uid,
    ownerUid,
    folderId,
    name: cleanName(fields.name),
    sizeBytes: fields.sizeBytes,
    contentHash: fields.contentHash,
    source: fields.source,
    deviceAssetId: fields.deviceAssetId ?? null,
    takenAt: believable(fields.takenAt) ? fields.takenAt : null,
    keepBoth: fields.keepBoth ?? false,
    lastActiveAt: new Date(services.clock.now())
  }
}

// Locks are checked once, when an upload opens, since it may outlast the grant it was opened under.
export function requireUploadAccess (services, { caller, folderId, ignoreLocks = true }) {
  return requireAccess(services, { caller, itemId: folderId, type: 'folder', need: 'upload', ignoreLocks })
}

export function requireSameFile ({ known, asked }) {
  if (IDENTIFYING_FIELDS.some((field) => known[field] !== asked[field])) {
    throw new ApiError('invalid_request', { message: 'id: already names an upload of another file' })
  }
}
