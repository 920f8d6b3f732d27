// What search, recents and Photos draw on: the caller's own items, less whatever is in Trash or
// beneath a lock. An unlock grant makes no difference here.

import { and, eq, isNull, not } from 'drizzle-orm'

import { ownerRights } from '#server/access/rights.js'
import { items } from '#server/db/schema/items.js'
import { itemJson } from '#server/files/item-json.js'
import { LISTED_COLUMNS } from '#server/files/listed-columns.js'
import { keyset } from '#server/http/paging.js'

export function isOpenItemOf (caller) {
  return and(eq(items.ownerUid, caller.uid), isNull(items.trashId), not(items.underLock))
}

/** A page of the open items that meet `condition`, in falling order of `sortFields`. */
export async function listOpenItems ({ db }, { caller, condition, sortFields, cursor, limit }) {
  const page = keyset({ columns: sortFields.map((field) => items[field]), order: 'desc', cursor, limit })

  const rows = await db.select({ ...LISTED_COLUMNS, takenMonth: items.takenMonth }).from(items)
    .where(and(isOpenItemOf(caller), condition, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  const { items: found, nextCursor } = page.result(rows, (row) => sortFields.map((field) => row[field]))
  return { items: found.map((row) => itemJson(row, { can: ownerRights(row.type) })), nextCursor }
}
