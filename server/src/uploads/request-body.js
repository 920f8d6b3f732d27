// Reads raw bytes from Node's own request, which is faster than the web stream that Hono offers.

import { finished } from 'node:stream'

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

/** Yields the body and shows each chunk to `observe`. Any other length is a `size_mismatch`. */
export async function * readBody (request, { sizeBytes, observe }) {
  let received = 0

  request.socket.setTimeout(STALLED_BODY_MS)
  try {
    // Destroying the request would close the connection that a refusal has to go out on.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      received += chunk.length
      if (received > sizeBytes) break

      await waitForTurn(chunk.length)
      observe(chunk)
      yield chunk
    }
  } catch (error) {
    if (!request.readableAborted) throw error
    throw new ApiError('size_mismatch', { message: 'The connection was cut' })
  } finally {
    request.socket.setTimeout(0)
  }

  if (received !== sizeBytes) throw new ApiError('size_mismatch')
}

// Android reads no answer until it has sent its whole body. An early refusal would reach it as a
// broken connection, so the rest of the body is let through first.
export async function answerAfterBody (context, next) {
  await next()

  const request = context.env.incoming
  const isBounded = Number(request.headers['content-length']) <= MAX_WHOLE_UPLOAD_BYTES
  if (request.complete || request.destroyed || !isBounded) return

  request.socket.setTimeout(STALLED_BODY_MS)
  await new Promise((resolve) => finished(request.resume(), resolve))
}
