// A file's type comes from its first bytes.

import { test } from 'node:test'

import { expect } from 'expect'

import { sniffType } from '#server/uploads/sniff-type.js'

const CASES = [
  ['a JPEG', Buffer.from('ffd8ffe000104a46494600', 'hex'), 'image/jpeg'],
  ['an iPhone photo', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'image/heic'],
  ['a GIF', Buffer.from('GIF89a\x01\0\x01\0\0\0\0', 'latin1'), 'image/gif'],
  ['a PDF that is all letters', Buffer.from('%PDF-1.4\n1 0 obj\n<< >>\nendobj\n'), 'application/pdf'],
  ['Arabic in UTF-8', Buffer.from('قائمة المشتريات\n'), 'text/plain'],
  ['Arabic in UTF-16', Buffer.from('\uFEFFقائمة المشتريات\r\n', 'utf16le'), 'text/plain'],
  ['Arabic in big-endian UTF-16', Buffer.from('\uFEFFقائمة', 'utf16le').swap16(), 'text/plain'],
  ['Arabic in Windows-1256', Buffer.from('e3d1cdc8c70d0a', 'hex'), 'text/plain'],
  ['a note that begins like a bitmap', Buffer.from('BMW service history\n'), 'text/plain'],
  ['a note that begins like a GIF', Buffer.from('GIFTS for Eid\n'), 'text/plain'],
  ['a web page', Buffer.from('<html><script>alert(1)</script>'), 'text/plain'],
  ['a drawing in SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'text/plain'],
  ['unknown bytes', Buffer.from('0102030405060708', 'hex'), 'application/octet-stream']
]

for (const [what, head, mime] of CASES) {
  test(`${what} is ${mime}`, async () => {
    expect(await sniffType(head)).toBe(mime)
  })
}
