// Works out what goes into a folder's zip. A locked folder that this request has not opened is left
// out, and so is a file known to be damaged, which would otherwise keep the rest from ever arriving.

import { sql } from 'drizzle-orm'

import { requireAccess } from '#server/access/gate.js'
import { unlockedFolderIds } from '#server/locks/grants.js'

const ACCOUNT_ARCHIVE_NAME = 'خزانة'

/** `folders` are paths, and `files` are `{ path, blobId, sizeBytes, createdAt }`. */
export async function planArchive (services, { caller, itemId }) {
  const { item, isOwner } = await requireAccess(services, { caller, itemId, type: 'folder', need: 'open' })
  const unlockedIds = await unlockedFolderIds(services, caller)
  const rows = await walkDown(services.db, { placeId: item?.id ?? caller.uid, unlockedIds })

  const plan = { folders: [], files: [], lockedFolders: [], damagedFiles: [] }
  for (const { id, type, name, path, closed, damaged, blobId, sizeBytes, createdAt } of rows) {
    if (closed) plan.lockedFolders.push({ id, name })
    else if (damaged) plan.damagedFiles.push({ id, name })
    else if (type === 'folder') plan.folders.push(path)
    else plan.files.push({ path, blobId, sizeBytes: Number(sizeBytes), createdAt: new Date(createdAt) })
  }

  return { ...plan, name: item?.name ?? ACCOUNT_ARCHIVE_NAME, isOwner }
}

// One query, so that a move made meanwhile can neither drop a file nor carry one out of its lock.
async function walkDown (db, { placeId, unlockedIds }) {
  const columns = sql`
    items.id, items.type, items.name, items.blob_id, items.size_bytes, items.created_at,
    items.password_hash is not null and items.id <> all(${sql.param(unlockedIds)}::uuid[]) as closed`

  const { rows } = await db.execute(sql`
    with recursive beneath as (
      select ${columns}, items.name collate "C" as path
      from items where items.place_id = ${placeId} and items.trash_id is null
      union all
      select ${columns}, beneath.path || '/' || (items.name collate "C")
      from beneath join items on items.place_id = beneath.id and items.trash_id is null
      where beneath.type = 'folder' and not beneath.closed
    )
    select beneath.id, type, name, path, closed, damaged, blob_id as "blobId",
      beneath.size_bytes as "sizeBytes", beneath.created_at as "createdAt"
    from beneath left join blobs on blobs.id = beneath.blob_id
    order by path
  `)

  return rows
}
