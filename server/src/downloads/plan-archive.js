// Works out what goes into a folder's zip. A locked folder that this request has not opened is left
// out, and so is a file known to be damaged, which would otherwise keep the rest from ever arriving.

import { sql } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { inTransaction } from '#server/db/transaction.js'
import { unlockedFolderIds } from '#server/locks/grants.js'
import { requireWithinLimits } from './archive-limits.js'

const ACCOUNT_ARCHIVE_NAME = 'خزانة'

export async function planArchive (services, target) {
  const { beneath } = await openFolder(services, target)
  const { fileCount, sizeBytes, lockedFolders, damagedFiles } = await measure(services.db, beneath)

  return { fileCount, sizeBytes, lockedFolders, damagedFiles }
}

/**
 * `entries` are `{ path, blobId, sizeBytes, createdAt }`, and a folder's has no `blobId`. Before they
 * are fetched, `admit` is shown `{ entryCount, pathBytes }` and may refuse.
 */
export async function listArchive (services, { admit, ...target }) {
  const { beneath, name, isOwner } = await openFolder(services, target)

  const { rows: entries } = await inTransaction(services, async (tx) => {
    // The list that is fetched must be the one that was measured.
    await tx.execute(sql`set transaction isolation level repeatable read`)
    admit(await measure(tx, beneath))

    return tx.execute(sql`
      select path, blob_id as "blobId", size_bytes::float8 as "sizeBytes", created_at as "createdAt"
      from ${beneath} where not closed and not damaged
      order by type = 'file', path
    `)
  })

  return { entries, name, isOwner }
}

async function openFolder (services, { caller, itemId }) {
  const { seenItem, isOwner } = await requireAccess(services, { caller, itemId, type: 'folder', need: 'open' })
  const unlockedIds = await unlockedFolderIds(services, caller)

  return {
    beneath: walkDown({ placeId: seenItem?.id ?? caller.uid, unlockedIds }),
    name: seenItem?.name ?? ACCOUNT_ARCHIVE_NAME,
    isOwner
  }
}

async function measure (db, beneath) {
  const isTaken = sql`not closed and not damaged`
  const named = (where) => sql`
    coalesce(json_agg(json_build_object('id', id, 'name', name) order by path) filter (where ${where}), '[]')`

  const { rows: [totals] } = await db.execute(sql`
    select
      count(*) filter (where ${isTaken})::int as "entryCount",
      count(blob_id) filter (where ${isTaken})::int as "fileCount",
      coalesce(sum(size_bytes) filter (where ${isTaken}), 0)::float8 as "sizeBytes",
      coalesce(sum(octet_length(path)) filter (where ${isTaken}), 0)::float8 as "pathBytes",
      ${named(sql`closed`)} as "lockedFolders",
      ${named(sql`damaged`)} as "damagedFiles"
    from ${beneath}
  `)
  requireWithinLimits(totals)

  return totals
}

// One query, so that a move made meanwhile can neither drop a file nor carry one out of its lock.
function walkDown ({ placeId, unlockedIds }) {
  const columns = sql`
    items.id, items.type, items.name, items.blob_id, items.size_bytes, items.created_at,
    items.password_hash is not null and items.id <> all(${sql.param(unlockedIds)}::uuid[]) as closed`

  return sql`(
    with recursive tree as (
      select ${columns}, items.name collate "C" as path
      from items where items.place_id = ${placeId} and items.trash_id is null
      union all
      select ${columns}, tree.path || '/' || (items.name collate "C")
      from tree join items on items.place_id = tree.id and items.trash_id is null
      where tree.type = 'folder' and not tree.closed
    )
    select tree.*, blobs.damaged is true as damaged from tree left join blobs on blobs.id = tree.blob_id
  ) beneath`
}
