// Some requests are turned away before any route sees them. Without our error code, a client would
// take such an answer for a proxy's.

import { STATUS_CODES } from 'node:http'

import { ApiError } from './api-error.js'

const PARSER_ERROR = /^HPE_/

export function refuseUnrouted (server) {
  // Hono's listener answers its own refusals only while it is the only one, so ours takes its place.
  const [openWebSocket] = server.listeners('upgrade')

  server.off('upgrade', openWebSocket).on('upgrade', (request, socket, head) => {
    if (request.headers.upgrade?.toLowerCase() === 'websocket') openWebSocket(request, socket, head)
    else refuse(socket, 'Upgrade: only a WebSocket is offered. Use HTTP/1.1')
  })

  server.on('clientError', (error, socket) => {
    if (socket.writable && PARSER_ERROR.test(error.code)) refuse(socket, error.message)
    else socket.destroy()
  })
}

function refuse (socket, message) {
  const { status, code } = new ApiError('invalid_request')
  const body = JSON.stringify({ error: { code, message } })
  const answer = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    `Error-Code: ${code}`,
    '',
    body
  ].join('\r\n')

  // Node no longer listens to this socket, and an error that nothing hears ends the process.
  socket.on('error', () => socket.destroy())
  socket.end(answer, () => socket.destroy())
}
