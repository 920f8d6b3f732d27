// A query for a hot path: Drizzle builds it, and PostgreSQL parses it, once and not at every call.

/** `build` marks its inputs with `sql.placeholder`. The result is called as `(dbOrTx, values)`. */
export function prepared (name, build) {
  const statements = new WeakMap()

  return (db, values) => {
    if (!statements.has(db)) statements.set(db, build(db).prepare(name))

    return statements.get(db).execute(values)
  }
}
