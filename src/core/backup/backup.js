// The gallery backup of one account: what the screens and the background task can ask of it.
// Each action resolves when the backup has finished or has to wait.

import { createBackupParts } from './parts.js'
import { createRuns } from './runs.js'

export function createBackup (account) {
  const { device } = account
  const lifetime = new AbortController()
  const parts = createBackupParts(account, { lifetime: lifetime.signal })
  const { settings, ledger, tally, galleryUploads, scanner, recheck } = parts
  const runs = createRuns(account, parts)

  // The permission comes first: without its location part, Android hands over altered bytes.
  async function turnOn () {
    await device.gallery.requestPermission()
    await settings.change({ isOn: true, checkedAt: settings.current().checkedAt ?? device.clock.now() })
    await runs.run()
  }

  async function turnOff () {
    scanner.cancel()
    await settings.change({ isOn: false })
  }

  async function setWifiOnly (wifiOnly) {
    await settings.change({ wifiOnly })
    await runs.run()
  }

  // Nothing travels again until a scan has found it in the new choice.
  async function setAlbums (albums) {
    scanner.cancel()
    tally.forgetAll()
    await settings.change({ albums })
    await runs.run()
  }

  /** One failure by its key, or with no key all of them. */
  async function retryFailed (key) {
    await galleryUploads.retry(galleryUploads.failed().filter((upload) => !key || upload.key === key))
    await runs.run()
  }

  async function backUpDeletedAgain () {
    await recheck.wantDeletedAgain()
    await runs.run()
  }

  async function stop () {
    lifetime.abort()
    runs.stop()
    await Promise.all([settings.close(), ledger.close(), galleryUploads.close()])
  }

  return {
    start: runs.start,
    stop,
    run: runs.run,
    runFor: runs.runFor,
    turnOn,
    turnOff,
    setWifiOnly,
    setAlbums,
    retryFailed,
    backUpDeletedAgain,
    recheck: recheck.all,
    countDeleted: recheck.deletions
  }
}
