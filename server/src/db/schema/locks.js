// What folder passwords need besides their hash: the grants they earn, and the count of wrong tries.

import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'

import { asciiText, moment } from '../columns.js'
import { devices, users } from './accounts.js'
import { items } from './items.js'

export const unlockGrants = pgTable('unlock_grants', {
  grantHash: asciiText().primaryKey(),
  folderId: uuid().notNull().references(() => items.id, { onDelete: 'cascade' }),
  deviceId: uuid().notNull().references(() => devices.id, { onDelete: 'cascade' }),
  lastUsedAt: moment().notNull()
}, (table) => [
  index('unlock_grants_by_folder').on(table.folderId),
  index('unlock_grants_by_device').on(table.deviceId)
])

export const passwordTries = pgTable('password_tries', {
  folderId: uuid().notNull().references(() => items.id, { onDelete: 'cascade' }),
  uid: uuid().notNull().references(() => users.uid, { onDelete: 'cascade' }),
  count: integer().notNull(),
  lastTriedAt: moment().notNull()
}, (table) => [
  primaryKey({ columns: [table.folderId, table.uid] }),
  index('password_tries_by_person').on(table.uid)
])
