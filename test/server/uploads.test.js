// Files sent in one request: what is checked, what is stored, and what a repeat or a duplicate does.

import { randomBytes, randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { after, beforeEach, test } from 'node:test'

import { MAX_WHOLE_UPLOAD_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'

import { mediaFacts } from '#server/db/schema/media.js'
import { startTestServer } from '#test/support/server.js'
import { forgetGrants, lock, share, unlock } from '#test/support/sharing.js'
import { blobIdOf, countObjects, objectPathsOf } from '#test/support/stored-objects.js'
import { download, hashOf, partedUpload, sendWhole, upload, usedBytesOf } from '#test/support/uploads.js'

const server = await startTestServer()
after(server.stop)

const bytes = randomBytes(100_000)
const jpeg = Buffer.concat([Buffer.from('ffd8ffe00010', 'hex'), bytes])
let owner

beforeEach(async () => {
  owner = await server.signUp()
})

for (const size of [0, 1, MAX_WHOLE_UPLOAD_BYTES]) {
  test(`a file of ${size} bytes comes back as it was sent`, async () => {
    const sent = randomBytes(size)

    const response = await download(owner, await upload(owner, { bytes: sent }))

    expect([response.status, hashOf(response.bytes)]).toEqual([200, hashOf(sent)])
  })
}

test('the store holds no readable byte of a file', async () => {
  const file = await upload(owner, { bytes: Buffer.from('my account number '.repeat(100)) })

  const [path] = await objectPathsOf(server, file)

  expect(await readFile(path, 'latin1')).not.toContain('account')
})

test('the type comes from the content and not the name', async () => {
  expect((await upload(owner, { bytes: jpeg, name: 'عقد.pdf' })).mime).toBe('image/jpeg')
})

test('a name that could not be typed is mended, not refused', async () => {
  expect((await upload(owner, { bytes, name: ' 12:30/تقرير\u202E.txt' })).name).toBe('12_30_تقرير.txt')
})

test("a photo keeps the gallery's local time", async () => {
  const takenAt = '2024-12-31T23:30:00+03:00'

  expect((await upload(owner, { bytes: jpeg, takenAt })).takenAt).toBe(takenAt)
})

test('a gallery date from a clock that was never set is not kept', async () => {
  const file = await upload(owner, { bytes: jpeg, takenAt: '1970-01-01T03:00:00+03:00' })

  expect(file.takenAt).toBe(file.createdAt)
})

for (const folderId of ['', 'null', 'root']) {
  test(`a folderId of "${folderId}" in the query is the top`, async () => {
    expect((await upload(owner, { bytes, folderId })).folderId).toBe(null)
  })
}

const REFUSALS = [
  ['a wrong hash', { contentHash: hashOf('other') }, 'hash_mismatch'],
  ['too few bytes', { sizeBytes: bytes.length + 1 }, 'size_mismatch'],
  ['a wrong size and a wrong hash', { sizeBytes: 5, contentHash: hashOf('other') }, 'size_mismatch'],
  ['a size past the limit of one request', { sizeBytes: MAX_WHOLE_UPLOAD_BYTES + 1 }, 'invalid_request'],
  ['an id that is no UUID', { id: 'abc' }, 'invalid_request'],
  ['a folder that does not exist', { folderId: randomUUID() }, 'no_access']
]

for (const [what, fields, code] of REFUSALS) {
  test(`${what} is ${code}, and nothing is kept`, async () => {
    const objectsBefore = await countObjects(server)

    const response = await sendWhole(owner, { bytes, ...fields })

    expect(response.code).toBe(code)
    expect([await owner.list(), await usedBytesOf(owner)]).toEqual([[], 0])
    expect(await countObjects(server)).toBe(objectsBefore)
  })
}

for (const sizeBytes of [bytes.length - 1, bytes.length + 1]) {
  test(`a body of no declared length that is not ${sizeBytes} bytes is size_mismatch`, async () => {
    const inChunks = {
      put: (path, body) => fetch(server.url + path, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${owner.token}` },
        body: ReadableStream.from([body]),
        duplex: 'half'
      })
    }

    const response = await sendWhole(inChunks, { bytes, sizeBytes })

    expect((await response.json()).error.code).toBe('size_mismatch')
  })
}

test('the same upload sent five times at once makes one file', async () => {
  const id = randomUUID()
  const objectsBefore = await countObjects(server)

  const files = await Promise.all(Array.from({ length: 5 }, () => upload(owner, { bytes, id })))

  expect(files).toEqual(Array(5).fill((await owner.list())[0]))
  expect([await usedBytesOf(owner), await countObjects(server)]).toEqual([bytes.length, objectsBefore + 1])
})

test('repeating an upload does not bring back a file deleted since', async () => {
  const id = randomUUID()
  const file = await upload(owner, { bytes, id })
  await owner.delete(`/files/${file.id}`)

  expect(await upload(owner, { bytes, id })).toEqual({ id: file.id })
  expect(await owner.list()).toEqual([])
})

test('an id that is used again for other content is refused, not confirmed', async () => {
  const id = randomUUID()
  await upload(owner, { bytes, id })

  expect((await sendWhole(owner, { bytes: jpeg, id })).code).toBe('invalid_request')
})

test('two people can use the same id', async () => {
  const id = randomUUID()
  const other = await server.signUp()
  await upload(owner, { bytes, id })

  expect((await upload(other, { bytes: jpeg, id })).ownerUid).toBe(other.user.uid)
})

test('of two equal files sent to one folder at once, one is duplicate_content', async () => {
  const responses = await Promise.all([sendWhole(owner, { bytes }), sendWhole(owner, { bytes })])

  expect(responses.map(({ code }) => code).sort()).toEqual(['duplicate_content', undefined])
})

test('keeping both makes a second file that is charged but stored once', async () => {
  await upload(owner, { bytes, name: 'عقد.pdf' })
  const objectsBefore = await countObjects(server)

  const second = await upload(owner, { bytes, name: 'عقد.pdf', keepBoth: true })

  expect(second.name).toBe('عقد (2).pdf')
  expect([await usedBytesOf(owner), await countObjects(server)]).toEqual([2 * bytes.length, objectsBefore])
})

test('equal content in another folder is no duplicate', async () => {
  await upload(owner, { bytes })

  expect((await sendWhole(owner, { bytes, folder: await owner.createFolder('عمل') })).status).toBe(200)
})

test("equal content is never matched with another owner's", async () => {
  const ours = await upload(owner, { bytes })
  const theirs = await upload(await server.signUp(), { bytes })

  expect(await blobIdOf(server, theirs)).not.toBe(await blobIdOf(server, ours))
})

test("a recipient's answer does not show that the owner had the photo already", async () => {
  const blobId = await blobIdOf(server, await upload(owner, { bytes: jpeg }))
  await server.services.db.insert(mediaFacts)
    .values({ blobId, hasPictures: true, takenAt: '2019-03-21T11:04:22' })
  const [recipient, folder] = [await server.signUp(), await owner.createFolder('عمل')]
  await share(owner, folder, recipient, { upload: true })

  const file = await upload(recipient, { bytes: jpeg, folder })

  expect(file.takenAt).toBe(file.createdAt)
})

test('an upload opened under a grant finishes without it', async () => {
  const folder = await owner.createFolder('خاص')
  await lock(owner, folder)
  await unlock(owner, folder)
  const parted = partedUpload(owner, { bytes, folder })
  await parted.open()
  forgetGrants(owner)

  await parted.openAndSendAll()

  expect((await parted.complete()).body).toEqual({ id: expect.any(String) })
})

test('an open upload is no way into a locked folder', async () => {
  const folder = await owner.createFolder('خاص')
  await lock(owner, folder)
  const parted = partedUpload(owner, { bytes })
  await parted.open()

  expect((await parted.open({ folderId: folder.id })).code).toBe('invalid_request')
})
