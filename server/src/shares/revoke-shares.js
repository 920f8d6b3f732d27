// The two ways a person ends a share: its owner or granter revokes it, or its recipient leaves.
// Neither asks for a folder's password, since taking access away gives nothing up.

import { and, eq } from 'drizzle-orm'

import { shares } from '#server/db/schema/shares.js'
import { inTransaction } from '#server/db/transaction.js'
import { lockOwner } from '#server/files/lock-owner.js'
import { blockSender } from './blocks.js'
import { endShares } from './end-shares.js'
import { requireManagedShare, requireReceivedShare } from './find-share.js'

export async function revokeShare (services, { caller, shareId }) {
  const { ownerUid } = await requireManagedShare(services.db, { caller, shareId })

  await endAndAnnounce(services, { ownerUid, condition: eq(shares.id, shareId) })
}

export async function leaveShare (services, { caller, shareId, block }) {
  const { ownerUid, grantedByUid } = await requireReceivedShare(services.db, { caller, shareId })
  if (!block) return endAndAnnounce(services, { ownerUid, condition: eq(shares.id, shareId) })

  await blockSender(services, { caller, senderUid: grantedByUid })

  const fromSender = and(eq(shares.granteeUid, caller.uid), eq(shares.grantedByUid, grantedByUid))
  const owners = await services.db.selectDistinct({ uid: shares.ownerUid }).from(shares).where(fromSender)
  for (const owner of owners) {
    await endAndAnnounce(services, { ownerUid: owner.uid, condition: fromSender })
  }
}

async function endAndAnnounce (services, { ownerUid, condition }) {
  const uids = await inTransaction(services, async (tx) => {
    await lockOwner(tx, ownerUid)

    return endShares(tx, and(eq(shares.ownerUid, ownerUid), condition))
  })

  services.events.sharesChanged(uids)
}
