// A folder and its items in the chosen order. When the server is out of reach, a folder that is
// kept offline comes from the phone's own records.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { isPassingFailure } from '#core/api/api-error.js'
import { itemsQuery } from '#core/files/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { useFolder } from '#views/components/items/use-folder.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useKeptListing } from '#views/hooks/use-kept-listing.js'
import { useOnline } from '#views/hooks/use-online.js'

export function useListing (folderId) {
  const { api } = useAccount()
  const online = useOnline()
  const { sort, order } = useSelector((state) => state.filesView)

  const queryOptions = useMemo(() => itemsQuery({ api, folderId, sort, order }), [api, folderId, sort, order])
  const query = useInfiniteQuery(queryOptions)
  const folder = useFolder({ folderId, listedAt: query.dataUpdatedAt })
  const items = useMemo(() => recordsOf(query.data), [query.data])

  const outOfReach = !online || (query.isError && isPassingFailure(query.error))
  const kept = useKeptListing({ folderId, sort, order, enabled: outOfReach })

  const { refetch } = query
  const keptListing = useMemo(() => {
    return kept && asListing({ kept, queryOptions, refetch })
  }, [kept, queryOptions, refetch])

  return keptListing ?? { folder, items, loaded: query.data !== undefined, query, queryOptions }
}

// The Viewer swipes through the query's pages, so the kept items become its one page.
function asListing ({ kept, queryOptions, refetch }) {
  const data = { pages: [{ items: kept.items, nextCursor: null }], pageParams: [null] }

  return {
    ...kept,
    loaded: true,
    query: { data, refetch },
    queryOptions: { ...queryOptions, initialData: data }
  }
}
