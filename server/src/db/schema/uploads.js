// Uploads, open and finished. A finished one is kept so that repeating a call makes no second file.

import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { asciiText, byteCount, moment } from '../columns.js'
import { devices, users } from './accounts.js'
import { blobs } from './blobs.js'

export const uploads = pgTable('uploads', {
  // Chosen by the app, so it is unique only for its uploader.
  id: uuid().notNull(),
  uploaderUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  // Null once finished, or once the device has signed out, which ends the hold on quota.
  deviceId: uuid().references(() => devices.id, { onDelete: 'set null' }),
  ownerUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  // No foreign key: when the folder is gone the gate must refuse, and null would mean the top.
  folderId: uuid(),
  name: text().notNull(),
  sizeBytes: byteCount().notNull(),
  contentHash: asciiText().notNull(),
  source: text().notNull(),
  deviceAssetId: text(),
  takenAt: text(),
  keepBoth: boolean().notNull().default(false),
  // Null until the first part is confirmed, and again once finished.
  blobId: uuid().references(() => blobs.id, { onDelete: 'set null' }),
  confirmedBytes: byteCount().notNull().default(0),
  // The parts were thrown away for not having the stated hash, and none has been sent since.
  mismatched: boolean().notNull().default(false),
  heldUntil: moment(),
  lastActiveAt: moment().notNull(),
  // No foreign key: a repeated call must not bring back a file that has been deleted since.
  fileId: uuid()
}, (table) => [
  primaryKey({ columns: [table.uploaderUid, table.id] }),
  index('uploads_by_hold').on(table.ownerUid, table.heldUntil),
  index('uploads_by_device').on(table.deviceId).where(sql`device_id is not null`),
  index('uploads_by_blob').on(table.blobId).where(sql`blob_id is not null`),
  index('uploads_by_age').on(table.lastActiveAt)
])
