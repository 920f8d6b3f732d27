// Short links. The server only stores a target and points at it, and never fetches it.

import { hash } from 'node:crypto'

import { MINUTE_MS } from '@khizana/common/time.js'
import { tidyWebAddress, webAddressProblem } from '@khizana/common/web-address.js'
import { and, eq, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { shortLinks } from '#server/db/schema/links.js'
import { ApiError } from '#server/http/api-error.js'
import { countAttempt } from '#server/http/rate-limit.js'
import { withFreeSlug } from '#server/links/slug.js'

const SLUG_LENGTH = 6
const SHORT_LINKS = { name: 'short links', max: 60, windowMs: MINUTE_MS }

export const selectTarget = prepared('find_short_link', (db) => db
  .select({ targetUrl: shortLinks.targetUrl })
  .from(shortLinks)
  .where(eq(shortLinks.slug, sql.placeholder('slug'))))

export async function shorten (services, { caller, url }) {
  const { db, clock, settings } = services
  const address = tidyWebAddress(url)
  const target = !webAddressProblem(address) && URL.parse(address)
  if (!target) throw new ApiError('invalid_url')

  await countAttempt(services, { rule: SHORT_LINKS, key: caller.uid })

  // Hashed in its encoded form, so that the same address typed in Arabic or with %D8 is one.
  const ownerUid = caller.uid
  const targetHash = hash('sha256', target.href)

  const { slug, targetUrl } = await withFreeSlug(SLUG_LENGTH, async (newSlug) => {
    await db.insert(shortLinks)
      .values({ slug: newSlug, ownerUid, targetHash, targetUrl: address, createdAt: new Date(clock.now()) })
      .onConflictDoNothing()

    const [link] = await db.select().from(shortLinks)
      .where(and(eq(shortLinks.ownerUid, ownerUid), eq(shortLinks.targetHash, targetHash)))

    return link
  })

  return { slug, url: `${settings.publicUrl}/s/${slug}`, targetUrl }
}
