// Finds objects that have no row, as a crash between a write and its commit leaves them. Listing a
// large store is slow, so each hour has one shard, and all are seen in under eleven days.

import { Readable } from 'node:stream'

import { HOUR_MS } from '@khizana/common/time.js'
import { inArray } from 'drizzle-orm'

import { objects, storeClaim, unusedObjects } from '#server/db/schema/blobs.js'
import { readAll } from '#server/storage/byte-reader.js'
import { DamagedObject } from '#server/storage/errors.js'
import { SHARDS, isObjectName } from '#server/storage/object-names.js'
import { afterBackupWindow } from '#server/storage/release.js'

const CLAIM_NAME = '00-database-id'

export function shardOfHour (now) {
  return SHARDS[Math.floor(now / HOUR_MS) % SHARDS.length]
}

export async function noticeStrayObjects (services) {
  const { db, store, clock, log } = services

  if (!await claimStore(services)) {
    log.warn('the store belongs to another database, so objects with no row are left alone')
    return
  }

  for await (const names of store.list(shardOfHour(clock.now()))) {
    const known = await db.select({ name: objects.name }).from(objects).where(inArray(objects.name, names))
    const knownNames = new Set(known.map(({ name }) => name))

    const strays = names
      .filter((name) => isObjectName(name) && !knownNames.has(name))
      .map((name) => ({ name, removeAt: afterBackupWindow(clock.now()) }))
    if (strays.length > 0) await db.insert(unusedObjects).values(strays).onConflictDoNothing()
  }
}

// To a server started on the wrong database, or an empty one, every object looks like a stray. So
// the first database to sweep a store writes its id there, and no other may take anything from it.
async function claimStore ({ db, store }) {
  await db.insert(storeClaim).values({}).onConflictDoNothing()
  const [{ id }] = await db.select().from(storeClaim)
  const claim = Buffer.from(id)

  try {
    return claim.equals(await readAll(store.read({ name: CLAIM_NAME, start: 0, end: claim.length })))
  } catch (error) {
    if (!(error instanceof DamagedObject)) throw error

    await store.put({ name: CLAIM_NAME, sizeBytes: claim.length, source: Readable.from(claim) })
    return true
  }
}
