// The way into any change to an item: lock its owner, and pass the gate while the lock is held.

import { inTransaction } from '#server/db/transaction.js'
import { lockOwner } from '#server/files/lock-owner.js'
import { requireAccess } from './gate.js'

/** Runs `change({ tx, access, owner })` in a transaction. `request` is what the gate takes. */
export async function changeItem (services, request, change) {
  // This first check finds the owner, and keeps a stranger from ever holding the owner's lock.
  const { ownerUid } = await requireAccess(services, request)

  return inTransaction(services, async (tx) => {
    const owner = await lockOwner(tx, ownerUid)
    const access = await requireAccess({ ...services, db: tx }, request)

    return change({ tx, access, owner })
  })
}
