// The two lists of shares: the participants of an item, and what was shared with the caller.

import { and, eq } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { isAtOrAbove, lineageOf } from '#server/access/lineage.js'
import { recipientRights } from '#server/access/rights.js'
import { isAnyOf } from '#server/db/is-any-of.js'
import { shares } from '#server/db/schema/shares.js'
import { itemJson, withoutFolder } from '#server/files/item-json.js'
import { selectPage } from '#server/http/paging.js'
import { selectShares, shareJson } from './share-json.js'
import { fitToType, grantCeiling } from './share-rules.js'

/** The owner sees everyone who can reach the item, and a resharer sees those they added. */
export async function listParticipants (services, { caller, itemId, ...page }) {
  const access = await requireAccess(services, { caller, itemId, need: 'view' })

  const participants = await selectPage(selectShares(services.db), {
    ...page,
    where: and(
      isAtOrAbove(shares.itemId, itemId),
      access.isOwner ? undefined : eq(shares.grantedByUid, caller.uid)
    ),
    columns: [shares.arrival],
    order: 'asc',
    valuesOf: ({ share }) => [share.arrival],
    toJson: (row) => participantJson(row, { caller, access })
  })

  return { ...participants, grantable: fitToType(grantCeiling(access), access.item.type) }
}

export async function listIncoming ({ db }, { caller, ...page }) {
  const select = selectShares(db, { lineageIds: lineageOf(shares.itemId) })
  const { items: rows, nextCursor } = await selectPage(select, {
    ...page,
    where: eq(shares.granteeUid, caller.uid),
    columns: [shares.arrival],
    order: 'desc',
    valuesOf: ({ share }) => [share.arrival]
  })

  // Shares add up, so an item's rights may come partly from shares that are on another page.
  const coveredIds = rows.flatMap(({ lineageIds }) => lineageIds)
  const heldShares = await db.select().from(shares)
    .where(and(eq(shares.granteeUid, caller.uid), isAnyOf(shares.itemId, coveredIds)))

  return {
    items: rows.map((row) => ({ ...shareJson(row, caller), item: sharedItemJson(row, heldShares) })),
    nextCursor
  }
}

function participantJson (row, { caller, access }) {
  const inherited = row.item.id !== access.item.id

  return { ...shareJson(row, caller), inherited, itemName: inherited ? row.item.name : access.seenItem.name }
}

function sharedItemJson ({ item, lineageIds }, heldShares) {
  const covering = heldShares.filter((share) => lineageIds.includes(share.itemId))
  const can = recipientRights({ item, shares: covering })
  if (item.underLock) return { id: item.id, type: item.type, name: null, underLock: true, can }

  const seesFolder = covering.some((share) => share.itemId !== item.id)
  return itemJson(seesFolder ? item : withoutFolder(item), { can })
}
