// What a list selects for each item.

import { getTableColumns, sql } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { participantCount } from '#server/shares/participant-count.js'

const { placeId, nameKey, searchKey, blobId, takenMonth, ...shown } = getTableColumns(items)

// Making a Date only to print it again would take a fifth of the time of a long page.
const asIsoText = (column) => sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

export const LISTED_COLUMNS = {
  ...shown,
  createdAt: asIsoText(items.createdAt),
  updatedAt: asIsoText(items.updatedAt),
  sharedWith: participantCount
}
