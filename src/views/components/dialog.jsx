// A question or a report in the middle of the screen, shown for as long as it is mounted.

import { ScrollView, StyleSheet, View } from 'react-native'

import { colors, radius, sizes, space } from '#styles/tokens.js'

import { Button } from './button.jsx'
import { Overlay } from './overlay.jsx'
import { Text } from './text.jsx'

/** Each of `actions` is a Button's props. Unless its `kind` says otherwise, the first is primary. */
export function Dialog ({ title, message, children, actions, onClose }) {
  return (
    <Overlay onDismiss={onClose} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView persistentScrollbar alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role='heading' variant='heading'>{title}</Text>
          {Boolean(message) && <Text tone='secondary'>{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button key={action.label} kind={index === 0 ? 'primary' : 'secondary'} {...action} />
          ))}
        </View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: space.lg, paddingBottom: sizes.touch },
  dialog: {
    flexShrink: 1,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised
  },
  content: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
  actions: { gap: space.sm, padding: space.lg, paddingTop: space.sm }
})
