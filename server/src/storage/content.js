// Finds and reads content: a blob's original bytes, or a copy derived from them, as one run of
// bytes however many parts hold it.

import { and, eq, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { blobs, objects } from '#server/db/schema/blobs.js'
import { recordDamage } from './damage.js'
import { DamagedObject } from './errors.js'
import { unwrapBlobKey } from './master-keys.js'
import { ORIGINAL, readPart } from './parts.js'

const selectContent = prepared('find_content', (db) => db
  .select({
    contentHash: blobs.contentHash,
    sizeBytes: blobs.sizeBytes,
    mime: blobs.mime,
    masterKeyId: blobs.masterKeyId,
    wrappedKey: blobs.wrappedKey,
    parts: sql`coalesce(json_agg(json_build_object(
      'name', ${objects.name}, 'kind', ${objects.kind}, 'number', ${objects.number},
      'sizeBytes', ${objects.sizeBytes}, 'mime', ${objects.mime}
    ) order by ${objects.number}) filter (where ${objects.name} is not null), '[]')`
  })
  .from(blobs)
  .leftJoin(objects, and(eq(objects.blobId, blobs.id), eq(objects.kind, sql.placeholder('kind'))))
  .where(eq(blobs.id, sql.placeholder('blobId')))
  .groupBy(blobs.id))

/** @returns {Promise<{ blobId, kind, mime, sizeBytes, etag, masterKeyId, wrappedKey, parts }|null>} */
export async function findContent ({ db }, { blobId, kind = ORIGINAL }) {
  const [found] = await selectContent(db, { blobId, kind })
  if (!found) return null

  const { contentHash, ...content } = { blobId, kind, ...found }
  if (kind === ORIGINAL) return { ...content, etag: `"${contentHash}"` }

  const [first] = content.parts
  if (!first) return null

  return { ...content, mime: first.mime, sizeBytes: totalSize(content.parts), etag: `"${first.name}"` }
}

/** Yields bytes `start` to `end` (inclusive). Damage is recorded, and thrown as DamagedObject. */
export async function * readContent (services, content, { start = 0, end = content.sizeBytes - 1 } = {}) {
  try {
    if (totalSize(content.parts) !== content.sizeBytes) {
      throw new DamagedObject(`The parts of blob ${content.blobId} do not add up to its size`)
    }

    const key = unwrapBlobKey(services.settings, content)
    for (const range of partRanges({ parts: content.parts, start, end })) {
      yield * readPart(services.store, { key, ...range })
    }
  } catch (error) {
    if (error instanceof DamagedObject) await recordDamage(services, { content, error })
    throw error
  }
}

// The parts that a range touches, each with its own share of the range.
function * partRanges ({ parts, start, end }) {
  let partStart = 0

  for (const part of parts) {
    const from = Math.max(start - partStart, 0)
    const to = Math.min(end - partStart, part.sizeBytes - 1)
    if (from <= to) yield { part, start: from, end: to }

    partStart += part.sizeBytes
  }
}

function totalSize (parts) {
  return parts.reduce((total, part) => total + part.sizeBytes, 0)
}
