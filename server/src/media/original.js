// Fetches the stored original that a job works on.

import { buffer } from 'node:stream/consumers'

import { findContent, readContent } from '#server/storage/content.js'
import { UnreadableMedia } from './unreadable-media.js'

const MAX_PHOTO_BYTES = 200 * 1024 * 1024

export async function findOriginal (services, blobId) {
  const original = await findContent(services, { blobId })
  if (!original) throw new UnreadableMedia('The content is no longer stored')

  return original
}

export async function readPhoto (services, original) {
  if (original.sizeBytes > MAX_PHOTO_BYTES) throw new UnreadableMedia('The photo is too large to decode')

  return buffer(readContent(services, original))
}
