// Stands where something is on its way.

import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { common } from '#strings/common.js'
import { colors, space } from '#styles/tokens.js'

export function LoadingState () {
  return (
    <View accessible aria-label={common.loading} style={styles.state}>
      <ActivityIndicator color={colors.secondary} />
    </View>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.lg }
})
