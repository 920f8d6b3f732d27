// The gallery's assets as a source for the upload queue, and what each ending means for the backup.

import { SECOND_MS } from '@khizana/common/time.js'
import { createUploadList } from '#core/uploads/upload-list.js'
import { hasSameDates } from './ledger.js'

// Android dates a change to the second, so a camera's second write can keep the first one's date.
const DATE_SETTLES_MS = 2 * SECOND_MS

export function createGalleryUploads (account, parts) {
  const { queue, ledger, tally, room, knownContent, mayWork, offer, scanAgain, onChange } = parts
  const list = createUploadList(account, { name: 'backup-uploads', onChange })
  const vanishedIds = new Set()

  const isChosen = (upload) => Boolean(tally.pendingAsset(upload.key))
  const drop = (upload) => queue.drop({ list, upload })

  function add (drafts) {
    return list.add(drafts.map((draft) => ({ key: draft.asset.id, source: 'gallerySync', ...draft })))
  }

  function entryOf ({ asset, contentHash, hashedAt, outcome }) {
    const mayStillChange = Math.abs(hashedAt - asset.modifiedAt) < DATE_SETTLES_MS
    const modifiedAt = mayStillChange ? null : asset.modifiedAt

    return { id: asset.id, modifiedAt, takenAt: asset.takenAt, hash: contentHash, state: outcome }
  }

  /** Records assets that need no more work, unless a scan has seen them change meanwhile. */
  function settle (results) {
    for (const { asset, outcome } of results) {
      const latest = tally.pendingAsset(asset.id)
      if (!latest) continue

      if (hasSameDates(latest, asset)) tally.note(asset, outcome)
      else offer(latest)
    }

    return ledger.record(results.map(entryOf))
  }

  // In one go, so that no scan or feeder finds the asset half finished.
  function finish ({ upload, outcome, wasSent }) {
    return Promise.all([wasSent ? list.remove(upload) : drop(upload), settle([{ ...upload, outcome }])])
  }

  async function takesFailure ({ upload, error }) {
    if (error.code === 'storage_full') {
      room.noteRefused(upload.sizeBytes)
      return true
    }

    // What the gallery goes on listing but cannot open is a failure to show, not a deletion.
    if (error.code !== 'vanished' || vanishedIds.has(upload.key)) return false

    vanishedIds.add(upload.key)
    tally.forget(upload.key)
    await drop(upload)
    scanAgain()
    return true
  }

  function retryIfEdited (asset) {
    const upload = list.find(asset.id)
    if (upload?.status === 'failed' && !hasSameDates(upload.asset, asset)) list.retry(upload, { asset })
  }

  queue.addSource({
    list,
    finish,
    takesFailure,
    outcomeWithoutSending: knownContent.outcomeWithoutSending,
    allows: (upload) => mayWork() && isChosen(upload) && room.mayFit(upload)
  })

  return {
    add,
    drop,
    settle,
    retryIfEdited,
    load: list.load,
    close: list.close,
    has: (id) => Boolean(list.find(id)),
    all: list.all,
    queued: () => list.open().filter(isChosen),
    failed: () => list.parked().filter(isChosen),
    retry: (uploads) => Promise.all(uploads.map((upload) => list.retry(upload)))
  }
}
