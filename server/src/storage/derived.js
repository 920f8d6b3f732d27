// Stores copies made from a blob, such as its thumbnail. They are sealed with the blob's key and go
// when it goes.

import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'

import { PART_BYTES } from '@khizana/common/limits.js'
import { and, eq, sql } from 'drizzle-orm'

import { placeholders } from '#server/db/placeholders.js'
import { prepared } from '#server/db/prepared.js'
import { blobs, objects } from '#server/db/schema/blobs.js'
import { inTransaction } from '#server/db/transaction.js'
import { findWrappedKey } from './blob-rows.js'
import { findContent } from './content.js'
import { unwrapBlobKey } from './master-keys.js'
import { discardParts, writePart } from './parts.js'
import { afterBackupWindow, releaseObjects } from './release.js'

const lockBlob = prepared('lock_blob', (db) => db
  .select({ id: blobs.id }).from(blobs).where(eq(blobs.id, sql.placeholder('blobId'))).for('no key update'))

const selectCopy = prepared('find_derived_part', (db) => db
  .select({ name: objects.name }).from(objects).where(isCopy(placeholders(['blobId', 'kind']))))

const insertPart = prepared('record_derived_part', (db) => db
  .insert(objects).values(placeholders(['name', 'blobId', 'kind', 'number', 'sizeBytes', 'mime'])))

/**
 * Stores `bytes`, or the file at `path`, as the blob's copy of that kind, unless it has one.
 * Resolves with the content that stands, or with null if the blob is gone.
 */
export async function saveDerived (services, { blobId, kind, mime, bytes, path }) {
  const { db, settings, store } = services

  const wrapped = await findWrappedKey(db, blobId)
  if (!wrapped) return null

  const key = unwrapBlobKey(settings, wrapped)
  const parts = []
  for (const piece of await splitIntoPieces({ bytes, path })) {
    parts.push(await writePart(store, { key, kind, ...piece }))
  }

  const recorded = await inTransaction(services, (tx) => recordParts(tx, { blobId, kind, mime, parts }))
  if (!recorded) await discardParts(services, parts)

  return findContent(services, { blobId, kind })
}

export async function dropDerived ({ db, clock }, { blobId, kind }) {
  await releaseObjects(db, { where: isCopy({ blobId, kind }), removeAt: afterBackupWindow(clock.now()) })
}

async function splitIntoPieces ({ bytes, path }) {
  const totalBytes = bytes ? bytes.length : (await stat(path)).size

  async function * readRange (start, sizeBytes) {
    if (bytes) yield bytes.subarray(start, start + sizeBytes)
    else yield * createReadStream(path, { start, end: start + sizeBytes - 1 })
  }

  return Array.from({ length: Math.ceil(totalBytes / PART_BYTES) }, (_, index) => {
    const start = index * PART_BYTES
    const sizeBytes = Math.min(PART_BYTES, totalBytes - start)
    return { number: index + 1, sizeBytes, source: readRange(start, sizeBytes) }
  })
}

// The blob's row is locked so that two writers never leave a mixture of their parts.
async function recordParts (tx, { blobId, kind, mime, parts }) {
  const [blob] = await lockBlob(tx, { blobId })
  const [standing] = await selectCopy(tx, { blobId, kind })
  if (!blob || standing) return false

  for (const part of parts) await insertPart(tx, { ...part, blobId, mime })
  return true
}

function isCopy ({ blobId, kind }) {
  return and(eq(objects.blobId, blobId), eq(objects.kind, kind))
}
