// One photo or video in the picker's grid.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatDateTime } from '#strings/dates.js'
import { joinDetails } from '#strings/format.js'
import { transferStrings } from '#strings/transfers.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { CheckMark } from '#views/components/check-mark.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { AssetPicture } from '#views/components/uploads/asset-picture.jsx'
import { useDevice } from '#views/hooks/use-core.js'

export const AssetTile = memo(function AssetTile ({ asset, isPicked, onToggle }) {
  const { clock } = useDevice()
  const label = joinDetails([
    asset.isVideo ? transferStrings.video : transferStrings.photo,
    formatDateTime({ date: asset.takenAt, now: clock.now() })
  ])

  return (
    <Touchable role='checkbox' aria-checked={isPicked} label={label} onPress={() => onToggle(asset)} style={styles.tile}>
      <AssetPicture asset={asset} style={[styles.picture, isPicked && styles.picked]} />
      <View style={[styles.badge, styles.check]}><CheckMark checked={isPicked} /></View>
      {asset.isVideo && (
        <View style={[styles.badge, styles.video]}><Icon name='play' size={sizes.smallIcon} tone='text' /></View>
      )}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: sizes.hairline },
  picture: { flex: 1 },
  picked: { margin: space.sm, borderRadius: radius.control },
  badge: { position: 'absolute', borderRadius: radius.control, backgroundColor: colors.scrim },
  check: { top: space.xs, start: space.xs },
  video: { bottom: space.xs, end: space.xs }
})
