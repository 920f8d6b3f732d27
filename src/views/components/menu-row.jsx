// One choice in a sheet's menu: a list row made short, so that a whole menu fits a small phone.

import { StyleSheet } from 'react-native'

import { sizes } from '#styles/tokens.js'

import { ListRow } from './list-row.jsx'

export function MenuRow (rowProps) {
  return <ListRow {...rowProps} divider={false} style={styles.row} />
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch }
})
