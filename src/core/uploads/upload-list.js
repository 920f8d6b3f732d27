// The unfinished uploads of one source, saved one to a key so that they outlive the app.

import { openUploadRecords } from './upload-records.js'

/**
 * @typedef {object} Upload
 * @property {string} key
 * @property {'upload'|'gallerySync'} source
 * @property {object} [asset] The gallery asset that it reads
 * @property {string} [pickedName] Or our own copy of a picked document
 * @property {'pending'|'uploading'|'duplicate'|'failed'} status
 * @property {string|null} contentHash With the `sizeBytes` and `modifiedAt` of the file when hashed
 * @property {number} bytesSent What the server has confirmed
 * @property {number} attempts Failures since the last confirmed part
 * @property {number} mismatches Times that the content turned out not to be what was hashed
 * @property {string|null} lastError An error's code
 */

const UNMEASURED = { name: null, sizeBytes: null, modifiedAt: null, contentHash: null, bytesSent: 0 }
const UNTRIED = { status: 'pending', attempts: 0, mismatches: 0, lastError: null, retryAt: 0 }
const NEEDS_A_PERSON = ['duplicate', 'failed']

// A document that the picker could not copy is listed as failed, with nothing to send.
export function hasContent (upload) {
  return Boolean(upload.asset ?? upload.pickedName)
}

export function createUploadList (account, { name, onChange }) {
  const saved = openUploadRecords(account, name)
  // Kept apart, so that thousands of failures do not slow the search for the next file to send.
  const open = new Map()
  const parked = new Map()
  let lastPosition = 0

  const find = (key) => open.get(key) ?? parked.get(key)

  function place (upload) {
    const [home, other] = NEEDS_A_PERSON.includes(upload.status) ? [parked, open] : [open, parked]
    other.delete(upload.key)
    home.set(upload.key, upload)
  }

  async function load () {
    const uploads = Object.values(await saved.readAll())
    uploads.sort((first, second) => first.position - second.position)

    for (const upload of uploads) {
      place(upload.status === 'uploading' ? { ...upload, status: 'pending' } : upload)
      lastPosition = upload.position
    }
  }

  async function add (newcomers) {
    const uploads = newcomers.map((fields) => ({
      ...UNMEASURED,
      ...UNTRIED,
      position: ++lastPosition,
      uploadSessionId: account.device.newId(),
      ...fields
    }))

    // The session id is saved before any request uses it, so a kill cannot lead to a second file.
    await saved.save(uploads.map((upload) => [upload.key, upload]))
    uploads.forEach(place)
    onChange()
  }

  async function update (upload, changes) {
    if (find(upload.key) !== upload) return

    place(Object.assign(upload, changes))
    onChange()
    await saved.save([[upload.key, upload]])
  }

  async function remove (upload) {
    if (find(upload.key) !== upload) return

    open.delete(upload.key)
    parked.delete(upload.key)
    onChange()
    await saved.remove([upload.key])
  }

  return {
    load,
    add,
    update,
    remove,
    find,
    retry: (upload, changes) => update(upload, { ...UNTRIED, ...changes }),
    open: () => [...open.values()],
    parked: () => [...parked.values()],
    all: () => [...open.values(), ...parked.values()],
    close: saved.close
  }
}
