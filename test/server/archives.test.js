// A folder, or the whole account, as a zip.

import { randomBytes } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { expect } from 'expect'
import { unzipSync } from 'fflate'

import { inTransaction } from '#server/db/transaction.js'
import { insertItem } from '#server/files/insert-item.js'
import { startTestServer } from '#test/support/server.js'
import { lock, share, unlock } from '#test/support/sharing.js'
import { flipLastByte, objectPathsOf } from '#test/support/stored-objects.js'
import { download, hashOf, upload } from '#test/support/uploads.js'

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })
after(server.stop)

const TOP = { id: 'root' }
let owner, work, inner, contract, invoice

beforeEach(async () => {
  owner = await server.signUp()
  work = await owner.createFolder('عمل')
  inner = await owner.createFolder('فواتير', work)
  contract = await upload(owner, { bytes: randomBytes(200_000), name: 'عقد ٢٠٢٦.pdf', folder: work })
  invoice = await upload(owner, { bytes: randomBytes(10), name: 'يناير.txt', folder: inner })
})

async function unzipped (person, folder) {
  return unzipSync((await person.get(`/folders/${folder.id}/archive`)).bytes)
}

async function pathsIn (person, folder) {
  return Object.keys(await unzipped(person, folder)).sort()
}

async function planOf (folder) {
  return (await owner.get(`/folders/${folder.id}/archive/plan`)).body
}

test('files keep their Arabic paths and their bytes', async () => {
  const entries = await unzipped(owner, work)

  expect([hashOf(entries['عقد ٢٠٢٦.pdf']), hashOf(entries['فواتير/يناير.txt'])])
    .toEqual([contract.contentHash, invoice.contentHash])
})

test('the whole account includes empty files and empty folders, and nothing from Trash', async () => {
  await upload(owner, { bytes: Buffer.alloc(0), name: 'فارغ.txt' })
  await owner.delete(`/files/${invoice.id}`)

  expect(await pathsIn(owner, TOP)).toEqual(['عمل/', 'عمل/عقد ٢٠٢٦.pdf', 'عمل/فواتير/', 'فارغ.txt'])
})

test('an empty account gives an empty zip', async () => {
  expect(await pathsIn(await server.signUp(), TOP)).toEqual([])
})

test('a recipient gets what is shared and no name above it', async () => {
  const recipient = await server.signUp()
  await share(owner, inner, recipient)

  expect(await pathsIn(recipient, inner)).toEqual(['يناير.txt'])
})

test('a locked folder is left out', async () => {
  await lock(owner, inner)

  expect(await pathsIn(owner, work)).toEqual(['عقد ٢٠٢٦.pdf'])
})

test('the plan says first what is left out, and counts only the rest', async () => {
  await lock(owner, inner)

  expect(await planOf(work)).toEqual({
    fileCount: 1, sizeBytes: 200_000, lockedFolders: [{ id: inner.id, name: 'فواتير' }], damagedFiles: []
  })
})

test('the plan does not name a lock that lies inside a closed one', async () => {
  await lock(owner, inner)
  await lock(owner, work)

  expect((await planOf(TOP)).lockedFolders).toEqual([{ id: work.id, name: 'عمل' }])
})

test('an unlocked folder is included', async () => {
  await lock(owner, inner)
  await unlock(owner, inner)

  expect(await pathsIn(owner, work)).toContain('فواتير/يناير.txt')
})

test('signing a phone out cuts short the zip that it is downloading', async () => {
  // More than the connection can hold unread, so that the later files still wait on the server.
  await upload(owner, { bytes: Buffer.alloc(20_000_000), name: '1.bin' })
  const headers = { Authorization: `Bearer ${owner.token}` }
  const begun = await fetch(`${server.url}/folders/root/archive`, { headers })

  await owner.post('/auth/signout')

  await expect(begun.arrayBuffer()).rejects.toThrow('terminated')
})

test('a damaged file cuts the zip short', async () => {
  await flipLastByte((await objectPathsOf(server, contract))[0])

  await expect(unzipped(owner, work)).rejects.toMatchObject({ code: 'ECONNRESET' })
})

test('a file known to be damaged is named and left out, so that the rest can be taken', async () => {
  await flipLastByte((await objectPathsOf(server, contract))[0])
  await download(owner, contract)

  expect((await planOf(work)).damagedFiles).toEqual([{ id: contract.id, name: contract.name }])
  expect(await pathsIn(owner, work)).toEqual(['فواتير/', 'فواتير/يناير.txt'])
})

test('a zip with a long list of names has exactly the length it declares', { timeout: 20_000 }, async () => {
  const folder = { type: 'folder', ownerUid: owner.user.uid, parentId: inner.id, uploader: owner.user, now: 0 }
  await inTransaction(server.services, async (tx) => {
    for (let number = 0; number < 300; number++) {
      await insertItem(tx, { ...folder, name: `${'م'.repeat(110)} ${number}` })
    }
  })

  expect(await pathsIn(owner, inner)).toHaveLength(301)
})
