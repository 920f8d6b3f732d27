// The account's uploads: builds the queue, feeds it what is picked by hand, and keeps the screens told.

import { createLocalFiles } from './local-files.js'
import { createManualUploads } from './manual-uploads.js'
import { createServerWatch } from './server-watch.js'
import { transfersChanged } from './slice.js'
import { createUploadQueue } from './upload-queue.js'

const PROGRESS_EVERY_MS = 250

export function createUploads (account) {
  const { device, store, api } = account
  const localFiles = createLocalFiles(account)
  const serverWatch = createServerWatch(account, { onChange })
  const queue = createUploadQueue({ device, api, localFiles, serverWatch }, { onChange, onProgress })
  const manual = createManualUploads(account, { queue, localFiles, onChange })
  const { list } = manual.source
  const listeners = new Set()
  let starting = null
  let isRunning = false
  let isReviewDue = false
  let reviewedAt = 0

  queue.addSource(manual.source)

  function publish () {
    const uploads = list.all()
    if (uploads.length === 0 && store.getState().uploads.transfers.length === 0) return

    store.dispatch(transfersChanged({
      transfers: uploads.map((upload) => ({ ...upload, sentBytes: queue.sentBytesOf(upload) })),
      finished: manual.finished(),
      waitReason: serverWatch.waitReason()
    }))
  }

  function review () {
    isReviewDue = false
    if (!isRunning) return

    reviewedAt = device.clock.now()
    queue.review()
    publish()
    for (const listener of listeners) listener()
  }

  // Every part reports its changes here, and those made in one go lead to one review.
  function onChange () {
    if (isReviewDue) return

    isReviewDue = true
    Promise.resolve().then(review)
  }

  function onProgress () {
    if (Math.abs(device.clock.now() - reviewedAt) >= PROGRESS_EVERY_MS) onChange()
  }

  function subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  async function resume () {
    await list.load()
    const pickedNames = list.all().map((upload) => upload.pickedName)
    await localFiles.removeLeftovers({ keep: pickedNames }).catch(device.crashReports.record)

    isRunning = true
    await serverWatch.start()
  }

  function start () {
    starting ??= resume()
    return starting
  }

  async function stop () {
    isRunning = false
    serverWatch.stop()
    queue.rest()
    await queue.whenTripsEnd()
    await list.close()
  }

  return {
    ...manual.actions,
    start,
    stop,
    wipe: localFiles.wipe,
    // What the gallery backup builds on.
    shared: { queue, serverWatch, localFiles, onChange, subscribe, whenStarted: start }
  }
}
