// React Query's options for one of the server's `{ items, nextCursor }` lists.

export function pagedQuery ({ queryKey, fetchPage, ...options }) {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options
  }
}

// The records in a query's data, whether it holds pages, one list or one record.
export function recordsOf (data) {
  if (!data) return []
  if (data.pages) return data.pages.flatMap((page) => page.items)
  if (Array.isArray(data)) return data

  return data.items ?? [data]
}
