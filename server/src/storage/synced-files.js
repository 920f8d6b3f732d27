// Writes that are on the disk itself, and not only in the system's cache, when they resolve.

import { open } from 'node:fs/promises'

import { StoreUnavailable } from './errors.js'

// Handing a write to another thread costs about what sealing a chunk does, so chunks go in batches.
// A client that stalls leaves up to this much waiting in memory.
const BATCH_BYTES = 128 * 1024
const EARLY_SYNC_BYTES = 1536 * 1024
const PRIVATE_FILE = 0o600

export async function writeSynced ({ path, sizeBytes, source }) {
  const file = await open(path, 'wx', PRIVATE_FILE)
  const syncs = []
  let written = 0

  async function write (batch) {
    // The batch is emptied, or its bytes would stay in memory until the next one had arrived.
    written += (await file.writev(batch.splice(0))).bytesWritten

    // The disk works while the rest is still arriving, which leaves the last sync little to do.
    const isDue = written >= (syncs.length + 1) * EARLY_SYNC_BYTES && written < sizeBytes
    if (isDue) syncs.push(awaitedLater(file.datasync()))
  }

  try {
    // The next batch is gathered while this one is written.
    let writing
    for await (const batch of batchesOf(source)) {
      await writing
      writing = awaitedLater(write(batch))
    }
    await writing

    // A full disk takes part of a write and reports no error.
    if (written !== sizeBytes) throw new StoreUnavailable('The disk took only part of an object')
    await file.sync()

    // The system reports a failed write to one sync only, so none of them may be ignored.
    await Promise.all(syncs)
  } finally {
    await file.close()
  }
}

// Node ends the process over a rejection that nothing awaits yet. It is still thrown where it is awaited.
function awaitedLater (promise) {
  promise.catch(() => {})

  return promise
}

async function * batchesOf (source) {
  let batch = []
  let batchBytes = 0

  for await (const chunk of source) {
    batch.push(chunk)
    batchBytes += chunk.length
    if (batchBytes < BATCH_BYTES) continue

    yield batch
    batch = []
    batchBytes = 0
  }

  if (batchBytes > 0) yield batch
}

export async function syncFolder (path) {
  const folder = await open(path)

  try {
    await folder.sync()
  } finally {
    await folder.close()
  }
}
