// What every typed or pasted text needs before a rule is applied to it.

import { westernDigits } from './digits.js'

// Control characters, halves of broken emoji, zero-width spaces, and the direction marks that
// come along when text is copied from an Arabic screen. Joiners stay: words and emoji need them.
const STRAY = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u200B\u2060\uFEFF]/u
const LINE_BREAKS_AND_TABS = /[\t\n\r\u2028\u2029]+/g

// Everything that is drawn as nothing, joiners and soft hyphens included.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu
const SPACES_AND_DASHES = /[\s\p{Dash}]/gu

/** Gives '' for a text in which nothing can be seen. */
export function tidyText (text) {
  // One character at a time. Babel's rewrite of \p{Cs} for the phone also matches the character
  // before a broken emoji, so `replace` would drop that one too.
  const characters = Array.from(text.replace(LINE_BREAKS_AND_TABS, ' '))
  const tidy = characters.filter((character) => !STRAY.test(character)).join('').normalize('NFC').trim()

  return visiblePart(tidy) === '' ? '' : tidy
}

/** For an email address, a code or an ID, which hold only Latin letters, digits and signs. */
export function tidyLatinText (text) {
  return westernDigits(visiblePart(tidyText(text)))
}

/** People write a code or an ID in groups. */
export function joinGroups (text) {
  return text.replace(SPACES_AND_DASHES, '')
}

// `length` would count an emoji twice.
export function characterCount (text) {
  return Array.from(text).length
}

export function firstCharacters (text, count) {
  return Array.from(text).slice(0, count).join('')
}

function visiblePart (text) {
  return text.replace(INVISIBLE, '').trim()
}
