// Tells a phone which of its photos need no upload. Files under a lock count too, or backup would
// send them again and they would reappear outside it.

import { and, eq, exists, isNull, not } from 'drizzle-orm'

import { isAnyOf } from '#server/db/is-any-of.js'
import { blobs } from '#server/db/schema/blobs.js'
import { deletedHashes, items } from '#server/db/schema/items.js'
import { keyset } from '#server/http/paging.js'

export async function knownHashes ({ db }, { caller, hashes }) {
  const stored = await storedAmong(db, { ownerUid: caller.uid, hashes })

  const storedSet = new Set(stored)
  const others = hashes.filter((hash) => !storedSet.has(hash))

  return { stored, deleted: await deletedAmong(db, { ownerUid: caller.uid, hashes: others }) }
}

export async function listDeletedHashes ({ db }, { caller, cursor, limit }) {
  const page = keyset({ columns: [deletedHashes.contentHash], order: 'asc', cursor, limit })

  const rows = await db.select({ contentHash: deletedHashes.contentHash }).from(deletedHashes)
    .where(and(eq(deletedHashes.ownerUid, caller.uid), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  return page.result(rows, (row) => [row.contentHash])
}

// Damaged content does not count, so a phone that still has it sends it again and repairs it.
async function storedAmong (db, { ownerUid, hashes }) {
  const damagedBlob = db.select({ id: blobs.id }).from(blobs)
    .where(and(eq(blobs.id, items.blobId), blobs.damaged))

  const rows = await db.selectDistinct({ hash: items.contentHash }).from(items).where(and(
    eq(items.ownerUid, ownerUid),
    isAnyOf(items.contentHash, hashes),
    isNull(items.trashId),
    not(exists(damagedBlob))
  ))

  return rows.map((row) => row.hash)
}

async function deletedAmong (db, { ownerUid, hashes }) {
  if (hashes.length === 0) return []

  const rows = await db.select({ hash: deletedHashes.contentHash }).from(deletedHashes).where(and(
    eq(deletedHashes.ownerUid, ownerUid),
    isAnyOf(deletedHashes.contentHash, hashes)
  ))

  return rows.map((row) => row.hash)
}
