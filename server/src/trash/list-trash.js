// The owner's Trash, last deleted first. A deleted folder is one entry, with the size of all in it.

import { and, eq, not } from 'drizzle-orm'

import { ownerRights } from '#server/access/rights.js'
import { items, trashEntries } from '#server/db/schema/items.js'
import { itemJson } from '#server/files/item-json.js'
import { selectPage } from '#server/http/paging.js'
import { outsideClosedLocks } from '#server/locks/closed-locks.js'
import { isExpired, TRASH_MS } from './purge.js'

export async function listTrash (services, { caller, ...page }) {
  const { db, clock } = services
  const select = db.select({ entry: trashEntries, item: items }).from(trashEntries)
    .innerJoin(items, eq(items.id, trashEntries.id))

  return selectPage(select, {
    ...page,
    where: and(
      eq(trashEntries.ownerUid, caller.uid),
      not(isExpired(clock)),
      await outsideClosedLocks(services, caller)
    ),
    columns: [trashEntries.deletedAt, trashEntries.id],
    order: 'desc',
    valuesOf: ({ entry }) => [entry.deletedAt, entry.id],
    toJson: entryJson
  })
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
