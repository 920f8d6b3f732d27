// The owner's Trash, last deleted first. A deleted folder is one entry, with the size of all in it.

import { and, eq, not } from 'drizzle-orm'

import { ownerRights } from '#server/access/rights.js'
import { items, trashEntries } from '#server/db/schema/items.js'
import { itemJson } from '#server/files/item-json.js'
import { keyset } from '#server/http/paging.js'
import { outsideClosedLocks } from '#server/locks/closed-locks.js'
import { isExpired, TRASH_MS } from './purge.js'

export async function listTrash (services, { caller, cursor, limit }) {
  const { db, clock } = services
  const page = keyset({ columns: [trashEntries.deletedAt, trashEntries.id], order: 'desc', cursor, limit })

  const rows = await db.select({ entry: trashEntries, item: items }).from(trashEntries)
    .innerJoin(items, eq(items.id, trashEntries.id))
    .where(and(
      eq(trashEntries.ownerUid, caller.uid),
      not(isExpired(clock)),
      await outsideClosedLocks(services, caller),
      page.where
    ))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  const result = page.result(rows, ({ entry }) => [entry.deletedAt, entry.id])
  return { ...result, items: result.items.map(entryJson) }
}

function entryJson ({ entry, item }) {
  return {
    ...itemJson(item, { can: ownerRights(item.type) }),
    sizeBytes: entry.sizeBytes,
    deletedByName: entry.deletedByName,
    deletedByOwner: entry.deletedByOwner,
    deletedAt: entry.deletedAt,
    expiresAt: new Date(entry.deletedAt.getTime() + TRASH_MS)
  }
}
