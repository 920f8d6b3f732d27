// The photos and videos of the list that a file was opened from. They are the list as it was then,
// so that a photo which arrives meanwhile cannot shift the one being looked at.

import { mediaKind } from '@khizana/common/media-kind.js'
import { SECOND_MS } from '@khizana/common/time.js'
import { skipToken, useInfiniteQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useLocation } from 'react-router-native'

import { isPassingFailure } from '#core/api/api-error.js'
import { recordsOf } from '#core/queries/paged-query.js'

const LOAD_MORE_WITHIN = 5
const RETRY_MS = 2 * SECOND_MS
const NO_LIST = { queryKey: [], queryFn: skipToken, getNextPageParam: () => null }

export function useNeighbours ({ file, deletedIds }) {
  const queryClient = useQueryClient()
  const location = useLocation()
  const list = location.state?.query ?? NO_LIST

  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    initialData: () => queryClient.getQueryData(list.queryKey),
    ...list,
    queryKey: ['neighbours', location.key],
    staleTime: 'static',
    gcTime: 0,
    // A page that was given up would look like the end of the list.
    retry: (_failures, error) => isPassingFailure(error),
    retryDelay: RETRY_MS,
    meta: { persist: false }
  })
  const media = useMemo(() => {
    return recordsOf(data).filter((item) => mediaKind(item.mime) && !deletedIds.includes(item.id))
  }, [data, deletedIds])
  const index = media.findIndex((item) => item.id === file.id)

  useEffect(() => {
    const isNearEnd = index >= 0 && index >= media.length - LOAD_MORE_WITHIN
    if (isNearEnd && hasNextPage) fetchNextPage({ cancelRefetch: false })
  }, [index, media, hasNextPage, fetchNextPage])

  return index >= 0 ? { files: media, index } : { files: [file], index: 0 }
}
