// A raised panel inside a page's gutters.

import { StyleSheet, View } from 'react-native'

import { colors, radius, sizes, space } from '#styles/tokens.js'

export function Card ({ children }) {
  return <View style={styles.card}>{children}</View>
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    marginHorizontal: space.md,
    marginVertical: space.sm,
    padding: space.md,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.raised
  }
})
