// What the server tells a backup about content: stored, deleted by its owner, or to be sent.

import { after, test } from 'node:test'

import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { blobs } from '#server/db/schema/blobs.js'
import { backUp, newPhotoBytes } from '#test/support/gallery-upload.js'
import { bodyOf } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, listed, lock, sharedFolder } from '#test/support/sharing.js'
import { remove, restore } from '#test/support/trash.js'

const server = await startTestServer()
after(server.stop)

/** The names of the lists that hold the file's hash. */
async function standingOf (person, { contentHash }) {
  const known = bodyOf(await person.post('/files/known', { hashes: [contentHash] }))

  return Object.keys(known).filter((list) => known[list].includes(contentHash))
}

async function personWithPhoto () {
  const person = await server.signUp()
  const bytes = newPhotoBytes()
  const photo = await backUp(person, { bytes })

  return { person, bytes, photo, gallery: { type: 'folder', id: photo.folderId } }
}

test('one check sorts many hashes', async () => {
  const { person, photo } = await personWithPhoto()
  const unwanted = await backUp(person)
  await remove(person, unwanted)

  const hashes = ['0'.repeat(64), unwanted.contentHash, photo.contentHash]
  const { body } = await person.post('/files/known', { hashes })

  expect(body).toEqual({ stored: [photo.contentHash], deleted: [unwanted.contentHash] })
})

test('a check takes at most a thousand hashes', async () => {
  const person = await server.signUp()
  const check = (count) => person.post('/files/known', { hashes: Array(count).fill('a'.repeat(64)) })

  expect((await check(1000)).status).toBe(200)
  expect((await check(1001)).body.error.message).toContain('1000')
})

test("HEAD finds a hash among the caller's own files only", async () => {
  const { owner, recipient, file } = await sharedFolder(server)

  expect((await owner.head(`/files?hash=${file.contentHash}`)).status).toBe(200)
  expect((await recipient.head(`/files?hash=${file.contentHash}`)).status).toBe(404)
})

test('a photo under a closed lock still counts as stored', async () => {
  const { person, photo, gallery } = await personWithPhoto()

  await lock(person, gallery)

  expect(await standingOf(person, photo)).toEqual(['stored'])
})

test('damaged content is to be sent again', async () => {
  const { person, photo } = await personWithPhoto()

  await server.services.db.update(blobs).set({ damaged: true })
    .where(eq(blobs.contentHash, photo.contentHash))

  expect(await standingOf(person, photo)).toEqual([])
})

test('a photo deleted with its folder stays deleted after Trash is emptied', async () => {
  const { person, photo, gallery } = await personWithPhoto()

  await remove(person, gallery)
  await person.delete('/trash')

  expect(await standingOf(person, photo)).toEqual(['deleted'])
  expect(await listed(person, '/files/deleted-hashes')).toEqual([{ contentHash: photo.contentHash }])
})

test('uploading a deleted photo by hand ends its deletion', async () => {
  const { person, photo, bytes } = await personWithPhoto()
  await remove(person, photo)

  await addFile(person, null, { bytes })

  expect(await listed(person, '/files/deleted-hashes')).toEqual([])
})

test('restoring a deleted photo ends its deletion', async () => {
  const { person, photo } = await personWithPhoto()
  await remove(person, photo)

  await restore(person, photo)

  expect(await listed(person, '/files/deleted-hashes')).toEqual([])
})

test("a recipient's deletion does not stop the owner's backup", async () => {
  const { owner, recipient, file } = await sharedFolder(server, { delete: true })

  await remove(recipient, file)

  expect(await standingOf(owner, file)).toEqual([])
})

test('deleting one of two copies does not stop backup from replacing the other', async () => {
  const { owner, recipient, folder } = await sharedFolder(server, { delete: true })
  const bytes = newPhotoBytes()
  const photo = await addFile(owner, folder, { bytes })
  await remove(owner, await addFile(owner, null, { bytes }))

  await remove(recipient, photo)

  expect(await standingOf(owner, photo)).toEqual([])
})

test('the account names its gallery folder only while that folder is live', async () => {
  const { person, gallery } = await personWithPhoto()
  expect((await person.get('/me')).body.galleryFolderId).toBe(gallery.id)

  await remove(person, gallery)

  expect((await person.get('/me')).body.galleryFolderId).toBeNull()
})
