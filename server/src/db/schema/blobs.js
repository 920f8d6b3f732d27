// Stored content. A blob is one owner's bytes under one key, and its objects are what the store holds.

import { sql } from 'drizzle-orm'
import { boolean, customType, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'

import { asciiText, byteCount, moment } from '../columns.js'
import { users } from './accounts.js'

const bytea = customType({ dataType: () => 'bytea' })

// The fingerprints of the master keys in use: one, or two during a rotation.
export const masterKeys = pgTable('master_keys', {
  id: asciiText().primaryKey()
})

export const blobs = pgTable('blobs', {
  id: uuid().primaryKey(),
  ownerUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  // These three are null until every part has arrived and the server has checked the whole.
  contentHash: asciiText(),
  sizeBytes: byteCount(),
  mime: text(),
  masterKeyId: asciiText().notNull().references(() => masterKeys.id),
  wrappedKey: bytea().notNull(),
  damaged: boolean().notNull().default(false),
  createdAt: moment().notNull()
}, (table) => [
  unique('blobs_stored_once').on(table.ownerUid, table.contentHash),
  index('blobs_damaged').on(table.ownerUid).where(sql`damaged`)
])

export const objects = pgTable('objects', {
  name: asciiText().primaryKey(),
  blobId: uuid().notNull().references(() => blobs.id, { onDelete: 'cascade' }),
  // 'original', or the kind of a copy made from it, such as 'thumbnail'.
  kind: text().notNull(),
  // The object's place among those of its kind, from 1.
  number: integer().notNull(),
  // Before sealing.
  sizeBytes: integer().notNull(),
  // Null on an original, whose type is its blob's.
  mime: text()
}, (table) => [
  unique('objects_in_order').on(table.blobId, table.kind, table.number),
  index('objects_public').on(table.blobId).where(sql`kind = 'public'`)
])

// Objects that nothing points to, kept a while so that a database backup still finds them.
export const unusedObjects = pgTable('unused_objects', {
  name: asciiText().primaryKey(),
  removeAt: moment().notNull()
}, (table) => [
  index('unused_objects_by_time').on(table.removeAt)
])

// One row, whose id is also written in the store, so the sweeper can tell that the two belong together.
export const storeClaim = pgTable('store_claim', {
  single: boolean().primaryKey().default(true),
  id: uuid().notNull().defaultRandom()
})
