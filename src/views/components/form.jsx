// Sets fields and buttons inside the gutters of a page or a sheet, evenly apart.

import { StyleSheet, View } from 'react-native'

import { space } from '#styles/tokens.js'

export function Form ({ children }) {
  return <View style={styles.form}>{children}</View>
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm }
})
