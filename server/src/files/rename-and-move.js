// Renames an item, moves it, or both in one step.

import { changeItem } from '#server/access/change-item.js'
import { requireAccess } from '#server/access/gate.js'
import { ApiError } from '#server/http/api-error.js'
import { settleLocks } from '#server/locks/settle-locks.js'
import { recheckSharesAfterMove } from '#server/shares/end-shares.js'
import { announceChange } from './announce-change.js'
import { requireDepth } from './depth.js'
import { checkedName } from './item-name.js'
import { placeItem } from './place-item.js'
import { readItem } from './read-item.js'

/** An undefined `parentId` leaves the item where it is, and null moves it to the top. */
export async function renameAndMove (services, { caller, itemId, type, name, parentId }) {
  const request = { caller, itemId, type }
  const typedName = name === undefined ? undefined : checkedName({ name, type })

  const change = parentId === undefined
    ? await renameItem(services, request, { typedName })
    : await moveItem(services, request, { parentId, typedName })
  announceChange(services, change)

  return { ...await readItem(services, request), linksDisabled: change.linksDisabled }
}

function renameItem (services, request, { typedName }) {
  return changeItem(services, { ...request, need: 'rename' }, async ({ tx, access: { item } }) => {
    await placeItem(tx, { item, typedName, now: services.clock.now() })

    return { item, affectedUids: [], linksDisabled: 0 }
  })
}

function moveItem (services, request, { parentId, typedName }) {
  return changeItem(services, { ...request, need: 'move' }, async ({ tx, access: { item } }) => {
    await requireDestination({ ...services, db: tx }, { caller: request.caller, item, parentId })
    await placeItem(tx, { item, parentId, typedName, now: services.clock.now() })

    const linksDisabled = await settleLocks(tx, item)
    const affectedUids = await recheckSharesAfterMove(tx, { item })

    return { item, newParentId: parentId, affectedUids, linksDisabled }
  })
}

async function requireDestination (services, { caller, item, parentId }) {
  const destination = await requireAccess(services, { caller, itemId: parentId, type: 'folder', need: 'open' })
  if (!destination.isOwner) throw new ApiError('no_access')
  if (destination.path.some(({ id }) => id === item.id)) throw new ApiError('move_into_itself')

  await requireDepth(services.db, { parentId, item })
}
