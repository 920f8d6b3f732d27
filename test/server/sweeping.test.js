// The sweeper removes what nothing needs, and never sooner than a database backup could miss it.

import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { after, beforeEach, test } from 'node:test'

import { ACCOUNT_RESTORE_DAYS, TRASH_DAYS } from '@khizana/common/limits.js'
import { DAY_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { unusedObjects } from '#server/db/schema/blobs.js'
import { saveDerived } from '#server/storage/derived.js'
import { newObjectName, objectPath } from '#server/storage/object-names.js'
import { shardOfHour } from '#server/sweeping/stray-objects.js'
import { sweep } from '#server/sweeping/sweep.js'
import { bodyOf, freshCode } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { blobIdOf, countObjects, objectPathsOf } from '#test/support/stored-objects.js'
import { download, partedUpload, upload } from '#test/support/uploads.js'

const server = await startTestServer()
after(server.stop)

const bytes = randomBytes(1000)
let owner, file, path

beforeEach(async () => {
  owner = await server.signUp()
  file = await upload(owner, { bytes })
  path = (await objectPathsOf(server, file))[0]
})

async function sweepAfter (days, { services, advanceClock } = server) {
  advanceClock(days * DAY_MS)
  await sweep(services)
}

async function deleteForGood (item) {
  await owner.delete(`/files/${item.id}`)
  await owner.delete(`/trash/${item.id}`)
}

async function bytesOf (item) {
  return (await download(owner, item)).bytes
}

// Puts a file with no row into the store, and lets a sweep of that very shard see it.
async function plantAndSweep ({ services }, { ending = '' } = {}) {
  const now = services.clock.now()
  const stray = join(server.env.DATA_DIR, objectPath(shardOfHour(now) + newObjectName().slice(2) + ending))

  await writeFile(stray, 'left by a crash')
  await sweep({ ...services, clock: { now: () => now } })

  return stray
}

test('a live file outlasts any number of sweeps', async () => {
  for (const days of [0, 8, 400, 8]) await sweepAfter(days)

  expect(await bytesOf(file)).toEqual(bytes)
})

test('the bytes of an old file stay for a week after it is deleted for good, and then go', async () => {
  server.advanceClock(100 * DAY_MS)
  await deleteForGood(file)
  await sweepAfter(0)

  await sweepAfter(6.9)
  expect(existsSync(path)).toBe(true)

  await sweepAfter(0.1)
  expect(existsSync(path)).toBe(false)
})

test('a file in Trash keeps its bytes to its last day', async () => {
  await owner.delete(`/files/${file.id}`)
  await sweepAfter(0)
  await sweepAfter(TRASH_DAYS - 1)

  await owner.post(`/trash/${file.id}/restore`)

  expect(await bytesOf(file)).toEqual(bytes)
})

test('old Trash goes with its bytes and its thumbnails', async () => {
  const blobId = await blobIdOf(server, file)
  await saveDerived(server.services, { blobId, kind: 'thumbnail', mime: 'image/jpeg', bytes })
  const [thumbnail] = await objectPathsOf(server, file, 'thumbnail')
  await owner.delete(`/files/${file.id}`)

  await sweepAfter(TRASH_DAYS)
  await sweepAfter(7)

  expect([path, thumbnail].filter(existsSync)).toEqual([])
})

test('bytes go only with the last file that uses them', async () => {
  const twin = await upload(owner, { bytes, keepBoth: true })
  await deleteForGood(file)

  for (const days of [0, 8]) await sweepAfter(days)

  expect(await bytesOf(twin)).toEqual(bytes)
})

test('content that is uploaded again while a sweep lets it go is kept', async () => {
  const files = []
  for (let round = 0; round < 10; round++) {
    const again = { bytes: randomBytes(100) }
    await deleteForGood(await upload(owner, again))
    files.push((await Promise.all([upload(owner, again), sweepAfter(0)]))[0])
  }

  await sweepAfter(8)

  const answers = await Promise.all(files.map((kept) => download(owner, kept)))
  expect(answers.map(({ status }) => status)).toEqual(Array(10).fill(200))
})

test('an open upload lives for seven days after its last part', async () => {
  const parted = partedUpload(owner, { bytes, keepBoth: true })
  await parted.open()
  await sweepAfter(6)
  await parted.sendPart(1)

  await sweepAfter(6)

  expect((await parted.complete()).status).toBe(200)
})

test('an upload that has been idle for seven days goes with its parts', async () => {
  for (const days of [0, 7]) await sweepAfter(days)
  const objectsBefore = await countObjects(server)
  const parted = partedUpload(owner, { bytes: randomBytes(100) })
  await parted.openAndSendAll()

  await sweepAfter(7)

  expect([(await parted.status()).code, await countObjects(server)]).toEqual(['no_such_upload', objectsBefore])
})

test("a deleted account's bytes go in the sweep that ends its seven days", async () => {
  await owner.delete('/me', await freshCode(server, owner))

  await sweepAfter(ACCOUNT_RESTORE_DAYS - 0.1)
  expect(existsSync(path)).toBe(true)

  await sweepAfter(0.1)
  expect(existsSync(path)).toBe(false)
})

test('starting over leaves the old bytes for as long as a backup may need them', async () => {
  await owner.delete('/me', await freshCode(server, owner))
  const returned = await server.signUp({ email: owner.email })
  bodyOf(await returned.post('/me/start-over'))

  await sweepAfter(6.9)
  expect(existsSync(path)).toBe(true)

  await sweepAfter(0.1)
  expect(existsSync(path)).toBe(false)
})

for (const [what, ending] of [['an object with no row', ''], ['a half-written object', '.tmp']]) {
  test(`${what} goes a week after it is noticed`, async () => {
    const stray = await plantAndSweep(server, { ending })

    await sweepAfter(6.9)
    expect(existsSync(stray)).toBe(true)

    await sweepAfter(0.1)
    expect(existsSync(stray)).toBe(false)
  })
}

test('an object that got its row after it was noticed is kept', async () => {
  await server.services.db.insert(unusedObjects).values({ name: basename(path), removeAt: new Date(0) })

  await sweepAfter(0)

  expect(await bytesOf(file)).toEqual(bytes)
})

test('a file in the store that is not one of ours is left alone', async () => {
  const foreign = await plantAndSweep(server, { ending: '.bak' })

  await sweepAfter(8)

  expect(existsSync(foreign)).toBe(true)
})

test('a server started on the wrong database takes nothing from the store', async (context) => {
  await sweepAfter(0)
  const mistaken = await startTestServer({ env: { DATA_DIR: server.env.DATA_DIR } })
  context.after(mistaken.stop)
  const unknownToIt = await plantAndSweep(mistaken)

  await sweepAfter(8, mistaken)

  expect(existsSync(unknownToIt)).toBe(true)
})
