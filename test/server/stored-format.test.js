// What the first release stored must open in every later one. Its rows go into a database at the
// first migration, and today's server then upgrades and reads them. If this fails, mend the server
// and never the fixture.

import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, test } from 'node:test'

import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { expect } from 'expect'

import { openDatabase } from '#server/db/database.js'
import { createLog } from '#server/log.js'
import { createTestDatabase } from '#test/support/database.js'
import { startTestServer } from '#test/support/server.js'
import { unlock } from '#test/support/sharing.js'
import { verify } from '#test/support/stored-objects.js'
import { download } from '#test/support/uploads.js'

const FIXTURE = new URL('../fixtures/stored-v1/', import.meta.url)
const MIGRATIONS = new URL('../../server/migrations/', import.meta.url)
const MIGRATIONS_OF_THE_FIXTURE = 2
const MASTER_KEY = Buffer.from('the key of the stored-v1 fixture').toString('base64')

const scratch = await mkdtemp(join(tmpdir(), 'khizana-format-'))
const database = await createTestDatabase()
await loadFixture()

const server = await startTestServer({ env: { DATABASE_URL: database.url, DATA_DIR: scratch, MASTER_KEY } })
const owner = await server.signUp({ email: 'fixture@example.com' })

after(async () => {
  await server.stop()
  await database.drop()
  await rm(scratch, { recursive: true })
})

async function loadFixture () {
  await cp(new URL('objects', FIXTURE), join(scratch, 'objects'), { recursive: true })

  const migrationsFolder = join(scratch, 'migrations')
  const journalPath = join(migrationsFolder, 'meta', '_journal.json')
  await cp(MIGRATIONS, migrationsFolder, { recursive: true })
  const { entries } = JSON.parse(await readFile(journalPath))
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, MIGRATIONS_OF_THE_FIXTURE) }))

  const { db, pool, close } = openDatabase({ url: database.url, log: createLog({ level: 'error' }) })
  await migrate(db, { migrationsFolder })
  await pool.query(await readFile(new URL('rows.sql', FIXTURE), 'utf8'))
  await close()
}

async function named (name, folder) {
  return (await owner.list(folder)).find((item) => item.name === name)
}

test('every file has its recorded hash', async () => {
  expect(await verify(server)).toEqual({ isClean: true, output: expect.stringContaining('Checked 4 of 4') })
})

test('a range reads across its segments and its two parts', async () => {
  const counting = Buffer.from(Array.from({ length: 140_000 }, (_, offset) => offset % 251))

  const response = await download(owner, await named('جزءان.bin'), { Range: 'bytes=70000-' })

  expect(response.bytes.equals(counting.subarray(70_000))).toBe(true)
})

test('its thumbnail is served with no worker to make another', async () => {
  const response = await owner.get(`/files/${(await named('صورة.jpg')).id}/thumbnail`)

  expect(response.bytes.subarray(0, 3).toString('hex')).toBe('ffd8ff')
})

test("its folder's password still opens the folder", async () => {
  const folder = await named('خاص')

  await unlock(owner, folder, '1234')

  expect(String((await download(owner, await named('وصية.txt', folder))).bytes)).toBe('ما يُحفظ لا يضيع')
})
