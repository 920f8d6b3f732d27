// The senders whom a person has blocked.

import { tidyPublicId } from '@khizana/common/public-id.js'
import { and, eq, inArray } from 'drizzle-orm'

import { users } from '#server/db/schema/accounts.js'
import { blocks, notifications } from '#server/db/schema/shares.js'
import { selectPage } from '#server/http/paging.js'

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

export function listBlocks ({ db }, { caller, ...page }) {
  const select = db.select({ block: blocks, publicId: users.publicId, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.uid, blocks.blockedUid))

  return selectPage(select, {
    ...page,
    where: eq(blocks.uid, caller.uid),
    columns: [blocks.arrival],
    order: 'desc',
    valuesOf: ({ block }) => [block.arrival],
    toJson: ({ block, ...person }) => ({ ...person, createdAt: block.createdAt })
  })
}
