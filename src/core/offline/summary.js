// How far one chosen item has come, as the screens show it.

import { isPassingFailure } from '#core/api/api-error.js'

/**
 * `records` are the item's own and those beneath it.
 * @returns {{ status: 'saved'|'saving'|'waiting'|'waitingForWifi'|'failed', errorCode, failedCount,
 *   fileCount, savedCount, sizeBytes, savedBytes }}
 */
export function summarize ({ records, failures, receivedBytes, connection }) {
  const files = records.filter(({ item }) => item.type === 'file')
  const unsaved = files.filter(({ copy }) => !copy)
  const unlisted = records.filter(({ item, listedAt }) => item.type === 'folder' && listedAt === null)
  const errors = [...unsaved, ...unlisted].map(({ item }) => failures.get(item.id)).filter(Boolean)
  const lastingErrors = errors.filter((error) => !isPassingFailure(error))

  function status () {
    if (unsaved.length === 0 && unlisted.length === 0) return 'saved'
    if (lastingErrors.length > 0) return 'failed'
    if (!connection.online || errors.length > 0) return 'waiting'

    const allWait = unlisted.length === 0 && unsaved.every((record) => record.waitsForWifi)
    return allWait && !connection.unmeteredWifi ? 'waitingForWifi' : 'saving'
  }

  return {
    status: status(),
    errorCode: lastingErrors[0]?.code ?? null,
    failedCount: lastingErrors.length,
    fileCount: files.length,
    savedCount: files.length - unsaved.length,
    sizeBytes: totalOf(files, ({ item }) => item.sizeBytes),
    savedBytes: totalOf(files, ({ item, copy }) => copy ? copy.sizeBytes : receivedBytes(item.id))
  }
}

export function totalOf (records, bytesOf) {
  return records.reduce((total, record) => total + bytesOf(record), 0)
}
