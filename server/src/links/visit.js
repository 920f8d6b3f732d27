// What a visitor's request does with a public link: finding it, and counting a view.

import { and, eq, isNull, not, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { items } from '#server/db/schema/items.js'
import { publicLinks } from '#server/db/schema/links.js'
import { ApiError } from '#server/http/api-error.js'
import { findContent } from '#server/storage/content.js'
import { inForceAt } from './in-force.js'
import { lookUpSlug } from './look-up-slug.js'
import { orderPublicCopy, PUBLIC_COPY } from './public-copy.js'

const RETRY_AFTER_SECONDS = 3

// A player opens with one of these and seeks with any other. Safari's first asks for two bytes.
const OPENING_RANGES = [undefined, 'bytes=0-', 'bytes=0-1']

const selectLink = prepared('find_public_link', (db) => db
  .select({
    id: publicLinks.id,
    slug: publicLinks.slug,
    name: items.name,
    mime: items.mime,
    blobId: items.blobId
  })
  .from(publicLinks)
  .innerJoin(items, eq(items.id, publicLinks.fileId))
  .where(and(
    eq(publicLinks.slug, sql.placeholder('slug')),
    inForceAt(sql.placeholder('now')),
    not(publicLinks.failed),
    isNull(items.trashId),
    not(items.underLock)
  )))

const addView = prepared('add_link_view', (db) => db.update(publicLinks)
  .set({ views: sql`${publicLinks.views} + 1` })
  .where(eq(publicLinks.id, sql.placeholder('id'))))

/** Gives `{ id, slug, name, blobId, copy }`, where `copy` is the cleaned content. */
export async function openLink (services, context) {
  const { db, clock, jobs } = services
  const find = (slug) => selectLink(db, { slug, now: new Date(clock.now()) })
  const link = await lookUpSlug(services, { context, find })

  const copy = await findContent(services, { blobId: link.blobId, kind: PUBLIC_COPY })
  if (copy) return { ...link, copy }

  await orderPublicCopy(db, { file: link, now: clock.now() })
  jobs.wake({ urgent: true })

  throw new ApiError('unavailable', {
    message: 'This link is being prepared; try again in a moment',
    retryAfter: RETRY_AFTER_SECONDS
  })
}

export async function countView ({ db }, { link, request }) {
  const isOpening = request.method === 'GET' && OPENING_RANGES.includes(request.header('Range'))

  if (isOpening) await addView(db, { id: link.id })
}
