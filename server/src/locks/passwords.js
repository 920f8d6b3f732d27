// Sets, changes and removes a folder's password, and trades the right one for a grant.

import { eq } from 'drizzle-orm'

import { changeItem } from '#server/access/change-item.js'
import { requireAccess, requireLockInReach } from '#server/access/gate.js'
import { requireSignedIn } from '#server/accounts/devices.js'
import { items } from '#server/db/schema/items.js'
import { inTransaction } from '#server/db/transaction.js'
import { announceChange } from '#server/files/announce-change.js'
import { ApiError } from '#server/http/api-error.js'
import { participantsAround } from '#server/shares/participants.js'
import { checkPassword, hashPassword } from './check-password.js'
import { endGrants, issueGrant } from './grants.js'
import { settleLocks } from './settle-locks.js'

/**
 * A null `password` removes it.
 * @returns {Promise<number>} how many public links the new lock disabled
 */
export async function replacePassword (services, { caller, folderId, password, currentPassword }) {
  const request = { caller, itemId: folderId, type: 'folder', need: 'own' }
  const { item: folder } = await requireAccess(services, request)

  // Hashing is slow by design, so it is done before the owner's tree is locked.
  if (folder.passwordHash) await checkPassword(services, { caller, folder, typed: currentPassword })
  const passwordHash = password === null ? null : await hashPassword(password)

  const change = await changeItem(services, request, async ({ tx, access: { item } }) => {
    requireSamePassword({ checked: folder, current: item })

    await tx.update(items).set({ passwordHash }).where(eq(items.id, folderId))
    await endGrants(tx, folderId)

    const linksDisabled = await settleLocks(tx, item)
    return { item, linksDisabled, affectedUids: await participantsAround(tx, item) }
  })

  announceChange(services, change)

  return change.linksDisabled
}

export async function unlockFolder (services, { caller, folderId, password }) {
  const folder = await requireLockInReach(services, { caller, folderId })
  requireLocked(folder)

  await checkPassword(services, { caller, folder, typed: password })

  // Holding the row makes a change of password wait, and so find this grant when it ends them all.
  return inTransaction(services, async (tx) => {
    const [current] = await tx.select().from(items).where(eq(items.id, folderId)).for('share')
    requireSamePassword({ checked: folder, current })
    await requireSignedIn(tx, { deviceId: caller.deviceId, hold: true })

    return issueGrant({ ...services, db: tx }, { folderId, deviceId: caller.deviceId })
  })
}

export function requireLocked (folder) {
  if (!folder.passwordHash) throw new ApiError('invalid_request', { message: 'This folder has no password' })
}

function requireSamePassword ({ checked, current }) {
  if (current?.passwordHash !== checked.passwordHash) throw new ApiError('wrong_password')
}
