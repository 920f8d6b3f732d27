// The plain rules at the phone's edge.

import { test } from 'node:test'

import { expect } from 'expect'

import { freeBilling } from '#core/billing/free-billing.js'
import { pathOf, uriOf } from '#device/file-uri.js'
import { checkedServerUrl } from '#device/server-url.js'
import { traceOnly } from '#device/trace-only.js'

test('a path with Arabic, spaces, # and % survives being a URI', () => {
  const path = '/data/عقد #1 100%.pdf'

  expect(pathOf(new URL(uriOf(path)).href)).toBe(path)
})

test('a release build refuses a server without HTTPS', () => {
  expect(() => checkedServerUrl({ serverUrl: 'http://khizana.test', isRelease: true })).toThrow('https://')
})

test("a slash after the server's address is dropped", () => {
  expect(checkedServerUrl({ serverUrl: 'https://khizana.test/', isRelease: true })).toBe('https://khizana.test')
})

test('a crash report holds nothing of the message, even one that looks like a frame', () => {
  const trace = traceOnly(new TypeError('cannot open\n    at layla@example.com/وصية.pdf'))

  expect(`${trace.message} ${trace.stack}`).not.toMatch(/layla|وصية|cannot open/)
})

test("a crash report keeps the error's kind and its frames", () => {
  expect(traceOnly(new TypeError('secret')).stack).toMatch(/^TypeError\n\s+at .*device\.test\.js/)
})

test('the shipped billing sells no other plan than the free one', async () => {
  await expect(freeBilling.purchase('family')).rejects.toThrow('no such plan')
})
