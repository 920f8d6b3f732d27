// Works out what the screens show of the backup.

import { mayReadGallery } from './scanner.js'
import { createTimeLeft } from './time-left.js'

const MAX_FAILURES_LISTED = 50
const MAX_WAITING_LISTED = 8

export function createProgress (account, { settings, tally, room, galleryUploads, scanner, waitReason }) {
  const { queue } = account.uploads.shared
  const timeLeft = createTimeLeft({ clock: account.device.clock, queue })

  function phaseOf ({ waitingCount, queued, failed }) {
    const { isScanning, hasFailed, permission } = scanner.status()
    if (!settings.current().isOn) return 'off'
    if (permission && !mayReadGallery(permission)) return 'denied'
    if (hasFailed) return 'scanFailed'

    if (waitingCount > 0) {
      const isFull = queued.length > 0 && !queued.some(room.mayFit)
      return waitReason() ?? (isFull ? 'storageFull' : 'running')
    }

    if (isScanning || !permission) return 'scanning'
    return failed.length > 0 ? 'incomplete' : 'done'
  }

  // The largest, since small photos come and go too fast to read.
  function currentFile (queued) {
    const travelling = queued.filter((upload) => upload.status === 'uploading' && upload.contentHash)
    const [upload] = travelling.sort((first, second) => second.sizeBytes - first.sizeBytes)
    if (!upload) return null

    return { name: upload.name, sizeBytes: upload.sizeBytes, sentBytes: queue.sentBytesOf(upload) }
  }

  function timeLeftMs ({ phase, waiting, queued }) {
    if (phase !== 'running') {
      timeLeft.forgetSpeed()
      return null
    }

    return timeLeft.estimate({ waiting, queued })
  }

  return function progress () {
    const { stored, deleted, pendingPhotos, pendingVideos } = tally.counts()
    const queued = galleryUploads.queued()
    const failed = galleryUploads.failed()
    const failedVideos = failed.filter((upload) => upload.asset.isVideo).length
    const failedPhotos = failed.length - failedVideos
    const waiting = { photos: pendingPhotos - failedPhotos, videos: pendingVideos - failedVideos }
    const phase = phaseOf({ waitingCount: waiting.photos + waiting.videos, queued, failed })

    return {
      ...settings.current(),
      phase,
      isLimited: scanner.status().permission === 'limited',
      doneCount: stored,
      totalCount: stored + pendingPhotos + pendingVideos,
      deletedCount: deleted,
      failedCount: failed.length,
      failures: failed.slice(0, MAX_FAILURES_LISTED).map((upload) => ({ ...upload })),
      waitingAssets: ['off', 'denied'].includes(phase) ? [] : tally.firstPending(MAX_WAITING_LISTED),
      current: currentFile(queued),
      timeLeftMs: timeLeftMs({ phase, waiting, queued })
    }
  }
}
