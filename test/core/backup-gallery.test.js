// What the backup stores as the gallery changes: everything, and each thing once.

import { test } from 'node:test'

import { expect } from 'expect'

import { newContent, partNumber, SOME_BYTES, THREE_PARTS_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/eventually.js'

const { server, newPhone, backedUpPhone } = await backupSuite()

for (const platform of ['android', 'ios']) {
  test(`${platform}: a photo dated 2015 that arrives today is stored`, async () => {
    const { phone } = await backedUpPhone({ platform })

    phone.addPhotos(1, { takenAt: Date.UTC(2015, 5, 1) })
    await phone.backup().run()

    await expectGalleryStored(phone)
  })

  test(`${platform}: what a deletion between two pages hid is stored by the next run`, async () => {
    const phone = await newPhone({ platform })
    const [hidden] = phone.addPhotos(1)
    phone.addPhotos(200, { content: 'a first page of equal photos' })
    const stop = phone.controls.gallery.afterPage(({ assets }) => {
      stop()
      phone.controls.gallery.remove(assets.at(-1).id)
    })

    await phone.backup().turnOn()
    await phone.backup().run()

    expect(await phone.storedHashes()).toContain(await phone.controls.gallery.hashOf(hidden))
    expect(phone.progress()).toMatchObject({ phase: 'done', doneCount: 200, totalCount: 200 })
  })

  test(`${platform}: an edited photo is stored beside the old one`, async () => {
    const { phone, ids, files } = await backedUpPhone({ platform, photos: 1 })

    phone.controls.gallery.edit(ids[0], { content: newContent() })
    await phone.backup().run()

    expect(await phone.storedHashes()).toEqual([files[0].contentHash, ...await phone.galleryHashes()].sort())
  })

  test(`${platform}: a video that changes while it is being sent is hashed again`, async () => {
    const phone = await newPhone({ platform })
    const id = phone.addVideo()
    phone.onNextRequest(partNumber(2), () => {
      phone.controls.gallery.edit(id, { content: newContent(THREE_PARTS_BYTES) })
      throw new Error('The connection was cut')
    })

    await phone.backup().turnOn()
    await phone.runToTheEnd()

    await expectGalleryStored(phone)
  })
}

test('the newest photos are sent first', async () => {
  const phone = await newPhone()
  for (const name of ['old.jpg', 'newer.jpg', 'newest.jpg']) phone.addPhotos(1, { name })

  await phone.backup().turnOn()

  const names = phone.sent(SOME_BYTES).map(({ url }) => new URL(url).searchParams.get('name'))
  expect(names).toEqual(['newest.jpg', 'newer.jpg', 'old.jpg'])
})

test('a run with nothing new opens no file and asks the server nothing, even after a restart', async () => {
  const { phone } = await backedUpPhone()
  phone.controls.gallery.opened.length = 0
  phone.controls.network.requests.length = 0

  await phone.restart()
  await phone.backup().run()

  expect(phone.progress()).toMatchObject({ phase: 'done', doneCount: 3 })
  expect(phone.controls.gallery.opened).toEqual([])
  expect(phone.sent(/uploads|files/)).toEqual([])
})

test('a photo that the camera rewrites within the same second is stored as it ends up', async () => {
  const phone = await newPhone()
  const bytes = Uint8Array.of(1, 2, 3)
  const id = phone.controls.gallery.add({ content: bytes })
  await phone.backup().turnOn()

  bytes[0] = 9
  await phone.backup().run()

  expect(await phone.storedHashes()).toContain(await phone.controls.gallery.hashOf(id))
})

test('equal photos in one gallery are sent once', async () => {
  const phone = await newPhone()
  phone.addPhotos(20, { content: 'forwarded again and again' })

  await phone.backup().turnOn()

  expect(phone.sent(SOME_BYTES)).toHaveLength(1)
  expect(phone.progress()).toMatchObject({ doneCount: 20, totalCount: 20 })
})

test('a photo is not sent when its twin arrived while the server was being asked about it', async () => {
  const phone = await newPhone()
  phone.addPhotos(1, { content: 'a twin' })
  const heldUpload = phone.holdNextRequest(SOME_BYTES)
  phone.backup().turnOn()
  const letUploadGo = await heldUpload
  phone.onNextRequest(/known/, async (request, send) => {
    const outdatedAnswer = await send()
    letUploadGo()
    await eventually(() => expect(phone.progress().doneCount).toBe(1))
    return outdatedAnswer
  })

  phone.addPhotos(1, { content: 'a twin' })
  await phone.backup().run()

  expect(phone.sent(SOME_BYTES)).toHaveLength(1)
})

test('a video that vanishes while it is being sent is dropped, and its quota is freed', async () => {
  const phone = await newPhone()
  await server.setQuota(phone, THREE_PARTS_BYTES)
  const id = phone.addVideo()
  phone.onNextRequest(partNumber(1), (request, send) => {
    phone.controls.gallery.remove(id)
    return send()
  })
  await phone.backup().turnOn()

  phone.addPhotos(2)
  await phone.backup().run()

  await expectGalleryStored(phone)
  expect(phone.progress()).toMatchObject({ phase: 'done', totalCount: 2, failedCount: 0 })
})
