// A square that shows an item: its picture where it has one, otherwise the icon of its kind.

import { mediaKind } from '@khizana/common/media-kind.js'
import { Image, StyleSheet, View } from 'react-native'

import { colors, radius, sizes } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { usePicture } from '#views/hooks/use-picture.js'

import { itemIcon } from './item-icon.js'

const ICON_SHARE = 0.35

/** A `plain` one has square corners and no play mark, for a grid that draws its own. */
export function Thumbnail ({ item, size, plain }) {
  // The server gives no bytes of what is in Trash.
  const hasPicture = mediaKind(item.mime) !== null && !item.deletedAt
  const icon = <Icon name={itemIcon(item)} size={Math.max(sizes.icon, Math.round(size * ICON_SHARE))} />

  return (
    <View aria-hidden style={[styles.square, !plain && styles.rounded, { width: size, height: size }]}>
      {hasPicture ? <Picture file={item} plain={plain} fallback={icon} /> : icon}
    </View>
  )
}

function Picture ({ file, plain, fallback }) {
  const { uri, error } = usePicture({ file, part: 'thumbnail' })
  if (!uri) return error && fallback

  return (
    <>
      <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      {mediaKind(file.mime) === 'video' && !plain && (
        <View style={styles.playMark}>
          <Icon name='play' tone='text' size={sizes.smallIcon} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.raised },
  rounded: { borderRadius: radius.control },
  playMark: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.icon / 2,
    backgroundColor: colors.scrim
  }
})
