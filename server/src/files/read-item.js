// One file or folder, as far as the caller may see it.

import { eq } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { items } from '#server/db/schema/items.js'
import { participantCount } from '#server/shares/participant-count.js'
import { itemJson } from './item-json.js'

const TOP = { type: 'folder', id: null, name: null, parentId: null, locked: false, underLock: false }

export async function readItem (services, { caller, itemId, type }) {
  const access = await requireAccess(services, { caller, itemId, type, need: 'view' })
  const { item, ownerUid, can, path } = access
  if (item === null) return { ...TOP, ownerUid, sharedWith: 0, can, path }

  const [counted] = await services.db.select({ sharedWith: participantCount }).from(items)
    .where(eq(items.id, item.id))

  return accessedItemJson(access, counted)
}

/** The item that the gate's answer is about. Nothing above the caller's share is named. */
export function accessedItemJson ({ item, can, path, visibleParentId }, { sharedWith } = {}) {
  const json = itemJson(item, { can, parentId: visibleParentId, sharedWith })

  return item.type === 'folder' ? { ...json, path } : json
}
