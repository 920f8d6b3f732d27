// Downloads the kept files that have no copy yet, a few at a time and the smallest first, so that a
// ticket never waits behind a film.

import { reportUnexpected } from '#core/report-unexpected.js'

const FILES_AT_ONCE = 3
// After one of these, every file that waits would fail in the same way.
const STOPS_THE_REST = ['network', 'gateway']

export function createSaveQueue ({ device, store }, { kept, copies, onChange, onFailure }) {
  const report = reportUnexpected(device)
  /** File id → { controller, receivedBytes }, for the downloads under way. */
  const running = new Map()
  let waitingIds = []
  let stopped = false

  function maySave (record) {
    const { online, unmeteredWifi } = store.getState().connection

    return record?.item.type === 'file' && !record.copy && online && (unmeteredWifi || !record.waitsForWifi)
  }

  /** Looks again at what is missing and at what the network allows. */
  function refill ({ skip }) {
    for (const [id, { controller }] of running) {
      if (!maySave(kept.get(id))) controller.abort()
    }

    waitingIds = kept.all()
      .filter((record) => maySave(record) && !skip.has(record.item.id))
      .sort((one, other) => other.item.sizeBytes - one.item.sizeBytes)
      .map((record) => record.item.id)
    advance()
  }

  function advance () {
    if (stopped) return

    while (running.size < FILES_AT_ONCE && waitingIds.length > 0) {
      const id = waitingIds.pop()
      if (maySave(kept.get(id)) && !running.has(id)) save(kept.get(id).item).catch(report)
    }
    onChange()
  }

  async function save (file) {
    const download = { controller: new AbortController(), receivedBytes: 0 }
    const { signal } = download.controller
    const onProgress = (receivedBytes) => {
      download.receivedBytes = receivedBytes
      onChange()
    }

    running.set(file.id, download)
    try {
      await copies.save({ file, signal, onProgress })
    } catch (error) {
      // One that we stopped may have been asked for again while it was stopping.
      if (signal.aborted) waitingIds.push(file.id)
      else fail(file, error)
    }
    running.delete(file.id)
    advance()
  }

  function fail (file, error) {
    if (STOPS_THE_REST.includes(error.code)) waitingIds = []

    onFailure({ itemId: file.id, error })
  }

  return {
    refill,
    stop: () => { stopped = true },
    receivedBytes: (id) => running.get(id)?.receivedBytes ?? 0
  }
}
