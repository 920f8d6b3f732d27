// Stands where something is on its way.

import { ActivityIndicator, StyleSheet } from 'react-native'

import { common } from '#strings/common.js'
import { colors, space } from '#styles/tokens.js'

export function LoadingState () {
  return <ActivityIndicator aria-label={common.loading} color={colors.secondary} style={styles.state} />
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: space.lg }
})
