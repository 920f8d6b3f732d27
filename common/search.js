// Folds a name or a query into the form in which they are compared, so that the many ways of
// spelling one Arabic word all match. Every item stores its key, so a change here needs a migration.

import { westernDigits } from './digits.js'
import { tidyText } from './text.js'

// Decomposing turns the hamza of أ, إ, آ, ؤ and ئ into a mark, which goes with the vowel marks.
const MARKS_AND_TATWEEL = /[\p{M}ـ]/gu

export function searchKey (text) {
  return westernDigits(tidyText(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_TATWEEL, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .trim()
}
