// Makes a folder. Inside a share it belongs to the share's owner.

import { changeItem } from '#server/access/change-item.js'
import { childRights } from '#server/access/rights.js'
import { requireDepth } from './depth.js'
import { insertItem } from './insert-item.js'
import { itemJson } from './item-json.js'
import { checkedName } from './item-name.js'

export async function createFolder (services, { caller, parentId, name: typedName }) {
  const { clock, events } = services
  const type = 'folder'
  const name = checkedName({ name: typedName, type })
  const request = { caller, itemId: parentId, type, need: 'upload' }

  const folder = await changeItem(services, request, async ({ tx, access }) => {
    await requireDepth(tx, { parentId })

    const { ownerUid } = access
    const row = await insertItem(tx, { type, ownerUid, parentId, name, uploader: caller, now: clock.now() })
    return itemJson(row, { can: childRights(access, type) })
  })

  events.folderChanged({ ownerUid: folder.ownerUid, folderId: parentId })
  return folder
}
