// Turns whatever a route throws into the one shape of error that clients read.

import { HTTPException } from 'hono/http-exception'
import { routePath } from 'hono/route'

import { ApiError } from './api-error.js'
import { isOutage } from './outage.js'

export function answerError ({ thrown, context, log }) {
  const { code, message, status, retryAfter, details, cause } = asApiError(thrown)
  if (cause) log.error({ error: cause, route: routePath(context) }, code)

  context.header('Error-Code', code)
  context.header('Cache-Control', 'no-store')
  if (retryAfter !== undefined) context.header('Retry-After', String(retryAfter))

  return context.json({ error: { code, message, ...details } }, status)
}

export function refuseInvalidInput (result) {
  if (result.success) return

  const [{ path, message }] = result.error.issues
  throw new ApiError('invalid_request', { message: `${path.join('.') || result.target}: ${message}` })
}

function asApiError (thrown) {
  if (thrown instanceof ApiError) return thrown

  // Hono's own refusals: a body that is not JSON, or is not declared as JSON.
  if (thrown instanceof HTTPException) return new ApiError('invalid_request', { message: thrown.message })

  return new ApiError(isOutage(thrown) ? 'unavailable' : 'internal_error', { cause: thrown })
}
