// Keeps the records beneath a kept folder in step with the server.

import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'
import { HOUR_MS } from '@khizana/common/time.js'

import { allItems } from '#core/files/all-items.js'

// Listing a whole gallery takes megabytes, and a backup changes it every second.
const LARGE_FOLDER_REST_MS = HOUR_MS

export function createFolderFollower ({ api, device }, { kept, onAdded, onFailure }) {
  const staleIds = new Set()

  function isResting ({ item, listedAt }) {
    const restedMs = Math.abs(device.clock.now() - listedAt)

    return listedAt !== null && restedMs < LARGE_FOLDER_REST_MS && kept.heldBy(item.id).length > MAX_PAGE_SIZE
  }

  /** Lists the stale folders, including those that turn stale or are found along the way. */
  async function catchUp () {
    for (const folderId of staleIds) {
      const folder = kept.get(folderId)
      if (folder && isResting(folder)) continue

      staleIds.delete(folderId)
      if (!folder) continue

      try {
        await follow(folderId)
      } catch (error) {
        onFailure({ itemId: folderId, error })
      }
    }
  }

  async function follow (folderId) {
    const items = (await allItems({ api, folderId })).filter((item) => !item.locked && !item.underLock)
    const folder = kept.get(folderId)
    if (!folder) return

    // What the person asked for comes over any network. What is added later may be of any size.
    const waitsForWifi = folder.listedAt !== null || folder.waitsForWifi
    const listedIds = new Set(items.map((item) => item.id))
    const added = items.filter((item) => !kept.get(item.id))
    const changed = items.filter((item) => kept.get(item.id) && hasChanged({ item, folderId }))
    const gone = kept.heldBy(folderId).filter((record) => !listedIds.has(record.item.id))

    await kept.save([
      ...added.map((item) => ({ item, holderId: folderId, waitsForWifi })),
      ...changed.map((item) => ({ item, holderId: folderId })),
      ...gone.map(({ item }) => ({ item, holderId: null })),
      { item: folder.item, listedAt: device.clock.now() }
    ])

    for (const item of added) {
      if (item.type === 'folder') staleIds.add(item.id)
    }
    if (added.length > 0) onAdded()
  }

  function hasChanged ({ item, folderId }) {
    const record = kept.get(item.id)
    if (record.holderId === folderId) return kept.isOutdated(item)

    // Two folders that swapped places would hold each other until both are listed again.
    return !kept.treeOf(record).includes(kept.get(folderId))
  }

  return { markStale: (folderId) => staleIds.add(folderId), catchUp, stop: () => staleIds.clear() }
}
