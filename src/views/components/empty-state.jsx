// Stands where a list has nothing to show, and says what to do next. Its children are buttons.

import { StyleSheet, View } from 'react-native'

import { sizes, space } from '#styles/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

const ACTIONS_WIDTH = 220

export function EmptyState ({ icon, title, hint, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={sizes.row} tone='outline' />
      <Text role='heading' variant='heading' align='center' style={styles.title}>{title}</Text>
      {Boolean(hint) && <Text tone='secondary' align='center'>{hint}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xl },
  title: { marginTop: space.sm },
  actions: { minWidth: ACTIONS_WIDTH, gap: space.sm, marginTop: space.md }
})
