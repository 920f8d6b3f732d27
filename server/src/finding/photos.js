// The owner's photos and videos by when they were taken. `takenAt` is local time as text, so a
// photo stays in the month of the place where it was taken.

import { and, count, desc, isNotNull, like, sql } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { isOpenItemOf, listOpenItems } from './open-items.js'

const MONTH = sql`left(${items.takenAt}, length('YYYY-MM'))`

export function listPhotos (services, { month, ...page }) {
  const condition = month ? like(items.takenAt, `${month}%`) : isNotNull(items.takenAt)

  return listOpenItems(services, { ...page, condition, sortFields: ['takenAt', 'id'] })
}

export async function listMonths ({ db }, { caller }) {
  const months = await db.select({ month: MONTH, count: count() }).from(items)
    .where(and(isOpenItemOf(caller), isNotNull(items.takenAt)))
    .groupBy(MONTH)
    .orderBy(desc(MONTH))

  return { items: months, nextCursor: null }
}
