// A page of what a folder holds. Folders come first in either order.

import { and, eq, isNull, sql } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { rightsInside } from '#server/access/rights-inside.js'
import { preparedList } from '#server/db/prepared.js'
import { items } from '#server/db/schema/items.js'
import { inOrder, pageOf, readCursor, rowsAfter } from '#server/http/paging.js'
import { itemJson } from './item-json.js'
import { listedColumns } from './listed-columns.js'

// A name is unique in its folder, so it settles a tie as well as an id does.
const SORTS = {
  name: sortedBy(['name']),
  date: sortedBy(['createdAt', 'id']),
  size: sortedBy(['sizeBytes', 'name'])
}

export async function listItems (services, { caller, folderId, sort, order, cursor, limit }) {
  const { db } = services
  const access = await requireAccess(services, { caller, itemId: folderId, type: 'folder', need: 'open' })

  const placeId = folderId ?? caller.uid
  const { fields, columns, queries } = SORTS[sort]
  const [lastType, ...lastValues] = cursor ? readCursor({ cursor, columns: [items.type, ...columns] }) : []
  const lastRow = Object.fromEntries(fields.map((field, index) => [field, lastValues[index]]))

  function rowsOfType (type) {
    const select = type === lastType ? queries[order].afterRow : queries[order].fromStart
    return select(db, { ...lastRow, placeId, callerUid: caller.uid, type, count: limit + 1 })
  }

  const [files, folders] = await Promise.all([
    rowsOfType('file'),
    lastType === 'file' ? [] : rowsOfType('folder')
  ])

  const valuesOf = (row) => [row.type, ...fields.map((field) => row[field])]
  const page = pageOf({ rows: [...folders, ...files], limit, valuesOf })
  const rightsOver = await rightsInside(db, { caller, access, children: page.items })

  return { ...page, items: page.items.map((row) => itemJson(row, { can: rightsOver(row) })) }
}

// Each sort has four prepared queries: rising or falling, and from the start or after a row.
function sortedBy (fields) {
  const columns = fields.map((field) => items[field])
  const values = fields.map(sql.placeholder)

  function queriesIn (order) {
    const name = `list_by_${fields[0]}_${order}`
    const orderBy = inOrder({ columns, order })

    return {
      fromStart: listingQuery(name, { orderBy }),
      afterRow: listingQuery(`${name}_after`, { orderBy, condition: rowsAfter({ columns, order, values }) })
    }
  }

  return { fields, columns, queries: { asc: queriesIn('asc'), desc: queriesIn('desc') } }
}

function listingQuery (name, { orderBy, condition }) {
  return preparedList(name, (db) => db.select(listedColumns(sql.placeholder('callerUid'))).from(items)
    .where(and(
      eq(items.placeId, sql.placeholder('placeId')),
      eq(items.type, sql.placeholder('type')),
      isNull(items.trashId),
      condition
    ))
    .orderBy(...orderBy)
    .limit(sql.placeholder('count')))
}
