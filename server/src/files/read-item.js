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

  return seenItemJson(access, counted)
}

/** The item that the gate's answer is about. A folder comes with its path. */
export function seenItemJson ({ seenItem, can, path }, { sharedWith } = {}) {
  const json = itemJson(seenItem, { can, sharedWith })

  return seenItem.type === 'folder' ? { ...json, path } : json
}
