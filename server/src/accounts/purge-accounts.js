// Removes a deleted account for good: every row now, and its bytes once no backup can need them.

import { and, eq, lte } from 'drizzle-orm'

import { users } from '#server/db/schema/accounts.js'
import { items } from '#server/db/schema/items.js'
import { inTransaction } from '#server/db/transaction.js'
import { afterBackupWindow, releaseBlobsOf } from '#server/storage/release.js'
import { RESTORE_WINDOW_MS } from './users.js'

/** Removes the accounts that can no longer be restored, or only the one with this `email`. */
export async function purgeDeletedAccounts (services, { email } = {}) {
  const expired = lte(users.deletedAt, new Date(services.clock.now() - RESTORE_WINDOW_MS))
  const accounts = await services.db.select({ uid: users.uid }).from(users)
    .where(and(expired, email && eq(users.email, email)))

  for (const { uid } of accounts) {
    await inTransaction(services, (tx) => purgeAccount(tx, { uid, condition: expired }))
  }
}

/** Gives the user's last row, or nothing if the account no longer meets `condition` once locked. */
export async function purgeAccount (tx, { uid, condition }) {
  const [user] = await tx.select().from(users).where(and(eq(users.uid, uid), condition)).for('update')
  if (!user) return

  await tx.delete(items).where(eq(items.ownerUid, uid))
  await releaseBlobsOf(tx, { ownerUid: uid, removeAt: afterBackupWindow(user.deletedAt.getTime()) })
  await tx.delete(users).where(eq(users.uid, uid))

  return user
}
