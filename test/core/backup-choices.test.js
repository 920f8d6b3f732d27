// The backup follows what the person has allowed and chosen.

import { test } from 'node:test'

import { expect } from 'expect'

import { A_PART } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/eventually.js'

const { newPhone, phoneInMidVideo } = await backupSuite()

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
