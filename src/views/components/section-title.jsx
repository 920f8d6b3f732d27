// The heading over a group of rows.

import { StyleSheet } from 'react-native'

import { space } from '#styles/tokens.js'

import { Text } from './text.jsx'

export function SectionTitle ({ children }) {
  return <Text strong role='heading' variant='label' tone='secondary' style={styles.title}>{children}</Text>
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm }
})
