// The server's `{ items, nextCursor }` lists: as React Query's options, or fetched whole.

import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

export function pagedQuery ({ queryKey, fetchPage, ...options }) {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options
  }
}

export async function fetchEveryPage (fetchPage) {
  const items = []
  let cursor = null

  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)

  return items
}

// The records in a query's data, whether it holds pages, one list or one record.
export function recordsOf (data) {
  if (!data) return []
  if (data.pages) return data.pages.flatMap((page) => page.items)
  if (Array.isArray(data)) return data

  return data.items ?? [data]
}
