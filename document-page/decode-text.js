// Turns a text file's bytes into text whose lines end in \n.

import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js'
import { analyse } from 'chardet'

// Left to choose among all that it knows, chardet takes a short Arabic note for Japanese.
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1256']

export function decodeText (bytes) {
  const encoding = analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name ?? 'windows-1256'

  return legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n')
}
