// Sends one small photo the way gallery backup does.

import { randomUUID } from 'node:crypto'

import { upload } from './uploads.js'

const ONE_PIXEL_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64')

/** A tiny picture whose bytes differ at each call. */
export function newPhotoBytes () {
  return Buffer.concat([ONE_PIXEL_GIF, Buffer.from(randomUUID())])
}

export function backUp (person, file) {
  return upload(person, { bytes: newPhotoBytes(), name: 'photo.gif', source: 'gallerySync', ...file })
}
