// One row of a month's photos. It loads its month as far as it needs, and holds their places until then.

import { useInfiniteQuery } from '@tanstack/react-query'
import { memo, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { monthPhotosQuery } from '#core/photos/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { TILE_GAP } from '#views/components/content/use-grid.js'
import { useAccount } from '#views/hooks/use-core.js'

import { EmptyTile, PhotoTile } from './photo-tile.jsx'

/** While `selected` holds any photo, the tiles are checkboxes. */
export const PhotoRow = memo(function PhotoRow ({ month, start, end, size, selected, onPress, onActions }) {
  const { files, hasFailed, retry } = useMonthPhotos({ month, end })
  const places = Array.from({ length: end - start }, (_, place) => files[start + place])

  // Keyed by place, so that the list can hand the row's views to other photos.
  function drawPlace (file, place) {
    if (!file) return <EmptyTile key={place} size={size} hasFailed={hasFailed} onRetry={retry} />

    return (
      <PhotoTile
        key={place}
        file={file}
        size={size}
        selecting={selected.size > 0}
        checked={selected.has(file.id)}
        onPress={() => onPress(file, month)}
        onActions={onActions}
      />
    )
  }

  return <View style={styles.row}>{places.map(drawPlace)}</View>
})

function useMonthPhotos ({ month, end }) {
  const { api } = useAccount()
  const query = useInfiniteQuery({ ...monthPhotosQuery({ api, month }), select: recordsOf })
  const { data: files = [], fetchNextPage } = query

  const needsMore = files.length < end && query.hasNextPage && !query.isFetching && !query.isError
  useEffect(() => {
    if (needsMore) fetchNextPage({ cancelRefetch: false })
  }, [needsMore, files.length, month, fetchNextPage])

  return { files, hasFailed: query.isError && !query.isFetching, retry: () => query.refetch() }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP }
})
