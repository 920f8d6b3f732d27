// The folder that gallery backup fills. It is tracked by id, so it can be renamed and moved.

import { and, eq, isNull, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { users } from '#server/db/schema/accounts.js'
import { items } from '#server/db/schema/items.js'
import { insertItem } from './insert-item.js'

const GALLERY_FOLDER_NAME = 'المعرض'

const selectLive = prepared('live_gallery_folder', (db) => db.select({ id: items.id }).from(items)
  .where(and(eq(items.id, sql.placeholder('id')), isNull(items.trashId))))

/** `owner` is what `lockOwner` gave. */
export async function ensureGalleryFolder (tx, { owner, caller, now }) {
  const [live] = await selectLive(tx, { id: owner.galleryFolderId })
  if (live) return { id: live.id, created: false }

  const { id } = await insertItem(tx, {
    type: 'folder',
    ownerUid: owner.uid,
    parentId: null,
    name: GALLERY_FOLDER_NAME,
    uploader: caller,
    now
  })
  await tx.update(users).set({ galleryFolderId: id }).where(eq(users.uid, owner.uid))

  return { id, created: true }
}
