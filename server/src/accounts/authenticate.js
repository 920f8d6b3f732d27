// Requires a signed-in device for every address that is not public, so no route can forget to.

import { ApiError } from '#server/http/api-error.js'
import { isPublicPath } from '#server/http/public-paths.js'
import { findSignedInDevice } from './devices.js'

// All that someone who signs in to a deleted account can do, until they decide about it.
const OPEN_WHILE_DELETED = new Set([
  'GET /me', 'POST /me/restore', 'POST /me/start-over', 'POST /auth/signout'
])

/** Sets `caller` on the context: `{ uid, displayName, deviceId, grants }`. */
export function authenticate (services) {
  return async (context, next) => {
    const { req } = context
    if (isPublicPath(req.path)) return next()

    const token = req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1]
    const device = token && await findSignedInDevice(services, token)
    if (!device) throw new ApiError('signed_out')

    const { uid, displayName, deviceId, deletedAt } = device
    if (deletedAt && !OPEN_WHILE_DELETED.has(`${req.method} ${req.path}`)) throw new ApiError('no_access')

    const grants = req.header('Folder-Grants')?.match(/[^\s,]+/g) ?? []
    context.set('caller', { uid, displayName, deviceId, grants })

    // A phone's HTTP cache would otherwise keep listings after a relock or a sign-out.
    context.header('Cache-Control', 'no-store')
    return next()
  }
}
