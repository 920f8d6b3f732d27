// Answers pdf.js when a PDF needs a password, by asking the app.

import { westernDigits } from '@khizana/common/digits.js'
import { tidyText } from '@khizana/common/text.js'
import { PasswordResponses } from 'pdfjs-dist/legacy/build/pdf.mjs'

import { onAppMessage, tellApp } from './app-link.js'

// A bank sets 1234 and an Arabic keyboard types ١٢٣٤, so a password is tried as typed and then tidied.
let untried = []

export function askForPassword (tryPassword, reason) {
  if (untried.length > 0) return tryPassword(untried.shift())

  onAppMessage('password', ({ password }) => {
    untried = [...new Set([password, westernDigits(tidyText(password))])]
    tryPassword(untried.shift())
  })
  tellApp({ kind: 'needsPassword', wasWrong: reason === PasswordResponses.INCORRECT_PASSWORD })
}
