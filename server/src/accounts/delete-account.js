// Deleting an account, and the two ways on for someone who signs in again while it can be restored.

import { and, eq, gt, isNotNull } from 'drizzle-orm'

import { isAnyOf } from '#server/db/is-any-of.js'
import { devices, users } from '#server/db/schema/accounts.js'
import { shares } from '#server/db/schema/shares.js'
import { inTransaction } from '#server/db/transaction.js'
import { ApiError } from '#server/http/api-error.js'
import { disableAccountLinks } from '#server/links/disable-links.js'
import { endSharesOfAccount } from '#server/shares/end-shares.js'
import { purgeAccount } from './purge-accounts.js'
import { spendOwnCode } from './sign-in-codes.js'
import { findOrCreateUser, readUser, RESTORE_WINDOW_MS } from './users.js'

export async function deleteAccount (services, { caller, requestId, code }) {
  const { clock, events } = services
  const { uid } = caller
  await spendOwnCode(services, { caller, requestId, code })

  const { signedOut, affectedUids } = await inTransaction(services, async (tx) => {
    await lockWithSharers(tx, uid)
    await tx.update(users).set({ deletedAt: new Date(clock.now()) }).where(eq(users.uid, uid))
    await disableAccountLinks(tx, { ownerUid: uid })

    return {
      affectedUids: await endSharesOfAccount(tx, uid),
      signedOut: await tx.delete(devices).where(eq(devices.uid, uid)).returning({ id: devices.id })
    }
  })

  events.devicesSignedOut(signedOut.map((device) => device.id))
  events.sharesChanged(affectedUids)

  return readUser(services, caller)
}

// The shares that the person holds are part of other people's trees, so those owners are locked
// too. The fixed order keeps two accounts that are deleted at once from waiting for each other.
async function lockWithSharers (tx, uid) {
  const sharers = await tx.selectDistinct({ uid: shares.ownerUid }).from(shares)
    .where(eq(shares.granteeUid, uid))

  await tx.select({ uid: users.uid }).from(users)
    .where(isAnyOf(users.uid, [uid, ...sharers.map((sharer) => sharer.uid)]))
    .orderBy(users.uid)
    .for('no key update')
}

// Brings the files back. Shares and links stay ended.
export async function restoreAccount (services, { caller }) {
  const { db, clock } = services

  await db.update(users).set({ deletedAt: null })
    .where(and(eq(users.uid, caller.uid), gt(users.deletedAt, new Date(clock.now() - RESTORE_WINDOW_MS))))

  const user = await readUser(services, caller)
  if (user.restorableUntil) throw new ApiError('signed_out')

  return user
}

// Swaps the deleted account for an empty one with a new ID. The caller's device stays signed in.
export function startOver (services, { caller }) {
  return inTransaction(services, async (tx) => {
    const [device] = await tx.select().from(devices).where(eq(devices.id, caller.deviceId))
    if (!device) throw new ApiError('signed_out')

    const deleted = await purgeAccount(tx, { uid: caller.uid, condition: isNotNull(users.deletedAt) })
    if (!deleted) throw new ApiError('no_access')

    const { user } = await findOrCreateUser({ ...services, db: tx }, deleted.email)
    await tx.insert(devices).values({ ...device, uid: user.uid })

    return readUser({ db: tx }, user)
  })
}
