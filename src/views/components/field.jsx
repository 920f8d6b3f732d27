// A text field, with its label above it and its error, confirmation or hint below.

import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { colors, radius, sizes, space } from '#styles/tokens.js'
import { fonts, largestScales, textStyles } from '#styles/type.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

import { useKeptInView } from './form-scroll.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false }

/** `ltr` is for addresses, `code` for IDs and codes, and `end` is a button inside the box. */
export function Field ({
  label, value, onChangeText, error, hint, success, ltr, code, end, style, ...inputProps
}) {
  const [text, setText] = useTypedText(value)
  const [focused, setFocused] = useState(false)
  const frameRef = useKeptInView({ focused, error })

  function change (typed) {
    setText(typed)
    onChangeText(typed)
  }

  return (
    <View ref={frameRef} style={styles.field}>
      <Text aria-hidden variant='caption' tone='secondary'>{label}</Text>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxFontSizeMultiplier={largestScales.body}
          keyboardAppearance='dark'
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          selectionColor={colors.outline}
          {...((ltr || code) && VERBATIM)}
          {...inputProps}
          style={[
            styles.input, ltr && styles.ltr, code && styles.code, inputProps.multiline && styles.tall, style
          ]}
        />
        {end}
      </View>
      <Remark error={error} success={success} hint={hint} />
    </View>
  )
}

// In a sheet, `value` comes through Paper's portal one render after the keystroke. Meanwhile
// the input would put the old text back and lose its cursor, so the field holds what was typed.
function useTypedText (value) {
  const [text, setText] = useState(value)
  const [lastValue, setLastValue] = useState(value)

  if (value !== lastValue) {
    setLastValue(value)
    setText(value)
  }

  return [text, setText]
}

function Remark ({ error, success, hint }) {
  useAnnouncement(error || success)

  if (error) return <Text role='alert' variant='caption' tone='error'>{error}</Text>
  if (!success) return hint ? <Text variant='caption' tone='secondary'>{hint}</Text> : null

  return (
    <View style={styles.success}>
      <Icon name='check' size={sizes.smallIcon} tone='success' />
      <Text variant='caption' tone='success' style={styles.successText}>{success}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: radius.control
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // A right-to-left layout swaps `textAlign` for a Text, but not for a TextInput.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    textAlign: 'right'
  },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  code: { writingDirection: 'ltr', fontFamily: fonts.semibold, letterSpacing: space.xs },
  tall: { minHeight: 2 * sizes.row, maxHeight: 3 * sizes.row, verticalAlign: 'top' },
  success: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  successText: { flex: 1 }
})
