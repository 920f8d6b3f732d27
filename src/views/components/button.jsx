// A button with a text. A screen has one primary button at most: its main action.

import { ActivityIndicator, StyleSheet } from 'react-native'

import { colors, radius, sizes, space } from '#styles/tokens.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const KINDS = {
  primary: { frame: 'filled', tone: 'onAccent', variant: 'body' },
  secondary: { frame: 'outlined', tone: 'text', variant: 'body' },
  danger: { frame: 'outlined', tone: 'error', variant: 'body' },
  text: { frame: 'bare', tone: 'text', variant: 'label' },
  accentText: { frame: 'bare', tone: 'accent', variant: 'label' },
  dangerText: { frame: 'bare', tone: 'error', variant: 'label' }
}

// Dark text on a dimmed accent cannot be read, so a primary button turns grey instead.
const GREYED = { frame: 'greyed', tone: 'secondary', variant: 'body' }

export function Button ({ label, onPress, kind = 'primary', busy, disabled = false, accessibilityLabel, style }) {
  const greyed = disabled && kind === 'primary'
  const { frame, tone, variant } = greyed ? GREYED : KINDS[kind]

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      dimmed={disabled && !greyed}
      onPress={() => onPress()}
      style={[styles.button, styles[frame], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <Text strong variant={variant} tone={tone} align='center' style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    overflow: 'hidden'
  },
  filled: { backgroundColor: colors.accent },
  greyed: { backgroundColor: colors.hairline },
  outlined: { borderWidth: sizes.hairline, borderColor: colors.outline },
  bare: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 }
})
