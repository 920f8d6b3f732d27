// The walk up the tree that shares, locks and events all depend on.

import { sql } from 'drizzle-orm'

/** SQL for an array of ids: the item's own and every folder's above it. `id` may be a column. */
export function lineageOf (id) {
  return sql`array(
    with recursive lineage as (
      select walked.id, walked.parent_id from items walked where walked.id = ${id}
      union
      select walked.id, walked.parent_id from items walked join lineage on walked.id = lineage.parent_id
    )
    select lineage.id from lineage
  )`
}

/** A condition: `upperId` is the item `lowerId`, or a folder above it. */
export function isAtOrAbove (upperId, lowerId) {
  return sql`${upperId} = any(${lineageOf(lowerId)})`
}

/** A condition: one of the list `upperIds` is the item `lowerId`, or a folder above it. */
export function isAnyAtOrAbove (upperIds, lowerId) {
  return sql`${sql.param(upperIds)}::uuid[] && ${lineageOf(lowerId)}`
}

/** SQL for how deep an item lies. One at the top has a depth of 1. */
export function depthOf (id) {
  return sql`cardinality(${lineageOf(id)})`
}
