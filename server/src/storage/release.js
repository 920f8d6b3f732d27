// Lets go of stored content. Rows go now and bytes go later: each object's name moves to
// unused_objects, where the sweeper finds it when its time has come.

import { DAY_MS } from '@khizana/common/time.js'
import { eq, inArray, sql } from 'drizzle-orm'

import { blobs, objects, unusedObjects } from '#server/db/schema/blobs.js'

// A database backup this old still finds every object that it points to.
const BACKUP_WINDOW_MS = 7 * DAY_MS

export function afterBackupWindow (now) {
  return new Date(now + BACKUP_WINDOW_MS)
}

/** `where` is a condition on the objects table. */
export async function releaseObjects (db, { where, removeAt }) {
  await db.execute(sql`
    with released as (delete from ${objects} where ${where} returning name)
    insert into ${unusedObjects} (name, remove_at)
    select name, ${removeAt} from released
    on conflict (name) do update set remove_at = excluded.remove_at
  `)
}

/** Fails, and so undoes its transaction, if a file still points to one of the blobs. */
export async function releaseBlobs (tx, { blobIds, removeAt }) {
  if (blobIds.length === 0) return

  await releaseObjects(tx, { where: inArray(objects.blobId, blobIds), removeAt })
  await tx.delete(blobs).where(inArray(blobs.id, blobIds))
}

export async function releaseBlobsOf (tx, { ownerUid, removeAt }) {
  const isOwned = eq(blobs.ownerUid, ownerUid)
  const blobIds = tx.select({ id: blobs.id }).from(blobs).where(isOwned)

  await releaseObjects(tx, { where: inArray(objects.blobId, blobIds), removeAt })
  await tx.delete(blobs).where(isOwned)
}
