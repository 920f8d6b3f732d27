// All of the app's text, in one of six sizes and a colour role.

import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { Text as PaperText } from 'react-native-paper'

import { colors } from '#styles/tokens.js'
import { fonts, FRAMED_TEXT_SCALE, largestScales, textStyles } from '#styles/type.js'

// True inside a bar that does not scroll away, where large text would crowd out the page.
export const Framed = createContext(false)

export function Text ({ variant = 'body', tone = 'text', strong, align, style, ...textProps }) {
  const framed = useContext(Framed)

  return (
    <PaperText
      maxFontSizeMultiplier={framed ? FRAMED_TEXT_SCALE : largestScales[variant]}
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
