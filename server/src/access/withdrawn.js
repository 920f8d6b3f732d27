// Tells a phone, in one query, which of its cached and offline copies it may no longer keep.

import { and, eq, exists, isNull, or } from 'drizzle-orm'

import { isAnyOf } from '#server/db/is-any-of.js'
import { items } from '#server/db/schema/items.js'
import { shares } from '#server/db/schema/shares.js'
import { isAtOrAbove } from './lineage.js'

/** Grants do not count here, since nothing from a locked folder may rest on a phone. */
export async function findWithdrawn ({ db }, { caller, ids }) {
  const coveringShares = db.select({ id: shares.id }).from(shares)
    .where(and(eq(shares.granteeUid, caller.uid), isAtOrAbove(shares.itemId, items.id)))

  const keepable = await db.select({ id: items.id }).from(items).where(and(
    isAnyOf(items.id, ids),
    isNull(items.trashId),
    isNull(items.passwordHash),
    eq(items.underLock, false),
    or(eq(items.ownerUid, caller.uid), exists(coveringShares))
  ))

  const keepableIds = new Set(keepable.map(({ id }) => id))
  return ids.filter((id) => !keepableIds.has(id))
}
