// What the backup stores as the gallery and the cloud change: everything, and each thing once.

import { test } from 'node:test'

import { DAY_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { items } from '#server/db/schema/items.js'
import { newContent, partNumber, SOME_BYTES, THREE_PARTS_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/phone.js'

const { server, newPhone } = await backupSuite()

async function backedUpPhone ({ photos = 3, ...options } = {}) {
  const phone = await newPhone(options)
  const ids = phone.addPhotos(photos)
  await phone.backup().turnOn()

  return { phone, ids, files: await phone.backedUpFiles() }
}

async function reinstall (phone) {
  await phone.reinstall()
  await phone.signIn(phone.email)
  await phone.backup().turnOn()
}

const loseOnTheServer = (file) => server.services.db.delete(items).where(eq(items.id, file.id))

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

test('a reinstall with new asset ids sends no bytes', async () => {
  const { phone } = await backedUpPhone()
  phone.controls.network.requests.length = 0

  await reinstall(phone)

  expect(phone.sent(SOME_BYTES)).toEqual([])
  expect(phone.progress()).toMatchObject({ phase: 'done', doneCount: 3 })
})

test('two phones that send the same photos at once make one file of each', async () => {
  const first = await newPhone()
  const second = await newPhone({ email: first.email, platform: 'ios' })
  for (const content of ['one', 'two', 'three']) {
    first.addPhotos(1, { content })
    second.addPhotos(1, { content })
  }

  await Promise.all([first.backup().turnOn(), second.backup().turnOn()])

  await expectGalleryStored(first)
})

test('a photo deleted in the cloud stays deleted through a reinstall', async () => {
  const { phone, files } = await backedUpPhone()
  await phone.cloud().delete(`/files/${files[0].id}`)

  await reinstall(phone)

  expect(await phone.storedHashes()).not.toContain(files[0].contentHash)
  expect(phone.progress()).toMatchObject({ phase: 'done', doneCount: 2, deletedCount: 1 })
})

test('photos deleted in the cloud are backed up again when the owner asks', async () => {
  const { phone, files } = await backedUpPhone()
  await phone.cloud().delete(`/files/${files[0].id}`)
  await phone.backup().countDeleted()

  await phone.backup().backUpDeletedAgain()

  await expectGalleryStored(phone)
  expect(phone.progress()).toMatchObject({ doneCount: 3, deletedCount: 0 })
})

test('a photo restored from Trash is no longer counted as deleted', async () => {
  const { phone, files } = await backedUpPhone()
  await phone.cloud().delete(`/files/${files[0].id}`)
  await phone.backup().countDeleted()
  await eventually(() => expect(phone.progress().deletedCount).toBe(1))

  await phone.cloud().post(`/trash/${files[0].id}/restore`)
  await phone.backup().countDeleted()

  await eventually(() => expect(phone.progress()).toMatchObject({ doneCount: 3, deletedCount: 0 }))
})

test("a recipient's deletion does not keep a photo out of the backup", async () => {
  const { phone, files } = await backedUpPhone()
  const recipient = await server.signUp()
  const perms = { upload: false, delete: true, rename: false, reshare: false }
  const share = { itemType: 'folder', itemId: files[0].folderId, publicId: recipient.user.publicId, perms }
  await phone.cloud().post('/shares', share)
  await recipient.delete(`/files/${files[0].id}`)
  expect(await phone.storedHashes()).toHaveLength(2)

  await phone.backup().recheck()

  await eventually(() => expectGalleryStored(phone))
})

test('deleting a photo on the phone leaves it in the cloud', async () => {
  const { phone, ids } = await backedUpPhone()

  phone.controls.gallery.remove(ids[0])
  await phone.backup().run()

  expect(await phone.storedHashes()).toHaveLength(3)
  expect(phone.progress()).toMatchObject({ doneCount: 2, totalCount: 2 })
})

test('a file that the server has lost is sent again after a week', async () => {
  const { phone, files } = await backedUpPhone()
  await loseOnTheServer(files[0])

  phone.controls.kill()
  phone.controls.clock.advance(7 * DAY_MS)
  await phone.restart()

  await eventually(() => expectGalleryStored(phone))
})

test('a file that the server has lost is sent again on request', async () => {
  const { phone, files } = await backedUpPhone()
  await loseOnTheServer(files[0])

  await phone.backup().recheck()

  await eventually(() => expectGalleryStored(phone))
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
