// Answers pdf.js when a PDF needs a password, by asking the app.

import { westernDigits } from '@khizana/common/digits.js'
import { tidyText } from '@khizana/common/text.js'
import { PasswordResponses } from 'pdfjs-dist/legacy/build/pdf.mjs'

import { onAppMessage, tellApp } from './app-link.js'

let untried = []

export function askForPassword (tryPassword, reason) {
  if (untried.length > 0) return tryPassword(untried.shift())

  onAppMessage('password', ({ password }) => {
    untried = spellingsOf(password)
    tryPassword(untried.shift())
  })
  tellApp({ kind: 'needsPassword', wasWrong: reason === PasswordResponses.INCORRECT_PASSWORD })
}

function spellingsOf (typed) {
  // A bank sets 1234, and an Arabic keyboard types ١٢٣٤.
  const tidied = westernDigits(tidyText(typed))
  // pdf.js encodes a password as UTF-8 only for the newest kind of encryption.
  const asUtf8Bytes = String.fromCharCode(...new TextEncoder().encode(typed))

  return [...new Set([typed, tidied, asUtf8Bytes])]
}
