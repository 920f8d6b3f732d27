// The SHA-256 so far of each upload whose parts came through this process, so that `complete` need
// not read them back. It is only a cache: whatever it lacks is read from the store.

import { createHash } from 'node:crypto'

const MAX_REMEMBERED = 10_000

export function createRunningHashes () {
  const running = new Map()
  const finishing = new Map()

  /** A copy to go on from, which covers the blob's first `offset` bytes. */
  function resume (blobId) {
    const known = running.get(blobId)

    return { hash: known?.hash.copy() ?? createHash('sha256'), offset: known?.offset ?? 0 }
  }

  function remember (blobId, { hash, offset }) {
    // A Map keeps its order of insertion, so the first key is the one that has been idle longest.
    running.delete(blobId)
    running.set(blobId, { hash, offset })
    if (running.size > MAX_REMEMBERED) running.delete(running.keys().next().value)
  }

  // Reading a long video back can outlast a client's patience, and its retry joins the same read.
  function finish (blobId, readFrom) {
    if (!finishing.has(blobId)) {
      finishing.set(blobId, hashRest(blobId, readFrom).finally(() => finishing.delete(blobId)))
    }

    return finishing.get(blobId)
  }

  async function hashRest (blobId, readFrom) {
    const { hash, offset } = resume(blobId)
    for await (const chunk of readFrom(offset)) hash.update(chunk)

    running.delete(blobId)
    return hash.digest('hex')
  }

  return { resume, remember, finish }
}
