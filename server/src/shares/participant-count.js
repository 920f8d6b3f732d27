// A column for any select from `items`: how many people hold a share on the row itself.

import { countDistinct, eq, sql } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { shares } from '#server/db/schema/shares.js'

export const participantCount = sql`(
  select ${countDistinct(shares.granteeUid)} from ${shares} where ${eq(shares.itemId, items.id)}
)`.mapWith(Number)
