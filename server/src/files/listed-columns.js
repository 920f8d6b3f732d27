// What a list selects for each item. Every column comes under its field's name and in the form that
// JSON needs, because converting them one by one would take half the time of a long page.

import { eq, getTableColumns, inArray, sql } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { shares } from '#server/db/schema/shares.js'
import { participantCount } from '#server/shares/participant-count.js'

const { placeId, typedName, nameKey, searchKey, blobId, takenMonth, ...shown } = getTableColumns(items)

const asIsoText = (column) => sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

// The driver gives a bigint as text.
const asNumber = (column) => sql`${column}::double precision`

export function listedColumns (callerUid) {
  // Few items are shared, and counting for the rest would take a quarter of the query's time.
  const sharedIds = sql`(select ${shares.itemId} from ${shares} where ${eq(shares.ownerUid, callerUid)})`

  const columns = {
    ...shown,
    createdAt: asIsoText(items.createdAt),
    updatedAt: asIsoText(items.updatedAt),
    sizeBytes: asNumber(items.sizeBytes),
    sharedWith: sql`case when ${inArray(items.id, sharedIds)} then ${asNumber(participantCount)} end`
  }

  return Object.fromEntries(
    Object.entries(columns).map(([field, column]) => [field, sql`${column}`.as(field)])
  )
}
