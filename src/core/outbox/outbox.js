// Hands a file or an archive out of the app: to the phone's files, its gallery or another app. Each
// goes through a short-lived copy that carries its real name.

import { cleanName, splitExtension } from '@khizana/common/names.js'
import { MINUTE_MS } from '@khizana/common/time.js'

import { createDownloadFolder } from '#core/content/download-folder.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { createTurns } from '#core/turns.js'

import { galleryName } from './gallery-name.js'

// Android says that a file is shared as soon as an app is chosen, before that app has read it.
const TIME_TO_READ_MS = 5 * MINUTE_MS
const MAX_NAME_BYTES = 255

export function createOutbox ({ api, cache, device, offline, uid }) {
  const { fileSystem } = device
  const dir = `${fileSystem.cacheDir}/outbox-${uid}`
  const report = reportUnexpected(device)
  const folders = []
  let emptied = null

  function prepareFile ({ file, signal, onProgress }) {
    return prepare({ name: file.name, mime: file.mime }, async ({ folder, name }) => {
      const original = { file, part: 'content' }
      const localPath = await offline.find(original) ?? await cache.find(original)
      if (!localPath) return folder.downloadPart({ ...original, name, withGrants: true, signal, onProgress })

      const copy = ({ path }) => fileSystem.copy({ from: localPath, to: path })
      return folder.add({ name, expected: file, signal }, copy)
    })
  }

  function prepareArchive ({ folderId, title, sizeBytes, signal, onProgress }) {
    const send = (transfer) => api.content.downloadArchive({ folderId, ...transfer })

    return prepare({ name: `${title}.zip`, mime: 'application/zip' }, ({ folder, name }) => {
      return folder.download({ name, send, expected: { sizeBytes }, signal, onProgress })
    })
  }

  // Each copy has a folder to itself, since two files may share a name.
  async function prepare ({ name: wantedName, mime }, fill) {
    const folder = createDownloadFolder({ api, device, dir: `${dir}/${folders.length}` })
    const name = diskName(wantedName)
    folders.push(folder)

    await emptied
    try {
      return createCopy({ device, folder, file: { path: await fill({ folder, name }), name, mime } })
    } catch (error) {
      await folder.wipe()
      throw error
    }
  }

  const wipe = () => fileSystem.remove(dir)

  return {
    prepareFile,
    prepareArchive,
    start: () => { emptied = wipe().catch(report) },
    stop: () => folders.forEach((folder) => folder.close()),
    wipe
  }
}

function createCopy ({ device, folder, file }) {
  // The screen may close while the system's own dialog still needs the file.
  const inTurn = createTurns()
  const remove = () => folder.wipe().catch(reportUnexpected(device))
  let wentToAnApp = false

  function pathForGallery () {
    const name = diskName(galleryName(file))
    const copy = ({ path }) => device.fileSystem.copy({ from: file.path, to: path })

    return name === file.name ? file.path : folder.add({ name, expected: {} }, copy)
  }

  /** `destination` is 'files', 'gallery' or 'app'. Gives false when the person cancelled. */
  async function deliver (destination) {
    if (destination === 'files') return device.picker.saveFile(file)

    if (destination === 'gallery') {
      await device.gallery.saveToGallery({ path: await pathForGallery(), isVideo: file.mime.startsWith('video/') })
    } else {
      wentToAnApp = true
      await device.shareSheet.file(file)
    }
    return true
  }

  return {
    deliver: (destination) => inTurn(() => deliver(destination)),
    discard: () => inTurn(() => wentToAnApp ? device.clock.after(TIME_TO_READ_MS, remove) : remove())
  }
}

// Our names may have 255 characters, but a phone's disk counts bytes, and an Arabic letter takes two.
function diskName (name) {
  const { stem, extension } = splitExtension(cleanName(name))
  const characters = Array.from(stem)
  while (byteLength(characters.join('') + extension) > MAX_NAME_BYTES) characters.pop()

  return characters.join('') + extension
}

function byteLength (text) {
  return encodeURIComponent(text).replace(/%../g, '.').length
}
