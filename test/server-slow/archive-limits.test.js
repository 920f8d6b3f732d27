// The limits on a zip's list of contents, which the server holds in memory while it sends the zip.

import { once } from 'node:events'
import { get } from 'node:http'
import { after, beforeEach, test } from 'node:test'

import { expect } from 'expect'

import { eventually } from '#test/support/eventually.js'
import { addFolders } from '#test/support/many-folders.js'
import { startTestServer } from '#test/support/server.js'

const server = await startTestServer()
after(server.stop)

const TOO_MANY = { code: 'invalid_request', reason: 'tooManyItems', limit: 150_000 }
// With its slash this name is 200 bytes, so a path that many levels deep is 10,000.
const LONG_NAME = `${'م'.repeat(99)}0`
const LEVELS = 50
const PATHS_A_MEGABYTE = 100
let owner

beforeEach(async () => {
  owner = await server.signUp()
})

const zipPath = (folder) => `/folders/${folder.id}/archive`

async function folderWithPaths ({ megabytes }) {
  const top = await owner.createFolder('عمل')
  let parent = top
  for (let level = 0; level < LEVELS; level++) parent = await owner.createFolder(LONG_NAME, parent)
  await addFolders(server, { parent, count: megabytes * PATHS_A_MEGABYTE })

  return top
}

// The answer is never read, so the zip stays under way until it is hung up on.
async function startZip (folder) {
  const request = get(server.url + zipPath(folder), { headers: { Authorization: `Bearer ${owner.token}` } })
  const [response] = await once(request, 'response')
  expect(response.statusCode).toBe(200)

  return { hangUp: () => request.destroy() }
}

async function startLargeZip (context) {
  const folder = await folderWithPaths({ megabytes: 16 })
  const { hangUp } = await eventually(() => startZip(folder))
  context.after(hangUp)

  return { folder, hangUp }
}

test('a zip of more than 150,000 items is refused, with the reason', async () => {
  const parent = await owner.createFolder('عمل')
  await addFolders(server, { parent, count: 150_001 })

  expect((await owner.get(zipPath(parent))).body.error).toMatchObject(TOO_MANY)
})

test('more than 16 MiB of paths are refused already in the plan', async () => {
  const folder = await folderWithPaths({ megabytes: 17 })

  expect((await owner.get(`${zipPath(folder)}/plan`)).body.error).toMatchObject(TOO_MANY)
})

test('a large zip is put off while another is being sent', async (context) => {
  const { folder } = await startLargeZip(context)

  expect((await owner.get(zipPath(folder))).code).toBe('unavailable')
})

test('a large zip is sent once the other has been hung up on', async (context) => {
  const { folder, hangUp } = await startLargeZip(context)

  hangUp()

  await eventually(async () => expect((await owner.get(zipPath(folder))).status).toBe(200))
})

test('a small zip is sent while a large one is', async (context) => {
  await startLargeZip(context)

  expect((await owner.get(zipPath(await owner.createFolder('صغير')))).status).toBe(200)
})
