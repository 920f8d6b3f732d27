// One suite that the disk store and the S3 store both pass, and then what is particular to each.

import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { PassThrough, Readable } from 'node:stream'
import { after, test } from 'node:test'

import { expect } from 'expect'

import { readAll } from '#server/storage/byte-reader.js'
import { checkBucket } from '#server/storage/check-bucket.js'
import { DamagedObject, StoreUnavailable } from '#server/storage/errors.js'
import { newObjectName, objectPath } from '#server/storage/object-names.js'
import { openStore } from '#server/storage/open-store.js'
import { freePort } from '#test/support/free-port.js'
import { NEEDS_S3, S3_ENV } from '#test/support/s3.js'

const BYTES = randomBytes(1_500_000)
const scratch = await mkdtemp(join(tmpdir(), 'khizana-stores-'))
after(() => rm(scratch, { recursive: true }))

const openDisk = (folder = 'data') => openStore({ dataDir: join(scratch, folder) })

const openBucket = (changes) => openStore({
  s3: {
    url: S3_ENV.S3_URL,
    region: S3_ENV.S3_REGION,
    accessKey: S3_ENV.S3_ACCESS_KEY,
    secretKey: S3_ENV.S3_SECRET_KEY,
    ...changes
  }
})

async function openUnmountedDisk () {
  const store = await openDisk('unmounted')
  await rm(join(scratch, 'unmounted', 'objects'), { recursive: true })

  return store
}

async function openUnreachableBucket () {
  return openBucket({ url: `http://127.0.0.1:${await freePort()}/bucket` })
}

// For the failures that a real bucket cannot be made to show: it gives these statuses in turn.
function openFaultyBucket (context, statuses) {
  return openBucketThat(context, (request, response) => response.writeHead(statuses.shift()).end('bytes'))
}

async function openBucketThat (context, answer) {
  const bucket = createServer(answer)
  await once(bucket.listen(0, '127.0.0.1'), 'listening')
  context.after(() => bucket.close())

  return openBucket({ url: `http://127.0.0.1:${bucket.address().port}`, accessKey: 'id', secretKey: 'key' })
}

async function put (store, { name = newObjectName(), bytes = BYTES } = {}) {
  await store.put({ name, sizeBytes: bytes.length, source: Readable.from(bytes) })

  return name
}

function read (store, name, range) {
  return readAll(store.read({ name, start: 0, end: BYTES.length, ...range }))
}

async function namesIn (store, shard) {
  return (await Readable.from(store.list(shard)).toArray()).flat()
}

const CUT = new Error('cut')

async function * failingSource () {
  yield BYTES.subarray(0, 700_000)
  throw CUT
}

const STORES = [
  { kind: 'disk', options: {}, open: openDisk, openDown: openUnmountedDisk },
  { kind: 'S3', options: NEEDS_S3, open: openBucket, openDown: openUnreachableBucket }
]

for (const { kind, options, open, openDown } of STORES) {
  const storeTest = (name, check) => test(`${kind}: ${name}`, options, async () => check(await open()))

  storeTest('an object reads back as it was put', async (store) => {
    expect((await read(store, await put(store))).equals(BYTES)).toBe(true)
  })

  storeTest('a range includes its last byte', async (store) => {
    expect(await read(store, await put(store), { start: 10, end: 19 })).toEqual(BYTES.subarray(10, 20))
  })

  storeTest('a range that starts past the end is empty', async (store) => {
    const range = { start: BYTES.length + 5, end: BYTES.length + 9 }

    expect(await read(store, await put(store), range)).toHaveLength(0)
  })

  storeTest('a removed object is missing, which is damage', async (store) => {
    const name = await put(store)

    await store.remove(name)

    await expect(read(store, name)).rejects.toThrow(DamagedObject)
  })

  storeTest('removing what is not there is no error', async (store) => {
    await expect(store.remove(newObjectName())).resolves.toBeUndefined()
  })

  storeTest("a source's own error comes back, and leaves nothing behind", async (store) => {
    const name = newObjectName()
    const source = Readable.from(failingSource())

    await expect(store.put({ name, sizeBytes: BYTES.length, source })).rejects.toBe(CUT)

    expect(String(await namesIn(store, name.slice(0, 2)))).not.toContain(name)
  })

  storeTest('a shard of over a thousand objects is listed whole, and alone', async (store) => {
    const names = Array.from({ length: 1003 }, () => `7e${newObjectName().slice(2)}`)
    await Readable.from([...names, `7f${newObjectName().slice(2)}`])
      .forEach((name) => put(store, { name, bytes: Buffer.of(1) }), { concurrency: 16 })

    const listed = await namesIn(store, '7e')

    expect(names.filter((name) => !listed.includes(name))).toEqual([])
    expect(listed.filter((name) => !name.startsWith('7e'))).toEqual([])
  })

  test(`${kind}: a store that is down fails a write as unavailable`, options, async () => {
    await expect(put(await openDown())).rejects.toThrow(StoreUnavailable)
  })

  test(`${kind}: a store that is down fails a read as unavailable, not as damage`, options, async () => {
    await expect(read(await openDown(), newObjectName())).rejects.toThrow(StoreUnavailable)
  })
}

