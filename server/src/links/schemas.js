// The shapes of what the link routes take and give.

import { z } from '@hono/zod-openapi'

import { FileJson } from '#server/files/schemas.js'
import { Id, Moment } from '#server/http/schemas.js'

// Any text, so that a malformed slug gets the same answer as an unknown one.
export const SlugParams = z.object({ slug: z.string() })

export const NewLink = z.object({ fileId: Id, expiresAt: z.iso.datetime({ offset: true }).nullish() })

export const LinkJson = z.object({
  id: Id,
  ownerUid: Id,
  fileId: Id,
  slug: z.string(),
  url: z.string(),
  views: z.int(),
  active: z.boolean(),
  status: z.enum(['preparing', 'ready', 'failed']),
  expiresAt: Moment.nullable(),
  createdAt: Moment,
  file: z.union([FileJson, z.null()])
}).openapi('PublicLink')
