// Keeps `items.underLock` true on exactly the rows that have a locked folder above them.

import { sql } from 'drizzle-orm'

import { disableHiddenLinks } from '#server/links/disable-links.js'

/**
 * Call it in the transaction that moved or restored the item, or set or removed its password.
 * @returns {Promise<number>} how many public links went under a lock, and so were disabled
 */
export async function settleLocks (tx, { id, ownerUid }) {
  // Rows in Trash are marked too, so that a new password also hides what was deleted before it.
  // The walk stops at any row that is already right, since all beneath it is right as well.
  const { rowCount } = await tx.execute(sql`
    with recursive settled as (
      select item.id, item.type, item.password_hash is not null as locked,
        (parent.under_lock or parent.password_hash is not null) is true as under_lock
      from items item left join items parent on parent.id = item.parent_id
      where item.id = ${id}
      union all
      select child.id, child.type, child.password_hash is not null, parent.under_lock or parent.locked
      from settled parent join items child on child.parent_id = parent.id
      where parent.type = 'folder' and child.under_lock <> (parent.under_lock or parent.locked)
    )
    update items set under_lock = settled.under_lock
    from settled
    where items.id = settled.id and items.under_lock <> settled.under_lock
  `)
  if (rowCount === 0) return 0

  return disableHiddenLinks(tx, { ownerUid })
}
