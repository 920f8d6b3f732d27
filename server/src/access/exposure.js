// Tells an owner whether deleting some items would end a share or a public link, which restoring
// does not bring back.

import { and, eq } from 'drizzle-orm'

import { isAnyOf } from '#server/db/is-any-of.js'
import { items } from '#server/db/schema/items.js'
import { publicLinks } from '#server/db/schema/links.js'
import { shares } from '#server/db/schema/shares.js'
import { inForceAt } from '#server/links/in-force.js'
import { outsideClosedLocks } from '#server/locks/closed-locks.js'
import { isAnyAtOrAbove } from './lineage.js'

/** Ids that are unknown, someone else's or beneath a closed lock are passed over. */
export async function findExposure (services, { caller, ids }) {
  const { db, clock } = services

  const owned = await db.select({ id: items.id }).from(items).where(and(
    isAnyOf(items.id, ids),
    eq(items.ownerUid, caller.uid),
    await outsideClosedLocks(services, caller)
  ))

  // An owner has few shares and links, and a folder may hold a whole gallery, so this walks up.
  const ownedIds = owned.map(({ id }) => id)
  const shareCount = await db.$count(shares, and(
    eq(shares.ownerUid, caller.uid),
    isAnyAtOrAbove(ownedIds, shares.itemId)
  ))
  const linkCount = await db.$count(publicLinks, and(
    eq(publicLinks.ownerUid, caller.uid),
    inForceAt(new Date(clock.now())),
    isAnyAtOrAbove(ownedIds, publicLinks.fileId)
  ))

  return { hasShares: shareCount > 0, hasLinks: linkCount > 0 }
}
