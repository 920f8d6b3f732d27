// A Material Design icon. It is decoration: the control around it carries the label.

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { colors, sizes } from '#styles/tokens.js'

const RIGHT_TO_LEFT_GLYPHS = { back: 'arrow-right', forward: 'chevron-left' }

export function Icon ({ name, size = sizes.icon, tone = 'secondary' }) {
  const glyph = RIGHT_TO_LEFT_GLYPHS[name] ?? name

  return <MaterialDesignIcons aria-hidden name={glyph} size={size} color={colors[tone]} />
}
