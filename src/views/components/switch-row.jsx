// A row that turns something on or off. The whole row is the switch.

import { StyleSheet, View } from 'react-native'

import { colors, DIMMED_OPACITY, sizes } from '#styles/tokens.js'

import { ListRow } from './list-row.jsx'

const THUMB_SIZE = 18
const TRACK_WIDTH = 44
const TRACK_PADDING = 3

/** A disabled row's `detail` says why, so only its title and its switch are dimmed. */
export function SwitchRow ({ value, disabled, onChange, ...rowProps }) {
  const track = (
    <View style={[styles.track, value && styles.trackOn, disabled && styles.dimmed]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  )

  return (
    <ListRow
      {...rowProps}
      role='switch'
      aria-checked={value}
      disabled={disabled}
      dimmed={false}
      tone={disabled ? 'outline' : 'text'}
      mark={track}
      onPress={() => onChange(!value)}
    />
  )
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    alignItems: 'flex-start',
    borderRadius: THUMB_SIZE,
    borderWidth: sizes.hairline,
    borderColor: colors.outline
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.secondary
  },
  thumbOn: { backgroundColor: colors.onAccent },
  dimmed: { opacity: DIMMED_OPACITY }
})
