// Remembers that the account is full, so that the backup pauses once in place of failing file by
// file, and watches for room. Files smaller than the refused one still get their turn.

import { MINUTE_MS } from '@khizana/common/time.js'
import { reportUnexpected } from '#core/report-unexpected.js'

const CHECK_EVERY_MS = MINUTE_MS

export function createRoom ({ api, device, onChange, mayWork }) {
  let refusedBytes = Infinity
  let isChecking = false
  let cancelTimer = null

  const isFull = () => refusedBytes < Infinity

  async function check () {
    if (!isFull() || isChecking || !mayWork()) return

    isChecking = true
    const user = await api.session.me().catch(reportUnexpected(device))
    if (user && user.quotaBytes - user.usedBytes >= refusedBytes) refusedBytes = Infinity
    isChecking = false
    onChange()
  }

  function checkLater () {
    cancelTimer?.()
    cancelTimer = device.clock.after(CHECK_EVERY_MS, () => {
      if (isFull()) checkLater()
      check()
    })
  }

  function noteRefused (sizeBytes) {
    refusedBytes = Math.min(refusedBytes, sizeBytes)
    checkLater()
  }

  return {
    check,
    noteRefused,
    // One that is travelling may hold its quota already.
    mayFit: (upload) => upload.status === 'uploading' || (upload.sizeBytes ?? 0) < refusedBytes,
    isBusy: () => isChecking,
    stop: () => cancelTimer?.()
  }
}
