// Decides who hears of a change, from the shares and locks as they stand when it is sent.

import { and, countDistinct, eq, isNotNull, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { isAtOrAbove } from '#server/access/lineage.js'
import { isAnyOf } from '#server/db/is-any-of.js'
import { prepared } from '#server/db/prepared.js'
import { devices } from '#server/db/schema/accounts.js'
import { items } from '#server/db/schema/items.js'
import { unlockGrants } from '#server/db/schema/locks.js'
import { shares } from '#server/db/schema/shares.js'
import { isInUse } from '#server/locks/grants.js'

const selectFolders = prepared('folder_audiences', (db) => {
  const lock = alias(items, 'lock')
  const grantees = db.select({ uid: shares.granteeUid }).from(shares)
    .where(isAtOrAbove(shares.itemId, items.id))
  const locks = db.select({ id: lock.id }).from(lock)
    .where(and(isAtOrAbove(lock.id, items.id), isNotNull(lock.passwordHash)))

  return db
    .select({
      id: items.id,
      ownerUid: items.ownerUid,
      granteeUids: sql`array${grantees}`,
      lockIds: sql`array${locks}`
    })
    .from(items)
    .where(sql`${items.id} = any(${sql.placeholder('folderIds')})`)
})

/**
 * A change is `{ folderId }`, `{ itemId }`, or a delivery that is already addressed.
 * @returns {Promise<{ to: string[], event: object }[]>} deliveries, addressed to uids or device ids
 */
export async function resolveAudiences (services, changes) {
  const folderIds = changes.map((change) => change.folderId).filter(Boolean)
  const itemIds = changes.map((change) => change.itemId).filter(Boolean)

  return [
    ...changes.filter((change) => change.to),
    ...await folderDeliveries(services, folderIds),
    ...await itemDeliveries(services, itemIds)
  ]
}

async function folderDeliveries (services, folderIds) {
  if (folderIds.length === 0) return []

  const deliveries = []
  for (const { id, ownerUid, granteeUids, lockIds } of await selectFolders(services.db, { folderIds })) {
    const uids = [ownerUid, ...granteeUids]
    const to = lockIds.length === 0 ? uids : await devicesPastLocks(services, { uids, lockIds })

    deliveries.push({ to, event: { kind: 'folderChanged', folderId: id } })
  }

  return deliveries
}

async function devicesPastLocks ({ db, clock }, { uids, lockIds }) {
  const unlockers = await db.select({ id: devices.id }).from(unlockGrants)
    .innerJoin(devices, eq(devices.id, unlockGrants.deviceId))
    .where(and(isAnyOf(unlockGrants.folderId, lockIds), isAnyOf(devices.uid, uids), isInUse(clock)))
    .groupBy(devices.id)
    .having(eq(countDistinct(unlockGrants.folderId), lockIds.length))

  return unlockers.map(({ id }) => id)
}

async function itemDeliveries ({ db }, itemIds) {
  if (itemIds.length === 0) return []

  const grantees = await db.select({ uid: shares.granteeUid }).from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .where(and(isAnyOf(shares.itemId, itemIds), eq(items.underLock, false)))

  return [{ to: grantees.map(({ uid }) => uid), event: { kind: 'sharesChanged' } }]
}
