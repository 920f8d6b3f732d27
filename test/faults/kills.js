// Kills an API process or the worker, again and again, in the middle of their work.

import { setTimeout as pause } from 'node:timers/promises'

const KILLS = { long: 200, short: 8 }
const MAX_DELAY_MS = 150

export const kills = {
  async cause ({ cluster, workload, chance, short }) {
    const count = short ? KILLS.short : KILLS.long

    for (let done = 0; done < count; done++) {
      await workload.steps(3)
      await pause(chance.below(MAX_DELAY_MS))

      const index = chance.below(cluster.processes.length)
      await cluster.processes[index].kill('SIGKILL')

      // The steps that were cut finish through the other server meanwhile. Starting no new ones
      // keeps the size of the store bounded, however slowly this machine starts a process.
      await workload.pausedFor(() => cluster.restart(index))
    }

    return `${count} SIGKILLs.`
  }
}
