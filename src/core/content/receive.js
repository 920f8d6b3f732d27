// Watches over one transfer from the server. The phone's libraries never give up on a silent one.

import { MINUTE_MS } from '@khizana/common/time.js'

import { ApiError } from '#core/api/api-error.js'
import { withWatchdog } from '#core/uploads/watchdog.js'

const STALL_MS = MINUTE_MS

/** Runs `transfer({ signal, onProgress })`. A stall or an abort rejects as a 'network' ApiError. */
export async function receive ({ clock, signal, onProgress }, transfer) {
  try {
    return await withWatchdog({ clock, signal, quietMs: STALL_MS }, (watchdog) => transfer({
      signal: watchdog.signal,
      onProgress (receivedBytes) {
        watchdog.reportProgress()
        onProgress?.(receivedBytes)
      }
    }))
  } catch (cause) {
    if (cause.cause?.code === 'no_space') throw new ApiError({ code: 'no_space', cause })
    if (cause.code === 'stalled' || cause.code === 'interrupted') throw new ApiError({ code: 'network', cause })
    throw cause
  }
}
