// A bounded folder of the thumbnails, previews and documents that were looked at. Unlike the system's
// image cache, it works with no network and can be emptied of what is no longer allowed.

import pLimit from 'p-limit'

import { createDownloadFolder } from '#core/content/download-folder.js'
import { fileIdOf, partName } from '#core/content/part-name.js'
import { reportUnexpected } from '#core/report-unexpected.js'

import { entriesOverLimit } from './cache-limit.js'

const THUMBNAILS_AT_ONCE = 6
// Listing the folder is slow, and a picture is small.
const PICTURES_BETWEEN_TRIMS = 200

export function createCache ({ api, device, live, uid }) {
  const folder = createDownloadFolder({ api, device, dir: `${device.fileSystem.cacheDir}/seen-${uid}` })
  const inThumbnailQueue = pLimit(THUMBNAILS_AT_ONCE)
  const report = reportUnexpected(device)
  const usedAt = new Map()
  let downloadCount = 0
  let unsubscribe = null

  const find = ({ file, part }) => folder.find(partName({ file, part }))

  /** Gives the path of that part of the file, downloading it if it is not here yet. */
  async function load ({ file, part, signal, onProgress }) {
    usedAt.set(partName({ file, part }), device.clock.now())

    const cached = await find({ file, part })
    if (cached) return cached

    const download = () => folder.downloadPart({ file, part, signal, onProgress })
    const path = await (part === 'thumbnail' ? inThumbnailQueue(download) : download())

    if (part === 'content' || downloadCount % PICTURES_BETWEEN_TRIMS === 0) trim().catch(report)
    downloadCount += 1

    return path
  }

  async function trim () {
    const entries = (await folder.list()).map((entry) => {
      return { ...entry, usedAt: Math.max(entry.modifiedAt, usedAt.get(entry.name) ?? 0) }
    })

    await drop(entriesOverLimit(entries).map((entry) => entry.name))
  }

  async function dropWithdrawn () {
    const names = await folder.names()
    const withdrawn = new Set(await api.sharing.withdrawn([...new Set(names.map(fileIdOf))]))

    await drop(names.filter((name) => withdrawn.has(fileIdOf(name))))
  }

  async function drop (names) {
    for (const name of names) usedAt.delete(name)

    await folder.remove(names)
  }

  function start () {
    folder.removeLeftovers().catch(report)
    folder.removeUnfinished().catch(report)
    unsubscribe = live.subscribe(async ({ kind }) => {
      if (kind === 'ready' || kind === 'sharesChanged') await dropWithdrawn()
    })
  }

  function stop () {
    unsubscribe?.()
    folder.close()
  }

  return { find, load, start, stop, wipe: folder.wipe }
}
