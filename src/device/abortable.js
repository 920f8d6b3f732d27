// Ties native work to an abort signal.

import { abortError } from './device-errors.js'

/** `start` begins the work, settles the promise, and returns the function that stops it. */
export function abortable (signal, start) {
  let abort

  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw abortError()

    const stop = start({ resolve, reject })
    abort = () => {
      reject(abortError())
      stop()
    }
    signal?.addEventListener('abort', abort)
  }).finally(() => signal?.removeEventListener('abort', abort))
}
