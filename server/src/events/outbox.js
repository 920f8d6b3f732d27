// Gathers the changes to announce, so that a burst of them costs the database one statement.

import { setTimeout as pause } from 'node:timers/promises'

import { SECOND_MS } from '@khizana/common/time.js'

const BETWEEN_BATCHES_MS = 20
const RETRY_MS = SECOND_MS

/** `send(changes)` is tried until it succeeds. Equal changes that wait together are sent once. */
export function createOutbox ({ send, log }) {
  const waiting = new Map()
  let sending = null
  let stopping = false

  function keep (change) {
    waiting.set(JSON.stringify(change), change)
  }

  async function sendWaiting () {
    while (waiting.size > 0) {
      const batch = [...waiting.values()]
      waiting.clear()

      try {
        await send(batch)
        await pause(BETWEEN_BATCHES_MS)
      } catch (error) {
        log.warn({ error }, 'live events could not be sent')
        if (stopping) break

        batch.forEach(keep)
        await pause(RETRY_MS)
      }
    }

    sending = null
  }

  return {
    add (change) {
      keep(change)

      // Starting a moment later lets all that one request announces travel together.
      sending ??= Promise.resolve().then(sendWaiting)
    },

    async stop () {
      stopping = true
      await sending
    }
  }
}
