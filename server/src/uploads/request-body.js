// Reads raw bytes from Node's own request, which is faster than the web stream that Hono offers.

import { Transform, finished } from 'node:stream'

import { MAX_WHOLE_UPLOAD_BYTES } from '@khizana/common/limits.js'
import { MINUTE_MS } from '@khizana/common/time.js'

import { ApiError } from '#server/http/api-error.js'
import { createPace } from './pace.js'

// Counted from the last byte, so that a slow link is never cut while it moves.
const STALLED_BODY_MS = MINUTE_MS

// One for the process, as the event loop is.
const waitForTurn = createPace()

export function requireDeclaredSize (request, sizeBytes) {
  const declared = request.headers['content-length']
  if (declared !== undefined && Number(declared) !== sizeBytes) throw new ApiError('size_mismatch')
}

/**
 * The body as a stream that shows each chunk to `observe`. Any other length is a `size_mismatch`.
 * Uploads use streams throughout, because a waiting generator keeps its last chunk in memory.
 */
export function readBody (request, { sizeBytes, observe }) {
  const { socket } = request
  const body = new Transform({ transform, flush })
  let received = 0

  function transform (chunk, _encoding, done) {
    received += chunk.length
    if (received > sizeBytes) return done(new ApiError('size_mismatch'))

    observe(chunk)
    body.push(chunk)
    waitForTurn(chunk.length).then(done)
  }

  function flush (done) {
    socket.setTimeout(0)
    done(received < sizeBytes ? new ApiError('size_mismatch') : null)
  }

  socket.setTimeout(STALLED_BODY_MS)
  finished(request, (error) => {
    if (error) body.destroy(new ApiError('size_mismatch', { message: 'The connection was cut' }))
  })

  // Not a pipeline, which would close the connection that a refusal has to go out on.
  return request.pipe(body)
}

// Android reads no answer until it has sent its whole body. An early refusal would reach it as a
// broken connection, so the rest of the body is let through first.
export async function answerAfterBody (context, next) {
  await next()

  const request = context.env.incoming
  const isBounded = Number(request.headers['content-length']) <= MAX_WHOLE_UPLOAD_BYTES
  if (request.complete || request.destroyed || !isBounded) return

  request.socket.setTimeout(STALLED_BODY_MS)
  await new Promise((resolve) => finished(request.unpipe().resume(), resolve))
}
