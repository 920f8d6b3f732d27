// Shows the notification under which Android lets a long upload go on when the app is left.

import { MAX_WHOLE_UPLOAD_BYTES } from '@khizana/common/limits.js'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { selectUploadSummary } from '#core/uploads/slice.js'
import { backupStrings } from '#strings/backup.js'
import { transferStrings } from '#strings/transfers.js'

const MANY_FILES = 10
const PERCENT = 100
const UPDATE_EVERY_MS = SECOND_MS
// It cannot be started again from the background, so it sits out a tunnel.
const LONGEST_WAIT_MS = 10 * MINUTE_MS
// Android ends the app when such a service passes six hours without the app being opened.
const LONGEST_UNATTENDED_MS = 5 * HOUR_MS
const PASSING_WAITS = ['offline', 'serverDown', 'needsWifi']

function describeWork (state) {
  const { phase, doneCount, totalCount, failedCount, current } = state.backup
  const { openCount, fraction, waitReason } = selectUploadSummary(state)
  const isLarge = (file) => file?.sizeBytes > MAX_WHOLE_UPLOAD_BYTES

  const byHand = openCount > 0 && {
    isLong: openCount >= MANY_FILES || state.uploads.transfers.some(isLarge),
    isWaiting: !state.uploads.transfers.some((transfer) => transfer.status === 'uploading'),
    title: transferStrings.summary({ openCount, waitReason }),
    body: transferStrings.title,
    done: Math.floor(fraction * PERCENT),
    total: PERCENT
  }
  const gallery = (phase === 'running' || PASSING_WAITS.includes(phase)) && {
    isLong: totalCount - doneCount - failedCount >= MANY_FILES || isLarge(current),
    isWaiting: phase !== 'running',
    title: backupStrings.phases[phase],
    body: backupStrings.doneOfTotal({ doneCount, totalCount }),
    done: doneCount,
    total: totalCount
  }

  const works = [byHand, gallery].filter(Boolean)
  return works.find((work) => !work.isWaiting) ?? works[0]
}

export function createProgressNotice ({ device, store }) {
  const { clock, notifications, appState, crashReports } = device
  let shown = null
  let attendedAt = 0
  let cancelWaitTimer = null

  function end () {
    cancelWaitTimer?.()
    cancelWaitTimer = null
    if (shown) notifications.endProgress().catch(crashReports.record)
    shown = null
  }

  function timeTheWait (isWaiting) {
    if (isWaiting) {
      cancelWaitTimer ??= clock.after(LONGEST_WAIT_MS, end)
      return
    }

    cancelWaitTimer?.()
    cancelWaitTimer = null
  }

  function review () {
    const now = clock.now()
    const isAttended = appState.current() === 'active'
    if (isAttended) attendedAt = now

    const work = describeWork(store.getState())
    if (!work || now - attendedAt > LONGEST_UNATTENDED_MS) return end()

    const { isLong, isWaiting, ...notice } = work
    if (!shown && !(isAttended && isLong && !isWaiting)) return

    timeTheWait(isWaiting)
    if (shown?.isWaiting === isWaiting && Math.abs(now - shown.at) < UPDATE_EVERY_MS) return

    shown = { at: now, isWaiting }
    notifications.showProgress(notice).catch(crashReports.record)
  }

  return { review, end, isShown: () => shown !== null && device.platform === 'android' }
}
