// Draws the pictures that are made of a photo: its thumbnail and preview, and its public copy.

import sharp from 'sharp'

import { PREVIEW_SIDE, THUMBNAIL_SIDE } from '../picture-sizes.js'
import { photoTakenAt } from '../taken-at.js'
import { openPhoto } from './open-photo.js'

// Most pictures with transparency are dark marks meant for paper.
const BEHIND_TRANSPARENCY = { background: 'white' }

// A format that every browser shows is kept. Any other becomes a JPEG.
const PUBLIC_FORMATS = { jpeg: { quality: 92 }, webp: { quality: 92 }, png: {}, gif: {} }

export async function drawPictures (bytes) {
  const { image, metadata } = await openPhoto(bytes)

  const { data, info } = await image
    .resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten(BEHIND_TRANSPARENCY)
    .raw()
    .toBuffer({ resolveWithObject: true })
  const raw = { width: info.width, height: info.height, channels: info.channels }

  const preview = await sharp(data, { raw }).jpeg({ quality: 80 }).toBuffer()
  const thumbnail = await sharp(data, { raw })
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'outside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer()

  return { thumbnail, preview, takenAt: photoTakenAt(metadata) }
}

// Drawn afresh from its pixels, so nothing else survives: no tag, and no clip hidden after its end.
export async function cleanPhoto (bytes) {
  const { image, metadata } = await openPhoto(bytes, { keepMotion: true })
  const format = metadata.format in PUBLIC_FORMATS ? metadata.format : 'jpeg'
  if (format === 'jpeg') image.flatten(BEHIND_TRANSPARENCY)

  return { mime: `image/${format}`, bytes: await image.toFormat(format, PUBLIC_FORMATS[format]).toBuffer() }
}
