// Checks a folder's password, and blocks a person from that folder after five wrong tries.

import { tidyPassword } from '@khizana/common/folder-password.js'
import { FOLDER_BLOCK_MINUTES } from '@khizana/common/limits.js'
import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { hash, verify } from '@node-rs/argon2'
import { and, eq, lt, lte, or, sql } from 'drizzle-orm'

import { passwordTries } from '#server/db/schema/locks.js'
import { ApiError } from '#server/http/api-error.js'

const MAX_WRONG_TRIES = 5
const BLOCK_MS = FOLDER_BLOCK_MINUTES * MINUTE_MS

export function hashPassword (typed) {
  return hash(tidyPassword(typed))
}

export async function checkPassword (services, { caller, folder, typed }) {
  const tries = await countTry(services, { caller, folder })

  if (!await verify(folder.passwordHash, tidyPassword(typed))) {
    throw new ApiError('wrong_password', { triesLeft: MAX_WRONG_TRIES - tries })
  }

  await services.db.delete(passwordTries).where(triesOf({ caller, folder }))
}

// A try is counted before it is checked, in one statement, so tries sent together gain nothing.
async function countTry ({ db, clock }, { caller, folder }) {
  const now = clock.now()
  const lapsed = lte(passwordTries.lastTriedAt, new Date(now - BLOCK_MS))

  const [counted] = await db.insert(passwordTries)
    .values({ folderId: folder.id, uid: caller.uid, count: 1, lastTriedAt: new Date(now) })
    .onConflictDoUpdate({
      target: [passwordTries.folderId, passwordTries.uid],
      set: {
        count: sql`case when ${lapsed} then 1 else ${passwordTries.count} + 1 end`,
        lastTriedAt: new Date(now)
      },
      setWhere: or(lapsed, lt(passwordTries.count, MAX_WRONG_TRIES))
    })
    .returning()
  if (counted) return counted.count

  // The row is missing if a right password, sent at the same moment, has just cleared it.
  const [block] = await db.select().from(passwordTries).where(triesOf({ caller, folder }))
  const waitMs = block ? block.lastTriedAt.getTime() + BLOCK_MS - now : 0
  throw new ApiError('folder_blocked', { folderId: folder.id, retryAfter: Math.ceil(waitMs / SECOND_MS) })
}

function triesOf ({ caller, folder }) {
  return and(eq(passwordTries.folderId, folder.id), eq(passwordTries.uid, caller.uid))
}
