// Tells when the screens have waited too long for any answer. On a connection that is up but carries
// nothing, a call and its retries take minutes to fail.

import { SECOND_MS } from '@khizana/common/time.js'

export const SILENCE_MS = 10 * SECOND_MS

// The gallery's queries ask the phone, and one of them waits for a person to answer its dialog.
const ASKS_THE_SERVER = { predicate: ({ queryKey }) => queryKey[0] !== 'gallery' }

/** Calls `listener` with whether the server is silent, until the result is called. */
export function watchSilence ({ device, queryClient }, listener) {
  let cancelTimer = null

  function endSilence () {
    cancelTimer?.()
    if (cancelTimer) listener(false)
    cancelTimer = null
  }

  function review ({ action, query } = {}) {
    const wasAnswered = action?.type === 'success' && !action.manual && ASKS_THE_SERVER.predicate(query)
    const isWaiting = queryClient.isFetching(ASKS_THE_SERVER) > 0

    if (wasAnswered || !isWaiting) endSilence()
    if (isWaiting) cancelTimer ??= device.clock.after(SILENCE_MS, () => listener(true))
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(review)
  review()

  return () => {
    unsubscribe()
    cancelTimer?.()
  }
}
