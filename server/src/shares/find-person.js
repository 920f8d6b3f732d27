// Finds the person behind a typed ID.

import { tidyPublicId } from '@khizana/common/public-id.js'
import { MINUTE_MS } from '@khizana/common/time.js'
import { and, eq, isNull, notExists } from 'drizzle-orm'

import { users } from '#server/db/schema/accounts.js'
import { blocks } from '#server/db/schema/shares.js'
import { ApiError } from '#server/http/api-error.js'
import { countAttempt } from '#server/http/rate-limit.js'

const LOOK_UPS = { name: 'ID look-ups', max: 60, windowMs: MINUTE_MS }

export async function lookUpPerson (services, { caller, publicId }) {
  await countAttempt(services, { rule: LOOK_UPS, key: caller.uid })

  const person = await requirePerson(services.db, { caller, publicId })
  return { publicId: person.publicId, displayName: person.displayName }
}

// A blocked sender gets the answer that a deleted account gives, so is never told of the block.
export async function requirePerson (db, { caller, publicId }) {
  const blockOnCaller = db.select({ uid: blocks.uid }).from(blocks)
    .where(and(eq(blocks.uid, users.uid), eq(blocks.blockedUid, caller.uid)))

  const [person] = await db
    .select({ uid: users.uid, publicId: users.publicId, displayName: users.displayName })
    .from(users)
    .where(and(
      eq(users.publicId, tidyPublicId(publicId)),
      isNull(users.deletedAt),
      notExists(blockOnCaller)
    ))
  if (!person) throw new ApiError('no_such_user')

  return person
}
