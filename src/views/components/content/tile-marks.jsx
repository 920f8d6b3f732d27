// What is drawn over a picture in a grid. Each mark has a dark ground, so it shows on any photo.

import { StyleSheet, View } from 'react-native'

import { formatDuration } from '#strings/format.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { CheckMark } from '#views/components/check-mark.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Framed, Text } from '#views/components/text.jsx'

import { OfflineBadge } from './offline-badge.jsx'

export function SelectionMark ({ checked }) {
  return (
    <>
      {checked && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      <View style={[styles.mark, styles.topStart]}><CheckMark checked={checked} /></View>
    </>
  )
}

export function KeptMark ({ item }) {
  return <OfflineBadge item={item} style={[styles.mark, styles.padded, styles.topEnd]} />
}

export function VideoMark ({ seconds }) {
  return <FootMark icon='play' text={seconds > 0 && formatDuration(seconds)} />
}

export function FootMark ({ icon, text }) {
  return (
    <View style={[styles.mark, styles.padded, styles.bottomEnd]}>
      {text && <Framed value><Text variant='caption'>{text}</Text></Framed>}
      <Icon name={icon} tone='text' size={sizes.smallIcon} />
    </View>
  )
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2 * sizes.hairline, borderColor: colors.accent },
  mark: { position: 'absolute', borderRadius: radius.control, backgroundColor: colors.scrim },
  padded: { minHeight: sizes.icon, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  topStart: { top: space.xs, start: space.xs },
  topEnd: { top: space.xs, end: space.xs },
  bottomEnd: { bottom: space.xs, end: space.xs }
})
