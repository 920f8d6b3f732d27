// Finds the person behind a typed ID, and keeps each person's list of blocked senders.

import { tidyPublicId } from '@khizana/common/public-id.js'
import { MINUTE_MS } from '@khizana/common/time.js'
import { and, eq, inArray, isNull, notExists } from 'drizzle-orm'

import { users } from '#server/db/schema/accounts.js'
import { blocks, notifications } from '#server/db/schema/shares.js'
import { ApiError } from '#server/http/api-error.js'
import { keyset } from '#server/http/paging.js'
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

export async function blockSender ({ db, clock }, { caller, senderUid }) {
  await db.insert(blocks)
    .values({ uid: caller.uid, blockedUid: senderUid, createdAt: new Date(clock.now()) })
    .onConflictDoNothing()

  await db.delete(notifications)
    .where(and(eq(notifications.toUid, caller.uid), eq(notifications.fromUid, senderUid)))
}

export async function unblockSender ({ db }, { caller, publicId }) {
  const sender = db.select({ uid: users.uid }).from(users)
    .where(eq(users.publicId, tidyPublicId(publicId)))

  await db.delete(blocks).where(and(eq(blocks.uid, caller.uid), inArray(blocks.blockedUid, sender)))
}

export async function listBlocks ({ db }, { caller, cursor, limit }) {
  const page = keyset({ columns: [blocks.arrival], order: 'desc', cursor, limit })
  const rows = await db.select({ block: blocks, publicId: users.publicId, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.uid, blocks.blockedUid))
    .where(and(eq(blocks.uid, caller.uid), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit)

  const { items, nextCursor } = page.result(rows, ({ block }) => [block.arrival])
  return {
    items: items.map(({ block, ...person }) => ({ ...person, createdAt: block.createdAt })),
    nextCursor
  }
}
