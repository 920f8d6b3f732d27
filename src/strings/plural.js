// Chooses among Arabic's six plural forms. Each form is a whole phrase, in which # is the number.

import { ar as pluralCategory } from 'make-plural/cardinals'

import { formatNumber } from './format.js'

export function plural (count, forms) {
  const form = forms[pluralCategory(count)] ?? forms.other

  return form.replace('#', formatNumber(count))
}
