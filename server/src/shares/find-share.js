// Reads one share for someone who has a say in it. An unknown id is refused like a foreign one.

import { eq } from 'drizzle-orm'

import { shares } from '#server/db/schema/shares.js'
import { ApiError } from '#server/http/api-error.js'
import { mayManage } from './share-rules.js'

export async function findShare (db, shareId) {
  const [share] = await db.select().from(shares).where(eq(shares.id, shareId))

  return share
}

export async function requireManagedShare (db, { caller, shareId }) {
  const share = await findShare(db, shareId)
  if (!share || !mayManage({ caller, share })) throw new ApiError('no_access')

  return share
}

export async function requireReceivedShare (db, { caller, shareId }) {
  const share = await findShare(db, shareId)
  if (share?.granteeUid !== caller.uid) throw new ApiError('no_access')

  return share
}
