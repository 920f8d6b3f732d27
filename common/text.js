// What every typed or pasted text needs before a rule is applied to it.

// Control characters, halves of broken emoji, zero-width spaces, and the direction marks that
// come along when text is copied from an Arabic screen. Joiners stay: words and emoji need them.
const INVISIBLE = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u200B\u2060\uFEFF]/u
const LINE_BREAKS_AND_TABS = /[\t\n\r\u2028\u2029]+/g

export function tidyText (text) {
  // Character by character: as compiled for the phone, the pattern also takes a broken emoji's neighbour.
  const characters = Array.from(text.replace(LINE_BREAKS_AND_TABS, ' '))

  return characters.filter((character) => !INVISIBLE.test(character)).join('').normalize('NFC').trim()
}

// `length` would count an emoji twice.
export function characterCount (text) {
  return Array.from(text).length
}

export function firstCharacters (text, count) {
  return Array.from(text).slice(0, count).join('')
}
