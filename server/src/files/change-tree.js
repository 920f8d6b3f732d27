// The frame of every change to a tree: one transaction, with the owner locked and the gate passed.

import { requireAccess } from '#server/access/gate.js'
import { inTransaction } from '#server/db/transaction.js'
import { lockOwner } from './lock-owner.js'

/** `request` is what the gate takes. `change` is given `{ tx, owner, access }`. */
export async function changeTree (services, request, change) {
  // The first answer says whom to lock. Only the second, given under the lock, can be relied on.
  const { ownerUid } = await requireAccess(services, request)

  return inTransaction(services, async (tx) => {
    const owner = await lockOwner(tx, ownerUid)
    const access = await requireAccess({ ...services, db: tx }, request)

    return change({ tx, owner, access })
  })
}
