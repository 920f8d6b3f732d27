// A folder and its items in the chosen order. When the server is out of reach, they come from
// the phone's own records.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { isPassingFailure } from '#core/api/api-error.js'
import { itemsQuery } from '#core/files/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { useFolder } from '#views/components/items/use-folder.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'
import { useStandingError } from '#views/hooks/use-standing-error.js'

import { useKeptListing, useResortedListing } from './use-local-listing.js'

export function useListing (folderId) {
  const { api } = useAccount()
  const online = useOnline()
  const { sort, order } = useSelector((state) => state.filesView)

  const queryOptions = useMemo(() => itemsQuery({ api, folderId, sort, order }), [api, folderId, sort, order])
  const query = useInfiniteQuery(queryOptions)
  const folder = useFolder({ folderId, listedAt: query.dataUpdatedAt })
  const items = useMemo(() => recordsOf(query.data), [query.data])

  const error = useStandingError(query)
  const outOfReach = !online || isPassingFailure(error)
  const kept = useKeptListing({ folderId, sort, order, enabled: outOfReach })
  const resorted = useResortedListing({ folderId, sort, order, enabled: outOfReach && !query.data })
  const local = kept ?? resorted

  const { refetch } = query
  const localListing = useMemo(() => {
    return local && asListing({ local, queryOptions, refetch })
  }, [local, queryOptions, refetch])

  return { folder, items, loaded: query.data !== undefined, query, queryOptions, ...localListing }
}

// The Viewer swipes through the query's pages, so these items become its one page.
function asListing ({ local, queryOptions, refetch }) {
  const data = { pages: [{ items: local.items, nextCursor: null }], pageParams: [null] }

  return {
    ...local,
    loaded: true,
    query: { data, refetch },
    queryOptions: { ...queryOptions, initialData: data }
  }
}
