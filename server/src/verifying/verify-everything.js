// Checks every file, in Trash too, against its hash, and every account's total against its files.

import { Readable } from 'node:stream'

import { SECOND_MS } from '@khizana/common/time.js'
import { and, count, eq, exists, gt, isNull, ne, or, sql } from 'drizzle-orm'

import { RESTORE_WINDOW_MS } from '#server/accounts/users.js'
import { inBatches } from '#server/db/in-batches.js'
import { users } from '#server/db/schema/accounts.js'
import { blobs } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { ORIGINAL } from '#server/storage/parts.js'
import { checkBlob } from './check-blob.js'

const BLOBS_AT_ONCE = 8
const PROGRESS_EVERY_MS = 5 * SECOND_MS
const MEGABYTE = 1_000_000

const sumOf = (column) => sql`coalesce(sum(${column}), 0)`.mapWith(Number)

/** Gives true when nothing is wrong. */
export async function verifyEverything (services, { print }) {
  const damaged = await verifyBlobs(services, { print })
  const wrongTotals = await verifyTotals(services, { print })

  print(`Damaged: ${damaged}. Accounts with a wrong total: ${wrongTotals}.`)
  return damaged === 0 && wrongTotals === 0
}

async function verifyBlobs (services, { print }) {
  const { db, clock } = services
  const where = isKept(services)
  const [total] = await db.select({ blobs: count(), bytes: sumOf(blobs.sizeBytes) }).from(blobs).where(where)
  const done = { blobs: 0, bytes: 0, damaged: 0 }
  let printedAt = 0

  const checks = Readable.from(inBatches(db, { table: blobs, key: 'id', where }), { highWaterMark: 1 })
    .flatMap((batch) => batch)
    .map(async (blob) => ({ blob, damage: await checkBlob(services, blob) }), { concurrency: BLOBS_AT_ONCE })

  for await (const { blob, damage } of checks) {
    if (clock.now() - printedAt >= PROGRESS_EVERY_MS) {
      print(progressLine({ done, total }))
      printedAt = clock.now()
    }

    for (const found of damage) await nameDamage(db, { blob, ...found, print })
    done.blobs += 1
    done.bytes += blob.sizeBytes
    done.damaged += damage.length
  }

  print(progressLine({ done, total }))
  return done.damaged
}

// A restored backup can hold an account whose bytes have rightly been removed since.
function isKept ({ db, clock }) {
  const canBeRestored = gt(users.deletedAt, new Date(clock.now() - RESTORE_WINDOW_MS))

  return exists(db.select({ id: items.id }).from(items)
    .innerJoin(users, eq(users.uid, items.ownerUid))
    .where(and(eq(items.blobId, blobs.id), or(isNull(users.deletedAt), canBeRestored))))
}

function progressLine ({ done, total }) {
  const megabytes = ({ bytes }) => Math.round(bytes / MEGABYTE).toLocaleString('en')

  return `Checked ${done.blobs} of ${total.blobs} stored files, ${megabytes(done)} of ${megabytes(total)} MB`
}

async function nameDamage (db, { blob, kind, reason, print }) {
  const files = await db.select({ id: items.id, name: items.name, publicId: users.publicId }).from(items)
    .innerJoin(users, eq(users.uid, items.ownerUid))
    .where(eq(items.blobId, blob.id))
  const what = kind === ORIGINAL ? 'file' : `${kind} copy (it will be made again) of file`

  for (const { id, name, publicId } of files) {
    print(`DAMAGED ${what} ${id} "${name}" of account ${publicId}: ${reason}`)
  }
}

// One statement sees one moment, so uploads in flight cause no false alarm.
async function verifyTotals ({ db }, { print }) {
  const fileBytes = sumOf(items.sizeBytes)
  const accounts = await db.select({ publicId: users.publicId, usedBytes: users.usedBytes, fileBytes })
    .from(users)
    .leftJoin(items, and(eq(items.ownerUid, users.uid), eq(items.type, 'file'), isNull(items.trashId)))
    .groupBy(users.uid)
    .having(ne(users.usedBytes, fileBytes))

  for (const { publicId, usedBytes, fileBytes } of accounts) {
    print(`WRONG TOTAL of account ${publicId}: usedBytes is ${usedBytes}, and its files hold ${fileBytes}`)
  }

  return accounts.length
}
