// The tidying that is done once an hour, by whichever worker gets to it first.

import { HOUR_MS, MINUTE_MS } from '@khizana/common/time.js'
import { lte } from 'drizzle-orm'

import { chores } from '#server/db/schema/media.js'
import { dropUnusedCopies } from '#server/links/unused-copies.js'
import { sweep } from '#server/sweeping/sweep.js'

const CHORES = { sweep, dropUnusedCopies }

export function scheduleChores (services, { signal }) {
  const timer = setInterval(() => runDueChores(services), MINUTE_MS)

  signal.addEventListener('abort', () => clearInterval(timer))
}

export async function runDueChores (services) {
  for (const [name, run] of Object.entries(CHORES)) {
    try {
      if (await takeTurn(services, name)) await run(services)
    } catch (error) {
      services.log.error({ error, chore: name }, 'a chore failed')
    }
  }
}

async function takeTurn ({ db, clock }, name) {
  const now = clock.now()
  const dueAt = new Date(now + HOUR_MS)

  const taken = await db.insert(chores).values({ name, dueAt })
    .onConflictDoUpdate({ target: chores.name, set: { dueAt }, setWhere: lte(chores.dueAt, new Date(now)) })
    .returning()

  return taken.length > 0
}
