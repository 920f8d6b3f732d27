// Sends one small photo the way gallery backup does.

import { hash, randomUUID } from 'node:crypto'

import { bodyOf } from './http-client.js'

const ONE_PIXEL_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64')

/** A tiny picture whose bytes differ at each call. */
export function newPhotoBytes () {
  return Buffer.concat([ONE_PIXEL_GIF, Buffer.from(randomUUID())])
}

export async function backUp (person, { bytes = newPhotoBytes(), ...fields } = {}) {
  const query = new URLSearchParams({
    name: 'photo.gif',
    source: 'gallerySync',
    sizeBytes: bytes.length,
    contentHash: hash('sha256', bytes),
    ...fields
  })

  return bodyOf(await person.put(`/uploads/${randomUUID()}?${query}`, bytes))
}
