// A WebSocket to /events, as a test sees it.

import { randomUUID } from 'node:crypto'
import { on, once } from 'node:events'

import { WebSocket } from 'ws'

/** Connects without signing in. `options` go to the `ws` library. */
export async function connect ({ url }, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/events`, options)
  const messages = on(socket, 'message', { close: ['close'] })
  const closeCode = new Promise((resolve) => socket.once('close', resolve))
  await once(socket, 'open')

  /** Gives every event up to the next one of this kind, which comes last. */
  async function until (kind) {
    const events = []

    while (events.at(-1)?.kind !== kind) {
      const { done, value } = await messages.next()
      if (done) throw new Error(`The socket closed with ${await closeCode} before "${kind}"`)

      events.push(JSON.parse(value[0]))
    }

    return events
  }

  return { socket, closeCode, until, send: (message) => socket.send(JSON.stringify(message)) }
}

/** A signed-in socket that starts with nothing left to hear. */
export async function listenAs (server, person, options) {
  const connection = await connect(server, options)
  connection.send({ token: person.token })
  await connection.until('ready')

  async function untilMarker () {
    const marker = { kind: randomUUID(), isMarker: true }
    server.services.events.toUser(person.user.uid, marker)

    return (await connection.until(marker.kind)).filter((event) => !event.isMarker)
  }

  // Shows silence without waiting: batches keep their order, and the second marker is in a later
  // batch than anything announced before the first.
  async function heard () {
    return [...await untilMarker(), ...await untilMarker()]
  }

  await heard()
  return { ...connection, heard }
}
