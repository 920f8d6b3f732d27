// A query for a hot path: Drizzle builds it, and PostgreSQL parses it, once and not at every call.

import { fillPlaceholders } from 'drizzle-orm'

/** `build` marks its inputs with `sql.placeholder`. The result is called as `(dbOrTx, values)`. */
export function prepared (name, build) {
  const statements = new WeakMap()

  return (db, values) => {
    if (!statements.has(db)) statements.set(db, build(db).prepare(name))

    return statements.get(db).execute(values)
  }
}

/** The same for a long list. Rows come straight from the driver, keyed by their columns' aliases. */
export function preparedList (name, build) {
  let query

  return async (db, values) => {
    query ??= build(db).toSQL()
    const { rows } = await db.$client.query({ name, text: query.sql }, fillPlaceholders(query.params, values))

    return rows
  }
}
