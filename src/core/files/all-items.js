// Everything directly in a folder, however many pages that takes.

import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

export async function allItems ({ api, folderId, signal }) {
  const items = []
  let cursor = null

  do {
    const page = await api.files.items({ folderId, cursor, limit: MAX_PAGE_SIZE, signal })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)

  return items
}
