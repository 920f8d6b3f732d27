// For a prepared insert or update: each column takes the value that is handed in under its name.

import { sql } from 'drizzle-orm'

export function placeholders (columns) {
  return Object.fromEntries(columns.map((column) => [column, sql.placeholder(column)]))
}
