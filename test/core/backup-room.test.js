// The backup of a full account: it pauses once, and goes on by itself.

import { test } from 'node:test'

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { newContent, SOME_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored, reachPhase } from '#test/support/backup-suite.js'

const { server, newPhone } = await backupSuite()

async function fullPhone () {
  const phone = await newPhone()
  await server.setQuota(phone, 2 * newContent().sizeBytes)
  phone.addPhotos(30)
  await phone.backup().turnOn()

  return phone
}

test('a full account is one pause, not a failure for each photo', async () => {
  const phone = await fullPhone()

  await phone.runToTheEnd()

  expect(phone.progress()).toMatchObject({ phase: 'storageFull', doneCount: 2, failedCount: 0 })
  expect(phone.sent(SOME_BYTES).length).toBeLessThan(10)
})

test('a backup that is paused for room goes on by itself when there is some', async () => {
  const phone = await fullPhone()

  await server.setQuota(phone, phone.user.quotaBytes)
  phone.controls.clock.advance(MINUTE_MS)

  await reachPhase(phone, 'done')
  await expectGalleryStored(phone)
})

test('a video that does not fit holds back no photo that does', async () => {
  const phone = await newPhone()
  await server.setQuota(phone, 5 * newContent().sizeBytes)
  phone.addVideo()
  await phone.backup().turnOn()

  phone.addPhotos(5)
  await phone.backup().run()

  expect(phone.progress()).toMatchObject({ phase: 'storageFull', doneCount: 5, totalCount: 6 })
})
