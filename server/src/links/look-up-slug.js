// Looks a visitor's slug up, under the limit that keeps anyone from finding links by guessing.

import { MINUTE_MS } from '@khizana/common/time.js'

import { ApiError } from '#server/http/api-error.js'
import { clientAddress } from '#server/http/client-address.js'
import { countAttempt, requireUnderLimit } from '#server/http/rate-limit.js'
import { isSlug } from './slug.js'

const MISSES = { name: 'unknown links', max: 120, windowMs: MINUTE_MS }

/** `find(slug)` gives a list of at most one row. */
export async function lookUpSlug (services, { context, find }) {
  const { slug } = context.req.valid('param')
  const limit = { rule: MISSES, key: clientAddress(context, services.settings) }

  // Past the limit a right guess is refused too, or the refusals would give it away.
  await requireUnderLimit(services, limit)

  const [row] = isSlug(slug) ? await find(slug) : []
  if (row) return row

  await countAttempt(services, limit)
  throw new ApiError('not_found')
}
