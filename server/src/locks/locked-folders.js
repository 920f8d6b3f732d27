// What Settings offers an owner: the list of locked folders, and deleting one without its password.

import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { ownerRights } from '#server/access/rights.js'
import { spendOwnCode } from '#server/accounts/sign-in-codes.js'
import { items } from '#server/db/schema/items.js'
import { itemJson } from '#server/files/item-json.js'
import { selectPage } from '#server/http/paging.js'
import { participantCount } from '#server/shares/participant-count.js'
import { deleteItem } from '#server/trash/delete-item.js'
import { outsideClosedLocks } from './closed-locks.js'
import { requireLocked } from './passwords.js'

export async function listLockedFolders (services, { caller, ...page }) {
  const select = services.db.select({ ...getTableColumns(items), sharedWith: participantCount }).from(items)

  return selectPage(select, {
    ...page,
    where: and(
      eq(items.ownerUid, caller.uid),
      isNotNull(items.passwordHash),
      isNull(items.trashId),
      await outsideClosedLocks(services, caller)
    ),
    columns: [items.name, items.id],
    order: 'asc',
    valuesOf: (folder) => [folder.name, folder.id],
    toJson: (folder) => itemJson(folder, { can: ownerRights('folder') })
  })
}

// The folder goes to Trash with its password on, so a mailed code never opens it.
export async function deleteWithMailedCode (services, { caller, folderId, requestId, code }) {
  const request = { caller, itemId: folderId, type: 'folder' }
  const { item: folder } = await requireAccess(services, { ...request, need: 'own' })
  requireLocked(folder)

  await spendOwnCode(services, { caller, requestId, code })

  await deleteItem(services, { ...request, ignoreLocks: true })
}
