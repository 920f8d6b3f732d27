// Reads what an upload sends, and owns the copies made on the way. Only paths and hashes come
// into JavaScript, never a file's bytes.

import { MINUTE_MS } from '@khizana/common/time.js'
import { UploadError } from './upload-error.js'
import { unlessGivenUp } from './watchdog.js'

// iOS may fetch an original from iCloud first. It reports no progress, and can hang.
const PHOTO_OPEN_MS = 3 * MINUTE_MS
const VIDEO_OPEN_MS = 30 * MINUTE_MS

function rejectAsUploadError (error) {
  throw new UploadError(error.code === 'no_space' ? 'no_space' : 'unreadable', error)
}

export function isSameVersion (first, second) {
  return first.sizeBytes === second.sizeBytes && first.modifiedAt === second.modifiedAt
}

export function createLocalFiles ({ device, uid }) {
  const { fileSystem, gallery, clock } = device
  const pickedDir = `${fileSystem.documentsDir}/picked-${uid}`
  const scratchDir = `${fileSystem.cacheDir}/uploading`

  const pickedPath = (pickedName) => `${pickedDir}/${pickedName}`
  const stat = (path) => fileSystem.stat(path).catch(rejectAsUploadError)
  const remove = (path) => fileSystem.remove(path).catch(device.crashReports.record)

  // The system may empty the cache folder at any moment.
  async function newScratchPath () {
    await fileSystem.makeDir(scratchDir).catch(rejectAsUploadError)
    return `${scratchDir}/${device.newId()}`
  }

  async function openAsset ({ asset, signal }) {
    const quietMs = asset.isVideo ? VIDEO_OPEN_MS : PHOTO_OPEN_MS
    const copyTo = await newScratchPath()
    let opening = null

    function open () {
      opening = gallery.openOriginal({ asset, copyTo }).catch(rejectAsUploadError)
      return opening
    }

    try {
      return await unlessGivenUp({ clock, signal, quietMs }, open)
    } catch (error) {
      // A copy that was given up on is still being written, so it is removed when that ends.
      Promise.allSettled([opening]).then(() => remove(copyTo))
      throw error
    }
  }

  /** Lends `work` the `{ path, name, sizeBytes, modifiedAt }` of an asset or a picked document. */
  async function withFile ({ asset, pickedName, name, signal }, work) {
    const opened = asset ? await openAsset({ asset, signal }) : { path: pickedPath(pickedName), name }
    if (!opened) throw new UploadError('vanished')

    try {
      const facts = await stat(opened.path)
      if (!facts) throw new UploadError(opened.isCopy ? 'unreadable' : 'vanished')

      // A copy's own time says only when it was copied.
      const modifiedAt = opened.isCopy ? asset.modifiedAt : facts.modifiedAt
      return await work({ ...opened, sizeBytes: facts.sizeBytes, modifiedAt })
    } finally {
      if (opened.isCopy) await remove(opened.path)
    }
  }

  async function measure ({ file, signal }) {
    const hashedAt = clock.now()
    const hash = () => fileSystem.hash(file.path).catch(rejectAsUploadError)
    const contentHash = await unlessGivenUp({ clock, signal }, hash)

    return { contentHash, hashedAt, name: file.name, sizeBytes: file.sizeBytes, modifiedAt: file.modifiedAt }
  }

  /** Copies a range into a scratch file, and gives its path for the caller to remove. */
  async function cutPart ({ file, start, end }) {
    const path = await newScratchPath()
    try {
      await fileSystem.slice({ from: file.path, to: path, start, end }).catch(rejectAsUploadError)

      const source = file.isCopy ? file : await stat(file.path)
      if (!source) throw new UploadError('vanished')
      if (!isSameVersion(source, file)) throw new UploadError('changed')

      // iOS reports success for a slice that it had no room to write.
      const part = await stat(path)
      if (!part) throw new UploadError('unreadable')
      if (part.sizeBytes !== end - start) throw new UploadError('no_space')

      return path
    } catch (error) {
      await remove(path)
      throw error
    }
  }

  /** Removes what a killed app left behind: all but the picked documents that are still queued. */
  async function removeLeftovers ({ keep }) {
    await remove(scratchDir)

    const wanted = new Set(keep)
    for (const entry of await fileSystem.list(pickedDir)) {
      if (!wanted.has(entry.name)) await remove(entry.path)
    }
  }

  async function wipe () {
    await remove(scratchDir)
    await remove(pickedDir)
  }

  return { pickedDir, pickedPath, withFile, measure, cutPart, remove, removeLeftovers, wipe }
}
