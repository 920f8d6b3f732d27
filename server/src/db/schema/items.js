// The tree of files and folders, and what was deleted from it.

import { sql } from 'drizzle-orm'
import {
  boolean, doublePrecision, index, pgTable, primaryKey, text, uniqueIndex, uuid
} from 'drizzle-orm/pg-core'

import { asciiText, byteCount, moment, sortedText } from '../columns.js'
import { users } from './accounts.js'
import { blobs } from './blobs.js'

const LIVE = sql`trash_id is null`
const IN_THE_OPEN = sql`trash_id is null and not under_lock`

export const items = pgTable('items', {
  id: uuid().primaryKey().defaultRandom(),
  type: text({ enum: ['file', 'folder'] }).notNull(),
  ownerUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  parentId: uuid().references(() => items.id),
  // The parent, or the owner for an item at the top, so that one index serves both.
  placeId: uuid().notNull().generatedAlwaysAs(sql`coalesce(parent_id, owner_uid)`),
  name: sortedText().notNull(),
  // The name as typed at the last rename, before any " (2)". Null if it was never renamed.
  typedName: text(),
  nameKey: text().notNull(),
  searchKey: text().notNull(),
  passwordHash: text(),
  // True on everything beneath a folder that has a password.
  underLock: boolean().notNull().default(false),
  blobId: uuid().references(() => blobs.id),
  mime: text(),
  sizeBytes: byteCount().notNull().default(0),
  contentHash: asciiText(),
  // No foreign key: a file stays with its owner after its uploader's account is gone.
  uploaderUid: uuid().notNull(),
  uploaderName: text().notNull(),
  source: text({ enum: ['upload', 'gallerySync'] }),
  deviceAssetId: text(),
  // Local time in ISO form. Every photo and video has one, and nothing else does.
  takenAt: asciiText(),
  takenMonth: asciiText().generatedAlwaysAs(sql`left(taken_at, length('YYYY-MM'))`),
  durationSeconds: doublePrecision(),
  // The item whose deletion took this one to Trash. Null while it is live.
  trashId: uuid(),
  createdAt: moment().notNull(),
  updatedAt: moment().notNull()
}, (table) => [
  uniqueIndex('items_unique_name').on(table.placeId, table.nameKey).where(LIVE),
  index('items_by_name').on(table.placeId, table.type, table.name).where(LIVE),
  index('items_by_date').on(table.placeId, table.type, table.createdAt, table.id).where(LIVE),
  index('items_by_size').on(table.placeId, table.type, table.sizeBytes, table.name).where(LIVE),
  index('items_by_parent').on(table.parentId),
  index('items_by_hash').on(table.ownerUid, table.contentHash).where(LIVE),
  index('items_by_blob').on(table.blobId),
  index('items_locked').on(table.ownerUid).where(sql`password_hash is not null`),
  index('items_in_trash').on(table.trashId).where(sql`trash_id is not null`),
  index('items_recent').on(table.ownerUid, table.type, table.createdAt, table.id).where(IN_THE_OPEN),
  index('items_photos').on(table.ownerUid, table.takenMonth, table.takenAt, table.id)
    .where(sql`${IN_THE_OPEN} and taken_month is not null`),
  index('items_search').using('gin', table.ownerUid, table.searchKey.op('gin_trgm_ops'))
    .where(IN_THE_OPEN)
])

// One row for each deletion, under the id of the item that was deleted.
export const trashEntries = pgTable('trash_entries', {
  id: uuid().primaryKey().references(() => items.id, { onDelete: 'cascade' }),
  ownerUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  sizeBytes: byteCount().notNull(),
  deletedByOwner: boolean().notNull(),
  deletedByName: text().notNull(),
  deletedAt: moment().notNull()
}, (table) => [
  index('trash_of_owner').on(table.ownerUid, table.deletedAt, table.id),
  index('trash_by_age').on(table.deletedAt)
])

// Content that its owner deleted, which a backup must not bring back.
export const deletedHashes = pgTable('deleted_hashes', {
  ownerUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  contentHash: asciiText().notNull()
}, (table) => [
  primaryKey({ name: 'deleted_hashes_pkey', columns: [table.ownerUid, table.contentHash] })
])
