// Gives an item its place and its name there, as renaming, moving and restoring all do.

import { eq } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { freeName } from './free-name.js'
import { nameColumns } from './item-name.js'

/** Without a `parentId` the item keeps its place, and without a `typedName` its name. */
export async function placeItem (tx, { item, parentId = item.parentId, typedName, now }) {
  const name = await freeName(tx, { ...item, parentId, name: typedName ?? item.name })

  await tx.update(items)
    .set({ parentId, typedName, ...nameColumns(name), updatedAt: new Date(now) })
    .where(eq(items.id, item.id))
}
