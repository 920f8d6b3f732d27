// The owner's photos and videos by when they were taken. `takenAt` is local time as text, so a
// photo stays in the month of the place where it was taken.

import { and, count, desc, eq, isNotNull } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { isOpenItemOf, listOpenItems } from './open-items.js'

const IS_MEDIA = isNotNull(items.takenMonth)

export function listPhotos (services, { month, ...page }) {
  const selection = month
    ? { condition: eq(items.takenMonth, month), sortFields: ['takenAt', 'id'] }
    : { condition: IS_MEDIA, sortFields: ['takenMonth', 'takenAt', 'id'] }

  return listOpenItems(services, { ...page, ...selection })
}

export async function listMonths ({ db }, { caller }) {
  const months = await db.select({ month: items.takenMonth, count: count() }).from(items)
    .where(and(isOpenItemOf(caller), IS_MEDIA))
    .groupBy(items.takenMonth)
    .orderBy(desc(items.takenMonth))

  return { items: months, nextCursor: null }
}
