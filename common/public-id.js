// The seven-character ID that people give each other to share.

import { PUBLIC_ID_LENGTH } from './limits.js'
import { joinGroups, tidyLatinText } from './text.js'

export const PUBLIC_ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789'

const PUBLIC_ID = new RegExp(`^[${PUBLIC_ID_ALPHABET}]{${PUBLIC_ID_LENGTH}}$`)

// No ID holds a 0 or a 1, so whoever types one has misread an O or an I.
export function tidyPublicId (typed) {
  return joinGroups(tidyLatinText(typed))
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/1/g, 'I')
}

export function isPublicId (publicId) {
  return PUBLIC_ID.test(publicId)
}
