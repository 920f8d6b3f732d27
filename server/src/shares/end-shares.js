// Ends shares, along with the reshares that came from them. Each function runs in a transaction
// that has locked the owner, and gives the uids of the people to tell once it has committed.

import { and, eq, exists, inArray, isNotNull, not, or, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { isAtOrAbove } from '#server/access/lineage.js'
import { items } from '#server/db/schema/items.js'
import { shares } from '#server/db/schema/shares.js'
import { releaseHolds } from '#server/uploads/quota.js'
import { participantsAround, peopleIn } from './participants.js'

/** Ends the shares that meet `condition`. */
export async function endShares (tx, condition) {
  const ended = await tx.delete(shares).where(withReshares(condition)).returning()
  await releaseUploaders(tx, ended.filter((share) => share.upload))

  return peopleIn(ended)
}

/** Frees the owners' quota that the recipients of these shares hold with unfinished uploads. */
export async function releaseUploaders (tx, lostShares) {
  for (const ownerUid of new Set(lostShares.map((share) => share.ownerUid))) {
    const ofOwner = lostShares.filter((share) => share.ownerUid === ownerUid)
    await releaseHolds(tx, { ownerUid, uploaderUids: ofOwner.map((share) => share.granteeUid) })
  }
}

export function endSharesOfTrashed (tx, { ownerUid }) {
  const trashedItem = tx.select({ id: items.id }).from(items)
    .where(and(eq(items.id, shares.itemId), isNotNull(items.trashId)))

  return endShares(tx, and(eq(shares.ownerUid, ownerUid), exists(trashedItem)))
}

/** Ends each reshare that the move took out of its source. `item` is the row before the move. */
export async function recheckSharesAfterMove (tx, { item }) {
  const source = alias(shares, 'source')
  const sourceLeftBehind = tx.select({ id: source.id }).from(source)
    .where(and(eq(source.id, shares.sourceShareId), not(isAtOrAbove(source.itemId, shares.itemId))))

  const ended = await endShares(tx, and(
    eq(shares.ownerUid, item.ownerUid),
    isNotNull(shares.sourceShareId),
    exists(sourceLeftBehind)
  ))

  return [...ended, ...await participantsAround(tx, item)]
}

export function endSharesOfAccount (tx, uid) {
  return endShares(tx, or(eq(shares.ownerUid, uid), eq(shares.granteeUid, uid)))
}

/** A condition on `shares`: those that meet `condition`, and every reshare descended from them. */
export function withReshares (condition) {
  return inArray(shares.id, sql`(
    with recursive family as (
      select ${shares.id} from ${shares} where ${condition}
      union
      select reshare.id from ${shares} reshare join family on reshare.source_share_id = family.id
    )
    select id from family
  )`)
}
