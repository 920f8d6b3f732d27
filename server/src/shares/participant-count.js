// A column for any select from `items`: how many people hold a share on the row itself.

import { eq, sql } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { shares } from '#server/db/schema/shares.js'

// `count(distinct …)` would set up a sort for every row. This reads the index in order.
export const participantCount = sql`(
  select count(*) from (
    select distinct ${shares.granteeUid} from ${shares} where ${eq(shares.itemId, items.id)}
  ) grantees
)`.mapWith(Number)