test("disk: an object can be read only by the server's user", async () => {
  const name = await put(await openDisk())

  expect((await stat(join(scratch, 'data', objectPath(name)))).mode & 0o077).toBe(0)
})

test('disk: an object is not taken for missing when its disk comes back during the read', async () => {
  const store = await openDisk('remounted')
  const name = await put(store)
  execFileSync('mv', ['remounted', 'away'], { cwd: scratch })

  // While this process waits for `mv`, the read fails to open the file and cannot yet look further.
  const reading = read(store, name)
  execFileSync('mv', ['away', 'remounted'], { cwd: scratch })

  expect((await reading).equals(BYTES)).toBe(true)
})

test('disk: a folder that cannot be used is named as DATA_DIR', async () => {
  await writeFile(join(scratch, 'a-file'), '')

  await expect(openDisk('a-file')).rejects.toThrow(/^DATA_DIR /)
})

test('S3: a wrong secret fails a write as unavailable', NEEDS_S3, async () => {
  await expect(put(await openBucket({ secretKey: 'wrong' }))).rejects.toThrow(StoreUnavailable)
})

test('S3: a missing bucket is not taken for a missing object', NEEDS_S3, async () => {
  const store = await openBucket({ url: `${S3_ENV.S3_URL}-that-is-not-there` })

  await expect(read(store, newObjectName())).rejects.toThrow(StoreUnavailable)
})

test('S3: the check at start names the setting that the bucket refuses', NEEDS_S3, async () => {
  const check = async (changes) => checkBucket({ store: await openBucket(changes) })

  await expect(check({ url: `${S3_ENV.S3_URL}-that-is-not-there` })).rejects.toThrow(/^S3_URL /)
  await expect(check({ accessKey: 'wrong' })).rejects.toThrow(/^S3_ACCESS_KEY /)
  await expect(check({ secretKey: 'wrong' })).rejects.toThrow(/^S3_SECRET_KEY /)
})

test('S3: a bucket that is only down is logged, and does not stop the start', NEEDS_S3, async (context) => {
  const warn = context.mock.fn()

  await checkBucket({ store: await openUnreachableBucket(), log: { warn } })

  expect(warn.mock.callCount()).toBe(1)
})

test('S3: an address that answers 200 to anything is not taken for a bucket', async (context) => {
  const store = await openFaultyBucket(context, [200])

  await expect(checkBucket({ store })).rejects.toThrow(/^S3_URL is not a bucket/)
})

test('S3: a read that the bucket fails or slows down is tried again', async (context) => {
  const store = await openFaultyBucket(context, [503, 429, 206])

  expect(String(await read(store, newObjectName()))).toBe('bytes')
})

test('S3: a whole object in answer to a range is an outage, not damage', async (context) => {
  const store = await openFaultyBucket(context, [200])

  await expect(read(store, newObjectName(), { start: 2 })).rejects.toThrow(StoreUnavailable)
})

test('S3: a write that the bucket cuts fails without waiting for the rest of its source', async (context) => {
  const store = await openBucketThat(context, ({ socket }) => socket.destroy())
  const source = new PassThrough()
  source.write(BYTES.subarray(0, 1))

  const writing = store.put({ name: newObjectName(), sizeBytes: BYTES.length, source })

  await expect(writing).rejects.toThrow(StoreUnavailable)
})
