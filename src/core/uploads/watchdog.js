// Gives up on work that has gone quiet or is no longer wanted. Work that moves is never cut.

import { UploadError } from './upload-error.js'

/**
 * Runs `work({ signal, reportProgress })`. Rejects with 'stalled' after `quietMs` without progress,
 * and with 'interrupted' when `signal` aborts, also where the work cannot be stopped.
 */
export async function withWatchdog ({ clock, signal, quietMs }, work) {
  if (signal?.aborted) throw new UploadError('interrupted')

  const controller = new AbortController()
  let cancelTimer = null
  let isOver = false
  let giveUp
  const givenUp = new Promise((_resolve, reject) => {
    giveUp = (code) => {
      reject(new UploadError(code))
      controller.abort()
    }
  })
  const interrupt = () => giveUp('interrupted')

  function reportProgress () {
    if (isOver || !quietMs) return

    cancelTimer?.()
    cancelTimer = clock.after(quietMs, () => giveUp('stalled'))
  }

  signal?.addEventListener('abort', interrupt)
  reportProgress()
  try {
    return await Promise.race([givenUp, work({ signal: controller.signal, reportProgress })])
  } finally {
    isOver = true
    cancelTimer?.()
    signal?.removeEventListener('abort', interrupt)
  }
}
