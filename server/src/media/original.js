// Finds the stored original that a job works on.

import { mediaKind } from '@khizana/common/media-kind.js'

import { findContent } from '#server/storage/content.js'
import { UnreadableMedia } from './unreadable-media.js'

// A decoder holds the whole file in memory.
const MAX_PHOTO_BYTES = 200 * 1024 * 1024

export async function findOriginal (services, blobId) {
  const original = await findContent(services, { blobId })
  if (!original) throw new UnreadableMedia('The content is no longer stored')

  if (mediaKind(original.mime) === 'photo' && original.sizeBytes > MAX_PHOTO_BYTES) {
    throw new UnreadableMedia('The photo is too large to decode')
  }

  return original
}
