// Files sent in parts: order, repeats, cuts, and more than one server.

import { randomBytes } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { objects } from '#server/db/schema/blobs.js'
import { uploads } from '#server/db/schema/uploads.js'
import { sendHalf } from '#test/support/half-request.js'
import { createHttpClient } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { countObjects } from '#test/support/stored-objects.js'
import { download, hashOf, partedUpload, upload, usedBytesOf } from '#test/support/uploads.js'

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })
const peer = await server.startPeer()
after(server.stop)

const bytes = randomBytes(PART_BYTES + 1000)
const small = randomBytes(2000)
let owner, video, note

beforeEach(async () => {
  owner = await server.signUp()
  video = partedUpload(owner, { bytes })
  note = partedUpload(owner, { bytes: small })
})

function throughPeer (file) {
  return partedUpload(createHttpClient({ url: peer.url, token: owner.token }), file)
}

async function hashOfResult (parted) {
  return hashOf((await download(owner, (await parted.complete()).body)).bytes)
}

test('each part answers with the bytes confirmed so far', async () => {
  const answers = [await video.open(), await video.sendPart(1), await video.sendPart(2)]

  expect(answers.map(({ body }) => body)).toEqual([
    { id: video.id, partBytes: PART_BYTES, offset: 0 }, { offset: PART_BYTES }, { offset: bytes.length }
  ])
})

test('the parts come back as one file', async () => {
  await video.openAndSendAll()

  expect(await hashOfResult(video)).toBe(hashOf(bytes))
})

test('an empty file needs no part', async () => {
  const empty = partedUpload(owner, { bytes: Buffer.alloc(0) })
  await empty.open()

  expect((await download(owner, (await empty.complete()).body)).status).toBe(200)
})

test('an empty file may still be sent as one empty part', async () => {
  const empty = partedUpload(owner, { bytes: Buffer.alloc(0) })
  await empty.open()

  expect([(await empty.sendPart(1)).status, (await empty.complete()).status]).toEqual([200, 200])
})

test('opening again resumes after the last confirmed part', async () => {
  await video.open()
  await video.sendPart(1)

  expect([(await video.open()).body.offset, (await video.status()).body.offset])
    .toEqual([PART_BYTES, PART_BYTES])
})

test('a part that skips ahead is parts_missing', async () => {
  await video.open()

  expect((await video.sendPart(2)).code).toBe('parts_missing')
})

test('completing early is parts_missing, and keeps what was confirmed', async () => {
  await video.open()
  await video.sendPart(1)

  expect((await video.complete()).code).toBe('parts_missing')
  expect((await video.status()).body.offset).toBe(PART_BYTES)
})

test('a part of the wrong length is size_mismatch', async () => {
  await video.open()

  expect((await video.sendPart(1, small)).code).toBe('size_mismatch')
})

test('a part past the end is size_mismatch', async () => {
  await note.openAndSendAll()

  expect((await note.sendPart(2, small)).code).toBe('size_mismatch')
})

test('a confirmed part cannot be replaced', async () => {
  await note.openAndSendAll()

  await note.sendPart(1, randomBytes(small.length))

  expect(await hashOfResult(note)).toBe(hashOf(small))
})

test('a slow part that its own retry overtakes is not kept twice', async () => {
  await note.open()
  const objectsBefore = await countObjects(server)
  const slow = await sendHalf(owner, `/uploads/${note.id}/parts/1`, randomBytes(small.length))

  await note.sendPart(1)

  expect([await slow.finish(), await countObjects(server)]).toEqual([200, objectsBefore + 1])
  expect(await hashOfResult(note)).toBe(hashOf(small))
})

test('a part that was cut counts for nothing, and can be sent again', async () => {
  await video.open()
  await video.sendPart(1)
  const cut = await sendHalf(owner, `/uploads/${video.id}/parts/2`, bytes.subarray(PART_BYTES))
  expect((await video.status()).body.offset).toBe(PART_BYTES)
  cut.hangUp()

  await video.sendPart(2)

  expect(await hashOfResult(video)).toBe(hashOf(bytes))
})

