// Makes a file's public link. A file has one at a time, so asking again gives the same link.

import { mediaKind } from '@khizana/common/media-kind.js'
import { DAY_MS, MINUTE_MS } from '@khizana/common/time.js'
import { and, eq, lte } from 'drizzle-orm'

import { changeItem } from '#server/access/change-item.js'
import { publicLinks } from '#server/db/schema/links.js'
import { ApiError } from '#server/http/api-error.js'
import { countAttempt } from '#server/http/rate-limit.js'
import { findOwnLink } from './own-links.js'
import { orderPublicCopy } from './public-copy.js'
import { withFreeSlug } from './slug.js'

const SLUG_LENGTH = 8
const MAX_EXPIRY_YEARS = 100
const NEW_LINKS = { name: 'new links', max: 60, windowMs: MINUTE_MS }

/** An `expiresAt` of null means never. Left out, it keeps what the link had. */
export async function createLink (services, { caller, fileId, expiresAt }) {
  const { clock, events, jobs } = services
  const now = clock.now()
  const expiry = expiresAt && readExpiry({ expiresAt, now })

  await countAttempt(services, { rule: NEW_LINKS, key: caller.uid })

  const request = { caller, itemId: fileId, type: 'file', need: 'own' }
  const { id } = await changeItem(services, request, async ({ tx, access: { item: file, lockedBy } }) => {
    // Even while the folder is unlocked: a link would outlast the unlocking.
    if (lockedBy) throw new ApiError('folder_locked', { folderId: lockedBy })
    if (!mediaKind(file.mime)) throw new ApiError('not_media')

    await orderPublicCopy(tx, { file, now })
    return await renewLink(tx, { file, expiry, now }) ?? insertLink(tx, { file, expiry, now })
  })

  jobs.wake({ urgent: true })
  events.linksChanged(caller.uid)

  return findOwnLink(services, { caller, id })
}

function readExpiry ({ expiresAt, now }) {
  const expiry = new Date(expiresAt)

  if (expiry <= now || expiry > now + MAX_EXPIRY_YEARS * 365 * DAY_MS) {
    throw new ApiError('invalid_request', {
      message: `expiresAt: must lie within the next ${MAX_EXPIRY_YEARS} years`
    })
  }

  return expiry
}

async function renewLink (tx, { file, expiry, now }) {
  const isActive = and(eq(publicLinks.fileId, file.id), publicLinks.active)

  // An address that has expired stays dead.
  await tx.update(publicLinks).set({ active: false })
    .where(and(isActive, lte(publicLinks.expiresAt, new Date(now))))

  const [link] = await tx.update(publicLinks).set({ expiresAt: expiry, failed: false })
    .where(isActive)
    .returning()

  return link
}

function insertLink (tx, { file, expiry, now }) {
  return withFreeSlug(SLUG_LENGTH, async (slug) => {
    const [link] = await tx.insert(publicLinks)
      .values({ slug, ownerUid: file.ownerUid, fileId: file.id, expiresAt: expiry, createdAt: new Date(now) })
      .onConflictDoNothing({ target: publicLinks.slug })
      .returning()

    return link
  })
}
