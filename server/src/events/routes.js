// The WebSocket at /events. A socket hears nothing until its first message has given a token,
// which travels there and not in the address, where proxies would log it.

import { upgradeWebSocket } from '@hono/node-server'
import { OpenAPIHono, z } from '@hono/zod-openapi'
import { SECOND_MS } from '@khizana/common/time.js'
import { WebSocketServer } from 'ws'

import { findSignedInDevice } from '#server/accounts/devices.js'
import { ApiError } from '#server/http/api-error.js'
import { route } from '#server/http/route.js'
import { CLOSE_CODES } from './sockets.js'

const MAX_MESSAGE_BYTES = 1024
const TOKEN_WITHIN_MS = 10 * SECOND_MS
const CLOSE_WITHIN_MS = SECOND_MS

const FirstMessage = z.object({ token: z.string() })

export function createSocketServer () {
  return new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_WITHIN_MS
  })
}

export function eventRoutes (services) {
  const routes = new OpenAPIHono()

  routes.get('/events', upgradeWebSocket(() => ({
    onOpen: (_event, { raw: socket }) => awaitToken(services, socket)
  })))

  routes.openapi(route({
    method: 'get',
    path: '/events',
    summary: 'Live events. Send { token } as the first message',
    responses: { 101: { description: 'A WebSocket' } }
  }), () => {
    throw new ApiError('invalid_request', { message: 'This address takes only a WebSocket' })
  })

  return routes
}

function awaitToken (services, socket) {
  const deadline = setTimeout(() => socket.close(CLOSE_CODES.badMessage), TOKEN_WITHIN_MS)

  socket.once('close', () => clearTimeout(deadline))
  socket.once('message', (message) => {
    clearTimeout(deadline)
    admit(services, { socket, message }).catch((error) => {
      services.log.warn({ error }, 'a socket could not be signed in')
      socket.close(CLOSE_CODES.tryAgain)
    })
  })
}

async function admit (services, { socket, message }) {
  const token = readToken(message)
  if (token === null) return socket.close(CLOSE_CODES.badMessage)

  const device = await findSignedInDevice(services, token)
  if (!device) return socket.close(CLOSE_CODES.signedOut)

  services.events.sockets.add({ socket, uid: device.uid, deviceId: device.deviceId })
}

function readToken (message) {
  try {
    return FirstMessage.parse(JSON.parse(message)).token
  } catch {
    return null
  }
}
