// The one gate. Every route that touches a file or a folder asks here first, and gets either the
// caller's rights over it or a refusal.

import { and, eq, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { items } from '#server/db/schema/items.js'
import { shares } from '#server/db/schema/shares.js'
import { withoutFolder } from '#server/files/item-json.js'
import { ApiError } from '#server/http/api-error.js'
import { Id } from '#server/http/schemas.js'
import { locksBeneath, requireOpenLocks } from '#server/locks/closed-locks.js'
import { isAtOrAbove } from './lineage.js'
import { ownerRights, recipientRights, TOP_RIGHTS } from './rights.js'

// The right that each need takes, and which locks must be open besides those above the item.
const NEEDS = {
  view: {},
  open: { ownLock: true },
  upload: { right: 'upload', ownLock: true },
  rename: { right: 'rename' },
  reshare: { right: 'reshare' },
  delete: { right: 'delete', ownLock: true, locksBeneath: true },
  move: { right: 'own', ownLock: true },
  own: { right: 'own' }
}

// The top is no item, so it can be read and added to and nothing else.
const TOP_NEEDS = ['view', 'open', 'upload']

const selectLineage = prepared('select_lineage', (db) => db
  .select({ item: items, share: shares })
  .from(items)
  .leftJoin(shares, and(eq(shares.itemId, items.id), eq(shares.granteeUid, sql.placeholder('uid'))))
  .where(isAtOrAbove(items.id, sql.placeholder('itemId'))))

/**
 * Throws `no_access` unless the caller has the right that `need` takes, and then `folder_locked`
 * unless the request carries a grant for each lock in the way. A null or 'root' `itemId` is the
 * top of the caller's own tree.
 *
 * @returns {Promise<{
 *   item: object|null, seenItem: object|null, ownerUid: string, isOwner: boolean, can: object,
 *   heldShares: object[], path: { id, name }[], lockedBy: string|null
 * }>} `item` is the stored row. An answer is made from `seenItem` and `path`, which tell nothing of
 * what lies above the caller's share. `heldShares` are the caller's own, on the item and above it.
 * `lockedBy` is the outermost lock above the item.
 */
export async function requireAccess (services, request) {
  const { caller, itemId, type, need, ignoreLocks = false, inTrash = false } = request
  if (itemId === null || itemId === 'root') return accessToTop(request)
  if (!Id.safeParse(itemId).success) throw new ApiError('no_access')

  const { lineage, heldShares } = await walkUp(services.db, { caller, itemId })
  const item = lineage.at(-1)
  if (!item || (type && item.type !== type)) throw new ApiError('no_access')
  if (inTrash !== (item.trashId !== null)) throw new ApiError('no_access')

  const isOwner = item.ownerUid === caller.uid
  const isRecipient = heldShares.length > 0 && !inTrash
  if (!isOwner && !isRecipient) throw new ApiError('no_access')

  const access = describeAccess({ lineage, heldShares, isOwner })
  const { right } = NEEDS[need]
  if (right && !access.can[right]) throw new ApiError('no_access')

  // A lock that was deleted for good can never be opened, and neither can what it covered.
  if (item.underLock && access.lockedBy === null) throw new ApiError('no_access')

  if (!ignoreLocks) {
    const folderIds = await locksInTheWay(services.db, { lineage, need })
    await requireOpenLocks(services, { caller, folderIds })
  }

  return access
}

/**
 * The folder's row, if the caller may try its password. That is anyone whom the lock can stop,
 * which includes a recipient of something beneath it, and its owner while it is in Trash.
 */
export async function requireLockInReach (services, { caller, folderId }) {
  const { lineage, heldShares } = await walkUp(services.db, { caller, itemId: folderId })
  const folder = lineage.at(-1)
  if (folder?.type !== 'folder') throw new ApiError('no_access')

  const isInReach = folder.ownerUid === caller.uid ||
    (heldShares.length > 0 && folder.trashId === null) ||
    await holdsShareBeneath(services.db, { caller, folder })
  if (!isInReach) throw new ApiError('no_access')

  const folderIds = await locksInTheWay(services.db, { lineage, need: 'view' })
  await requireOpenLocks(services, { caller, folderIds })

  return folder
}

// `lineage` runs from the top of the owner's tree down to the item.
async function walkUp (db, { caller, itemId }) {
  const rows = await selectLineage(db, { uid: caller.uid, itemId })

  const itemsById = new Map(rows.map(({ item }) => [item.id, item]))
  const lineage = []
  for (let item = itemsById.get(itemId.toLowerCase()); item; item = itemsById.get(item.parentId)) {
    lineage.unshift(item)
  }

  return { lineage, heldShares: rows.map(({ share }) => share).filter(Boolean) }
}

async function holdsShareBeneath (db, { caller, folder }) {
  const count = await db.$count(shares, and(
    eq(shares.granteeUid, caller.uid),
    eq(shares.ownerUid, folder.ownerUid),
    isAtOrAbove(folder.id, shares.itemId)
  ))

  return count > 0
}

function describeAccess ({ lineage, heldShares, isOwner }) {
  const item = lineage.at(-1)
  const isShared = ({ id }) => heldShares.some((share) => share.itemId === id)
  const visible = isOwner ? lineage : lineage.slice(lineage.findIndex(isShared))
  const seesFolder = isOwner || visible.length > 1

  return {
    item,
    seenItem: seesFolder ? item : withoutFolder(item),
    ownerUid: item.ownerUid,
    isOwner,
    can: isOwner ? ownerRights(item.type) : recipientRights({ item, shares: heldShares }),
    heldShares,
    path: visible.filter(({ type }) => type === 'folder').map(({ id, name }) => ({ id, name })),
    lockedBy: lineage.slice(0, -1).find(isLocked)?.id ?? null
  }
}

function accessToTop ({ caller, type, need, inTrash }) {
  if (type === 'file' || inTrash || !TOP_NEEDS.includes(need)) throw new ApiError('no_access')

  return {
    item: null,
    seenItem: null,
    ownerUid: caller.uid,
    isOwner: true,
    can: TOP_RIGHTS,
    heldShares: [],
    path: [],
    lockedBy: null
  }
}

// Outermost first, so that a refusal never names a folder that lies inside a closed lock.
async function locksInTheWay (db, { lineage, need }) {
  const item = lineage.at(-1)
  const passed = NEEDS[need].ownLock ? lineage : lineage.slice(0, -1)
  const folderIds = passed.filter(isLocked).map(({ id }) => id)
  if (!NEEDS[need].locksBeneath || item.type === 'file') return folderIds

  return [...folderIds, ...await locksBeneath(db, item)]
}

function isLocked (item) {
  return item.passwordHash !== null
}
