// The mailed code that proves who holds an email address.

import { SIGN_IN_CODE_LENGTH } from './limits.js'
import { joinGroups, tidyLatinText } from './text.js'

export function tidyCode (typed) {
  return joinGroups(tidyLatinText(typed))
}

export function isCode (code) {
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code)
}
