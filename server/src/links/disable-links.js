// Ends public links when their file or account is no longer in the open. Nothing revives one.

import { and, eq, isNotNull, or } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { publicLinks, shortLinks } from '#server/db/schema/links.js'

/** Disables the owner's links to files that are now in Trash or under a lock, and counts them. */
export async function disableHiddenLinks (tx, { ownerUid }) {
  const { rowCount } = await tx.update(publicLinks)
    .set({ active: false })
    .from(items)
    .where(and(
      eq(publicLinks.ownerUid, ownerUid),
      publicLinks.active,
      eq(items.id, publicLinks.fileId),
      or(isNotNull(items.trashId), items.underLock)
    ))

  return rowCount
}

export async function disableAccountLinks (tx, { ownerUid }) {
  await tx.update(publicLinks).set({ active: false }).where(eq(publicLinks.ownerUid, ownerUid))
  await tx.delete(shortLinks).where(eq(shortLinks.ownerUid, ownerUid))
}
