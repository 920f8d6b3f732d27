// The backup and the phone that it runs on: permissions, space, the background, and other people.

import { createHash } from 'node:crypto'
import { test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { A_PART, partNumber, SOME_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/phone.js'

const { newPhone } = await backupSuite()

async function phoneInMidVideo (options) {
  const phone = await newPhone(options)
  phone.addVideo()
  const held = phone.holdNextRequest(partNumber(2))
  phone.backup().turnOn()

  return { phone, letGo: await held }
}

test('a refused permission is shown, and the backup starts once it is given in the settings', async () => {
  const phone = await newPhone()
  phone.addPhotos(1)
  phone.controls.gallery.answerWith('denied')
  await phone.backup().turnOn()
  expect(phone.progress().phase).toBe('denied')

  phone.controls.appState.set('background')
  phone.controls.gallery.setPermission('granted')
  phone.controls.appState.set('active')

  await eventually(() => expectGalleryStored(phone))
})

test('with access to selected photos, those are stored and the limit is shown', async () => {
  const phone = await newPhone()
  const [selected] = phone.addPhotos(3)
  phone.controls.gallery.setPermission('limited', { selected: [selected] })

  await phone.backup().turnOn()

  expect(await phone.storedHashes()).toEqual([await phone.controls.gallery.hashOf(selected)])
  expect(phone.progress().isLimited).toBe(true)
})

test('a photo is stored with its location bytes on Android', async () => {
  const phone = await newPhone()
  phone.addPhotos(1, { content: 'pixels, then GPS!', hasLocation: true })
  phone.controls.gallery.setPermission('granted')

  await phone.backup().turnOn()

  await expectGalleryStored(phone)
})

test('only the chosen albums are stored', async () => {
  const phone = await newPhone()
  const [chosen] = phone.addPhotos(1, { album: 'Camera' })
  phone.addPhotos(2, { album: 'WhatsApp' })
  await phone.backup().setAlbums(['Camera'])

  await phone.backup().turnOn()

  expect(await phone.storedHashes()).toEqual([await phone.controls.gallery.hashOf(chosen)])
})

test('leaving an album out stops its upload that is under way', async () => {
  const { phone } = await phoneInMidVideo()

  await phone.backup().setAlbums(['Screenshots'])

  expect(await phone.storedHashes()).toEqual([])
  expect(phone.sent(/^DELETE \/uploads/)).toHaveLength(1)
})

test('a backup that is turned off and on again resumes from the last confirmed part', async () => {
  const { phone } = await phoneInMidVideo()

  await phone.backup().turnOff()
  await phone.backup().run()
  expect(phone.sent(A_PART)).toHaveLength(1)
  await phone.backup().turnOn()

  await expectGalleryStored(phone)
  expect(phone.sent(A_PART)).toHaveLength(3)
})

test('a video is not hashed again when it resumes after a kill', async () => {
  const { phone } = await phoneInMidVideo({ platform: 'ios' })

  await phone.restart()
  await phone.backup().run()

  await expectGalleryStored(phone)
  expect(phone.controls.files.counts.hashes).toBe(1)
})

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

test('the next account on the phone finds the backup off, and nothing of the first', async () => {
  const { phone } = await phoneInMidVideo({ platform: 'ios' })

  await phone.core.session.signOut()
  await phone.signIn()
  await phone.backup().run()

  expect(phone.progress()).toMatchObject({ phase: 'off', totalCount: 0, lastRunAt: null })
  expect(Object.keys(phone.controls.storage.dump()).join()).not.toContain(phone.user.uid)
  expect(phone.controls.files.paths()).toEqual([])
})

test('after a phone is stolen, a new one signs it out and finds every file unchanged', async () => {
  const stolen = await newPhone()
  stolen.addPhotos(5)
  stolen.addVideo()
  await stolen.backup().turnOn()

  const replacement = await newPhone({ email: stolen.email, platform: 'ios' })
  const { body: devices } = await replacement.cloud().get('/me/devices')
  await replacement.cloud().delete(`/me/devices/${devices.items.find((device) => !device.current).id}`)

  const hashes = await Promise.all((await replacement.backedUpFiles()).map(async ({ id }) => {
    const { bytes } = await replacement.cloud().get(`/files/${id}/content`)
    return createHash('sha256').update(bytes).digest('hex')
  }))
  expect(hashes.sort()).toEqual(await stolen.galleryHashes())
  await eventually(() => expect(stolen.state().session.status).toBe('signedOut'))
})
