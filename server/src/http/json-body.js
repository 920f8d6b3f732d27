// Guards for a JSON body, which is read into memory whole.

import { MAX_JSON_BYTES } from '@khizana/common/limits.js'
import { SECOND_MS } from '@khizana/common/time.js'
import { bodyLimit } from 'hono/body-limit'

import { ApiError } from './api-error.js'

const ARRIVAL_LIMIT_MS = 30 * SECOND_MS

const readWithinLimit = bodyLimit({ maxSize: MAX_JSON_BYTES, onError: refuseAsTooLarge })

export function limitJsonSize (context, next) {
  // Hono's limit wraps the body in a web stream, which is slow, and needless when a length is given.
  const length = context.req.header('Content-Length')
  if (length === undefined) return limitUnknownLength(context, next)

  return Number(length) > MAX_JSON_BYTES ? refuseAsTooLarge(context) : next()
}

export async function cutStalledJson (context, next) {
  const { incoming } = context.env
  const deadline = setTimeout(() => {
    if (!incoming.complete) incoming.destroy()
  }, ARRIVAL_LIMIT_MS)

  await next()
  clearTimeout(deadline)
}

async function limitUnknownLength (context, next) {
  try {
    await readWithinLimit(context, next)
  } catch (error) {
    // A client that hangs up is no failure of ours.
    if (!context.env.incoming.readableAborted) throw error

    throw new ApiError('invalid_request', { message: 'The body was cut short' })
  }
}

// Not a 413, which the app reads as a full account.
function refuseAsTooLarge (context) {
  // The rest of the body is not read, so the connection cannot carry another request.
  context.header('Connection', 'close')

  throw new ApiError('invalid_request', {
    message: `A JSON body can hold at most ${MAX_JSON_BYTES / 1024} KiB`
  })
}
