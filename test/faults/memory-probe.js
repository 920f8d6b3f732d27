// Loaded into a server with `--expose-gc --import`. On SIGUSR2 it logs the memory still in use. The
// resident size cannot show that, because the system's allocator keeps freed pages for reuse.

import { setTimeout as pause } from 'node:timers/promises'

const SETTLE_MS = 300

process.on('SIGUSR2', async () => {
  // Buffers are released some time after the collection that finds them unused.
  globalThis.gc()
  await pause(SETTLE_MS)
  globalThis.gc()

  const { heapUsed, external } = process.memoryUsage()
  console.log(JSON.stringify({ bytesInUse: heapUsed + external, msg: 'memory' }))
})
