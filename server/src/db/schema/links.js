// Public links to photos and videos, and short links to any web address.

import { sql } from 'drizzle-orm'
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { asciiText, moment } from '../columns.js'
import { users } from './accounts.js'
import { items } from './items.js'

export const publicLinks = pgTable('public_links', {
  id: uuid().primaryKey().defaultRandom(),
  ownerUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  fileId: uuid().notNull().references(() => items.id, { onDelete: 'cascade' }),
  slug: asciiText().notNull().unique(),
  // A link serves nothing but a cleaned copy of its file, and that copy could not be made.
  failed: boolean().notNull().default(false),
  views: bigint({ mode: 'number' }).notNull().default(0),
  active: boolean().notNull().default(true),
  expiresAt: moment(),
  createdAt: moment().notNull()
}, (table) => [
  uniqueIndex('public_links_one_active').on(table.fileId).where(sql`active`),
  index('public_links_by_file').on(table.fileId),
  index('public_links_of_owner').on(table.ownerUid, table.active, table.createdAt, table.id)
])

export const shortLinks = pgTable('short_links', {
  slug: asciiText().primaryKey(),
  ownerUid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  targetUrl: text().notNull(),
  // A long address does not fit in an index entry, and its hash does.
  targetHash: asciiText().notNull(),
  createdAt: moment().notNull()
}, (table) => [
  uniqueIndex('short_links_one_per_target').on(table.ownerUid, table.targetHash)
])
