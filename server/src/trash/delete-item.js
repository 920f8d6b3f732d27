// Deleting moves an item and all beneath it to its owner's Trash. In the same step it frees their
// quota, ends their shares and disables their links.

import { and, eq, inArray, isNull, notExists, sql, sum } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { changeItem } from '#server/access/change-item.js'
import { users } from '#server/db/schema/accounts.js'
import { deletedHashes, items, trashEntries } from '#server/db/schema/items.js'
import { announceChange } from '#server/files/announce-change.js'
import { seenItemJson } from '#server/files/read-item.js'
import { subtreeIds } from '#server/files/subtree.js'
import { disableHiddenLinks } from '#server/links/disable-links.js'
import { endSharesOfTrashed } from '#server/shares/end-shares.js'
import { trimTrash } from './trim.js'

export async function deleteItem (services, { caller, itemId, type, ignoreLocks }) {
  const request = { caller, itemId, type, need: 'delete', ignoreLocks }

  const { json, change } = await changeItem(services, request, async ({ tx, owner, access }) => {
    const { item, isOwner, ownerUid } = access
    const sizeBytes = await markTrashed(tx, item)

    await tx.update(users)
      .set({ usedBytes: sql`${users.usedBytes} - ${sizeBytes}` })
      .where(eq(users.uid, ownerUid))
    await tx.insert(trashEntries).values({
      id: item.id,
      ownerUid,
      sizeBytes,
      deletedByOwner: isOwner,
      deletedByName: caller.displayName,
      deletedAt: new Date(services.clock.now())
    })
    if (isOwner) await keepOutOfBackup(tx, item)

    const affectedUids = await endSharesOfTrashed(tx, { ownerUid })
    const linksDisabled = await disableHiddenLinks(tx, { ownerUid })
    await trimTrash(tx, owner)

    return { json: seenItemJson(access), change: { item, affectedUids, linksDisabled } }
  })

  announceChange(services, change)

  return { ...json, deleted: true }
}

// Gives the size of the files that it marked.
async function markTrashed (tx, item) {
  const trashed = tx.$with('trashed').as(tx.update(items)
    .set({ trashId: item.id })
    .where(inArray(items.id, subtreeIds(item.id)))
    .returning({ sizeBytes: items.sizeBytes }))

  const [{ total }] = await tx.with(trashed).select({ total: sum(trashed.sizeBytes) }).from(trashed)
  return Number(total)
}

// Deleting one of two copies is only tidying, and backup must still replace the other if it is lost.
async function keepOutOfBackup (tx, item) {
  const copy = alias(items, 'copy')
  const liveCopy = tx.select({ id: copy.id }).from(copy).where(and(
    eq(copy.ownerUid, item.ownerUid),
    eq(copy.contentHash, items.contentHash),
    isNull(copy.trashId)
  ))

  await tx.insert(deletedHashes)
    .select(tx.select({ ownerUid: items.ownerUid, contentHash: items.contentHash }).from(items)
      .where(and(eq(items.trashId, item.id), eq(items.type, 'file'), notExists(liveCopy))))
    .onConflictDoNothing()
}
