// Works out who has to be told that their rights, or a list of participants, have changed.

import { and, eq, or } from 'drizzle-orm'

import { isAtOrAbove } from '#server/access/lineage.js'
import { shares } from '#server/db/schema/shares.js'

export function peopleIn (changedShares) {
  return changedShares.flatMap((share) => [share.ownerUid, share.grantedByUid, share.granteeUid])
}

/** The owner, and everyone with a share on the item, on something inside it, or on a folder above. */
export async function participantsAround (db, item) {
  // No phone holds a copy of what is under a lock, and what happens there is not theirs to hear.
  if (item.underLock) return []

  const grantees = await db.selectDistinct({ uid: shares.granteeUid }).from(shares).where(and(
    eq(shares.ownerUid, item.ownerUid),
    or(isAtOrAbove(shares.itemId, item.parentId), isAtOrAbove(item.id, shares.itemId))
  ))

  return [item.ownerUid, ...grantees.map(({ uid }) => uid)]
}
