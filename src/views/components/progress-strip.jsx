// A raised strip across the screen that reports on long work, and opens its details.

import { StyleSheet, View } from 'react-native'

import { colors, sizes, space } from '#styles/tokens.js'

import { ProgressBar } from './progress-bar.jsx'
import { Framed, Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function ProgressStrip ({ title, detail, fraction, tone = 'text', onPress }) {
  return (
    <Touchable label={title} accessibilityHint={detail || undefined} onPress={onPress} style={styles.strip}>
      <View style={styles.texts}>
        <Framed value>
          <Text variant='caption' tone={tone}>{title}</Text>
          <Text variant='caption' tone='secondary'>{detail}</Text>
        </Framed>
      </View>
      {typeof fraction === 'number' && <ProgressBar fraction={fraction} label={title} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.raised
  },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm }
})
