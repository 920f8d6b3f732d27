// Downloads a large file a range at a time, and adds each to the end of what came before. iOS keeps
// nothing of a request that is cut, so a range is the most that a cut can cost.

import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { ApiError, isPassingFailure } from '#core/api/api-error.js'

import { receive } from './receive.js'

// iOS reports no progress within a range, so each is sized to take about this long.
const RANGE_MS = 8 * SECOND_MS
export const SHORTEST_RANGE_BYTES = 512 * 1024
const LONGEST_RANGE_BYTES = 32 * 1024 * 1024

export const RETRY_MS = 5 * SECOND_MS
export const PATIENCE_MS = 5 * MINUTE_MS

export async function receiveInRanges (device, download) {
  const { clock, fileSystem } = device
  const { sizeBytes, send, joinedPath, rangePath, signal, onProgress } = download
  let offset = (await fileSystem.stat(joinedPath))?.sizeBytes ?? 0
  let rangeBytes = SHORTEST_RANGE_BYTES
  // Until a first range has come a failure shows at once, as it does for a small file.
  let giveUpAt = 0

  async function addRange () {
    // Android writes a little more after a stop, so no two requests share a path.
    const file = `${rangePath}-${device.newId()}`
    const range = { start: offset, length: Math.min(rangeBytes, sizeBytes - offset) }
    const watch = { clock, signal, onProgress: (bytes) => onProgress?.(range.start + bytes) }

    try {
      await receive(watch, (transfer) => send({ file, range, ...transfer }))
      // A Wi-Fi portal answers with a page of its own, and calls it a success.
      if ((await fileSystem.stat(file))?.sizeBytes !== range.length) throw new ApiError({ code: 'gateway' })

      await fileSystem.append({ from: file, to: joinedPath })
      offset += range.length
    } finally {
      await fileSystem.remove(file)
    }
  }

  while (offset < sizeBytes) {
    const startedAt = clock.now()
    onProgress?.(offset)

    try {
      await addRange()
      rangeBytes = nextRangeBytes({ rangeBytes, tookMs: clock.now() - startedAt })
      giveUpAt = clock.now() + PATIENCE_MS
    } catch (error) {
      if (signal.aborted || !isPassingFailure(error) || clock.now() >= giveUpAt) throw error

      rangeBytes = SHORTEST_RANGE_BYTES
      await pause({ clock, signal })
    }
  }
}

function nextRangeBytes ({ rangeBytes, tookMs }) {
  const fittingBytes = Math.round(rangeBytes * RANGE_MS / tookMs)

  return Math.min(Math.max(fittingBytes, SHORTEST_RANGE_BYTES), LONGEST_RANGE_BYTES)
}

function pause ({ clock, signal }) {
  return new Promise((resolve) => {
    const cancelTimer = clock.after(RETRY_MS, end)
    signal.addEventListener('abort', end)

    function end () {
      cancelTimer()
      signal.removeEventListener('abort', end)
      resolve()
    }
  })
}
