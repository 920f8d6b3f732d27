// People, the devices they are signed in on, and what guards signing in.

import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { asciiText, byteCount, moment } from '../columns.js'

export const users = pgTable('users', {
  uid: uuid().primaryKey().defaultRandom(),
  email: asciiText().notNull().unique(),
  publicId: asciiText().notNull().unique('users_public_id_unique'),
  displayName: text().notNull(),
  quotaBytes: byteCount().notNull(),
  usedBytes: byteCount().notNull().default(0),
  biometricLock: boolean().notNull().default(false),
  // May name a folder that was deleted. The next backup then makes a new one.
  galleryFolderId: uuid(),
  createdAt: moment().notNull(),
  deletedAt: moment()
}, (table) => [
  index('users_deleted').on(table.deletedAt)
])

export const devices = pgTable('devices', {
  id: uuid().primaryKey().defaultRandom(),
  uid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  name: text().notNull(),
  tokenHash: asciiText().notNull().unique('devices_token_hash_unique'),
  pushToken: asciiText(),
  createdAt: moment().notNull(),
  lastUsedAt: moment().notNull()
}, (table) => [
  index('devices_of_user').on(table.uid),
  index('devices_by_push_token').using('hash', table.pushToken)
])

export const signInCodes = pgTable('sign_in_codes', {
  id: uuid().primaryKey(),
  email: asciiText().notNull(),
  codeHash: asciiText().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: moment().notNull()
})

export const rateLimits = pgTable('rate_limits', {
  key: asciiText().primaryKey(),
  attempts: integer().notNull(),
  resetsAt: moment().notNull()
})
