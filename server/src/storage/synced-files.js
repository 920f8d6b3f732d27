// Writes that are on the disk itself, and not only in the system's cache, when they resolve.

import { open } from 'node:fs/promises'
import { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { callbackify } from 'node:util'

import { createBatcher } from './batcher.js'
import { StoreUnavailable } from './errors.js'

const EARLY_SYNC_BYTES = 1536 * 1024
const PRIVATE_FILE = 0o600

export async function writeSynced ({ path, sizeBytes, source }) {
  const file = await open(path, 'wx', PRIVATE_FILE)
  const syncs = []
  let written = 0

  async function write (batch) {
    written += (await file.writev(batch)).bytesWritten

    // The disk works while the rest is still arriving, which leaves the last sync little to do.
    const isDue = written >= (syncs.length + 1) * EARLY_SYNC_BYTES && written < sizeBytes
    if (isDue) syncs.push(awaitedLater(file.datasync()))
  }

  try {
    const disk = new Writable({ write: callbackify(write), objectMode: true, highWaterMark: 1 })
    await pipeline(source, createBatcher(), disk)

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

export async function syncFolder (path) {
  const folder = await open(path)

  try {
    await folder.sync()
  } finally {
    await folder.close()
  }
}
