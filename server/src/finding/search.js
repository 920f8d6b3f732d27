// Finds items by name, and lists the files that were added last.

import { searchKey } from '@khizana/common/search.js'
import { and, eq, like } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { listOpenItems } from './open-items.js'

/** A name matches when it holds every word of the query, in any order. */
export function search (services, { query, ...page }) {
  const words = searchKey(query).split(' ').filter(Boolean)
  if (words.length === 0) return { items: [], nextCursor: null }

  const condition = and(...words.map((word) => like(items.searchKey, `%${escapeWildcards(word)}%`)))
  return listOpenItems(services, { ...page, condition, sortFields: ['type', 'createdAt', 'id'] })
}

export function listRecents (services, page) {
  return listOpenItems(services, { ...page, condition: eq(items.type, 'file'), sortFields: ['createdAt', 'id'] })
}

function escapeWildcards (word) {
  return word.replace(/[%_\\]/g, '\\$&')
}
