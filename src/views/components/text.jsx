// All of the app's text, in one of six sizes and a colour role.

import { StyleSheet } from 'react-native'
import { Text as PaperText } from 'react-native-paper'

import { colors } from '#styles/tokens.js'
import { fonts, textStyles } from '#styles/type.js'

export function Text ({ variant = 'body', tone = 'text', strong, align, style, ...textProps }) {
  return (
    <PaperText
      {...textProps}
      style={[textStyles[variant], { color: colors[tone] }, strong && styles.strong, styles[align], style]}
    />
  )
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.semibold },
  center: { textAlign: 'center' },
  // React Native swaps a text's left and right in a right-to-left layout.
  end: { textAlign: 'right' }
})
