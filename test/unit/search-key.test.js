// The spellings that search folds together.

import { test } from 'node:test'

import { searchKey } from '@khizana/common/search.js'
import { expect } from 'expect'

const SPELLINGS = [
  { what: 'vowel marks', typed: 'خِزَانَةٌ', key: 'خزانه' },
  { what: 'tatweel', typed: 'عـــقد', key: 'عقد' },
  { what: 'hamza forms', typed: 'أإآٱ مسؤول رئيس', key: 'اااا مسوول رييس' },
  { what: 'alef maqsura', typed: 'مستشفى', key: 'مستشفي' },
  { what: 'letter case', typed: 'IMG', key: 'img' },
  { what: 'the script of digits', typed: '٢٠۲۷', key: '2027' },
  { what: 'the joined letter forms that come out of a PDF', typed: 'ﺳﻼﻡ', key: 'سلام' },
  { what: 'doubled spaces', typed: ' عقد  البيت ', key: 'عقد البيت' }
]

for (const { what, typed, key } of SPELLINGS) {
  test(`search ignores ${what}`, () => {
    expect(searchKey(typed)).toBe(key)
  })
}
