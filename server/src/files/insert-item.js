// Adds a file or a folder to a tree. Charging a file to the quota is the upload's job.

import { randomUUID } from 'node:crypto'

import { mediaKind } from '@khizana/common/media-kind.js'
import { and, eq, exists, isNotNull, or } from 'drizzle-orm'

import { placeholders } from '#server/db/placeholders.js'
import { prepared } from '#server/db/prepared.js'
import { deletedHashes, items } from '#server/db/schema/items.js'
import { freeName } from './free-name.js'
import { nameColumns } from './item-name.js'

const FILE_FACTS = {
  blobId: null,
  mime: null,
  sizeBytes: 0,
  contentHash: null,
  source: null,
  deviceAssetId: null,
  durationSeconds: null
}

const COLUMNS = [
  'id', 'type', 'ownerUid', 'parentId', 'name', 'nameKey', 'searchKey', 'uploaderUid', 'uploaderName',
  'takenAt', 'createdAt', 'updatedAt', ...Object.keys(FILE_FACTS)
]

const insertIfNameIsFree = prepared('insert_item', (db) => {
  const given = placeholders(COLUMNS)

  const underLock = exists(db.select({ id: items.id }).from(items)
    .where(and(eq(items.id, given.parentId), or(items.underLock, isNotNull(items.passwordHash)))))

  // An owner who uploads what they once deleted wants it again, so backup may keep it too.
  const forgetDeletion = db.$with('forgotten').as(db.delete(deletedHashes).where(and(
    eq(deletedHashes.ownerUid, given.ownerUid),
    eq(deletedHashes.ownerUid, given.uploaderUid),
    eq(deletedHashes.contentHash, given.contentHash)
  )))

  return db.with(forgetDeletion).insert(items)
    .values({ ...given, underLock })
    .onConflictDoNothing()
    .returning()
})

/** Call it with the owner locked. A name that is taken gets a number. Gives the new row. */
export async function insertItem (tx, { id = randomUUID(), uploader, now, takenAt, ...item }) {
  const createdAt = new Date(now)
  const isMedia = item.type === 'file' && mediaKind(item.mime) !== null
  const values = {
    id,
    ...FILE_FACTS,
    ...item,
    ...nameColumns(item.name),
    uploaderUid: uploader.uid,
    uploaderName: uploader.displayName,
    takenAt: isMedia ? takenAt ?? createdAt.toISOString() : null,
    createdAt,
    updatedAt: createdAt
  }

  const [row] = await insertIfNameIsFree(tx, values)
  if (row) return row

  const [numbered] = await insertIfNameIsFree(tx, { ...values, ...nameColumns(await freeName(tx, item)) })
  return numbered
}
