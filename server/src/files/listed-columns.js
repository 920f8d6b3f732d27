// What a list selects for each item. Every column comes under its field's name and in the form that
// JSON needs, because converting them one by one would take half the time of a long page.

import { getTableColumns, sql } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { participantCount } from '#server/shares/participant-count.js'

const { placeId, nameKey, searchKey, blobId, takenMonth, ...shown } = getTableColumns(items)

const asIsoText = (column) => sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

// The driver gives a bigint as text.
const asNumber = (column) => sql`${column}::double precision`

const COLUMNS = {
  ...shown,
  createdAt: asIsoText(items.createdAt),
  updatedAt: asIsoText(items.updatedAt),
  sizeBytes: asNumber(items.sizeBytes),
  sharedWith: asNumber(participantCount)
}

export const LISTED_COLUMNS = Object.fromEntries(
  Object.entries(COLUMNS).map(([field, column]) => [field, sql`${column}`.as(field)])
)
