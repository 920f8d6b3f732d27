// Counts attempts in the database, so that every process shares them and a restart forgets none.
// A rule is `{ name, max, windowMs }`, and its window opens at the first attempt.

import { SECOND_MS } from '@khizana/common/time.js'
import { and, eq, gt, gte, lte, sql } from 'drizzle-orm'

import { rateLimits } from '#server/db/schema/accounts.js'
import { ApiError } from './api-error.js'

export async function countAttempt ({ db, clock }, { rule, key }) {
  const now = clock.now()
  const lapsed = lte(rateLimits.resetsAt, new Date(now))

  const [{ attempts, resetsAt }] = await db.insert(rateLimits)
    .values({ key: rowKey({ rule, key }), attempts: 1, resetsAt: new Date(now + rule.windowMs) })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        attempts: sql`case when ${lapsed} then 1 else ${rateLimits.attempts} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`
      }
    })
    .returning()

  if (attempts > rule.max) throw tooMany({ rule, resetsAt, now })
}

export async function takeBackAttempt ({ db }, { rule, key }) {
  await db.update(rateLimits).set({ attempts: sql`${rateLimits.attempts} - 1` })
    .where(eq(rateLimits.key, rowKey({ rule, key })))
}

// For a limit on failures: it refuses once they are used up, and counts nothing itself.
export async function requireUnderLimit ({ db, clock }, { rule, key }) {
  const now = clock.now()
  const [spent] = await db.select().from(rateLimits).where(and(
    eq(rateLimits.key, rowKey({ rule, key })),
    gte(rateLimits.attempts, rule.max),
    gt(rateLimits.resetsAt, new Date(now))
  ))

  if (spent) throw tooMany({ rule, resetsAt: spent.resetsAt, now })
}

export async function sweepRateLimits ({ db, clock }) {
  await db.delete(rateLimits).where(lte(rateLimits.resetsAt, new Date(clock.now())))
}

function rowKey ({ rule, key }) {
  return `${rule.name}:${key}`
}

function tooMany ({ rule, resetsAt, now }) {
  return new ApiError('rate_limited', {
    message: `Too many requests: the limit on ${rule.name} is ${rule.max} in ${rule.windowMs / SECOND_MS} seconds`,
    retryAfter: Math.ceil((resetsAt - now) / SECOND_MS)
  })
}
