// Whether a public link is neither disabled nor expired.

import { and, gt, isNull, or } from 'drizzle-orm'

import { publicLinks } from '#server/db/schema/links.js'

export function inForceAt (date) {
  return and(publicLinks.active, or(isNull(publicLinks.expiresAt), gt(publicLinks.expiresAt, date)))
}
