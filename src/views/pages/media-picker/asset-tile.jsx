// One photo or video in the picker's grid.

import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { formatDateTime } from '#strings/dates.js'
import { joinDetails } from '#strings/format.js'
import { transferStrings } from '#strings/transfers.js'
import { SelectionMark, VideoMark } from '#views/components/content/tile-marks.jsx'
import { TILE_GAP } from '#views/components/content/use-grid.js'
import { Touchable } from '#views/components/touchable.jsx'
import { AssetPicture } from '#views/components/uploads/asset-picture.jsx'
import { useDevice } from '#views/hooks/use-core.js'

export const AssetTile = memo(function AssetTile ({ asset, isPicked, onToggle }) {
  const { clock } = useDevice()
  const taken = formatDateTime({ date: asset.takenAt, now: clock.now() })

  return (
    <Touchable
      role='checkbox'
      aria-checked={isPicked}
      label={joinDetails([transferStrings.kindOf(asset), taken])}
      onPress={() => onToggle(asset)}
      style={styles.tile}
    >
      <AssetPicture asset={asset} style={StyleSheet.absoluteFill} />
      <SelectionMark checked={isPicked} />
      {asset.isVideo && <VideoMark />}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: TILE_GAP / 2 }
})
