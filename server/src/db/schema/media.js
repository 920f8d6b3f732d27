// The worker's queue, and what it has read out of each photo and video.

import {
  boolean, doublePrecision, index, integer, pgTable, primaryKey, text, uuid
} from 'drizzle-orm/pg-core'

import { asciiText, moment } from '../columns.js'
import { blobs } from './blobs.js'

export const jobs = pgTable('jobs', {
  blobId: uuid().notNull().references(() => blobs.id, { onDelete: 'cascade' }),
  kind: text({ enum: ['pictures', 'publicPhoto', 'publicVideo'] }).notNull(),
  // Someone is waiting for it, so it goes before the rest.
  urgent: boolean().notNull().default(false),
  // While a worker runs the job, it keeps this in the future.
  dueAt: moment().notNull(),
  leaseId: uuid(),
  failures: integer().notNull().default(0)
}, (table) => [
  primaryKey({ name: 'jobs_pkey', columns: [table.blobId, table.kind] }),
  index('jobs_in_order').on(table.kind, table.urgent.desc().nullsFirst(), table.dueAt)
])

// Work that repeats, and when its next turn comes.
export const chores = pgTable('chores', {
  name: text().primaryKey(),
  dueAt: moment().notNull()
})

export const mediaFacts = pgTable('media_facts', {
  blobId: uuid().primaryKey().references(() => blobs.id, { onDelete: 'cascade' }),
  // False for content that is broken or too large to decode.
  hasPictures: boolean().notNull(),
  takenAt: asciiText(),
  durationSeconds: doublePrecision()
})
