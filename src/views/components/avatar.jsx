// A person, drawn as the first letter of their name.

import { firstCharacters } from '@khizana/common/text.js'
import { StyleSheet, View } from 'react-native'

import { colors } from '#styles/tokens.js'
import { FRAMED_TEXT_SCALE } from '#styles/type.js'

import { Text } from './text.jsx'

const AVATAR_SIZE = 40

export function Avatar ({ name }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text maxFontSizeMultiplier={FRAMED_TEXT_SCALE}>{firstCharacters(name, 1).toUpperCase()}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hairline
  }
})
