// Every change to a tree starts here. Changes to one owner's tree then happen one at a time, so
// crossed moves, or an upload that races a deletion, cannot orphan anything.

import { and, eq, isNull, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { users } from '#server/db/schema/accounts.js'
import { ApiError } from '#server/http/api-error.js'

// This strength lets other transactions go on adding rows that refer to the user.
const selectLocked = prepared('lock_owner', (db) => db
  .select({
    uid: users.uid,
    quotaBytes: users.quotaBytes,
    usedBytes: users.usedBytes,
    galleryFolderId: users.galleryFolderId
  })
  .from(users)
  .where(and(eq(users.uid, sql.placeholder('ownerUid')), isNull(users.deletedAt)))
  .for('no key update'))

/** Holds until the transaction ends. Ask the gate after it, since the wait can change the answer. */
export async function lockOwner (tx, ownerUid) {
  const [owner] = await selectLocked(tx, { ownerUid })
  if (!owner) throw new ApiError('no_access')

  return owner
}
