// Deleting, restoring, and deleting for good.

import { after, test } from 'node:test'

import { DAY_MS, HOUR_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { items } from '#server/db/schema/items.js'
import { purgeExpiredTrash } from '#server/trash/purge.js'
import { bodyOf } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, listed, pathOf, share, sharedFolder, tryAddFile } from '#test/support/sharing.js'
import { addBytes, remove, restore, trashIds } from '#test/support/trash.js'
import { usedBytesOf } from '#test/support/uploads.js'

const server = await startTestServer()
after(server.stop)

const rowCount = (person) => server.services.db.$count(items, eq(items.ownerUid, person.user.uid))

async function personWithTree () {
  const person = await server.signUp()
  const outer = await person.createFolder('عمل')
  const inner = await person.createFolder('عقود', outer)

  return { person, outer, inner, file: await addBytes(person, inner, 30) }
}

async function exposureOf (person, item) {
  return (await person.post('/items/exposure', { ids: [item.id] })).body
}

test('before deleting, an owner can learn of a share and a link deep inside', async (context) => {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const outer = await owner.createFolder('أسرة')
  const inner = await owner.createFolder('صور', outer)
  const picture = await addFile(owner, inner, { bytes: Buffer.from('ffd8ffe00010', 'hex') })
  await share(owner, inner, recipient)
  await owner.post('/links', { fileId: picture.id })

  await context.test('of the folder that holds them', async () => {
    expect(await exposureOf(owner, outer)).toEqual({ hasShares: true, hasLinks: true })
  })

  await context.test('but not of a share above the item, which outlives it', async () => {
    expect(await exposureOf(owner, picture)).toEqual({ hasShares: false, hasLinks: true })
  })

  await context.test('and a recipient learns of neither', async () => {
    expect(await exposureOf(recipient, inner)).toEqual({ hasShares: false, hasLinks: false })
  })
})

test('deleting a folder frees the quota of all beneath it', async () => {
  const { person, outer } = await personWithTree()
  await addBytes(person, null, 12)

  await remove(person, outer)

  expect(await usedBytesOf(person)).toBe(12)
})

test('what was inside a deleted folder cannot be reached', async () => {
  const { person, outer, file } = await personWithTree()

  await remove(person, outer)

  expect((await person.get(pathOf(file))).code).toBe('no_access')
})

test('a deleted folder is one entry in Trash, with the size of all in it', async () => {
  const { person, outer } = await personWithTree()

  await remove(person, outer)

  expect(await listed(person, '/trash')).toMatchObject([{ id: outer.id, name: 'عمل', sizeBytes: 30 }])
})

test('a file and its folder deleted at once are counted once', async () => {
  const { person, outer, file } = await personWithTree()

  await Promise.all([file, outer, file, outer].map((item) => person.delete(pathOf(item))))

  expect(await usedBytesOf(person)).toBe(0)
})

test('uploads that race the deletion of their folder leave nothing live', async () => {
  const { person, outer, inner } = await personWithTree()

  const uploads = Array.from({ length: 8 }, () => tryAddFile(person, inner))
  await Promise.race(uploads)
  await Promise.all([remove(person, outer), ...uploads])

  expect(await listed(person, '/recents')).toEqual([])
  expect(await usedBytesOf(person)).toBe(0)
})

test("what a recipient deletes goes to the owner's Trash under the recipient's name", async () => {
  const { owner, recipient, file } = await sharedFolder(server, { delete: true })

  await remove(recipient, file)

  expect(await listed(owner, '/trash')).toMatchObject([{ deletedByName: recipient.user.displayName }])
  expect(await listed(recipient, '/trash')).toEqual([])
})

test('a restored folder is back in its place with its files and their quota', async () => {
  const { person, outer, inner, file } = await personWithTree()
  await remove(person, inner)

  const { body } = await restore(person, inner)

  expect(body.parentId).toBe(outer.id)
  expect(await person.list(inner)).toMatchObject([{ id: file.id }])
  expect(await usedBytesOf(person)).toBe(30)
})

test('restoring a folder leaves in Trash what was deleted from it before', async () => {
  const { person, inner, file } = await personWithTree()
  await remove(person, file, inner)

  await restore(person, inner)

  expect(await trashIds(person)).toEqual([file.id])
})

test('a file whose folder is in Trash is restored to the top', async () => {
  const { person, inner, file } = await personWithTree()
  await remove(person, file, inner)

  expect((await restore(person, file)).body.folderId).toBeNull()
})

test('a file deleted before its folder outlives the deletion of that folder for good', async () => {
  const { person, outer, file } = await personWithTree()
  await remove(person, file, outer)

  bodyOf(await person.delete(`/trash/${outer.id}`))

  expect((await restore(person, file)).body.folderId).toBeNull()
})

test('a restored file whose name was taken meanwhile is numbered', async () => {
  const person = await server.signUp()
  const first = await addFile(person, null, { name: 'عقد.txt' })
  await remove(person, first)
  await addFile(person, null, { name: 'عقد.txt' })

  expect((await restore(person, first)).body.name).toBe('عقد (2).txt')
})

test('a restore with no room is refused, and the entry stays', async () => {
  const { person, file } = await personWithTree()
  await server.setQuota(person, 50)
  await remove(person, file)
  await addBytes(person, null, 21)

  expect((await restore(person, file)).code).toBe('storage_full')
  expect(await trashIds(person)).toEqual([file.id])
})

test('a file inside a deleted folder cannot be taken out of Trash by itself', async () => {
  const { person, outer, file } = await personWithTree()
  await remove(person, outer)

  expect((await restore(person, file)).code).toBe('no_access')
  expect((await person.delete(`/trash/${file.id}`)).code).toBe('no_access')
})

test('a live file cannot be deleted for good', async () => {
  const { person, file } = await personWithTree()

  expect((await person.delete(`/trash/${file.id}`)).code).toBe('no_access')
})

test("emptying Trash removes every row in it, and nobody else's", async () => {
  const [{ person, outer, inner, file }, other] = await Promise.all([personWithTree(), personWithTree()])
  await remove(person, file, inner, outer)
  await remove(other.person, other.outer)

  await person.delete('/trash')

  expect([await rowCount(person), await rowCount(other.person)]).toEqual([0, 3])
})

test('an entry can be restored in its last hour', async () => {
  const { person, file } = await personWithTree()
  await remove(person, file)

  server.advanceClock(30 * DAY_MS - HOUR_MS)
  await purgeExpiredTrash(server.services)

  expect((await restore(person, file)).status).toBe(200)
})

test('after thirty days an entry is gone, even before any sweep', async () => {
  const { person, file } = await personWithTree()
  await remove(person, file)

  server.advanceClock(30 * DAY_MS)

  expect(await trashIds(person)).toEqual([])
  expect((await restore(person, file)).code).toBe('no_access')
})

test('the sweep removes the rows of expired entries', async () => {
  const { person, inner } = await personWithTree()
  await remove(person, inner)
  server.advanceClock(30 * DAY_MS)

  await purgeExpiredTrash(server.services)

  expect(await rowCount(person)).toBe(1)
})
