// When the backup runs, and how it goes on in the background and after a kill.

import { test } from 'node:test'

import { SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { A_PART, partNumber, SOME_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/eventually.js'

const { newPhone, phoneInMidVideo } = await backupSuite()

test('a video is not hashed again when it resumes after a kill', async () => {
  const { phone } = await phoneInMidVideo({ platform: 'ios' })

  await phone.restart()
  await phone.backup().run()

  await expectGalleryStored(phone)
  expect(phone.controls.files.counts.hashes).toBe(1)
})

test('runs that are asked for together send each photo once', async () => {
  const phone = await newPhone()
  phone.addPhotos(10)

  await Promise.all([phone.backup().turnOn(), phone.backup().run(), phone.controls.background.wake()])

  expect(phone.sent(SOME_BYTES)).toHaveLength(10)
  expect(phone.controls.files.counts.hashes).toBe(10)
})

test('the background task stores a photo taken since the app was left', async () => {
  const phone = await newPhone({ platform: 'ios' })
  await phone.backup().turnOn()
  phone.controls.appState.set('background')
  phone.addPhotos(1)

  await phone.controls.background.wake()

  await expectGalleryStored(phone)
})

test('a headless run stops its upload inside its time, and the next one goes on from there', async () => {
  const { phone } = await phoneInMidVideo()
  const held = phone.holdNextRequest(partNumber(3))
  await phone.restart({ state: 'background' })
  const task = phone.controls.background.wake()
  await held

  phone.controls.clock.advance(19 * SECOND_MS)
  await task
  expect(phone.controls.files.paths()).toEqual([])
  await phone.controls.background.wake()

  await expectGalleryStored(phone)
  expect(phone.sent(A_PART)).toHaveLength(3)
})

test('a long backup on Android shows a notification with its progress until it ends', async () => {
  const { phone, letGo } = await phoneInMidVideo()
  expect(phone.controls.notifications.progress()).toMatchObject({ title: 'جارٍ النسخ الاحتياطي', total: 1 })

  phone.controls.appState.set('background')
  letGo()

  await eventually(() => expect(phone.controls.notifications.progress()).toBeNull())
  await expectGalleryStored(phone)
})
