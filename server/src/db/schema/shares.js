// Shares, the notifications that they cause, and the senders that people have blocked.

import { sql } from 'drizzle-orm'
import { bigint, boolean, check, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'

import { moment } from '../columns.js'
import { users } from './accounts.js'
import { items } from './items.js'

const person = () => uuid().notNull().references(() => users.uid, { onDelete: 'cascade' })

// Lists are ordered and paged by it, since many rows can be made in one millisecond.
const arrival = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity()

// Every row is in force: a share that ends is deleted. A reshare never holds more than its source,
// and its item is always at or beneath its source's, so the gate need not follow the chain.
export const shares = pgTable('shares', {
  id: uuid().primaryKey().defaultRandom(),
  arrival: arrival(),
  itemId: uuid().notNull().references(() => items.id, { onDelete: 'cascade' }),
  ownerUid: person(),
  granteeUid: person(),
  grantedByUid: person(),
  sourceShareId: uuid().references(() => shares.id, { onDelete: 'cascade' }),
  upload: boolean().notNull(),
  delete: boolean().notNull(),
  rename: boolean().notNull(),
  reshare: boolean().notNull(),
  createdAt: moment().notNull()
}, (table) => [
  unique('shares_one_for_each_granter').on(table.itemId, table.granteeUid, table.grantedByUid),
  index('shares_by_grantee').on(table.granteeUid, table.arrival),
  index('shares_by_owner').on(table.ownerUid),
  index('shares_by_granter').on(table.grantedByUid),
  index('shares_by_source').on(table.sourceShareId),
  check('shares_reshare_has_source', sql`(source_share_id is null) = (granted_by_uid = owner_uid)`),
  check('shares_go_to_someone_else', sql`grantee_uid not in (owner_uid, granted_by_uid)`)
])

// A notification outlives its share and its item, so it has no foreign key to either.
export const notifications = pgTable('notifications', {
  id: uuid().primaryKey().defaultRandom(),
  arrival: arrival(),
  toUid: person(),
  fromUid: person(),
  fromName: text().notNull(),
  kind: text({ enum: ['shareReceived'] }).notNull(),
  shareId: uuid().notNull(),
  itemId: uuid().notNull(),
  itemType: text({ enum: ['file', 'folder'] }).notNull(),
  read: boolean().notNull().default(false),
  createdAt: moment().notNull()
}, (table) => [
  index('notifications_by_recipient').on(table.toUid, table.arrival),
  index('notifications_unread').on(table.toUid).where(sql`not read`),
  index('notifications_by_sender').on(table.fromUid)
])

export const blocks = pgTable('blocks', {
  uid: person(),
  blockedUid: person(),
  arrival: arrival(),
  createdAt: moment().notNull()
}, (table) => [
  primaryKey({ columns: [table.uid, table.blockedUid] }),
  index('blocks_by_blocked').on(table.blockedUid)
])
