// The typeface and its six sizes. Lines are at least 1.6 high, or the dots under ي are cut off.

// Each weight is a family of its own: Android finds a bundled font by its file's name.
export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold'
}

export const textStyles = {
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 22 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 32 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 36 },
  display: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 52 }
}

// How far each size follows the system's text size, which on iOS goes past three times. Reading
// text doubles, and what is large already grows only enough to stay the larger.
export const largestScales = { caption: 2, label: 2, body: 2, heading: 1.6, title: 1.5, display: 1.25 }

// The same for text in a fixed frame, such as a tab or a badge.
export const FRAMED_TEXT_SCALE = 1.2
