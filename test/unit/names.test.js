// The names that are refused, mended and numbered.

import { test } from 'node:test'

import { cleanName, nameKey, nameProblem, numberedName } from '@khizana/common/names.js'
import { characterCount, tidyText } from '@khizana/common/text.js'
import { expect } from 'expect'
import fc from 'fast-check'

for (const character of '/\\:*?"<>|') {
  test(`a name holding ${character} is refused, and the character is named`, () => {
    expect(nameProblem({ name: `عمل${character}2027`, type: 'folder' })).toEqual({ reason: 'forbidden', character })
  })
}

test('a name of spaces and direction marks alone is empty', () => {
  expect(nameProblem({ name: ' \u200F\u00A0 ', type: 'folder' })).toEqual({ reason: 'empty' })
})

test('a name of joiners alone is empty, since nothing of it would show', () => {
  expect(nameProblem({ name: '\u200D \u200C', type: 'folder' })).toEqual({ reason: 'empty' })
})

test('two dots are refused even behind a direction mark', () => {
  expect(nameProblem({ name: '\u202E..', type: 'folder' })).toEqual({ reason: 'reserved' })
})

test('an emoji counts as one character towards the limit', () => {
  expect(nameProblem({ name: '🌙'.repeat(120), type: 'folder' })).toBeNull()
})

test('a folder name of 121 characters is refused with its limit', () => {
  expect(nameProblem({ name: 'م'.repeat(121), type: 'folder' })).toEqual({ reason: 'tooLong', limit: 120 })
})

test('a name cannot disguise its extension with a direction override', () => {
  expect(tidyText('photo\u202Egpj.exe')).toBe('photogpj.exe')
})

test('a hamza typed as a separate mark is stored joined to its letter', () => {
  expect(tidyText('ا\u0654وراق')).toBe('أوراق')
})

test('an emoji made of several keeps its joiners', () => {
  expect(tidyText('👨\u200D👩\u200D👧')).toBe('👨\u200D👩\u200D👧')
})

test('names that differ in letter case alone have one key', () => {
  expect(nameKey('Résumé.PDF')).toBe(nameKey('RÉSUMÉ.pdf'))
})

const DUPLICATES = [
  { name: 'عقد.pdf', type: 'file', numbered: 'عقد (2).pdf' },
  { name: 'site.tar.gz', type: 'file', numbered: 'site (2).tar.gz' },
  { name: '.env', type: 'file', numbered: '.env (2)' },
  { name: 'د. سالم', type: 'file', numbered: 'د. سالم (2)' },
  { name: 'v1.2', type: 'folder', numbered: 'v1.2 (2)' }
]

for (const { name, type, numbered } of DUPLICATES) {
  test(`a second ${type} named ${name} becomes ${numbered}`, () => {
    expect(numberedName({ name, type, number: 2 })).toBe(numbered)
  })
}

test('a duplicate at the length limit gives up the end of its stem', () => {
  const name = `${'م'.repeat(251)}.pdf`

  expect(numberedName({ name, type: 'file', number: 2 })).toBe(`${'م'.repeat(247)} (2).pdf`)
})

test('forbidden characters in a picked name are replaced', () => {
  expect(cleanName('Screenshot 10:42:07.png')).toBe('Screenshot 10_42_07.png')
})

test('a picked name past the limit keeps its extension', () => {
  const cleaned = cleanName(`${'a'.repeat(400)}.heic`)

  expect([characterCount(cleaned), cleaned.slice(-5)]).toEqual([255, '.heic'])
})

test('any picked name is mended into one that is accepted', () => {
  const awkward = fc.constantFrom('.', ' ', '/', '\u0000', '\u200F', '\uD83C', '🌙', 'م', 'a')
  const names = fc.option(fc.string({ unit: awkward, maxLength: 300, size: 'max' }))

  fc.assert(fc.property(names, (name) => {
    expect(nameProblem({ name: cleanName(name), type: 'file' })).toBeNull()
  }), { seed: 1, numRuns: 500, examples: [[''], ['..'], [' . ']] })
})
