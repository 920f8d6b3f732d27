// Anything that can be pressed. It has a role and a label, and shows the press.

import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { colors, DIMMED_OPACITY } from '#styles/tokens.js'

// Android would draw its ripple behind the children, where a photo hides it.
const RIPPLE = { color: colors.pressed, foreground: true }

/** A disabled one is `dimmed`, unless that is turned off because its text must still be read. */
export function Touchable ({
  label, role = 'button', disabled, dimmed = disabled, style, children, ...pressableProps
}) {
  return (
    <TouchableRipple
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      background={RIPPLE}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[style, dimmed && styles.dimmed]}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: DIMMED_OPACITY }
})
