// The bytes of the files that are kept offline. They lie outside the cache, which the system may
// empty, in a folder that its backups leave out.

import { mediaKind } from '@khizana/common/media-kind.js'

import { createDownloadFolder } from '#core/content/download-folder.js'
import { fileIdOf, partName, PARTS } from '#core/content/part-name.js'

export function createCopies ({ api, device, uid }, kept) {
  const folder = createDownloadFolder({ api, device, dir: `${device.fileSystem.documentsDir}/offline-${uid}` })

  const find = ({ file, part }) => folder.find(partName({ file, part }))
  const partsOf = (file) => mediaKind(file.mime) ? PARTS : ['content']

  async function save ({ file, signal, onProgress }) {
    for (const part of partsOf(file)) {
      const isMissing = !await find({ file, part })
      if (isMissing && kept.get(file.id)) await savePart({ file, part, signal, onProgress })
    }

    const record = kept.get(file.id)
    if (!record) return

    const localPath = partName({ file, part: 'content' })
    const copy = { fileId: file.id, localPath, sizeBytes: file.sizeBytes, savedAt: device.clock.now() }
    await kept.save([{ item: record.item, copy }])
  }

  async function savePart ({ file, part, signal, onProgress }) {
    try {
      await folder.downloadPart({ file, part, signal, onProgress: part === 'content' ? onProgress : null })
    } catch (error) {
      if (error.code !== 'no_thumbnail') throw error
    }
  }

  /** Forgets these records with their bytes, and stops their downloads. */
  async function drop (records) {
    const files = records.map((record) => record.item).filter((item) => item.type === 'file')

    await Promise.all([
      kept.forget(records.map((record) => record.item.id)),
      folder.remove(files.flatMap((file) => partsOf(file).map((part) => partName({ file, part }))))
    ])
  }

  // A kill can leave bytes with no record, and a phone restored from a backup has records with no bytes.
  async function matchRecords () {
    await folder.removeLeftovers()
    const wholeNames = new Set((await folder.list()).map((entry) => entry.name))
    const missing = kept.all().filter(({ copy }) => copy && !wholeNames.has(copy.localPath))

    await kept.save(missing.map(({ item }) => ({ item, copy: null, waitsForWifi: true })))

    const names = [...wholeNames, ...await folder.unfinishedNames()]
    await folder.remove(names.filter((name) => !kept.get(fileIdOf(name))))
  }

  return { find, save, drop, matchRecords, close: folder.close, wipe: folder.wipe }
}
