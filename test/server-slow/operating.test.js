// What an operator does: the two commands, a change of master key, and a move from disk to S3.

import { randomBytes } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { basename } from 'node:path'
import { Readable } from 'node:stream'
import { afterEach, beforeEach, test } from 'node:test'

import { expect } from 'expect'

import { rotateMasterKey } from '#server/storage/rotate-master-key.js'
import { createHttpClient } from '#test/support/http-client.js'
import { runServerCommand } from '#test/support/server-command.js'
import { NEEDS_S3, S3_ENV } from '#test/support/s3.js'
import { startTestServer } from '#test/support/server.js'
import { flipLastByte, objectPathsOf, verify } from '#test/support/stored-objects.js'
import { download, hashOf, partedUpload, sendWhole, upload } from '#test/support/uploads.js'

const NEW_KEY = { MASTER_KEY: randomBytes(32).toString('base64') }
const bytes = randomBytes(300_000)
let server, owner, file, bothKeys

beforeEach(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })
  owner = await server.signUp()
  file = await upload(owner, { bytes })
  bothKeys = { ...NEW_KEY, OLD_MASTER_KEY: server.env.MASTER_KEY }
})

afterEach(() => server.stop())

async function restartWith (env) {
  const peer = await server.startPeer(env)

  return { ...peer, owner: createHttpClient({ url: peer.url, token: owner.token }) }
}

async function rotate () {
  await rotateMasterKey((await server.startPeer(bothKeys)).services, { print () {} })
}

test('`npm run verify` exits 1 and names the file once it is damaged', async () => {
  await flipLastByte((await objectPathsOf(server, file))[0])

  expect(await runServerCommand('verify', server.env))
    .toEqual({ exitCode: 1, output: expect.stringContaining(file.id) })
})

test('after `npm run rotate-key` the new key alone opens everything', async () => {
  const { exitCode } = await runServerCommand('rotate-key', { ...server.env, ...bothKeys })

  expect([exitCode, (await verify(await restartWith(NEW_KEY))).isClean]).toEqual([0, true])
})

test('with both keys, files stored under either can be read', async () => {
  const rotating = await restartWith(bothKeys)
  await upload(rotating.owner, { bytes: randomBytes(100) })

  expect((await verify(rotating)).output).toMatch(/Checked 2 of 2.*\nDamaged: 0/)
})

test('the earlier key cannot be dropped before the rotation has ended', async () => {
  await restartWith(bothKeys)

  await expect(restartWith(NEW_KEY)).rejects.toThrow(/^MASTER_KEY is being rotated/)
})

test('the earlier key is refused after the rotation', async () => {
  await rotate()

  await expect(restartWith({})).rejects.toThrow(/^MASTER_KEY is not the key/)
})

test('a server left running with the earlier key confirms no file under it', async () => {
  await rotate()

  expect((await sendWhole(owner, { bytes: randomBytes(100) })).code).toBe('unavailable')
})

test('an upload that is open during a rotation finishes after it', async () => {
  const video = { bytes: randomBytes(100) }
  const before = partedUpload(owner, video)
  await before.openAndSendAll()
  await rotate()
  const rotated = await restartWith(NEW_KEY)

  const { body: finished } = await partedUpload(rotated.owner, { ...video, id: before.id }).complete()

  expect((await download(rotated.owner, finished)).bytes).toEqual(video.bytes)
})

test('objects copied as they are from the disk to a bucket are served from there', NEEDS_S3, async () => {
  const [path] = await objectPathsOf(server, file)
  const sealed = await readFile(path)
  const moved = await restartWith(S3_ENV)

  const source = Readable.from(sealed)
  await moved.services.store.put({ name: basename(path), sizeBytes: sealed.length, source })

  const response = await download(moved.owner, file, { Range: 'bytes=100000-' })
  expect(hashOf(response.bytes)).toBe(hashOf(bytes.subarray(100_000)))
})

test('a file in parts goes up to a bucket and comes back', NEEDS_S3, async () => {
  const moved = await restartWith(S3_ENV)

  const video = await upload(moved.owner, { bytes: randomBytes(11_000_000) })

  expect(hashOf((await download(moved.owner, video)).bytes)).toBe(video.contentHash)
})
