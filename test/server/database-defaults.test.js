// The server on a PostgreSQL whose defaults, and whose address, are not the usual ones.

import { after, test } from 'node:test'

import { expect } from 'expect'
import pg from 'pg'

import { createTestDatabase } from '#test/support/database.js'
import { startTestServer } from '#test/support/server.js'
import { tryAddFile } from '#test/support/sharing.js'

const DEFAULTS = [
  "datestyle = 'SQL, DMY'",
  "timezone = 'Asia/Riyadh'",
  "default_transaction_isolation = 'repeatable read'",
  'synchronous_commit = off'
]

const database = await createTestDatabase()
await changeDefaults()

const server = await startTestServer({ env: { DATABASE_URL: withOptions(database.url, '-c work_mem=7MB') } })

after(async () => {
  await server.stop()
  await database.drop()
})

async function changeDefaults () {
  const client = new pg.Client(database.url)

  await client.connect()
  for (const setting of DEFAULTS) await client.query(`alter database ${client.database} set ${setting}`)
  await client.end()
}

function withOptions (url, options) {
  const address = new URL(url)
  address.searchParams.set('options', options)

  return address.href
}

async function settingOf (name) {
  const { rows } = await server.services.pool.query(`show ${name}`)

  return rows[0][name]
}

test('a time is read back as it was written', async () => {
  const person = await server.signUp()
  const before = server.clock.now()

  const { createdAt } = await person.createFolder('عمل')

  expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(before)
  expect(Date.parse(createdAt)).toBeLessThanOrEqual(server.clock.now())
})

test("uploads that wait for their owner's lock all succeed", async () => {
  const person = await server.signUp()

  const responses = await Promise.all(Array.from({ length: 8 }, () => tryAddFile(person)))

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200))
})

test('a commit waits for the disk', async () => {
  expect(await settingOf('synchronous_commit')).toBe('on')
})

test('the options in the address still apply', async () => {
  expect(await settingOf('work_mem')).toBe('7MB')
})
