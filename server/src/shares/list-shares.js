// The two lists of shares: the participants of an item, and what was shared with the caller.

import { and, eq } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { isAtOrAbove, lineageOf } from '#server/access/lineage.js'
import { recipientRights } from '#server/access/rights.js'
import { isAnyOf } from '#server/db/is-any-of.js'
import { shares } from '#server/db/schema/shares.js'
import { itemJson } from '#server/files/item-json.js'
import { keyset } from '#server/http/paging.js'
import { selectShares, shareJson } from './share-json.js'
import { fitToType, grantCeiling } from './share-rules.js'

/** The owner sees everyone who can reach the item, and a resharer sees those they added. */
export async function listParticipants (services, { caller, itemId, cursor, limit }) {
  const access = await requireAccess(services, { caller, itemId, need: 'view' })

  const page = keyset({ columns: [shares.arrival], order: 'asc', cursor, limit })
  const rows = await selectShares(services.db)
    .where(and(
      isAtOrAbove(shares.itemId, itemId),
      access.isOwner ? undefined : eq(shares.grantedByUid, caller.uid),
      page.where
    ))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  const { items, nextCursor } = page.result(rows, ({ share }) => [share.arrival])
  return {
    items: items.map((row) => ({
      ...shareJson(row, caller),
      inherited: row.item.id !== itemId,
      itemName: row.item.name
    })),
    nextCursor,
    grantable: fitToType(grantCeiling(access), access.item.type)
  }
}

export async function listIncoming ({ db }, { caller, cursor, limit }) {
  const page = keyset({ columns: [shares.arrival], order: 'desc', cursor, limit })
  const rows = await selectShares(db, { lineageIds: lineageOf(shares.itemId) })
    .where(and(eq(shares.granteeUid, caller.uid), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  // Shares add up, so an item's rights may come partly from shares that are on another page.
  const coveredIds = rows.flatMap(({ lineageIds }) => lineageIds)
  const heldShares = await db.select().from(shares)
    .where(and(eq(shares.granteeUid, caller.uid), isAnyOf(shares.itemId, coveredIds)))

  const { items, nextCursor } = page.result(rows, ({ share }) => [share.arrival])
  return {
    items: items.map((row) => ({ ...shareJson(row, caller), item: sharedItemJson(row, heldShares) })),
    nextCursor
  }
}

function sharedItemJson ({ item, lineageIds }, heldShares) {
  const covering = heldShares.filter((share) => lineageIds.includes(share.itemId))
  const can = recipientRights({ item, shares: covering })
  if (item.underLock) return { id: item.id, type: item.type, name: null, underLock: true, can }

  const seesParent = covering.some((share) => share.itemId !== item.id)
  return itemJson(item, { can, parentId: seesParent ? item.parentId : null })
}
