// Unlock grants: what the right password earns. Each opens one folder for one signed-in device.

import { MINUTE_MS } from '@khizana/common/time.js'
import { and, eq, gt, inArray, not } from 'drizzle-orm'

import { hashSecret, newToken } from '#server/accounts/secrets.js'
import { unlockGrants } from '#server/db/schema/locks.js'

export const GRANT_IDLE_MS = 15 * MINUTE_MS

// A screen of thumbnails is a hundred requests, and one write for them all is enough.
const RENEW_AFTER_MS = MINUTE_MS

export async function issueGrant ({ db, clock }, { folderId, deviceId }) {
  const grant = newToken()

  await db.delete(unlockGrants).where(and(eq(unlockGrants.deviceId, deviceId), not(isInUse(clock))))
  await db.insert(unlockGrants)
    .values({ grantHash: hashSecret(grant), folderId, deviceId, lastUsedAt: new Date(clock.now()) })

  return grant
}

export async function endGrants (db, folderId) {
  await db.delete(unlockGrants).where(eq(unlockGrants.folderId, folderId))
}

/** The folders that the grants in this request open. Using a grant keeps it alive. */
export async function unlockedFolderIds ({ db, clock }, caller) {
  if (caller.grants.length === 0) return []

  const isPresented = and(
    inArray(unlockGrants.grantHash, caller.grants.map(hashSecret)),
    eq(unlockGrants.deviceId, caller.deviceId),
    isInUse(clock)
  )
  const grants = await db.select().from(unlockGrants).where(isPresented)

  if (grants.some(({ lastUsedAt }) => clock.now() - lastUsedAt.getTime() >= RENEW_AFTER_MS)) {
    await db.update(unlockGrants).set({ lastUsedAt: new Date(clock.now()) }).where(isPresented)
  }

  return grants.map(({ folderId }) => folderId)
}

/** A condition: the grant has not lapsed. */
export function isInUse (clock) {
  return gt(unlockGrants.lastUsedAt, new Date(clock.now() - GRANT_IDLE_MS))
}
