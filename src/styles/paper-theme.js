// Paper's theme, with every role filled from our tokens so that no stock colour or font shows.

import { configureFonts, MD3DarkTheme } from 'react-native-paper'

import { colors, radius } from './tokens.js'
import { fonts } from './type.js'

export const paperTheme = {
  ...MD3DarkTheme,
  roundness: radius.control,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.onAccent,
    secondary: colors.secondary,
    onSecondary: colors.surface,
    secondaryContainer: colors.hairline,
    onSecondaryContainer: colors.text,
    tertiary: colors.success,
    onTertiary: colors.surface,
    tertiaryContainer: colors.raised,
    onTertiaryContainer: colors.success,
    error: colors.error,
    onError: colors.surface,
    errorContainer: colors.raised,
    onErrorContainer: colors.error,
    background: colors.surface,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.secondary,
    surfaceDisabled: colors.hairline,
    onSurfaceDisabled: colors.outline,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    inverseSurface: colors.hairline,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    shadow: colors.backdrop,
    scrim: colors.backdrop,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.raised,
      level2: colors.raised,
      level3: colors.raised,
      level4: colors.raised,
      level5: colors.raised
    }
  }
}
