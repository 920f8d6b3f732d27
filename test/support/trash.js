// Steps for tests about Trash.

import { randomBytes } from 'node:crypto'

import { bodyOf } from './http-client.js'
import { addFile, listed, pathOf } from './sharing.js'

export function addBytes (person, folder, sizeBytes) {
  return addFile(person, folder, { bytes: randomBytes(sizeBytes) })
}

/** Deletes the items one after another. */
export async function remove (person, ...items) {
  for (const item of items) bodyOf(await person.delete(pathOf(item)))
}

export function restore (person, item) {
  return person.post(`/trash/${item.id}/restore`)
}

export async function trashIds (person) {
  return (await listed(person, '/trash')).map((entry) => entry.id)
}
