// The plain rules at the phone's edge, and the habits of the stand-in phone that other tests rest on.

import { test } from 'node:test'

import { expect } from 'expect'

import { freeBilling } from '#core/billing/free-billing.js'
import { createMovableClock } from '#dev/stand-ins/clock.js'
import { hashContent, sliceContent, virtualContent } from '#dev/stand-ins/content.js'
import { createStandInDevice } from '#dev/stand-ins/device.js'
import { pathOf, uriOf } from '#device/file-uri.js'
import { checkedServerUrl } from '#device/server-url.js'
import { traceOnly } from '#device/trace-only.js'

async function scanWhileDeletingSecond (platform) {
  const { device: { gallery }, controls } = createStandInDevice({ platform })
  controls.gallery.setPermission('granted')
  for (const takenAt of [1, 2, 3, 4]) controls.gallery.add({ content: 'photo', takenAt })

  const first = await gallery.page({ limit: 2 })
  controls.gallery.remove(first.assets[1].id)
  const second = await gallery.page({ limit: 2, cursor: first.nextCursor })

  return [...first.assets, ...second.assets].map((asset) => asset.takenAt)
}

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

test('the fake billing fails one purchase on demand', async () => {
  const { device, controls } = createStandInDevice({})

  controls.billing.failNextPurchase()

  await expect(device.billing.purchase('free')).rejects.toThrow('The purchase failed')
  await expect(device.billing.purchase('free')).resolves.toMatchObject({ id: 'free' })
})

test("the stand-in's Android cursor skips a photo after a deletion", async () => {
  expect(await scanWhileDeletingSecond('android')).toEqual([4, 3, 1])
})

test("the stand-in's iOS list ends when its cursor's photo is deleted", async () => {
  expect(await scanWhileDeletingSecond('ios')).toEqual([4, 3])
})

test('a killed app writes nothing and its timers never fire', async () => {
  const { device, controls } = createStandInDevice({ clock: createMovableClock({ frozen: true }) })
  const fired = []
  device.clock.after(1, () => fired.push('timer'))

  controls.restart()
  device.storage.open('notes').set('late', true)
  controls.clock.advance(1)
  await new Promise(setImmediate)

  expect([fired, controls.storage.dump()]).toEqual([[], {}])
})

test('virtual content read 4 GiB too early has another hash', async () => {
  const video = virtualContent({ sizeBytes: 5 * 2 ** 30 })
  const hashAt = (start) => hashContent(sliceContent(video, { start, end: start + 8192 }))

  expect(await hashAt(2 ** 32)).not.toBe(await hashAt(0))
})

test("the stand-in's timers wait while the app is in the background", () => {
  const { device, controls } = createStandInDevice({ clock: createMovableClock({ frozen: true }) })
  const firedIn = []
  device.clock.after(1, () => firedIn.push(device.appState.current()))

  controls.appState.set('background')
  controls.clock.advance(1)
  controls.appState.set('active')

  expect(firedIn).toEqual(['active'])
})
