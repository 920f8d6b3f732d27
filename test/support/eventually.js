// Repeats `check` until it stops throwing, for what another process does in its own time.

import { setTimeout as pause } from 'node:timers/promises'

import { SECOND_MS } from '@khizana/common/time.js'

export async function eventually (check, { patienceMs = 20 * SECOND_MS, pollMs = 5 } = {}) {
  const deadline = Date.now() + patienceMs

  while (true) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await pause(pollMs)
    }
  }
}
