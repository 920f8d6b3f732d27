// The caller's rights over the rows of a listing, once the gate has opened their folder.

import { and, eq } from 'drizzle-orm'

import { isAnyOf } from '#server/db/is-any-of.js'
import { shares } from '#server/db/schema/shares.js'
import { ownerRights, recipientRights } from './rights.js'

/** Gives `(child) => can`. `access` is the gate's answer about the folder. */
export async function rightsInside (db, { caller, access, children }) {
  if (access.isOwner) return (child) => ownerRights(child.type)

  const childIds = children.map((child) => child.id)
  const sharesOnChildren = await db.select().from(shares)
    .where(and(eq(shares.granteeUid, caller.uid), isAnyOf(shares.itemId, childIds)))

  return (child) => {
    const sharesOnChild = sharesOnChildren.filter((share) => share.itemId === child.id)

    return recipientRights({ item: child, shares: [...access.heldShares, ...sharesOnChild] })
  }
}
