// Finds items by name.

import { searchKey } from '@khizana/common/search.js'
import { and, like } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { listOpenItems } from './open-items.js'

// Quotes, apostrophes and joiners differ from one keyboard to the next, so they only part words.
const BETWEEN_WORDS = /[\s\p{Quotation_Mark}\p{Default_Ignorable_Code_Point}]/u

/** A name matches when it holds every word of the query, in any order. */
export function search (services, { query, ...page }) {
  const words = searchKey(query).split(BETWEEN_WORDS).filter(Boolean)
  if (words.length === 0) return { items: [], nextCursor: null }

  const condition = and(...words.map((word) => like(items.searchKey, `%${escapeWildcards(word)}%`)))
  return listOpenItems(services, { ...page, condition, sortFields: ['type', 'createdAt', 'id'] })
}

function escapeWildcards (word) {
  return word.replace(/[%_\\]/g, '\\$&')
}
