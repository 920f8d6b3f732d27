// Anything that can be pressed. It has a role and a label, and shows the press.

import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { colors } from '#styles/tokens.js'

// Android would draw its ripple behind the children, where a photo hides it.
const RIPPLE = { color: colors.pressed, foreground: true }

export function Touchable ({ label, role = 'button', disabled, style, children, ...pressableProps }) {
  return (
    <TouchableRipple
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      background={RIPPLE}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[style, disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 }
})
