// A WebSocket handshake goes through the routes too, but with no response for them to write to.

import { ApiError } from './api-error.js'

export function refuseSockets ({ except }) {
  return (context, next) => {
    const isHandshake = !context.env.outgoing
    if (!isHandshake || context.req.path === except) return next()

    throw new ApiError('invalid_request', { message: `Only ${except} takes a WebSocket` })
  }
}
