// An account's room. `usedBytes` counts its files, and each open upload holds its size besides until
// its hold lapses. Everything here is called with the owner locked.

import { HOUR_MS } from '@khizana/common/time.js'
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { users } from '#server/db/schema/accounts.js'
import { uploads } from '#server/db/schema/uploads.js'
import { ApiError } from '#server/http/api-error.js'

const HOLD_MS = HOUR_MS

const selectIfRoom = prepared('find_room', (db) => db
  .select({ uid: users.uid }).from(users).where(ownerHasRoom(db)))

const chargeIfRoom = prepared('charge_quota', (db) => db
  .update(users)
  .set({ usedBytes: sql`${users.usedBytes} + ${sql.placeholder('bytes')}` })
  .where(ownerHasRoom(db))
  .returning({ uid: users.uid }))

export async function requireRoom (tx, { ownerUid, bytes, now }) {
  const [owner] = await selectIfRoom(tx, { ownerUid, neededBytes: bytes, now: new Date(now) })
  if (!owner) throw new ApiError('storage_full')
}

/** With `areHeld`, an upload's hold already counts these bytes, and the caller ends it afterwards. */
export async function chargeQuota (tx, { ownerUid, bytes, areHeld = false, now }) {
  const neededBytes = areHeld ? 0 : bytes
  const [owner] = await chargeIfRoom(tx, { ownerUid, bytes, neededBytes, now: new Date(now) })
  if (!owner) throw new ApiError('storage_full')
}

export async function releaseHolds (tx, { ownerUid, uploaderUids }) {
  await tx.update(uploads).set({ heldUntil: null }).where(and(
    eq(uploads.ownerUid, ownerUid),
    isNotNull(uploads.heldUntil),
    inArray(uploads.uploaderUid, uploaderUids)
  ))
}

export function holdEnd (now) {
  return new Date(now + HOLD_MS)
}

export function isHeld (upload, now) {
  return upload.deviceId !== null && upload.heldUntil?.getTime() > now
}

function ownerHasRoom (db) {
  const ownerUid = sql.placeholder('ownerUid')
  const heldBytes = db.select({ bytes: sql`coalesce(sum(${uploads.sizeBytes}), 0)` }).from(uploads)
    .where(and(
      eq(uploads.ownerUid, ownerUid),
      gt(uploads.heldUntil, sql.placeholder('now')),
      isNotNull(uploads.deviceId)
    ))

  return and(
    eq(users.uid, ownerUid),
    sql`${users.usedBytes} + ${heldBytes} + ${sql.placeholder('neededBytes')} <= ${users.quotaBytes}`
  )
}
