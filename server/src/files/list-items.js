// A page of what a folder holds. Folders come first in either order.

import { and, eq, isNull } from 'drizzle-orm'

import { requireAccess, withRights } from '#server/access/gate.js'
import { items } from '#server/db/schema/items.js'
import { inOrder, pageOf, readCursor, rowsAfter } from '#server/http/paging.js'
import { itemJson } from './item-json.js'
import { LISTED_COLUMNS } from './listed-columns.js'

// A name is unique in its folder, so it settles a tie as well as an id does.
const SORT_FIELDS = {
  name: ['name'],
  date: ['createdAt', 'id'],
  size: ['sizeBytes', 'name']
}

export async function listItems (services, { caller, folderId, sort, order, cursor, limit }) {
  const { db } = services
  const access = await requireAccess(services, { caller, itemId: folderId, type: 'folder', need: 'open' })

  const fields = SORT_FIELDS[sort]
  const columns = fields.map((field) => items[field])
  const [lastType, ...values] = cursor ? readCursor({ cursor, columns: [items.type, ...columns] }) : []

  function rowsOfType (type, count) {
    return db.select(LISTED_COLUMNS).from(items)
      .where(and(
        eq(items.placeId, folderId ?? caller.uid),
        eq(items.type, type),
        isNull(items.trashId),
        type === lastType ? rowsAfter({ columns, order, values }) : undefined
      ))
      .orderBy(...inOrder({ columns, order }))
      .limit(count)
  }

  const folders = lastType === 'file' ? [] : await rowsOfType('folder', limit + 1)
  const files = await rowsOfType('file', limit + 1 - folders.length)

  const valuesOf = (row) => [row.type, ...fields.map((field) => row[field])]
  const page = pageOf({ rows: [...folders, ...files], limit, valuesOf })
  const children = await withRights(db, { caller, access, children: page.items })

  return { ...page, items: children.map((child) => itemJson(child, { can: child.can })) }
}
