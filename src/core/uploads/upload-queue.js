// The one queue that uploads by hand and the gallery backup share. It decides which files travel now.

import { attemptUpload } from './attempt-upload.js'
import { retryWaitMs } from './failure-rules.js'
import { discardSession } from './send-file.js'

/**
 * @typedef {object} Source Where uploads come from. Sources are served in the order they were added.
 * @property {object} list Its upload list
 * @property {Function} finish Records an upload that has ended well, and removes it from the list
 * @property {Function} [allows] Whether an upload may travel now
 * @property {Function} [grantsFor] The folder grants that an upload was picked under
 * @property {Function} [outcomeWithoutSending] 'stored' or 'deleted' when no bytes are needed
 * @property {Function} [takesFailure] True when the source has dealt with a failure itself
 */

// Android allows five requests to a host, and browsing needs the other two.
const MAX_FILES_AT_ONCE = 3
const MAX_BACKUP_VIDEOS_AT_ONCE = MAX_FILES_AT_ONCE - 1

const isBackupVideo = (upload) => upload.source === 'gallerySync' && upload.asset.isVideo

export function createUploadQueue (context, { onChange, onProgress }) {
  const { device, serverWatch } = context
  const sources = []
  const travelling = new Map()
  let isResting = false
  let movedBytes = 0
  let cancelRetryTimer = null

  const isOpen = () => !isResting && !serverWatch.waitReason()
  const mayTravel = ({ source, upload }) => isOpen() && (source.allows?.(upload) ?? true)

  function fitsBesideTheOthers (upload) {
    const others = [...travelling.keys()]
    if (travelling.has(upload) || others.length >= MAX_FILES_AT_ONCE) return false
    if (upload.contentHash && others.some((other) => other.contentHash === upload.contentHash)) return false

    return !isBackupVideo(upload) || others.filter(isBackupVideo).length < MAX_BACKUP_VIDEOS_AT_ONCE
  }

  function send ({ source, upload }) {
    const trip = { source, upload, controller: new AbortController(), sentBytes: 0 }

    function noteProgress (sentBytes) {
      movedBytes += sentBytes - Math.max(trip.sentBytes, upload.bytesSent)
      trip.sentBytes = sentBytes
      onProgress()
    }

    travelling.set(upload, trip)
    const { signal } = trip.controller
    trip.ended = attemptUpload(context, { source, upload, signal, onProgress: noteProgress })
      .catch(device.crashReports.record)
      .finally(() => {
        travelling.delete(upload)
        onChange()
      })
  }

  /** Stops what may no longer travel and starts what may. Safe to call at any time. */
  function review () {
    for (const trip of travelling.values()) {
      if (!mayTravel(trip)) trip.controller.abort()
    }

    const now = device.clock.now()
    let soonestRetryMs = Infinity
    for (const source of sources) {
      for (const upload of source.list.open()) {
        if (!mayTravel({ source, upload })) continue

        const waitMs = retryWaitMs({ upload, now })
        if (waitMs > 0) soonestRetryMs = Math.min(soonestRetryMs, waitMs)
        else if (fitsBesideTheOthers(upload)) send({ source, upload })
      }
    }

    cancelRetryTimer?.()
    if (soonestRetryMs < Infinity) cancelRetryTimer = device.clock.after(soonestRetryMs, onChange)
  }

  async function drop ({ list, upload }) {
    travelling.get(upload)?.controller.abort()
    await list.remove(upload)
    await discardSession(context, upload)
  }

  function setResting (value) {
    isResting = value
    review()
    onChange()
  }

  return {
    review,
    drop,
    isOpen,
    addSource: (source) => sources.push(source),
    wake: () => setResting(false),
    rest: () => setResting(true),
    whenTripsEnd: () => Promise.all([...travelling.values()].map((trip) => trip.ended)),
    isBusy: () => travelling.size > 0,
    sentBytesOf: (upload) => Math.max(upload.bytesSent, travelling.get(upload)?.sentBytes ?? 0),
    movedBytes: () => movedBytes
  }
}
