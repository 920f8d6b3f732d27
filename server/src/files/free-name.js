// Finds the name that an item takes in a folder: its own, or the next free one of "name (2)",
// "name (3)" and so on.

import { nameKey, numberedName } from '@khizana/common/names.js'
import { and, eq, isNull, ne } from 'drizzle-orm'

import { isAnyOf } from '#server/db/is-any-of.js'
import { items } from '#server/db/schema/items.js'

const NUMBERS_PER_QUERY = 10

/** Call it with the owner locked. An item that exists gives its `id`, so it can keep its name. */
export async function freeName (tx, item) {
  let taken = 0
  let stride = 1

  // A gallery can hold thousands of files of one name. So this tries 1 to 10, then every tenth
  // number, then every hundredth, until one is free, and then narrows down in the same way.
  while (true) {
    const numbers = Array.from({ length: NUMBERS_PER_QUERY }, (_, index) => taken + (index + 1) * stride)
    const free = await firstFree(tx, { item, numbers })
    if (free && stride === 1) return nameWith({ item, number: free })

    taken = free ? free - stride : numbers.at(-1)
    stride = free ? stride / NUMBERS_PER_QUERY : stride * NUMBERS_PER_QUERY
  }
}

async function firstFree (tx, { item, numbers }) {
  const keyOf = (number) => nameKey(nameWith({ item, number }))

  const rows = await tx.select({ key: items.nameKey }).from(items).where(and(
    eq(items.placeId, item.parentId ?? item.ownerUid),
    isNull(items.trashId),
    isAnyOf(items.nameKey, numbers.map(keyOf)),
    item.id && ne(items.id, item.id)
  ))

  const takenKeys = new Set(rows.map((row) => row.key))
  return numbers.find((number) => !takenKeys.has(keyOf(number)))
}

function nameWith ({ item: { name, type }, number }) {
  return number === 1 ? name : numberedName({ name, type, number })
}
