// One row of a month's photos. It loads its month as far as it needs, and holds their places until then.

import { mediaKind } from '@khizana/common/media-kind.js'
import { useInfiniteQuery } from '@tanstack/react-query'
import { memo, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { monthPhotosQuery } from '#core/photos/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { formatDuration } from '#strings/format.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { CheckMark } from '#views/components/check-mark.jsx'
import { OfflineBadge } from '#views/components/content/offline-badge.jsx'
import { Thumbnail } from '#views/components/content/thumbnail.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { TILE_GAP } from './use-grid.js'

/** While `selected` holds any photo, the tiles are checkboxes. */
export const PhotoRow = memo(function PhotoRow ({ month, start, end, size, selected, onPress, onActions }) {
  const { files, hasFailed } = useMonthPhotos({ month, end })
  const places = Array.from({ length: end - start }, (_, place) => files[start + place])

  // Keyed by place, so that the list can hand the row's views to other photos.
  function drawPlace (file, place) {
    if (!file) return <Placeholder key={place} size={size} hasFailed={hasFailed} />

    return (
      <Tile
        key={place}
        file={file}
        size={size}
        checked={selected.size > 0 ? selected.has(file.id) : undefined}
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

  return { files, hasFailed: query.isError }
}

function Tile ({ file, size, checked, onPress, onActions }) {
  const selecting = checked !== undefined

  return (
    <Touchable
      label={file.name}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      onLongPress={selecting ? undefined : () => onActions(file)}
    >
      <Thumbnail plain item={file} size={size} />
      {checked && <View style={[StyleSheet.absoluteFill, styles.checked]} />}
      {selecting && <View style={styles.checkMark}><CheckMark checked={checked} /></View>}
      <View style={styles.badge}>
        <OfflineBadge item={file} />
      </View>
      {mediaKind(file.mime) === 'video' && (
        <View style={styles.duration}>
          {file.durationSeconds > 0 && <Text variant='caption'>{formatDuration(file.durationSeconds)}</Text>}
          <Icon name='play' tone='text' size={sizes.smallIcon} />
        </View>
      )}
    </Touchable>
  )
}

function Placeholder ({ size, hasFailed }) {
  return (
    <View style={[styles.placeholder, { width: size, height: size }]}>
      {hasFailed && <Icon name='cloud-off-outline' tone='outline' />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
  checked: { borderWidth: 2 * sizes.hairline, borderColor: colors.accent },
  checkMark: {
    position: 'absolute',
    top: space.xs,
    start: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.scrim
  },
  badge: { position: 'absolute', top: space.xs, end: space.xs },
  duration: {
    position: 'absolute',
    bottom: space.xs,
    end: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.scrim
  }
})
