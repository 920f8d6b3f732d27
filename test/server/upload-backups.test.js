// Uploads from gallery backup: where they go, and how they end when the owner has the content.

import { randomBytes } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { expect } from 'expect'

import { startTestServer } from '#test/support/server.js'
import { lock, unlock } from '#test/support/sharing.js'
import { partedUpload, upload, usedBytesOf } from '#test/support/uploads.js'

const server = await startTestServer()
after(server.stop)

const bytes = randomBytes(1000)
const backup = { bytes, source: 'gallerySync' }
let owner

beforeEach(async () => {
  owner = await server.signUp()
})

test('a backup goes to the gallery folder, whatever folder it names', async () => {
  const file = await upload(owner, { ...backup, folder: await owner.createFolder('عمل') })

  expect(file.folderId).toBe((await owner.get('/me')).body.galleryFolderId)
})

test('a deleted gallery folder is made again', async () => {
  await owner.delete(`/folders/${(await upload(owner, backup)).folderId}`)

  const file = await upload(owner, { ...backup, bytes: randomBytes(1000) })

  expect((await owner.list()).map(({ id }) => id)).toEqual([file.folderId])
})

test('two phones backing up one photo at once get one file', async () => {
  const otherPhone = await server.signUp({ email: owner.email })

  const [one, other] = await Promise.all([upload(owner, backup), upload(otherPhone, backup)])

  expect([other.id, await usedBytesOf(owner)]).toEqual([one.id, bytes.length])
})

test('a backup of content that the owner has ends with that file, and no byte is sent', async () => {
  const file = await upload(owner, { bytes })
  const again = partedUpload(owner, backup)

  expect((await again.open()).body.offset).toBe(bytes.length)
  expect((await again.complete()).body).toEqual(file)
})

test('asking after a backup of content that the owner has gives the offset that opening gave', async () => {
  await upload(owner, { bytes })
  const again = partedUpload(owner, backup)

  const opened = await again.open()

  expect((await again.status()).body).toEqual({ ...opened.body, offset: bytes.length })
})

test('a backup asks for its bytes after all when the file it matched is deleted meanwhile', async () => {
  const file = await upload(owner, { bytes })
  const again = partedUpload(owner, backup)
  await again.open()
  await owner.delete(`/files/${file.id}`)

  expect((await again.complete()).code).toBe('parts_missing')
})

test('a backup of content under a lock gives only its id', async () => {
  const folder = await owner.createFolder('خاص')
  const file = await upload(owner, { bytes, folder })
  await lock(owner, folder)

  expect(await upload(owner, backup)).toEqual({ id: file.id })
})

test('a locked gallery folder still takes new photos', async () => {
  const gallery = { id: (await upload(owner, backup)).folderId }
  await lock(owner, gallery)

  const { id } = await upload(owner, { ...backup, bytes: randomBytes(1000) })

  await unlock(owner, gallery)
  expect(await owner.list(gallery)).toContainEqual(expect.objectContaining({ id, underLock: true }))
})
