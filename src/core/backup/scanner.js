// Compares the whole gallery with the ledger, asset by asset and never from a date onwards, and offers
// what differs to the feeders. Scans never overlap: one asked for during another follows it.

import { forEachGalleryPage } from './gallery-pages.js'

export function mayReadGallery (permission) {
  return permission === 'granted' || permission === 'limited'
}

export function createScanner ({
  device, lifetime, settings, assetTable, ledger, tally, galleryUploads, feeders, offer, onChange
}) {
  const status = { isScanning: false, hasFailed: false, permission: null }
  let controller = null
  let isScanWanted = false
  let scanNumber = 0
  let missedLastTime = new Set()

  const wasSeen = (row) => row.seenInScan === scanNumber

  function notePage (assets) {
    for (const asset of assets) {
      assetTable.rowOf(asset.id).seenInScan = scanNumber

      const outcome = ledger.outcomeOf(asset)
      tally.note(asset, outcome)
      if (!outcome) offer(asset)
    }
    onChange()
  }

  // A deletion between two pages makes a scan skip other assets, so one miss proves nothing.
  async function dropUploadsMissedTwice () {
    const missed = galleryUploads.all().filter((upload) => !wasSeen(assetTable.rowOf(upload.key)))
    const missedTwice = missed.filter((upload) => missedLastTime.has(upload))

    missedLastTime = new Set(missed)
    if (missed.length > missedTwice.length) isScanWanted = true
    await Promise.all(missedTwice.map(galleryUploads.drop))
  }

  async function scan (signal) {
    await ledger.load()
    if (signal.aborted) return

    // Nothing has been read yet, so this scan also serves those asked for since it began.
    isScanWanted = false
    status.permission = await device.gallery.permission()
    if (!mayReadGallery(status.permission)) return

    for (const feeder of feeders) feeder.startOver()

    const { albums } = settings.current()
    scanNumber += 1
    await forEachGalleryPage({ gallery: device.gallery, albums, signal }, notePage)
    if (signal.aborted) return

    tally.keepOnly(wasSeen)
    await dropUploadsMissedTwice()
    await settings.change({ lastRunAt: device.clock.now() })
  }

  async function scanWhileWanted () {
    status.isScanning = true
    while (isScanWanted) {
      isScanWanted = false
      status.hasFailed = false
      controller = new AbortController()
      await scan(controller.signal).catch((error) => {
        status.hasFailed = true
        device.crashReports.record(error)
      })
    }
    status.isScanning = false
    onChange()
  }

  function request () {
    if (!settings.current().isOn || lifetime.aborted) return

    isScanWanted = true
    if (!status.isScanning) scanWhileWanted()
    onChange()
  }

  function cancel () {
    isScanWanted = false
    controller?.abort()
  }

  return { request, cancel, status: () => status, isBusy: () => status.isScanning }
}
