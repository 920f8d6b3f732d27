// The habits of the stand-in phone that other tests rest on.

import { test } from 'node:test'

import { expect } from 'expect'

import { createMovableClock } from '#dev/stand-ins/clock.js'
import { hashContent, sliceContent, virtualContent } from '#dev/stand-ins/content.js'
import { createStandInDevice } from '#dev/stand-ins/device.js'
import { createFakePush } from '#dev/stand-ins/push.js'

async function scanWhileDeletingSecond (platform) {
  const { device: { gallery }, controls } = createStandInDevice({ platform })
  controls.gallery.setPermission('granted')
  for (const takenAt of [1, 2, 3, 4]) controls.gallery.add({ content: 'photo', takenAt })

  const first = await gallery.page({ limit: 2 })
  controls.gallery.remove(first.assets[1].id)
  const second = await gallery.page({ limit: 2, cursor: first.nextCursor })

  return [...first.assets, ...second.assets].map((asset) => asset.takenAt)
}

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

test('the fake billing fails one purchase on demand', async () => {
  const { device, controls } = createStandInDevice({})

  controls.billing.failNextPurchase()

  await expect(device.billing.purchase('free')).rejects.toThrow('The purchase failed')
  await expect(device.billing.purchase('free')).resolves.toMatchObject({ id: 'free' })
})

test('the fake push emits a message on demand', () => {
  const push = createFakePush()
  const { device } = createStandInDevice({ createPushService: () => push.service })
  const heard = []
  device.createPushService().onMessage((message) => heard.push(message))

  push.emit({ kind: 'shareReceived' })

  expect(heard).toEqual([{ kind: 'shareReceived' }])
})
