// The signed-in sockets that this process holds.

import { SECOND_MS } from '@khizana/common/time.js'

import { isAnyOf } from '#server/db/is-any-of.js'
import { devices } from '#server/db/schema/accounts.js'

export const SIGNED_OUT = { kind: 'signedOut' }

export const CLOSE_CODES = { goingAway: 1001, badMessage: 1008, tryAgain: 1013, signedOut: 4401 }

const HEARTBEAT_MS = 25 * SECOND_MS
const MAX_UNREAD_BYTES = 256 * 1024

const READY = JSON.stringify({ kind: 'ready' })
const PONG = JSON.stringify({ kind: 'pong' })

export function createSockets ({ db, log }) {
  /** Each is `{ socket, uid, deviceId, answered }`, and is filed under both of its ids. */
  const connections = new Set()
  const byAddress = new Map()
  let heartbeatTimer = null

  function add ({ socket, uid, deviceId }) {
    if (heartbeatTimer === null) return socket.close(CLOSE_CODES.goingAway)
    if (socket.readyState !== socket.OPEN) return

    const connection = { socket, uid, deviceId, answered: true }
    connections.add(connection)
    for (const address of [uid, deviceId]) {
      if (!byAddress.has(address)) byAddress.set(address, new Set())
      byAddress.get(address).add(connection)
    }

    socket.on('pong', () => { connection.answered = true })
    socket.once('close', () => remove(connection))

    // An app cannot see the protocol's own pings, so it sends `{ kind: 'ping' }`, and nothing else.
    socket.on('message', () => send(socket, PONG))

    send(socket, READY)
  }

  function remove (connection) {
    connections.delete(connection)
    for (const address of [connection.uid, connection.deviceId]) {
      byAddress.get(address).delete(connection)
      if (byAddress.get(address).size === 0) byAddress.delete(address)
    }
  }

  function deliver ({ to, event }) {
    const message = JSON.stringify(event)

    for (const { socket } of to.flatMap((address) => [...byAddress.get(address) ?? []])) {
      if (event.kind === SIGNED_OUT.kind) socket.close(CLOSE_CODES.signedOut)
      else send(socket, message)
    }
  }

  // A sign-out goes unannounced if its process dies just after the commit.
  async function closeSignedOut () {
    const deviceIds = [...connections].map(({ deviceId }) => deviceId)
    if (deviceIds.length === 0) return

    try {
      const rows = await db.select({ id: devices.id }).from(devices).where(isAnyOf(devices.id, deviceIds))
      const signedIn = new Set(rows.map(({ id }) => id))

      deliver({ to: deviceIds.filter((id) => !signedIn.has(id)), event: SIGNED_OUT })
    } catch (error) {
      log.warn({ error }, 'sockets could not be checked for sign-outs')
    }
  }

  // An app refetches on `ready`, which makes up for whatever events it has missed.
  async function catchUp () {
    await closeSignedOut()
    for (const { socket } of connections) send(socket, READY)
  }

  async function heartbeat () {
    for (const connection of connections) {
      if (connection.answered) connection.socket.ping()
      else connection.socket.terminate()

      connection.answered = false
    }

    await closeSignedOut()
  }

  function start () {
    heartbeatTimer = setInterval(heartbeat, HEARTBEAT_MS)
  }

  function stop () {
    clearInterval(heartbeatTimer)
    heartbeatTimer = null
    for (const { socket } of connections) socket.close(CLOSE_CODES.goingAway)
  }

  return { add, deliver, catchUp, heartbeat, start, stop }
}

function send (socket, message) {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate()
  else socket.send(message)
}
