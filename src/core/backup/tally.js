// Where each asset of the chosen albums stands. It lasts from scan to scan, so that the counts on
// screen never start again from zero.

export function createTally () {
  const columnById = new Map()
  const pendingById = new Map()
  const counts = { stored: 0, deleted: 0, pendingPhotos: 0, pendingVideos: 0 }

  function uncount (id) {
    const column = columnById.get(id)
    if (column) counts[column] -= 1
    pendingById.delete(id)
  }

  function forget (id) {
    uncount(id)
    columnById.delete(id)
  }

  /** @param {'stored'|'deleted'|null} outcome Null while the asset needs work */
  function note (asset, outcome) {
    const pendingColumn = asset.isVideo ? 'pendingVideos' : 'pendingPhotos'
    const column = outcome ?? pendingColumn

    uncount(asset.id)
    counts[column] += 1
    columnById.set(asset.id, column)
    if (!outcome) pendingById.set(asset.id, asset)
  }

  function keepOnly (ids) {
    for (const id of columnById.keys()) {
      if (!ids.has(id)) forget(id)
    }
  }

  // Progress asks for these often, so a backlog of thousands is not copied to take a few.
  function firstPending (count) {
    const assets = pendingById.values()

    return Array.from({ length: Math.min(count, pendingById.size) }, () => assets.next().value)
  }

  return {
    note,
    forget,
    keepOnly,
    firstPending,
    has: (id) => columnById.has(id),
    pendingAsset: (id) => pendingById.get(id),
    counts: () => ({ ...counts })
  }
}
