// Gives up on work that has gone quiet or is no longer wanted. Work that moves is never cut.

import { UploadError } from './upload-error.js'

/**
 * Waits for `work(reportProgress)`, which it cannot stop. Rejects with 'stalled' after `quietMs`
 * without progress, and with 'interrupted' when `signal` aborts.
 */
export async function unlessGivenUp ({ clock, signal, quietMs }, work) {
  if (signal?.aborted) throw new UploadError('interrupted')

  let cancelTimer = null
  let isOver = false
  let giveUp
  const givenUp = new Promise((_resolve, reject) => {
    giveUp = (code) => reject(new UploadError(code))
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
    return await Promise.race([givenUp, work(reportProgress)])
  } finally {
    isOver = true
    cancelTimer?.()
    signal?.removeEventListener('abort', interrupt)
  }
}

/** The same for `work({ signal, reportProgress })`, which is told to stop when it is given up on. */
export async function withWatchdog (limits, work) {
  const controller = new AbortController()
  const { signal } = controller

  try {
    return await unlessGivenUp(limits, (reportProgress) => work({ signal, reportProgress }))
  } catch (error) {
    controller.abort()
    throw error
  }
}
