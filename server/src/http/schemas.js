// The pieces that the schemas of many routes share.

import { z } from '@hono/zod-openapi'
import { ERRORS } from '@khizana/common/errors.js'

export const Id = z.guid().toLowerCase().openapi({ format: 'uuid' })

export const IdParams = z.object({ id: Id })

export const ContentHash = z.string().regex(/^[0-9a-fA-F]{64}$/, 'must be a SHA-256 in hex').toLowerCase()

export const Moment = z.iso.datetime()

export const ErrorJson = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERRORS)),
    message: z.string(),
    folderId: Id.optional()
  })
}).openapi('Error')

export function listOf (schema) {
  return z.object({ items: z.array(schema), nextCursor: z.string().nullable() })
}
