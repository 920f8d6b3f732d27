// Walks a table of any size by its key, a batch at a time, holding no transaction open.

import { and, gt } from 'drizzle-orm'

const BATCH_SIZE = 500

/** `key` is the name of a unique column. */
export async function * inBatches (db, { table, key, where }) {
  let last

  while (true) {
    const rows = await db.select().from(table)
      .where(and(where, last && gt(table[key], last[key])))
      .orderBy(table[key])
      .limit(BATCH_SIZE)
    if (rows.length === 0) return

    yield rows
    last = rows.at(-1)
  }
}
