// What search, recents and Photos draw on: the caller's own items, less whatever is in Trash or
// beneath a lock. An unlock grant makes no difference here.

import { and, eq, isNull, not } from 'drizzle-orm'

import { ownerRights } from '#server/access/rights.js'
import { items } from '#server/db/schema/items.js'
import { itemJson } from '#server/files/item-json.js'
import { listedColumns } from '#server/files/listed-columns.js'
import { selectPage } from '#server/http/paging.js'

export function isOpenItemOf (caller) {
  return and(eq(items.ownerUid, caller.uid), isNull(items.trashId), not(items.underLock))
}

/** A page of the open items that meet `condition`, in falling order of `sortFields`. */
export function listOpenItems ({ db }, { caller, condition, sortFields, ...page }) {
  return selectPage(db.select({ ...listedColumns(caller.uid), takenMonth: items.takenMonth }).from(items), {
    ...page,
    where: and(isOpenItemOf(caller), condition),
    columns: sortFields.map((field) => items[field]),
    order: 'desc',
    valuesOf: (row) => sortFields.map((field) => row[field]),
    toJson: (row) => itemJson(row, { can: ownerRights(row.type) })
  })
}
