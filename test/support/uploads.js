// Uploading, for tests. It imports nothing from the server, so it loads under Jest too.

import { createHash, randomUUID } from 'node:crypto'

import { MAX_WHOLE_UPLOAD_BYTES, PART_BYTES } from '@khizana/common/limits.js'

import { bodyOf } from './http-client.js'

export function hashOf (bytes) {
  return createHash('sha256').update(bytes).digest('hex')
}

/** What `POST /uploads` takes for these bytes. Any field can be overridden. */
export function uploadFields ({ bytes, folder, ...fields }) {
  return {
    id: randomUUID(),
    name: 'ملف.bin',
    sizeBytes: bytes.length,
    contentHash: hashOf(bytes),
    source: 'upload',
    folderId: folder?.id,
    ...fields
  }
}

/** Sends a file in one request, and gives the response. */
export function sendWhole (person, file) {
  const { id, ...fields } = uploadFields(file)
  const query = new URLSearchParams(Object.entries(fields).filter(([, value]) => value !== undefined))

  return person.put(`/uploads/${id}?${query}`, file.bytes)
}

/** The steps of an upload in parts, each giving its response. Nothing is sent until one is called. */
export function partedUpload (person, file) {
  const fields = uploadFields(file)
  const path = `/uploads/${fields.id}`
  const partCount = Math.ceil(file.bytes.length / PART_BYTES)

  const partBytes = (number) => file.bytes.subarray((number - 1) * PART_BYTES, number * PART_BYTES)
  const open = (changes) => person.post('/uploads', { ...fields, ...changes })
  const sendPart = (number, bytes = partBytes(number)) => person.put(`${path}/parts/${number}`, bytes)

  return {
    id: fields.id,
    open,
    sendPart,
    status: () => person.get(path),
    complete: () => person.post(`${path}/complete`),
    cancel: () => person.delete(path),

    async openAndSendAll () {
      bodyOf(await open())
      for (let number = 1; number <= partCount; number++) bodyOf(await sendPart(number))
    }
  }
}

/** Takes `{ bytes, name?, folder?, … }`, sends it as the app would, and gives the file. */
export async function upload (person, file) {
  if (file.bytes.length <= MAX_WHOLE_UPLOAD_BYTES) return bodyOf(await sendWhole(person, file))

  const parted = partedUpload(person, file)
  await parted.openAndSendAll()
  return bodyOf(await parted.complete())
}

export function download (person, file, headers) {
  return person.get(`/files/${file.id}/content`, undefined, { headers })
}

export async function usedBytesOf (person) {
  return bodyOf(await person.get('/me')).usedBytes
}
