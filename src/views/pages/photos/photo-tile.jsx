// One square of the timeline: a photo, or the place of one that is not listed yet.

import { mediaKind } from '@khizana/common/media-kind.js'
import { StyleSheet, View } from 'react-native'

import { photosStrings } from '#strings/photos.js'
import { colors } from '#styles/tokens.js'
import { Thumbnail } from '#views/components/content/thumbnail.jsx'
import { KeptMark, SelectionMark, VideoMark } from '#views/components/content/tile-marks.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useOnline } from '#views/hooks/use-online.js'

export function PhotoTile ({ file, size, selecting, checked, onPress, onActions }) {
  const roleProps = selecting
    ? { role: 'checkbox', 'aria-checked': checked }
    : { onLongPress: () => onActions(file) }

  return (
    <Touchable {...roleProps} label={file.name} onPress={onPress}>
      <Thumbnail plain item={file} size={size} />
      {selecting ? <SelectionMark checked={checked} /> : <KeptMark item={file} />}
      {mediaKind(file.mime) === 'video' && <VideoMark seconds={file.durationSeconds} />}
    </Touchable>
  )
}

export function EmptyTile ({ size, hasFailed, onRetry }) {
  const online = useOnline()
  const style = [styles.empty, { width: size, height: size }]

  if (!hasFailed) return <View style={style} />
  if (!online) return <View style={style}><Icon name='cloud-off-outline' tone='outline' /></View>

  return (
    <Touchable label={photosStrings.loadAgain} onPress={onRetry} style={style}>
      <Icon name='refresh' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised }
})
