// Trash holds at most a quota's worth. Files that recipients both uploaded and deleted go first, one
// by one even from inside a folder, so that no recipient can flush out the owner's own files.

import { and, eq, gt, inArray, lt, ne, not, sql, sum } from 'drizzle-orm'

import { items, trashEntries } from '#server/db/schema/items.js'
import { purgeEntries } from './purge.js'

/** `owner` is what `lockOwner` gave. */
export async function trimTrash (tx, owner) {
  for (const drop of [dropRecipientsFiles, dropOldestEntries]) {
    const [{ total }] = await tx.select({ total: sum(trashEntries.sizeBytes) }).from(trashEntries)
      .where(eq(trashEntries.ownerUid, owner.uid))

    const excessBytes = Number(total) - owner.quotaBytes
    if (excessBytes <= 0) return

    await drop(tx, { ownerUid: owner.uid, excessBytes })
  }
}

async function dropRecipientsFiles (tx, { ownerUid, excessBytes }) {
  const deletedByRecipient = and(eq(trashEntries.ownerUid, ownerUid), not(trashEntries.deletedByOwner))

  const files = tx.select({ id: items.id, olderBytes: bytesOlderThan(items) }).from(items)
    .innerJoin(trashEntries, eq(trashEntries.id, items.trashId))
    .where(and(deletedByRecipient, ne(items.uploaderUid, ownerUid), gt(items.sizeBytes, 0)))
    .as('files')
  const enough = tx.select({ id: files.id }).from(files).where(lt(files.olderBytes, excessBytes))
  await tx.delete(items).where(inArray(items.id, enough))

  const bytesLeft = tx.select({ total: sum(items.sizeBytes) }).from(items)
    .where(eq(items.trashId, trashEntries.id))
  await tx.update(trashEntries).set({ sizeBytes: sql`${bytesLeft}` }).where(deletedByRecipient)
}

async function dropOldestEntries (tx, { ownerUid, excessBytes }) {
  const entries = tx.select({ id: trashEntries.id, olderBytes: bytesOlderThan(trashEntries) })
    .from(trashEntries)
    .where(and(eq(trashEntries.ownerUid, ownerUid), gt(trashEntries.sizeBytes, 0)))
    .as('entries')
  const enough = tx.select({ id: entries.id }).from(entries).where(lt(entries.olderBytes, excessBytes))

  await purgeEntries(tx, { ownerUid, condition: inArray(trashEntries.id, enough) })
}

// For each row, the size of all the rows that were deleted before it.
function bytesOlderThan ({ id, sizeBytes }) {
  return sql`sum(${sizeBytes}) over (order by ${trashEntries.deletedAt}, ${id}) - ${sizeBytes}`.as('older_bytes')
}
