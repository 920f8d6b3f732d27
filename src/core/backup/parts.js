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
  const backup = { device, api, lifetime, ...account.uploads.shared, waitReason, mayWork, offer }

  function waitReason () {
    const { connected, unmeteredWifi } = backup.serverWatch.network()
    const needsWifi = connected && !unmeteredWifi && backup.settings.current().wifiOnly

    return needsWifi ? 'needsWifi' : backup.serverWatch.waitReason()
  }

  // It covers hashing too, since reading an original can download it from iCloud.
  function mayWork () {
    const isAllowed = backup.settings.current().isOn && mayReadGallery(backup.scanner.status().permission)

    return isAllowed && !lifetime.aborted && backup.queue.isOpen() && !waitReason()
  }

  function offer (asset) {
    backup.galleryUploads.retryIfEdited(asset)
    backup.feeders[asset.isVideo ? 'videos' : 'photos'].offer(asset.id)
  }

  backup.settings = createSettings(account, backup)
  backup.assetTable = createAssetTable()
  backup.ledger = createLedger(account, backup)
  backup.tally = createTally(backup)
  backup.room = createRoom(backup)
  backup.knownContent = createKnownContent(backup)
  backup.galleryUploads = createGalleryUploads(account, backup)
  backup.feeders = { photos: createFeeder(backup, PHOTO_FEED), videos: createFeeder(backup, VIDEO_FEED) }
  backup.scanner = createScanner(backup)
  backup.recheck = createRecheck(backup)

  return backup
}
