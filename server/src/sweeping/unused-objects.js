// Removes from the store the objects whose wait is over.

import { eq, inArray, lte } from 'drizzle-orm'

import { objects, unusedObjects } from '#server/db/schema/blobs.js'
import { removeObjects } from '#server/storage/parts.js'

const BATCH_SIZE = 1000

export async function removeDueObjects ({ db, store, clock }) {
  while (true) {
    const due = await db.select({ name: unusedObjects.name, usedBy: objects.blobId }).from(unusedObjects)
      .leftJoin(objects, eq(objects.name, unusedObjects.name))
      .where(lte(unusedObjects.removeAt, new Date(clock.now())))
      .limit(BATCH_SIZE)
    if (due.length === 0) return

    // An object that was noticed while its upload was in flight has a row by now.
    await removeObjects(store, due.filter(({ usedBy }) => usedBy === null))
    await db.delete(unusedObjects).where(inArray(unusedObjects.name, due.map(({ name }) => name)))
  }
}
