// Reads a pasted or scanned web address. The phone's URL class cannot parse, so this uses none.

import { MAX_URL_LENGTH } from './limits.js'
import { characterCount } from './text.js'

// What comes along when an address is copied out of Arabic text.
const DIRECTION_MARKS = /[\p{Bidi_Control}\u200B\u2060\uFEFF]/gu
const SCHEME = /^https?:\/\//i
const HOST_AND_PORT = /^(\[[\da-f:.]+\]|[^:[\]<>^|%]+)(?::\d*)?$/i

// Not `tidyText`: its normalising would reorder vowel marks, and so name another page.
export function tidyWebAddress (typed) {
  return typed.replace(DIRECTION_MARKS, '').trim().replace(SCHEME, (scheme) => scheme.toLowerCase())
}

/** Gives 'empty', 'tooLong', 'notWeb', 'hasSpaces', 'badHost', or null for a good address. */
export function webAddressProblem (address) {
  if (address === '') return 'empty'
  if (characterCount(address) > MAX_URL_LENGTH) return 'tooLong'
  if (!SCHEME.test(address)) return 'notWeb'
  if (/[\s\p{Cc}]/u.test(address)) return 'hasSpaces'

  return hostOf(address) ? null : 'badHost'
}

// As browsers read it: a backslash ends the host, and whatever stands before an @ is no part of it.
export function hostOf (address) {
  const [authority] = address.replace(SCHEME, '').split(/[/\\?#]/, 1)
  const [, host] = authority.split('@').pop().match(HOST_AND_PORT) ?? []

  return host?.toLowerCase() ?? null
}
