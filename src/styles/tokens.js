// The roles that components draw with: colours, the 8-point grid, corners and sizes.

import { palette } from './palette.js'

export const colors = {
  surface: palette.ebony,
  raised: palette.walnut,
  hairline: palette.bark,
  outline: palette.stone,
  text: palette.ivory,
  secondary: palette.sand,
  accent: palette.brass,
  onAccent: palette.soot,
  error: palette.coral,
  success: palette.palm,
  pressed: palette.ivoryVeil,
  scrim: palette.blackVeil,
  backdrop: palette.black,
  qrInk: palette.black,
  qrPaper: palette.white,
  transparent: 'transparent'
}

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 }

export const radius = { control: 4, sheet: 8 }

export const sizes = { touch: 48, row: 64, thumbnail: 44, icon: 24, smallIcon: 16, hairline: 1 }

export const DIMMED_OPACITY = 0.45

export const ENTRANCE_MS = 180
