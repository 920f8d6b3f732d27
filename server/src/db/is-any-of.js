// Drizzle's `inArray` spends a parameter on each value, and a query can have only 65,535.

import { sql } from 'drizzle-orm'

export function isAnyOf (column, values) {
  return sql`${column} = any(${sql.param(values)})`
}
