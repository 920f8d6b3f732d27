// Tells a phone which of its photos need no upload. Files under a lock count too, or backup would
// send them again and they would reappear outside it.

import { and, eq, isNull, notExists, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { blobs } from '#server/db/schema/blobs.js'
import { deletedHashes, items } from '#server/db/schema/items.js'
import { selectPage } from '#server/http/paging.js'

// Damaged content does not count, so a phone that still has it sends it again and repairs it.
const selectStored = prepared('stored_hashes', (db) => selectAsked(db, and(
  hasRow(items, isNull(items.trashId)),
  notExists(db.select({ id: blobs.id }).from(blobs).where(and(holdsAskedHash(blobs), blobs.damaged)))
)))

const selectDeleted = prepared('deleted_hashes', (db) => selectAsked(db, hasRow(deletedHashes)))

export async function knownHashes ({ db }, { caller, hashes }) {
  const stored = await findHashes(db, { select: selectStored, caller, hashes })

  const others = hashes.filter((hash) => !stored.has(hash))
  const deleted = await findHashes(db, { select: selectDeleted, caller, hashes: others })

  return { stored: [...stored], deleted: [...deleted] }
}

export function listDeletedHashes ({ db }, { caller, ...page }) {
  return selectPage(db.select({ contentHash: deletedHashes.contentHash }).from(deletedHashes), {
    ...page,
    where: eq(deletedHashes.ownerUid, caller.uid),
    columns: [deletedHashes.contentHash],
    order: 'asc',
    valuesOf: (row) => [row.contentHash]
  })
}

// The hashes travel as one text each way, since a thousand rows cost more to send than to find.
async function findHashes (db, { select, caller, hashes }) {
  if (hashes.length === 0) return new Set()

  const [{ found }] = await select(db, { ownerUid: caller.uid, hashes: hashes.join(',') })
  return new Set(found?.split(','))
}

function selectAsked (db, condition) {
  return db.select({ found: sql`string_agg(asked.hash, ',')` })
    .from(sql`unnest(string_to_array(${sql.placeholder('hashes')}, ',')) asked (hash)`)
    .where(condition)
}

// One look in the index for each hash. Given EXISTS, the planner may read the whole account instead.
function hasRow (table, condition) {
  return sql`(select true from ${table} where ${and(holdsAskedHash(table), condition)} limit 1)`
}

function holdsAskedHash (table) {
  return and(eq(table.ownerUid, sql.placeholder('ownerUid')), eq(table.contentHash, sql`asked.hash`))
}