test('parts may go through different servers', async () => {
  await video.open()
  await video.sendPart(1)

  await throughPeer({ bytes, id: video.id }).sendPart(2)

  expect(await hashOfResult(video)).toBe(hashOf(bytes))
})

test('wrong bytes are caught by a server that never saw them arrive', async () => {
  await note.open()
  await throughPeer({ bytes: randomBytes(small.length), id: note.id }).sendPart(1)

  expect((await note.complete()).code).toBe('hash_mismatch')
})

test('a wrong hash gives the same answer when complete is repeated', async () => {
  await note.open()
  await note.sendPart(1, randomBytes(small.length))

  expect([(await note.complete()).code, (await note.complete()).code])
    .toEqual(['hash_mismatch', 'hash_mismatch'])
})

test('after a wrong hash the right bytes can be sent under the same id', async () => {
  await note.open()
  await note.sendPart(1, randomBytes(small.length))
  await note.complete()

  await note.openAndSendAll()

  expect(await hashOfResult(note)).toBe(hashOf(small))
})

test('a part that the store has lost is asked for again, and never becomes a file', async () => {
  await note.openAndSendAll()
  const [part] = await server.services.db.select({ name: objects.name }).from(objects)
    .innerJoin(uploads, eq(uploads.blobId, objects.blobId)).where(eq(uploads.id, note.id))
  await server.services.store.remove(part.name)

  expect([(await note.complete()).code, (await note.status()).body.offset]).toEqual(['parts_missing', 0])
})

test('completing on two servers at once makes one file', async () => {
  await note.openAndSendAll()
  const elsewhere = throughPeer({ bytes: small, id: note.id })

  const answers = await Promise.all([note.complete(), elsewhere.complete(), note.complete()])

  expect(answers.map(({ body }) => body)).toEqual(Array(3).fill((await owner.list())[0]))
  expect(await usedBytesOf(owner)).toBe(small.length)
})

test('every call of a finished upload can be repeated', async () => {
  await note.openAndSendAll()
  const { body: file } = await note.complete()

  await note.openAndSendAll()

  expect([(await note.complete()).body]).toEqual(await owner.list())
  expect(await owner.list()).toEqual([file])
})

test('a duplicate is refused before any part is sent', async () => {
  await upload(owner, { bytes: small })

  expect((await note.open()).code).toBe('duplicate_content')
})

test('a duplicate that appears meanwhile can be kept without sending the parts again', async () => {
  await note.openAndSendAll()
  await upload(owner, { bytes: small })
  expect((await note.complete()).code).toBe('duplicate_content')

  await note.open({ keepBoth: true })

  expect(await hashOfResult(note)).toBe(hashOf(small))
})

test('cancelling removes the upload and its parts', async () => {
  const objectsBefore = await countObjects(server)
  await note.openAndSendAll()

  await note.cancel()

  expect([(await note.complete()).code, await countObjects(server)]).toEqual(['no_such_upload', objectsBefore])
})

test('cancelling a finished upload keeps its file', async () => {
  await note.openAndSendAll()
  await note.complete()

  await note.cancel()

  expect(await hashOfResult(note)).toBe(hashOf(small))
})

test("someone else's upload is unknown, and cannot be cancelled", async () => {
  await note.openAndSendAll()
  const intruder = partedUpload(await server.signUp(), { bytes: small, id: note.id })

  const answers = [await intruder.status(), await intruder.sendPart(1), await intruder.complete()]
  await intruder.cancel()

  expect(answers.map(({ code }) => code)).toEqual(Array(3).fill('no_such_upload'))
  expect(await hashOfResult(note)).toBe(hashOf(small))
})

test('an upload whose folder is deleted makes no file anywhere', async () => {
  const folder = await owner.createFolder('عمل')
  const parted = partedUpload(owner, { bytes: small, folder })
  await parted.openAndSendAll()
  await owner.delete(`/folders/${folder.id}`)
  await owner.delete('/trash')

  expect([(await parted.complete()).code, await owner.list()]).toEqual(['no_access', []])
})
