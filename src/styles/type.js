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

// How far text in a fixed frame, such as a tab or a badge, follows the system's text size.
export const FRAMED_TEXT_SCALE = 1.2
