// Pages by keyset: a cursor holds the sort values of the last row given, so that a late page costs
// what the first does, and rows added meanwhile shift nothing.

import { z } from '@hono/zod-openapi'
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@khizana/common/limits.js'
import { and, asc, desc, sql } from 'drizzle-orm'

import { ApiError } from './api-error.js'

const MAX_CURSOR_LENGTH = 2048

// A cursor comes from the client, so each value must be one that its column can hold.
const TEXT_VALUE = z.string().refine((text) => !text.includes('\0'))
const VALUE_BY_COLUMN_TYPE = {
  PgUUID: z.guid(),
  PgTimestamp: z.iso.datetime().pipe(z.coerce.date().min(new Date(0))),
  PgBigInt53: z.int(),
  PgInteger: z.int32()
}

export const PageQuery = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE)
})

/**
 * Runs a select for one page. Together, `columns` must tell any two rows apart, and `valuesOf(row)`
 * gives a row's values in them.
 */
export async function selectPage (select, { where, columns, order, cursor, limit, valuesOf, toJson }) {
  const values = cursor && readCursor({ cursor, columns })
  const rows = await select
    .where(and(where, cursor ? rowsAfter({ columns, order, values }) : undefined))
    .orderBy(...inOrder({ columns, order }))
    .limit(limit + 1)

  const page = pageOf({ rows, limit, valuesOf })
  return toJson ? { ...page, items: page.items.map(toJson) } : page
}

/** Select one row more than `limit`, which shows whether another page follows. */
export function pageOf ({ rows, limit, valuesOf }) {
  if (rows.length <= limit) return { items: rows, nextCursor: null }

  const lastValues = JSON.stringify(valuesOf(rows[limit - 1]))
  return { items: rows.slice(0, limit), nextCursor: Buffer.from(lastValues).toString('base64url') }
}

export function readCursor ({ cursor, columns }) {
  const values = z.tuple(columns.map((column) => VALUE_BY_COLUMN_TYPE[column.columnType] ?? TEXT_VALUE))

  try {
    return values.parse(JSON.parse(Buffer.from(cursor, 'base64url')))
  } catch {
    throw new ApiError('invalid_request', { message: 'cursor: not one that this list gave' })
  }
}

export function inOrder ({ columns, order }) {
  return columns.map((column) => order === 'asc' ? asc(column) : desc(column))
}

export function rowsAfter ({ columns, order, values }) {
  return order === 'asc' ? sql`${columns} > ${values}` : sql`${columns} < ${values}`
}
