// The phone's storage, in memory. It outlives a run of the app, and every stand-in that touches a
// file shares it.

import { noSpaceError } from '#device/device-errors.js'

const DEFAULT_FREE_BYTES = 64 * 1024 ** 3
const DOCUMENTS = '/documents'
const CACHE = '/cache'

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'))
const isWithin = (path, folder) => path === folder || path.startsWith(`${folder}/`)

export const nameOf = (path) => path.slice(path.lastIndexOf('/') + 1)

export function createDisk ({ platform, clock }) {
  // Both are keyed by the path inside the app's container.
  const files = new Map()
  const folders = new Set([DOCUMENTS, CACHE])
  let freeBytes = DEFAULT_FREE_BYTES
  let containerNumber = 0
  let findOutside = () => null

  const container = () => `/apps/khizana-${containerNumber}`
  const isInside = (path) => isWithin(path, container())

  function keyOf (path) {
    if (!isInside(path)) throw new Error(`EACCES: ${path} is outside the app's container`)

    return path.slice(container().length)
  }

  /** Gives `{ content, modifiedAt }`, or null. */
  function find (path) {
    return isInside(path) ? files.get(keyOf(path)) ?? null : findOutside(path)
  }

  function read (path) {
    const file = find(path)
    if (!file) throw new Error(`ENOENT: no such file, ${path}`)

    return file.content
  }

  function removeFile (key) {
    freeBytes += files.get(key).content.sizeBytes
    files.delete(key)
  }

  function write (path, content) {
    const key = keyOf(path)
    if (!folders.has(parentOf(key))) throw new Error(`ENOENT: no such folder, ${parentOf(path)}`)

    if (files.has(key)) removeFile(key)
    if (content.sizeBytes > freeBytes) throw noSpaceError()

    freeBytes -= content.sizeBytes
    files.set(key, { content, modifiedAt: clock.now() })
  }

  function remove (path) {
    const key = keyOf(path)
    if (files.has(key)) removeFile(key)
    if (!folders.has(key)) return

    for (const file of files.keys()) if (isWithin(file, key)) removeFile(file)
    for (const folder of folders) if (isWithin(folder, key)) folders.delete(folder)
    folders.add(DOCUMENTS).add(CACHE)
  }

  return {
    find,
    read,
    write,
    remove,
    documentsDir: () => container() + DOCUMENTS,
    cacheDir: () => container() + CACHE,
    filePaths: () => [...files.keys()].map((key) => container() + key),
    freeBytes: () => freeBytes,
    setFreeBytes (bytes) { freeBytes = bytes },

    makeDir (path) {
      for (let key = keyOf(path); key !== ''; key = parentOf(key)) folders.add(key)
    },

    pathsIn (folder) {
      return [...folders, ...files.keys()]
        .filter((key) => parentOf(key) === keyOf(folder))
        .map((key) => container() + key)
    },

    // iOS gives the container a new address with every update of the app.
    moveContainer () {
      if (platform === 'ios') containerNumber += 1
    },

    /** Lets the gallery answer for Android's `content://` addresses. */
    mount (finder) { findOutside = finder }
  }
}
