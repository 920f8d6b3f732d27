// Deletes from Trash for good. Only rows go here: the sweeper removes bytes that no file uses.

import { TRASH_DAYS } from '@khizana/common/limits.js'
import { DAY_MS } from '@khizana/common/time.js'
import { and, eq, exists, inArray, isNotNull, isNull, lte, ne, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { changeItem } from '#server/access/change-item.js'
import { isAtOrAbove } from '#server/access/lineage.js'
import { isAnyOf } from '#server/db/is-any-of.js'
import { users } from '#server/db/schema/accounts.js'
import { items, trashEntries } from '#server/db/schema/items.js'
import { inTransaction } from '#server/db/transaction.js'
import { lockOwner } from '#server/files/lock-owner.js'
import { ApiError } from '#server/http/api-error.js'
import { outsideClosedLocks } from '#server/locks/closed-locks.js'

export const TRASH_MS = TRASH_DAYS * DAY_MS

export function isExpired (clock) {
  return lte(trashEntries.deletedAt, new Date(clock.now() - TRASH_MS))
}

export async function deleteForGood (services, { caller, itemId }) {
  await changeItem(services, { caller, itemId, need: 'own', inTrash: true }, async ({ tx, access }) => {
    // Something that went to Trash inside a folder has no entry of its own.
    if (access.item.trashId !== itemId) throw new ApiError('no_access')

    await purgeEntries(tx, { ownerUid: access.ownerUid, condition: eq(trashEntries.id, itemId) })
  })
}

// What lies under a closed lock is not listed, so it is not emptied either.
export async function emptyTrash (services, { caller }) {
  const condition = await outsideClosedLocks(services, caller)

  await purgeFromTrashOf(services, { ownerUid: caller.uid, condition })
}

export async function purgeExpiredTrash (services) {
  const condition = isExpired(services.clock)
  const owners = await services.db.selectDistinct({ ownerUid: trashEntries.ownerUid }).from(trashEntries)
    .innerJoin(users, and(eq(users.uid, trashEntries.ownerUid), isNull(users.deletedAt)))
    .where(condition)

  for (const { ownerUid } of owners) await purgeFromTrashOf(services, { ownerUid, condition })
}

/** Call it with the owner locked. `condition` may be about an entry or about its item. */
export async function purgeEntries (tx, { ownerUid, condition }) {
  const entries = await tx.select({ id: items.id, type: items.type }).from(trashEntries)
    .innerJoin(items, eq(items.id, trashEntries.id))
    .where(and(eq(trashEntries.ownerUid, ownerUid), condition))
  const idsOfType = (type) => entries.filter((entry) => entry.type === type).map((entry) => entry.id)

  await tx.delete(items).where(isAnyOf(items.id, idsOfType('file')))
  for (const folderId of idsOfType('folder')) await purgeFolder(tx, { ownerUid, folderId })
}

function purgeFromTrashOf (services, { ownerUid, condition }) {
  return inTransaction(services, async (tx) => {
    await lockOwner(tx, ownerUid)
    await purgeEntries(tx, { ownerUid, condition })
  })
}

// Things deleted from inside the folder earlier have entries of their own, and need a new parent.
async function purgeFolder (tx, { ownerUid, folderId }) {
  const purged = alias(items, 'purged')
  const purgedFolders = (condition) => tx.select({ id: purged.id }).from(purged)
    .where(and(eq(purged.trashId, folderId), eq(purged.type, 'folder'), condition))
  const deletedEarlier = and(inArray(items.parentId, purgedFolders()), ne(items.trashId, folderId))

  // Those whose lock is going could never be opened again, so they go with it.
  const lostLock = purgedFolders(and(isNotNull(purged.passwordHash), isAtOrAbove(purged.id, items.parentId)))
  await purgeEntries(tx, { ownerUid, condition: and(deletedEarlier, items.underLock, exists(lostLock)) })

  // Those under a lock further up must stay under it. The rest now belong at the top.
  const folderAbove = tx.select({ id: purged.parentId }).from(purged).where(eq(purged.id, folderId))
  await tx.update(items)
    .set({ parentId: sql`case when ${items.underLock} then ${folderAbove} end` })
    .where(deletedEarlier)

  await tx.delete(items).where(eq(items.trashId, folderId))
}
