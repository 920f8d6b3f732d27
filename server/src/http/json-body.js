// Guards for a JSON body, which is read into memory whole.

import { MAX_JSON_BYTES } from '@khizana/common/limits.js'
import { SECOND_MS } from '@khizana/common/time.js'
import { bodyLimit } from 'hono/body-limit'

import { ApiError } from './api-error.js'

const ARRIVAL_LIMIT_MS = 30 * SECOND_MS

// Not a 413, which the app reads as a full account.
export const limitJsonSize = bodyLimit({
  maxSize: MAX_JSON_BYTES,
  onError () {
    throw new ApiError('invalid_request', {
      message: `A JSON body can hold at most ${MAX_JSON_BYTES / 1024} KiB`
    })
  }
})

export async function cutStalledJson (context, next) {
  const { incoming } = context.env
  const deadline = setTimeout(() => {
    if (!incoming.complete) incoming.destroy()
  }, ARRIVAL_LIMIT_MS)

  await next()
  clearTimeout(deadline)
}
