// The job that follows each new photo or video: its thumbnail, its preview and when it was taken.

import { mediaKind } from '@khizana/common/media-kind.js'
import { eq, like, sql } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { mediaFacts } from '#server/db/schema/media.js'
import { saveDerived } from '#server/storage/derived.js'
import { lendContent } from './lend-content.js'
import { findOriginal } from './original.js'
import { posterFrame, probeVideo } from './video.js'

export async function makePictures (services, { blobId, signal }) {
  const { decoder, hasFfmpeg } = services
  const original = await findOriginal(services, blobId)
  const isVideo = mediaKind(original.mime) === 'video'

  // Nothing is recorded, so a request for the poster tries again once ffmpeg is there.
  if (isVideo && !hasFfmpeg) return

  const draw = isVideo
    ? (url) => picturesOfVideo({ decoder, url, signal })
    : (url) => decoder.picturesOfPhoto({ url, signal })
  const { thumbnail, preview, takenAt, durationSeconds } = await lendContent(services, original, draw)

  // The date goes first, so that whoever has seen the thumbnail reads the right one.
  await stampFiles(services, { blobId, takenAt, durationSeconds })
  await Promise.all([
    saveDerived(services, { blobId, kind: 'thumbnail', mime: 'image/jpeg', bytes: Buffer.from(thumbnail) }),
    saveDerived(services, { blobId, kind: 'preview', mime: 'image/jpeg', bytes: Buffer.from(preview) })
  ])
  await saveFacts(services, { blobId, hasPictures: true, takenAt, durationSeconds })
}

export async function recordNoPictures (services, { blobId }) {
  await saveFacts(services, { blobId, hasPictures: false })
}

async function picturesOfVideo ({ decoder, url, signal }) {
  const { picture, takenAt, durationSeconds } = await probeVideo({ url, signal })
  const frame = await posterFrame({ url, picture, signal })
  const { thumbnail, preview } = await decoder.picturesOfFrame({ frame, signal })

  return { thumbnail, preview, takenAt, durationSeconds }
}

async function saveFacts ({ db }, facts) {
  await db.insert(mediaFacts).values(facts).onConflictDoUpdate({ target: mediaFacts.blobId, set: facts })
}

async function stampFiles ({ db, events }, { blobId, takenAt, durationSeconds }) {
  if (!takenAt && !durationSeconds) return

  const stamped = await db.update(items)
    .set({ takenAt: betterDate(takenAt), durationSeconds })
    .where(eq(items.blobId, blobId))
    .returning({ ownerUid: items.ownerUid, folderId: items.parentId })

  for (const place of stamped) events.folderChanged(place)
}

// A video that knows only UTC must not replace the local time that the phone's gallery gave.
function betterDate (takenAt) {
  if (!takenAt) return items.takenAt
  if (!takenAt.endsWith('Z')) return takenAt

  return sql`case when ${like(items.takenAt, '%Z')} then ${takenAt} else ${items.takenAt} end`
}
