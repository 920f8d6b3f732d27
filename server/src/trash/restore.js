// Brings a deletion back from Trash. Its shares and links stay ended.

import { and, desc, eq, inArray, isNotNull, isNull, not, or } from 'drizzle-orm'

import { changeItem } from '#server/access/change-item.js'
import { depthOf, isAtOrAbove } from '#server/access/lineage.js'
import { deletedHashes, items, trashEntries } from '#server/db/schema/items.js'
import { requireDepth } from '#server/files/depth.js'
import { placeItem } from '#server/files/place-item.js'
import { readItem } from '#server/files/read-item.js'
import { ApiError } from '#server/http/api-error.js'
import { settleLocks } from '#server/locks/settle-locks.js'
import { chargeQuota } from '#server/uploads/quota.js'
import { isExpired } from './purge.js'

export async function restoreItem (services, { caller, itemId }) {
  const { clock, events } = services
  const ownerUid = caller.uid
  const request = { caller, itemId, need: 'own', inTrash: true }

  const { type, folderId } = await changeItem(services, request, async ({ tx, access: { item } }) => {
    const [entry] = await tx.delete(trashEntries)
      .where(and(eq(trashEntries.id, itemId), not(isExpired(clock))))
      .returning()
    if (!entry) throw new ApiError('no_access')

    const parentId = await placeToReturnTo(tx, item)
    await requireDepth(tx, { parentId, item })
    await chargeQuota(tx, { ownerUid, bytes: entry.sizeBytes, now: clock.now() })

    await placeItem(tx, { item, parentId, now: clock.now() })
    await returnToBackup(tx, item)
    await tx.update(items).set({ trashId: null }).where(eq(items.trashId, itemId))
    await settleLocks(tx, item)

    return { type: item.type, folderId: parentId }
  })

  events.folderChanged({ ownerUid, folderId })
  return readItem(services, { caller, itemId, type })
}

// Its old folder. If that is gone, the nearest locked folder that was above it, or else the top.
async function placeToReturnTo (tx, item) {
  const [nearest] = await tx.select({ id: items.id }).from(items)
    .where(and(
      isAtOrAbove(items.id, item.id),
      isNull(items.trashId),
      or(eq(items.id, item.parentId), isNotNull(items.passwordHash))
    ))
    .orderBy(desc(depthOf(items.id)))
    .limit(1)

  return nearest?.id ?? null
}

async function returnToBackup (tx, item) {
  const restored = tx.select({ hash: items.contentHash }).from(items).where(eq(items.trashId, item.id))

  await tx.delete(deletedHashes)
    .where(and(eq(deletedHashes.ownerUid, item.ownerUid), inArray(deletedHashes.contentHash, restored)))
}
