// Finds the name that an item takes in a folder: its own, or the first free one of "name (2)",
// "name (3)" and so on.

import { nameKey, numberedName } from '@khizana/common/names.js'
import { and, eq, isNull, ne } from 'drizzle-orm'

import { isAnyOf } from '#server/db/is-any-of.js'
import { items } from '#server/db/schema/items.js'

// Each look covers ten times the numbers of the last, so a thousand equal names cost three queries.
const GROWTH = 10

/** Call it with the owner locked. An item that exists gives its `id`, so it can keep its name. */
export async function freeName (tx, { id, type, ownerUid, parentId, name }) {
  for (let count = GROWTH; ; count *= GROWTH) {
    const candidates = [name]
    for (let number = 2; number <= count; number++) candidates.push(numberedName({ name, type, number }))

    const rows = await tx.select({ key: items.nameKey }).from(items).where(and(
      eq(items.placeId, parentId ?? ownerUid),
      isNull(items.trashId),
      isAnyOf(items.nameKey, candidates.map(nameKey)),
      id && ne(items.id, id)
    ))

    const taken = new Set(rows.map((row) => row.key))
    const free = candidates.find((candidate) => !taken.has(nameKey(candidate)))
    if (free) return free
  }
}
