// Copies made from a blob, such as thumbnails and cleaned videos.

import { randomBytes, randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { after, test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'

import { readAll } from '#server/storage/byte-reader.js'
import { readContent } from '#server/storage/content.js'
import { saveDerived } from '#server/storage/derived.js'
import { startTestServer } from '#test/support/server.js'
import { blobIdOf, countObjects } from '#test/support/stored-objects.js'
import { upload } from '#test/support/uploads.js'

const server = await startTestServer()
after(server.stop)

const blobId = await blobIdOf(server, await upload(await server.signUp(), { bytes: randomBytes(10) }))
const save = (copy) => saveDerived(server.services, { blobId, mime: 'video/mp4', ...copy })

test('a file longer than a part reads back whole', async () => {
  const bytes = randomBytes(PART_BYTES + 7)
  const path = join(server.env.DATA_DIR, 'cleaned.mp4')
  await writeFile(path, bytes)

  const content = await save({ kind: 'public', path })

  expect((await readAll(readContent(server.services, content))).equals(bytes)).toBe(true)
})

test('writers that race all end with the same one copy', async () => {
  const objectsBefore = await countObjects(server)

  const saved = await Promise.all([1, 2, 3].map((size) => save({ kind: 'preview', bytes: randomBytes(size) })))

  expect(new Set(saved.map(({ etag }) => etag)).size).toBe(1)
  expect(await countObjects(server)).toBe(objectsBefore + 1)
})

test('a blob that is gone gets no copy', async () => {
  expect(await save({ blobId: randomUUID(), kind: 'preview', bytes: randomBytes(1) })).toBeNull()
})
