// What the sharing routes take and give.

import { z } from '@hono/zod-openapi'
import { PERMISSIONS } from '@khizana/common/permissions.js'

import { ItemJson } from '#server/files/schemas.js'
import { Id, Moment } from '#server/http/schemas.js'

// Room for an ID pasted with spaces and direction marks.
const MAX_TYPED_ID_LENGTH = 64

export const TypedPublicId = z.string().max(MAX_TYPED_ID_LENGTH)

export const ItemType = z.enum(['file', 'folder'])

export const Perms = z
  .object(Object.fromEntries(PERMISSIONS.map((permission) => [permission, z.boolean().default(false)])))
  .openapi('Perms')

export const PersonJson = z.object({ publicId: z.string(), displayName: z.string() }).openapi('Person')

export const BlockJson = PersonJson.extend({ createdAt: Moment }).openapi('Block')

export const ShareJson = z.object({
  id: Id,
  itemType: ItemType,
  itemId: Id,
  ownerUid: Id,
  ownerName: z.string(),
  granteeUid: Id,
  granteeName: z.string(),
  granteePublicId: z.string(),
  grantedByUid: Id,
  grantedByName: z.string(),
  perms: Perms,
  canEdit: z.boolean(),
  grantable: Perms,
  revoked: z.boolean(),
  createdAt: Moment
}).openapi('Share')

export const ParticipantJson = ShareJson.extend({ inherited: z.boolean(), itemName: z.string() })
  .openapi('Participant')

const HiddenItemJson = z.object({
  id: Id,
  type: ItemType,
  name: z.null(),
  underLock: z.literal(true),
  can: z.record(z.string(), z.boolean())
})

export const IncomingShareJson = ShareJson.extend({ item: z.union([ItemJson, HiddenItemJson]) })
  .openapi('IncomingShare')
