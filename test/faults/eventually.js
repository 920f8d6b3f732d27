// Waits for something that another process does in its own time.

import { setTimeout as pause } from 'node:timers/promises'

import { MINUTE_MS } from '@khizana/common/time.js'

const PATIENCE_MS = 2 * MINUTE_MS
const POLL_MS = 50

/** Gives the first truthy result of `attempt`. */
export async function eventually (what, attempt) {
  const deadline = Date.now() + PATIENCE_MS

  while (Date.now() < deadline) {
    const result = await attempt()
    if (result) return result
    await pause(POLL_MS)
  }

  throw new Error(`Waited in vain until ${what}`)
}
