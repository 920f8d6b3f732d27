// The backup beside what the cloud already has, has had deleted, or has lost.

import { test } from 'node:test'

import { DAY_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { items } from '#server/db/schema/items.js'
import { SOME_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/eventually.js'

const { server, newPhone, backedUpPhone } = await backupSuite()

async function reinstall (phone) {
  await phone.reinstall()
  await phone.signIn(phone.email)
  await phone.backup().turnOn()
}

const loseOnTheServer = (file) => server.services.db.delete(items).where(eq(items.id, file.id))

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
