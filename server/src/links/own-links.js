// An owner's public links: listing them, and disabling one.

import { and, eq, exists } from 'drizzle-orm'

import { ownerRights } from '#server/access/rights.js'
import { objects } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { publicLinks } from '#server/db/schema/links.js'
import { itemJson } from '#server/files/item-json.js'
import { ApiError } from '#server/http/api-error.js'
import { selectPage } from '#server/http/paging.js'
import { participantCount } from '#server/shares/participant-count.js'
import { inForceAt } from './in-force.js'
import { PUBLIC_COPY } from './public-copy.js'

export function listLinks ({ db, clock, settings }, { caller, fileId, ...page }) {
  return selectPage(selectLinks(db), {
    ...page,
    where: and(
      eq(publicLinks.ownerUid, caller.uid),
      inForceAt(new Date(clock.now())),
      fileId && eq(publicLinks.fileId, fileId)
    ),
    columns: [publicLinks.createdAt, publicLinks.id],
    order: 'desc',
    valuesOf: ({ link }) => [link.createdAt, link.id],
    toJson: (row) => linkJson(row, settings)
  })
}

export async function findOwnLink ({ db, settings }, { caller, id }) {
  const [row] = await selectLinks(db).where(isOwnLink({ caller, id }))
  if (!row) throw new ApiError('no_access')

  return linkJson(row, settings)
}

export async function disableLink (services, { caller, id }) {
  await services.db.update(publicLinks).set({ active: false }).where(isOwnLink({ caller, id }))
  services.events.linksChanged(caller.uid)

  return findOwnLink(services, { caller, id })
}

export function linkUrl ({ publicUrl }, slug) {
  return `${publicUrl}/p/${slug}`
}

function isOwnLink ({ caller, id }) {
  return and(eq(publicLinks.id, id), eq(publicLinks.ownerUid, caller.uid))
}

function selectLinks (db) {
  const copy = db.select().from(objects)
    .where(and(eq(objects.blobId, items.blobId), eq(objects.kind, PUBLIC_COPY)))

  return db.select({ link: publicLinks, file: items, sharedWith: participantCount, hasCopy: exists(copy) })
    .from(publicLinks)
    .innerJoin(items, eq(items.id, publicLinks.fileId))
}

function linkJson ({ link: { failed, ...link }, file, sharedWith, hasCopy }, settings) {
  return {
    ...link,
    url: linkUrl(settings, link.slug),
    status: copyStatus({ failed, hasCopy }),
    // A disabled link's file may since have gone under a lock.
    file: link.active ? itemJson(file, { can: ownerRights('file'), sharedWith }) : null
  }
}

function copyStatus ({ failed, hasCopy }) {
  if (failed) return 'failed'

  return hasCopy ? 'ready' : 'preparing'
}
