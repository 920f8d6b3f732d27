// The server as `npm start` runs it: its refusals at start, its mail, its roles and its stop.

import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { open } from 'node:fs/promises'
import { request } from 'node:http'
import { after, test } from 'node:test'

import { expect } from 'expect'
import pg from 'pg'

import { migrateDatabase } from '#server/db/migrate.js'
import { createTestDatabase } from '#test/support/database.js'
import { eventually } from '#test/support/eventually.js'
import { freePort } from '#test/support/free-port.js'
import { createHttpClient } from '#test/support/http-client.js'
import { NEEDS_LINUX } from '#test/support/linux.js'
import { photo } from '#test/support/pictures.js'
import { MAIN, startProductionServer } from '#test/support/production-server.js'
import { addFile } from '#test/support/sharing.js'

const logged = new EventEmitter()
const server = await startProductionServer({
  env: { ROLE: 'api' },
  onLog: (line) => logged.emit(JSON.parse(line).msg)
})
after(server.stop)

test('the code goes by SMTP from MAIL_FROM, as the only number in the mail', async () => {
  await createHttpClient(server).post('/auth/code', { email: 'huda@example.com' })

  const { from, text } = server.mailbox.messages.find((message) => message.to === 'huda@example.com')

  expect(from).toBe(server.env.MAIL_FROM)
  expect(text).toMatch(/^\D+\d{8}\D+$/)
})

test('with the mail server down, asking for a code answers unavailable', async () => {
  const peer = await server.startPeer({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` })

  const response = await createHttpClient(peer).post('/auth/code', { email: 'huda@example.com' })

  expect(response.code).toBe('unavailable')
})

test('another master key stops the start with one line that names the setting', async () => {
  const starting = server.startPeer({ MASTER_KEY: randomBytes(32).toString('base64') })

  await expect(starting).rejects
    .toMatchObject({ exitCode: 1, message: expect.stringMatching(/^MASTER_KEY .*\n$/) })
})

test('an empty folder in place of the stored files stops the start, naming DATA_DIR', async () => {
  await addFile(await server.signUp())

  const starting = server.startPeer({ DATA_DIR: `${server.env.DATA_DIR}/unmounted` })

  await expect(starting).rejects.toThrow(/^DATA_DIR .*\n$/)
})

test('a port that is taken stops the start with one line that names the setting', async () => {
  await expect(server.startPeer({ PORT: new URL(server.url).port })).rejects.toThrow(/^PORT .*\n$/)
})

test('a worker in a process of its own makes the thumbnails that the API serves', async () => {
  const person = await server.signUp()
  const file = await addFile(person, null, { name: 'بحر.jpg', bytes: await photo({}) })

  await server.startPeer({ ROLE: 'worker' })

  expect((await person.get(`/files/${file.id}/thumbnail`)).status).toBe(200)
})

test('SIGTERM lets a request in flight finish, and then the process exits with 0', async () => {
  const peer = await server.startPeer()
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' }
  const inFlight = request(`${peer.url}/auth/code`, { method: 'POST', headers })
  await once(inFlight, 'continue')

  const exited = peer.kill('SIGTERM')
  await once(logged, 'stopping')
  const [response] = await once(inFlight.end('{"email":"late@example.com"}'), 'response')

  expect([response.resume().statusCode, await exited]).toEqual([200, 0])
})

test('a server whose log is on a full disk still answers', NEEDS_LINUX, async (context) => {
  const fullDisk = await open('/dev/full', 'w')
  context.after(() => fullDisk.close())
  const env = { ...server.env, PORT: await freePort() }
  const client = createHttpClient({ url: `http://127.0.0.1:${env.PORT}` })

  const child = spawn(process.execPath, [MAIN], { env, stdio: ['ignore', fullDisk.fd, 'ignore'] })
  context.after(() => child.kill('SIGKILL'))
  await eventually(() => client.get('/me'))

  expect((await client.get('/health')).status).toBe(204)
})

test('a database that cannot be migrated is named in one line, with the reason', async (context) => {
  const options = '-c default_transaction_read_only=on'
  const pool = new pg.Pool({ connectionString: server.env.DATABASE_URL, options })
  context.after(() => pool.end())

  await expect(migrateDatabase(pool)).rejects.toThrow(/^DATABASE_URL .*read-only.*$/)
})

test('processes that migrate an empty database at the same moment all succeed', async (context) => {
  const database = await createTestDatabase()
  const pools = Array.from({ length: 4 }, () => new pg.Pool({ connectionString: database.url }))
  context.after(database.drop)

  const results = await Promise.allSettled(pools.map(migrateDatabase))
  await Promise.all(pools.map((pool) => pool.end()))

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([])
})
