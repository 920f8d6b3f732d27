// The main action of Files, floating over the end of its list.

import { StyleSheet } from 'react-native'

import { filesStrings } from '#strings/files.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { Touchable } from '#views/components/touchable.jsx'

export function AddButton ({ onPress }) {
  return (
    <Touchable label={filesStrings.add} onPress={onPress} style={styles.button}>
      <Icon name='plus' tone='onAccent' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: space.md,
    bottom: space.md,
    width: sizes.touch + space.sm,
    height: sizes.touch + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.accent
  }
})
