// A short note that floats at the foot of a picture or a document.

import { StyleSheet } from 'react-native'

import { colors, radius, space } from '#styles/tokens.js'
import { Framed, Text } from '#views/components/text.jsx'

export function StageLabel ({ text }) {
  return (
    <Framed value>
      <Text variant='caption' align='center' style={styles.label}>{text}</Text>
    </Framed>
  )
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    pointerEvents: 'none'
  }
})
