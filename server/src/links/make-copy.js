// The jobs that make the cleaned copy behind a public link. The original is only read.

import { and, eq, inArray } from 'drizzle-orm'

import { blobs } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { publicLinks } from '#server/db/schema/links.js'
import { cleanVideo } from '#server/media/clean-video.js'
import { lendContent } from '#server/media/lend-content.js'
import { findOriginal } from '#server/media/original.js'
import { withScratchFile } from '#server/media/scratch-file.js'
import { UnreadableMedia } from '#server/media/unreadable-media.js'
import { findContent } from '#server/storage/content.js'
import { saveDerived } from '#server/storage/derived.js'
import { PUBLIC_COPY } from './public-copy.js'

export async function makePublicPhoto (services, { blobId, signal }) {
  if (await findContent(services, { blobId, kind: PUBLIC_COPY })) return

  const original = await findOriginal(services, blobId)
  const clean = (url) => services.decoder.cleanCopyOfPhoto({ url, signal })
  const { mime, bytes } = await lendContent(services, original, clean)

  await saveDerived(services, { blobId, kind: PUBLIC_COPY, mime, bytes: Buffer.from(bytes) })
  await tellOwner(services, blobId)
}

export async function makePublicVideo (services, { blobId, signal }) {
  if (await findContent(services, { blobId, kind: PUBLIC_COPY })) return
  if (!services.hasFfmpeg) throw new UnreadableMedia('A video cannot be cleaned without ffmpeg')

  const original = await findOriginal(services, blobId)
  await withScratchFile(async (path) => {
    await lendContent(services, original, (url) => cleanVideo({ url, path, signal }))
    await saveDerived(services, { blobId, kind: PUBLIC_COPY, mime: 'video/mp4', path })
  })

  await tellOwner(services, blobId)
}

export async function failLinks (services, { blobId }) {
  const { db } = services
  const files = db.select({ id: items.id }).from(items).where(eq(items.blobId, blobId))

  await db.update(publicLinks).set({ failed: true })
    .where(and(inArray(publicLinks.fileId, files), publicLinks.active))
  await tellOwner(services, blobId)
}

async function tellOwner ({ db, events }, blobId) {
  const [blob] = await db.select({ ownerUid: blobs.ownerUid }).from(blobs).where(eq(blobs.id, blobId))

  if (blob) events.linksChanged(blob.ownerUid)
}
