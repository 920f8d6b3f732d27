// The rules for a folder's password.

import { westernDigits } from './digits.js'
import { MAX_FOLDER_PASSWORD_LENGTH, MIN_FOLDER_PASSWORD_LENGTH } from './limits.js'
import { characterCount } from './text.js'

// The form that is hashed, so that a password opens its folder from any keyboard. Stored hashes
// depend on it: it cannot change.
export function tidyPassword (typed) {
  return westernDigits(typed).normalize('NFC')
}

export function hasPasswordLength (typed) {
  const length = characterCount(typed)

  return length >= MIN_FOLDER_PASSWORD_LENGTH && length <= MAX_FOLDER_PASSWORD_LENGTH
}
