// Damaged bytes are found, never served, and repaired by whoever still has the file.

import { randomBytes } from 'node:crypto'
import { copyFile, rename, rm, truncate } from 'node:fs/promises'
import { join } from 'node:path'
import { after, beforeEach, test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { and, eq, sql } from 'drizzle-orm'
import { expect } from 'expect'

import { users } from '#server/db/schema/accounts.js'
import { blobs, objects } from '#server/db/schema/blobs.js'
import { findContent } from '#server/storage/content.js'
import { saveDerived } from '#server/storage/derived.js'
import { startTestServer } from '#test/support/server.js'
import { blobIdOf, flipLastByte, objectPathsOf, verify } from '#test/support/stored-objects.js'
import { download, hashOf, partedUpload, upload, usedBytesOf } from '#test/support/uploads.js'

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })
const { db } = server.services
after(server.stop)

const photo = { bytes: randomBytes(400_000), name: 'العيد.jpg', source: 'gallerySync' }
let owner, file, path

// Verifying looks at every account, so each test starts with only its own.
beforeEach(async () => {
  await db.execute(sql`delete from items; delete from users`)
  owner = await server.signUp()
  file = await upload(owner, photo)
  path = (await objectPathsOf(server, file))[0]
})

async function countsAsStored () {
  return (await owner.head(`/files?hash=${file.contentHash}`)).status === 200
}

async function damageAndVerify () {
  await flipLastByte(path)
  await verify(server)
}

test('verifying a sound store shows its progress and is clean', async () => {
  expect(await verify(server)).toEqual({ isClean: true, output: expect.stringContaining('Checked 1 of 1') })
})

const HARMS = {
  'a changed byte': () => flipLastByte(path),
  'a shortened object': () => truncate(path, 100_000),
  'an emptied object': () => truncate(path, 0),
  'a missing object': () => rm(path),
  'a missing row for its object': () => db.delete(objects),
  'a spoiled key': () => db.update(blobs).set({ wrappedKey: randomBytes(89) }),

  async "another file's object in its place" () {
    const other = await upload(owner, { bytes: randomBytes(photo.bytes.length) })
    await copyFile((await objectPathsOf(server, other))[0], path)
  }
}

for (const [harm, cause] of Object.entries(HARMS)) {
  test(`verifying names a file with ${harm}`, async () => {
    await cause()

    expect(await verify(server))
      .toEqual({ isClean: false, output: expect.stringContaining(`DAMAGED file ${file.id} "العيد.jpg"`) })
  })

  test(`a file with ${harm} is refused or cut short`, async () => {
    await cause()

    const { code } = await download(owner, file).catch((error) => error)

    expect(['unavailable', 'ECONNRESET']).toContain(code)
  })
}

test('two parts whose rows are swapped are not served', async () => {
  const parted = partedUpload(owner, { bytes: randomBytes(2 * PART_BYTES) })
  await parted.openAndSendAll()
  const { body: video } = await parted.complete()
  const blobId = await blobIdOf(server, video)

  for (const [from, to] of [[1, 0], [2, 1], [0, 2]]) {
    await db.update(objects).set({ number: to })
      .where(and(eq(objects.blobId, blobId), eq(objects.number, from)))
  }

  expect((await download(owner, video)).code).toBe('unavailable')
})

test('verifying checks the hash, and not only the seals', async () => {
  await db.update(blobs).set({ contentHash: hashOf('other') })

  expect((await verify(server)).output).toContain('do not have the recorded hash')
})

test('verifying looks in Trash too', async () => {
  await owner.delete(`/files/${file.id}`)
  await flipLastByte(path)

  expect((await verify(server)).isClean).toBe(false)
})

test('verifying names an account whose total is wrong', async () => {
  await db.update(users).set({ usedBytes: 7 })

  expect(await verify(server))
    .toEqual({ isClean: false, output: expect.stringContaining(`${owner.user.publicId}: usedBytes is 7`) })
})

test('a file found damaged by a download stops counting as stored', async () => {
  await rm(path)

  await download(owner, file)

  expect(await countsAsStored()).toBe(false)
})

test('a store that is away marks nothing as damaged', async () => {
  const folder = join(server.env.DATA_DIR, 'objects')
  await rename(folder, `${folder}-away`)
  const { code } = await download(owner, file)
  await rename(`${folder}-away`, folder)

  expect([code, await countsAsStored()]).toEqual(['unavailable', true])
})

test('backing a damaged photo up again repairs that file, even in a full account', async () => {
  await damageAndVerify()
  await server.setQuota(owner, photo.bytes.length)
  const again = partedUpload(owner, photo)
  expect((await again.open()).body.offset).toBe(0)

  await again.sendPart(1)

  expect([(await again.complete()).body.id, await usedBytesOf(owner)]).toEqual([file.id, photo.bytes.length])
  expect([(await verify(server)).isClean, await countsAsStored()]).toEqual([true, true])
})

test('uploading a damaged file to its own folder repairs it, and is no duplicate', async () => {
  await damageAndVerify()

  const repaired = await upload(owner, { bytes: photo.bytes, folderId: file.folderId })

  expect([repaired.id, hashOf((await download(owner, file)).bytes)]).toEqual([file.id, file.contentHash])
})

test('uploading damaged content anywhere repairs every file that shares it', async () => {
  await damageAndVerify()

  await upload(owner, { bytes: photo.bytes })

  expect(hashOf((await download(owner, file)).bytes)).toBe(file.contentHash)
})

test('an object put back from a backup counts as stored after the next verifying', async () => {
  await damageAndVerify()
  await flipLastByte(path)

  expect([(await verify(server)).isClean, await countsAsStored()]).toEqual([true, true])
})

test('a damaged thumbnail is dropped, and its original still counts as stored', async () => {
  const thumbnail = { blobId: await blobIdOf(server, file), kind: 'thumbnail' }
  await saveDerived(server.services, { ...thumbnail, mime: 'image/jpeg', bytes: randomBytes(100) })
  await flipLastByte((await objectPathsOf(server, file, 'thumbnail'))[0])

  expect((await verify(server)).output).toContain('DAMAGED thumbnail')
  expect([await findContent(server.services, thumbnail), await countsAsStored()]).toEqual([null, true])
})
