// Hashes pending assets a batch at a time, asks the server which of them it has, and queues the
// rest. Photos and videos each have a feeder, so that no photo waits for a long video's hash.

import { MAX_HASHES_PER_CHECK } from '@khizana/common/limits.js'

/** It rests while `lookAhead` files of its kind are queued. */
export function createFeeder (parts, { isVideo, smallestBatch, lookAhead }) {
  const { device, tally, galleryUploads, knownContent, localFiles, serverWatch, mayWork, onChange } = parts
  // Hashes wait here until the server has answered, so that a lost request costs no hashing.
  const hashed = new Map()
  let ids = []
  let nextIndex = 0
  let batchSize = smallestBatch
  let controller = null

  const needsQueueing = (id) => Boolean(tally.pendingAsset(id)) && !galleryUploads.has(id)
  const queuedCount = () => galleryUploads.queued().filter(({ asset }) => asset.isVideo === isVideo).length

  // A file that cannot be read is queued all the same. The queue tries it again, and reports it.
  function identify ({ asset, signal }) {
    return localFiles.withFile({ asset, signal }, (file) => localFiles.measure({ file, signal })).then(
      (facts) => ({ asset, ...facts }),
      (error) => ({ asset, name: asset.name, lastError: error.code })
    )
  }

  async function hashBatch (signal) {
    while (hashed.size < batchSize && nextIndex < ids.length) {
      const id = ids[nextIndex]
      if (hashed.has(id) || !needsQueueing(id)) {
        nextIndex += 1
        continue
      }

      const draft = await identify({ asset: tally.pendingAsset(id), signal })
      if (signal.aborted) return
      hashed.set(id, draft)
    }
  }

  async function feedBatch (signal) {
    await hashBatch(signal)
    if (signal.aborted || hashed.size === 0) return

    const drafts = await knownContent.check({ drafts: [...hashed.values()], signal })
    const known = drafts.filter((draft) => draft.outcome)
    const unknown = drafts.filter((draft) => !draft.outcome && needsQueueing(draft.asset.id))
    hashed.clear()

    // A first backup stays a little ahead of its uploads. After a reinstall the batches grow.
    batchSize = Math.min(Math.max(2 * known.length, smallestBatch), MAX_HASHES_PER_CHECK)
    await galleryUploads.settle(known)
    await galleryUploads.add(unknown)
  }

  async function feed () {
    controller = new AbortController()
    try {
      await feedBatch(controller.signal)
    } catch (error) {
      if (!error.code) device.crashReports.record(error)
      if (!controller.signal.aborted) serverWatch.waitForServer()
    }
    controller = null
    onChange()
  }

  function review () {
    if (!mayWork()) return controller?.abort()

    const hasWork = hashed.size > 0 || nextIndex < ids.length
    if (!controller && hasWork && queuedCount() < lookAhead) feed()
  }

  // Each scan offers everything again, which puts today's photos ahead of a long backlog.
  function startOver () {
    ids = []
    nextIndex = 0
  }

  return { review, startOver, offer: (id) => ids.push(id), isBusy: () => controller !== null }
}
