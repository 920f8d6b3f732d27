// Arabic text reads the same however it was saved.

import { test } from 'node:test'

import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js'
import { expect } from 'expect'

import { decodeText } from '../../document-page/decode-text.js'

const FILES = [
  ['نعم', ''],
  ['حليب، خبز، تمر', 'بِسْمِ اللَّهِ'],
  ['id,name', '1,سلمى', '2,John'],
  ['<meta charset="utf-8">', '<b>مرحبا بكم</b>'],
  ['x'.repeat(20000), 'سطر عربي في آخر ملف طويل']
]

const ENCODERS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a byte order mark': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16 with no byte order mark': (text) => Buffer.from(text, 'utf16le'),
  'big-endian UTF-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'Windows-1256': createSinglebyteEncoder('windows-1256')
}

for (const [name, encode] of Object.entries(ENCODERS)) {
  test(`Arabic saved as ${name} reads correctly`, () => {
    const decoded = FILES.map((lines) => decodeText(encode(lines.join('\r\n'))).split('\n'))

    expect(decoded).toEqual(FILES)
  })
}

test('every kind of line ending ends a line', () => {
  expect(decodeText(Buffer.from('أ\nب\r\nج\rد'))).toBe('أ\nب\nج\nد')
})
