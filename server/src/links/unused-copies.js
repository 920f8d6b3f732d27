// Frees the cleaned copies that no link serves any longer. They count toward nobody's quota.

import { and, eq, notExists } from 'drizzle-orm'

import { objects } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { publicLinks } from '#server/db/schema/links.js'
import { dropDerived } from '#server/storage/derived.js'
import { inForceAt } from './in-force.js'
import { PUBLIC_COPY } from './public-copy.js'

export async function dropUnusedCopies (services) {
  const { db, clock } = services

  const links = db.select({ id: publicLinks.id }).from(publicLinks)
    .innerJoin(items, eq(items.id, publicLinks.fileId))
    .where(and(eq(items.blobId, objects.blobId), inForceAt(new Date(clock.now()))))

  const unused = await db.selectDistinct({ blobId: objects.blobId }).from(objects)
    .where(and(eq(objects.kind, PUBLIC_COPY), notExists(links)))

  for (const { blobId } of unused) await dropDerived(services, { blobId, kind: PUBLIC_COPY })
}
