// Reading originals: the copies that it takes, and those that cannot be read.

import { test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/eventually.js'

const { newPhone, phoneInMidVideo } = await backupSuite()

test('few temporary copies exist at once, and none afterwards', async () => {
  const phone = await newPhone({ platform: 'ios' })
  phone.addPhotos(30)
  const copyCounts = []
  phone.core.store.subscribe(() => copyCounts.push(phone.controls.files.paths().length))

  await phone.backup().turnOn()

  expect(Math.max(...copyCounts)).toBeLessThanOrEqual(4)
  expect(phone.controls.files.paths()).toEqual([])
})

test('the copies that a killed app left are removed at the next start', async () => {
  const { phone } = await phoneInMidVideo({ platform: 'ios' })
  phone.controls.kill()
  expect(phone.controls.files.paths()).not.toEqual([])

  phone.controls.network.set('offline')
  await phone.restart()

  expect(phone.controls.files.paths()).toEqual([])
})

for (const [what, freeBytes] of [['copy', PART_BYTES], ['part', 2.5 * PART_BYTES]]) {
  test(`a video whose ${what} cannot fit on the phone says so, and the photos go on`, async () => {
    const phone = await newPhone({ platform: 'ios' })
    phone.addPhotos(2)
    phone.addVideo()
    phone.controls.files.setFreeBytes(freeBytes)

    await phone.backup().turnOn()

    expect(phone.progress()).toMatchObject({ doneCount: 2, failures: [{ lastError: 'no_space' }] })
  })
}

test('a photo that cannot be read is listed as failed, and Retry stores it', async () => {
  const phone = await newPhone()
  const [id] = phone.addPhotos(3)
  phone.controls.gallery.setTrouble(id, 'unreadable')
  await phone.backup().turnOn()
  await phone.runToTheEnd()
  expect(phone.progress()).toMatchObject({ doneCount: 2, failures: [{ key: id, lastError: 'unreadable' }] })

  phone.controls.gallery.setTrouble(id, null)
  await phone.backup().retryFailed(id)

  await expectGalleryStored(phone)
})

test('a photo that the gallery lists but never finds is shown as failed, not skipped', async () => {
  const phone = await newPhone()
  phone.addPhotos(1)
  phone.device.gallery.openOriginal = async () => null

  await phone.backup().turnOn()

  expect(phone.progress()).toMatchObject({ phase: 'incomplete', failures: [{ lastError: 'vanished' }] })
})

test('an original that never arrives from iCloud holds the others for three minutes at most', async () => {
  const phone = await newPhone({ platform: 'ios' })
  const [stuck] = phone.addPhotos(3)
  phone.controls.gallery.setTrouble(stuck, 'hangs')
  phone.backup().turnOn()
  await eventually(() => expect(phone.controls.gallery.opened.map(({ id }) => id)).toContain(stuck))

  phone.controls.clock.advance(3 * MINUTE_MS)

  await eventually(() => expect(phone.progress()).toMatchObject({ doneCount: 2, totalCount: 3 }))
})
