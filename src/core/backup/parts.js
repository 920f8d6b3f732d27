// Builds the backup's parts. An asset goes through them in this order:
// scanner → feeder (hash, ask the server) → gallery uploads (the queue) → ledger.

import { createAssetTable } from './asset-table.js'
import { createFeeder } from './feeder.js'
import { createGalleryUploads } from './gallery-uploads.js'
import { createKnownContent } from './known-content.js'
import { createLedger } from './ledger.js'
import { createRecheck } from './recheck.js'
import { createRoom } from './room.js'
import { createScanner, mayReadGallery } from './scanner.js'
import { createSettings } from './settings.js'
import { createTally } from './tally.js'

const PHOTO_FEED = { isVideo: false, smallestBatch: 8, lookAhead: 8 }
const VIDEO_FEED = { isVideo: true, smallestBatch: 1, lookAhead: 4 }

/** `lifetime` is a signal that aborts when the account closes. */
export function createBackupParts (account, { lifetime }) {
  const { device, api } = account
  const { queue, serverWatch, localFiles, onChange } = account.uploads.shared

  const settings = createSettings(account, { onChange })
  const assetTable = createAssetTable()
  const ledger = createLedger(account, { assetTable })
  const tally = createTally({ assetTable })
  const room = createRoom({ api, device, mayWork, onChange })
  const knownContent = createKnownContent({ api, device, ledger })
  const galleryUploads = createGalleryUploads(account, {
    queue, ledger, tally, room, knownContent, mayWork, offer, scanAgain, onChange
  })

  const feeding = { device, tally, galleryUploads, knownContent, localFiles, serverWatch, mayWork, onChange }
  const photoFeeder = createFeeder(feeding, PHOTO_FEED)
  const videoFeeder = createFeeder(feeding, VIDEO_FEED)
  const feeders = [photoFeeder, videoFeeder]

  const scanner = createScanner({
    device, lifetime, settings, assetTable, ledger, tally, galleryUploads, feeders, offer, onChange
  })
  const recheck = createRecheck({ api, device, lifetime, settings, ledger, tally, galleryUploads, scanner })

  function waitReason () {
    const { connected, unmeteredWifi } = serverWatch.network()
    const needsWifi = connected && !unmeteredWifi && settings.current().wifiOnly

    return needsWifi ? 'needsWifi' : serverWatch.waitReason()
  }

  // It covers hashing too, since reading an original can download it from iCloud.
  function mayWork () {
    const isAllowed = settings.current().isOn && mayReadGallery(scanner.status().permission)

    return isAllowed && !lifetime.aborted && queue.isOpen() && !waitReason()
  }

  function offer (asset) {
    const feeder = asset.isVideo ? videoFeeder : photoFeeder

    galleryUploads.retryIfEdited(asset)
    feeder.offer(asset.id)
  }

  function scanAgain () {
    scanner.request()
  }

  return { lifetime, settings, ledger, tally, room, galleryUploads, feeders, scanner, recheck, waitReason }
}
