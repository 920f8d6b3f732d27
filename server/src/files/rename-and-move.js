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
export async function renameAndMove (services, { caller, itemId, type, name: typedName, parentId }) {
  const subject = { caller, itemId, type }
  const name = typedName === undefined ? undefined : checkedName({ name: typedName, type })

  let linksDisabled = 0
  if (parentId === undefined) await renameItem(services, subject, { name })
  else linksDisabled = await moveItem(services, subject, { parentId, name })

  return { ...await readItem(services, subject), linksDisabled }
}

async function renameItem (services, subject, { name }) {
  const item = await changeItem(services, { ...subject, need: 'rename' }, async ({ tx, access }) => {
    await placeItem(tx, { item: access.item, name, now: services.clock.now() })
    return access.item
  })

  announceChange(services, item)
}

// Gives how many public links were disabled because the move took their files under a lock.
async function moveItem (services, subject, { parentId, name }) {
  const { clock, events } = services

  const moved = await changeItem(services, { ...subject, need: 'move' }, async ({ tx, access: { item } }) => {
    await requireDestination({ ...services, db: tx }, { caller: subject.caller, item, parentId })
    await placeItem(tx, { item, parentId, name, now: clock.now() })

    return {
      item,
      linksDisabled: await settleLocks(tx, { itemId: item.id }),
      affectedUids: await recheckSharesAfterMove(tx, { item })
    }
  })

  announceChange(services, moved.item, moved)
  events.folderChanged({ ownerUid: moved.item.ownerUid, folderId: parentId })

  return moved.linksDisabled
}

async function requireDestination (services, { caller, item, parentId }) {
  const destination = await requireAccess(services, { caller, itemId: parentId, type: 'folder', need: 'open' })
  if (!destination.isOwner) throw new ApiError('no_access')
  if (destination.path.some(({ id }) => id === item.id)) throw new ApiError('move_into_itself')

  await requireDepth(services.db, { parentId, item })
}
