// The owner's files, last added first.

import { eq } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { listOpenItems } from './open-items.js'

export function listRecents (services, page) {
  const condition = eq(items.type, 'file')

  return listOpenItems(services, { ...page, condition, sortFields: ['createdAt', 'id'] })
}
