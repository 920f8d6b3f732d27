// What every route shares: the shape of an error, the answer in an outage, and a log that keeps
// secrets.

import { EventEmitter, once } from 'node:events'
import { request } from 'node:http'
import { after, test } from 'node:test'

import { sql } from 'drizzle-orm'
import { expect } from 'expect'
import pg from 'pg'

import { withDatabaseName } from '#dev/database.js'
import { inTransaction, together } from '#server/db/transaction.js'
import { isOutage } from '#server/http/outage.js'
import { createLog } from '#server/log.js'
import { startTestServer } from '#test/support/server.js'
import { addFile } from '#test/support/sharing.js'

const AS_JSON = { headers: { 'Content-Type': 'application/json' } }

const logLines = []
const logging = new EventEmitter().on('line', (line) => logLines.push(line))
const log = createLog({ level: 'debug', destination: { write: (line) => logging.emit('line', line) } })
const server = await startTestServer({ log })
after(server.stop)

async function whileDatabaseIsDown (task) {
  const name = new URL(server.env.DATABASE_URL).pathname.slice(1)
  const admin = new pg.Client(withDatabaseName(server.env.DATABASE_URL, 'postgres'))
  await admin.connect()

  try {
    await admin.query(`alter database ${name} allow_connections false`)
    await admin.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name])
    return await task()
  } finally {
    await admin.query(`alter database ${name} allow_connections true`)
    await admin.end()
  }
}

async function beginChunkedRequest () {
  const headers = { ...AS_JSON.headers, Expect: '100-continue' }
  const outgoing = request(`${server.url}/auth/code`, { method: 'POST', headers })
  await once(outgoing, 'continue')

  return outgoing
}

test('health answers GET and HEAD without a token', async () => {
  expect((await server.stranger.get('/health')).status).toBe(204)
  expect((await server.stranger.head('/health')).status).toBe(204)
})

test('an error carries its code in the body and in a header', async () => {
  const { status, body, headers } = await server.stranger.get('/me')

  expect([status, body.error.code, headers.get('Error-Code')]).toEqual([401, 'signed_out', 'signed_out'])
})

test('a body that is not JSON is an invalid request, whatever it claims to be', async () => {
  const person = await server.signUp()

  expect((await person.post('/folders', Buffer.from('{"name":'), AS_JSON)).code).toBe('invalid_request')
  expect((await person.post('/folders', Buffer.from('name=a'))).code).toBe('invalid_request')
  expect((await person.post('/folders')).code).toBe('invalid_request')
})

test('the refusal of a field names it', async () => {
  const person = await server.signUp()

  const { body } = await person.post('/folders', { name: 'عمل', parentId: '12' })

  expect(body.error.message).toMatch(/^parentId: /)
})

test('a JSON body past 256 KiB gets a 400 that names the limit, and never a 413', async () => {
  const { status, body } = await server.stranger.post('/auth/code', { email: 'a'.repeat(256 * 1024) })

  expect([status, body.error.message]).toEqual([400, 'A JSON body can hold at most 256 KiB'])
})

test('a JSON body of no stated length meets the same limit', async () => {
  const outgoing = await beginChunkedRequest()

  const [response] = await once(outgoing.end('{"email":"a@example.com"}'.padEnd(256 * 1024 + 1)), 'response')

  expect(response.resume().statusCode).toBe(400)
})

test('a client that hangs up in the middle of a body is not logged as a failure', async () => {
  const outgoing = await beginChunkedRequest()

  const [[line]] = await Promise.all([once(logging, 'line'), once(outgoing.destroy(), 'error')])

  expect(JSON.parse(line)).toMatchObject({ route: '/auth/code', status: 400 })
})

test('a WebSocket handshake anywhere but /events is an invalid request', async () => {
  const person = await server.signUp()
  const headers = { Connection: 'Upgrade', Upgrade: 'websocket' }

  expect((await person.get('/folders/root/archive', undefined, { headers })).code).toBe('invalid_request')
})

test('a forwarded address is ignored unless the proxy is trusted', async () => {
  const ask = (host) => server.stranger.post('/auth/code', { email: 'spoof@example.com' }, {
    headers: { 'X-Forwarded-For': `192.0.2.${host}` }
  })
  await Promise.all([1, 2, 3, 4, 5].map(ask))

  expect((await ask(6)).code).toBe('rate_limited')
})

test("an account's answers are kept out of HTTP caches", async () => {
  const person = await server.signUp()

  expect((await person.get('/folders/root/items')).headers.get('Cache-Control')).toBe('no-store')
})

test('the published description holds every route', async () => {
  const { paths } = (await server.stranger.get('/openapi.json')).body

  const undescribed = server.app.routes
    .filter(({ method }) => method !== 'ALL')
    .filter(({ method, path }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()])

  expect(undescribed).toEqual([])
})

test('the log holds no token, code, address, search or file name', async () => {
  const person = await server.signUp()
  await addFile(person, null, { name: 'divorce.pdf' })
  await person.get('/search?q=divorce')

  const logged = logLines.join('')

  expect(logged).toContain('"route":"/search"')
  for (const secret of [person.token, server.codeFor(person.email), person.email, 'divorce']) {
    expect(logged).not.toContain(secret)
  }
})

test('a failed query is logged without its values', async () => {
  const error = await server.services.db.execute(sql`select 1 / 0, ${'salary.xlsx'}`).catch((thrown) => thrown)

  log.error({ error }, 'failed')

  expect(logLines.at(-1)).toContain('division by zero')
  expect(logLines.at(-1)).not.toContain('salary')
})

test('while the database is down, requests and health answer unavailable', async () => {
  const person = await server.signUp()

  const responses = await whileDatabaseIsDown(() => Promise.all([person.get('/me'), person.get('/health')]))

  expect(responses.map((response) => response.code)).toEqual(['unavailable', 'unavailable'])
})

test('when the database is back, the server works without a restart', async () => {
  const person = await server.signUp()

  await whileDatabaseIsDown(() => person.get('/me'))

  expect((await person.post('/folders', { name: 'عمل' })).status).toBe(200)
})

test('a database that has turned read-only, as in a failover, counts as an outage', async () => {
  const error = await inTransaction(server.services, async (tx) => {
    await tx.execute(sql`set transaction read only`)
    await tx.execute(sql`delete from rate_limits`)
  }).catch((thrown) => thrown)

  expect(isOutage(error)).toBe(true)
})

test('steps sent together fail with the cause, even when a step that it aborted ends first', async () => {
  const failing = inTransaction(server.services, (tx) => {
    const cause = tx.execute(sql`select 1 / 0`).finally(() => Promise.allSettled([aborted]))
    const aborted = tx.execute(sql`select 1`).execute()

    return together([cause, aborted])
  })

  await expect(failing).rejects.toThrow('1 / 0')
})

test('a connection that dies as its transaction begins goes back to the pool', async () => {
  const pool = new pg.Pool({ connectionString: server.env.DATABASE_URL })
  pool.on('acquire', (client) => client.end())

  await expect(inTransaction({ pool }, () => {})).rejects.toThrow('begin')

  expect(pool.totalCount).toBe(0)
})
