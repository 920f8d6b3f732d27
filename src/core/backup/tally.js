// Where each asset of the chosen albums stands. It lasts from scan to scan, so that the counts on
// screen never start again from zero.

export function createTally ({ assetTable }) {
  const pendingById = new Map()
  const counts = { stored: 0, deleted: 0, pendingPhotos: 0, pendingVideos: 0 }

  function uncount (row) {
    if (!row.column) return

    counts[row.column] -= 1
    row.column = null
    pendingById.delete(row.id)
  }

  /** @param {'stored'|'deleted'|null} outcome Null while the asset needs work */
  function note (asset, outcome) {
    const row = assetTable.rowOf(asset.id)
    const pendingColumn = asset.isVideo ? 'pendingVideos' : 'pendingPhotos'

    uncount(row)
    row.column = outcome ?? pendingColumn
    counts[row.column] += 1
    if (!outcome) pendingById.set(asset.id, asset)
  }

  function keepOnly (isKept) {
    for (const row of assetTable.rows()) {
      if (!isKept(row)) uncount(row)
    }
  }

  // Progress asks for these often, so a backlog of thousands is not copied to take a few.
  function firstPending (count) {
    const assets = pendingById.values()

    return Array.from({ length: Math.min(count, pendingById.size) }, () => assets.next().value)
  }

  return {
    note,
    keepOnly,
    firstPending,
    forget: (id) => uncount(assetTable.rowOf(id)),
    forgetAll: () => keepOnly(() => false),
    has: (id) => assetTable.rowOf(id).column !== null,
    pendingAsset: (id) => pendingById.get(id),
    counts: () => ({ ...counts })
  }
}
