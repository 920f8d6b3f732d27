// Reads shares together with the names that go with them, and shapes them for clients.

import { eq } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { permsOf } from '#server/access/rights.js'
import { users } from '#server/db/schema/accounts.js'
import { items } from '#server/db/schema/items.js'
import { shares } from '#server/db/schema/shares.js'
import { editCeiling, fitToType, mayManage } from './share-rules.js'

const owner = alias(users, 'owner')
const grantee = alias(users, 'grantee')
const granter = alias(users, 'granter')
const source = alias(shares, 'source')

export function selectShares (db, extraColumns = {}) {
  return db
    .select({
      share: shares,
      source,
      item: items,
      ownerName: owner.displayName,
      granteeName: grantee.displayName,
      granteePublicId: grantee.publicId,
      grantedByName: granter.displayName,
      ...extraColumns
    })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .innerJoin(owner, eq(owner.uid, shares.ownerUid))
    .innerJoin(grantee, eq(grantee.uid, shares.granteeUid))
    .innerJoin(granter, eq(granter.uid, shares.grantedByUid))
    .leftJoin(source, eq(source.id, shares.sourceShareId))
}

export async function readShareJson (db, { caller, shareId }) {
  const [row] = await selectShares(db).where(eq(shares.id, shareId))

  return shareJson(row, caller)
}

export function shareJson (row, caller) {
  const { share, item } = row

  return {
    id: share.id,
    itemType: item.type,
    itemId: share.itemId,
    ownerUid: share.ownerUid,
    ownerName: row.ownerName,
    granteeUid: share.granteeUid,
    granteeName: row.granteeName,
    granteePublicId: row.granteePublicId,
    grantedByUid: share.grantedByUid,
    grantedByName: row.grantedByName,
    perms: permsOf(share),
    canEdit: mayManage({ caller, share }),
    grantable: fitToType(editCeiling({ caller, share, source: row.source }), item.type),
    // A share that ends is deleted, so every one that can be read is in force.
    revoked: false,
    createdAt: share.createdAt
  }
}
