// The address that an account is known by.

import { tidyLatinText } from './text.js'

const MAX_EMAIL_LENGTH = 254

// One bare address. Commas, quotes and brackets are left out, as a mailer would read them as a
// list of recipients.
const EMAIL = /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/

export function tidyEmail (typed) {
  return tidyLatinText(typed).toLowerCase()
}

export function isEmail (email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email)
}
