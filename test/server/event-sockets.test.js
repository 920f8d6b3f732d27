// What happens to a WebSocket when things go wrong.

import { once } from 'node:events'
import { after, test } from 'node:test'

import { eq, sql } from 'drizzle-orm'
import { expect } from 'expect'

import { devices } from '#server/db/schema/accounts.js'
import { CLOSE_CODES } from '#server/events/sockets.js'
import { connect, listenAs } from '#test/support/event-socket.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

test('a socket with an unknown token is closed as signed out', async () => {
  const connection = await connect(server)

  connection.send({ token: 'unknown' })

  expect(await connection.closeCode).toBe(CLOSE_CODES.signedOut)
})

test('a socket whose first message is not JSON is closed', async () => {
  const connection = await connect(server)

  connection.socket.send('مرحبا')

  expect(await connection.closeCode).toBe(CLOSE_CODES.badMessage)
})

test("a socket answers the app's ping", async () => {
  const listener = await listenAs(server, await server.signUp())

  listener.send({ kind: 'ping' })

  expect(await listener.until('pong')).toEqual([{ kind: 'pong' }])
})

test('a socket is closed when its device signs out', async () => {
  const person = await server.signUp()
  const listener = await listenAs(server, person)

  await person.post('/auth/signout')

  expect(await listener.closeCode).toBe(CLOSE_CODES.signedOut)
})

test('a socket is closed at the next heartbeat if its sign-out was never announced', async () => {
  const person = await server.signUp()
  const listener = await listenAs(server, person)
  await server.services.db.delete(devices).where(eq(devices.uid, person.user.uid))

  await server.services.events.sockets.heartbeat()

  expect(await listener.closeCode).toBe(CLOSE_CODES.signedOut)
})

test('a socket is dropped after it misses a heartbeat', async () => {
  const { socket } = await listenAs(server, await server.signUp(), { autoPong: false })
  const closed = once(socket, 'close')

  await server.services.events.sockets.heartbeat()
  await server.services.events.sockets.heartbeat()
  await closed

  expect(socket.readyState).toBe(socket.CLOSED)
})

test('a socket is told to refetch after the database was cut off, and then hears changes again', async () => {
  const { owner, recipient, folder } = await sharedFolder(server)
  const listener = await listenAs(server, recipient)

  await server.services.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'khizana_events'
  `)
  await listener.until('ready')
  await addFile(owner, folder)

  expect(await listener.heard()).toEqual([{ kind: 'folderChanged', folderId: folder.id }])
})
