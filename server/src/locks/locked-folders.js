// What Settings offers an owner: the list of locked folders, and deleting one without its password.

import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { ownerRights } from '#server/access/rights.js'
import { spendOwnCode } from '#server/accounts/sign-in-codes.js'
import { items } from '#server/db/schema/items.js'
import { itemJson } from '#server/files/item-json.js'
import { keyset } from '#server/http/paging.js'
import { participantCount } from '#server/shares/participant-count.js'
import { deleteItem } from '#server/trash/delete-item.js'
import { outsideClosedLocks } from './closed-locks.js'
import { requirePassword } from './passwords.js'

export async function listLockedFolders (services, { caller, cursor, limit }) {
  const page = keyset({ columns: [items.name, items.id], order: 'asc', cursor, limit })
  const rows = await services.db.select({ ...getTableColumns(items), sharedWith: participantCount })
    .from(items)
    .where(and(
      eq(items.ownerUid, caller.uid),
      isNotNull(items.passwordHash),
      isNull(items.trashId),
      await outsideClosedLocks(services, caller),
      page.where
    ))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  const listed = page.result(rows, ({ name, id }) => [name, id])
  const can = ownerRights('folder')
  return {
    items: listed.items.map((row) => itemJson(row, { can })),
    nextCursor: listed.nextCursor
  }
}

// The folder goes to Trash with its password on, so a mailed code never opens it.
export async function deleteUnread (services, { caller, folderId, requestId, code }) {
  const request = { caller, itemId: folderId, type: 'folder' }
  const { item: folder } = await requireAccess(services, { ...request, need: 'own' })
  requirePassword(folder)

  await spendOwnCode(services, { caller, requestId, code })

  await deleteItem(services, { ...request, ignoreLocks: true })
}
