// What a list selects for each item.

import { getTableColumns } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { participantCount } from '#server/shares/participant-count.js'

const { placeId, nameKey, searchKey, blobId, ...shown } = getTableColumns(items)

export const LISTED_COLUMNS = { ...shown, sharedWith: participantCount }
