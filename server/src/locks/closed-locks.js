// Finds the folder locks that stand between a request and an item.

import { and, eq, isNotNull, isNull, notExists, notInArray, or } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { depthOf, isAnyAtOrAbove, isAtOrAbove } from '#server/access/lineage.js'
import { items } from '#server/db/schema/items.js'
import { ApiError } from '#server/http/api-error.js'
import { unlockedFolderIds } from './grants.js'

/** Throws `folder_locked` for the first of these locked folders that the request has not opened. */
export async function requireOpenLocks (services, { caller, folderIds }) {
  if (folderIds.length === 0) return

  const unlocked = await unlockedFolderIds(services, caller)
  const folderId = folderIds.find((id) => !unlocked.includes(id))
  if (folderId) throw new ApiError('folder_locked', { folderId })
}

/** The ids of the locked folders inside a folder, outermost first. */
export async function locksBeneath (db, folder) {
  // An owner has few locks and a folder may hold a whole gallery, so this walks up from the locks.
  const locks = await db.select({ id: items.id }).from(items)
    .where(and(
      eq(items.ownerUid, folder.ownerUid),
      isNotNull(items.passwordHash),
      isNull(items.trashId),
      isAtOrAbove(folder.id, items.parentId)
    ))
    .orderBy(depthOf(items.id))

  return locks.map(({ id }) => id)
}

/** A condition on `items`: the request has opened every lock above the row. */
export async function outsideClosedLocks (services, caller) {
  const unlocked = await unlockedFolderIds(services, caller)
  if (unlocked.length === 0) return eq(items.underLock, false)

  const lock = alias(items, 'closed_lock')
  const closedLocks = services.db.select({ id: lock.id }).from(lock).where(and(
    isAtOrAbove(lock.id, items.parentId),
    isNotNull(lock.passwordHash),
    notInArray(lock.id, unlocked)
  ))
  const isUnderOpenLock = isAnyAtOrAbove(unlocked, items.parentId)

  return or(eq(items.underLock, false), and(isUnderOpenLock, notExists(closedLocks)))
}
