// The walk down the tree from one item.

import { sql } from 'drizzle-orm'

/** A subquery of ids: the item's own, and those of everything live beneath it. */
export function subtreeIds (itemId) {
  return sql`(
    with recursive subtree as (
      select id, type from items where id = ${itemId}
      union all
      select child.id, child.type from subtree join items child on child.parent_id = subtree.id
      where subtree.type = 'folder' and child.trash_id is null
    )
    select id from subtree
  )`
}
