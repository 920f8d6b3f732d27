// Gives an item its place and its name there, as renaming, moving and restoring all do.

import { eq } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { freeName } from './free-name.js'
import { nameColumns } from './item-name.js'

export async function placeItem (tx, { item, parentId = item.parentId, name = item.name, now }) {
  const free = await freeName(tx, { ...item, parentId, name })

  await tx.update(items)
    .set({ parentId, ...nameColumns(free), updatedAt: new Date(now) })
    .where(eq(items.id, item.id))
}
