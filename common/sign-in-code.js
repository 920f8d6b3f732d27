// The mailed code that proves who holds an email address.

import { westernDigits } from './digits.js'
import { SIGN_IN_CODE_LENGTH } from './limits.js'
import { tidyText } from './text.js'

export function tidyCode (typed) {
  return westernDigits(tidyText(typed)).replace(/[\s-]/g, '')
}

export function isCode (code) {
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code)
}
