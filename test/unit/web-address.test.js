// Reading pasted and scanned web addresses without the URL class.

import { test } from 'node:test'
import { hostOf, tidyWebAddress, webAddressProblem } from '@khizana/common/web-address.js'
import { expect } from 'expect'
import fc from 'fast-check'

test('spaces and direction marks around a pasted address are dropped', () => {
  expect(tidyWebAddress('\u200F \u2066HTTPS://example.com/Path\u2069\u00A0\n')).toBe('https://example.com/Path')
})

test('vowel marks keep the order they were typed in', () => {
  const address = 'https://example.com/محم\u0651\u064Eد'

  expect(tidyWebAddress(address)).toBe(address)
})

for (const [address, problem] of [
  ['https://موقع.مصر/أخبار?بحث=نعم', null],
  ['http://[2001:db8::1]:8080/', null],
  ['', 'empty'],
  ['example.com', 'notWeb'],
  ['javascript:alert(1)//https://example.com', 'notWeb'],
  ['https://example.com انظر هنا', 'hasSpaces'],
  ['https://example.com/\r\nSet-Cookie:a=b', 'hasSpaces'],
  ['https://', 'badHost'],
  ['https://example.com:port/', 'badHost']
]) {
  test(`the problem with ${JSON.stringify(address)} is ${problem}`, () => {
    expect(webAddressProblem(address)).toBe(problem)
  })
}

test('the host shown is the one that a browser would open', () => {
  const piece = fc.constantFrom('bank.example', 'EVIL.example', '@', '\\', '/', '?', '#', ':', ':81', '%2f', ';')
  const addresses = fc.array(piece, { minLength: 1, maxLength: 6 })
    .map((pieces) => `https://${pieces.join('')}`)

  fc.assert(fc.property(addresses, (address) => {
    fc.pre(!webAddressProblem(address) && URL.canParse(address))

    expect(hostOf(address)).toBe(new URL(address).hostname)
  }), { seed: 6, numRuns: 1000 })
})
