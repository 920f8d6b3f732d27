// How far something has got, as a thin line that fills from the start.

import { StyleSheet, View } from 'react-native'

import { colors, space } from '#styles/tokens.js'

export function ProgressBar ({ fraction, label, tone = 'accent' }) {
  const percent = Math.min(100, (fraction || 0) * 100)

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      {percent > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: space.xs,
    flexDirection: 'row',
    borderRadius: space.xs / 2,
    overflow: 'hidden',
    backgroundColor: colors.hairline
  },
  fill: { minWidth: space.xs }
})
