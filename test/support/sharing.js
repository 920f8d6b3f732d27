// Steps for tests about shares and folder locks. Each takes the person who acts first.

import { randomUUID } from 'node:crypto'

import { bodyOf } from './http-client.js'
import { partedUpload, sendWhole } from './uploads.js'

export const PASSWORD = '1234'

/** Gives the response, so that a test can look at a refusal. */
export function tryShare (person, item, recipient, perms = {}) {
  const { publicId } = recipient.user

  return person.post('/shares', { itemType: item.type, itemId: item.id, publicId, perms })
}

export async function share (person, item, recipient, perms) {
  return bodyOf(await tryShare(person, item, recipient, perms))
}

export function tryAddFile (person, folder, file) {
  return sendWhole(person, { name: 'عقد.txt', bytes: Buffer.from(randomUUID()), folder, ...file })
}

export async function addFile (person, folder, file) {
  return bodyOf(await tryAddFile(person, folder, file))
}

/** Opens an upload of one part, and gives the steps that are left. */
export async function beginUpload (person, folder, bytes = Buffer.from(randomUUID())) {
  const upload = partedUpload(person, { folder, bytes })
  bodyOf(await upload.open())

  return upload
}

/** An owner's folder with one file in it, shared with a recipient. */
export async function sharedFolder (server, perms) {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const folder = await owner.createFolder('عمل')
  const file = await addFile(owner, folder)

  return { owner, recipient, folder, file, given: await share(owner, folder, recipient, perms) }
}

export function pathOf (item) {
  return `/${item.type}s/${item.id}`
}

export async function rightsOver (person, item) {
  return bodyOf(await person.get(pathOf(item))).can
}

export async function listed (person, path) {
  return bodyOf(await person.get(path)).items
}

export async function lock (owner, folder, password = PASSWORD) {
  bodyOf(await owner.put(`/folders/${folder.id}/password`, { password }))
}

export function tryUnlock (person, folder, password = PASSWORD) {
  return person.post(`/folders/${folder.id}/unlock`, { password })
}

/** The person's later requests carry the grant, until `forgetGrants`. */
export async function unlock (person, folder, password) {
  person.grants.push(bodyOf(await tryUnlock(person, folder, password)).grant)
}

export function forgetGrants (person) {
  person.grants.length = 0
}
