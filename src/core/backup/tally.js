// Where each asset of the chosen albums stands. It lasts from scan to scan, so that the counts on
// screen never start again from zero.

export function createTally ({ assetTable }) {
  const pendingRows = new Set()
  const counts = { stored: 0, deleted: 0, pendingPhotos: 0, pendingVideos: 0 }

  function uncount (row) {
    if (!row.column) return

    counts[row.column] -= 1
    row.column = null
    row.pendingAsset = null
    pendingRows.delete(row)
  }

  /** @param {'stored'|'deleted'|null} outcome Null while the asset needs work */
  function note (asset, outcome) {
    const row = assetTable.rowOf(asset.id)
    const pendingColumn = asset.isVideo ? 'pendingVideos' : 'pendingPhotos'

    uncount(row)
    row.column = outcome ?? pendingColumn
    counts[row.column] += 1
    if (outcome) return

    row.pendingAsset = asset
    pendingRows.add(row)
  }

  function keepOnly (isKept) {
    for (const row of assetTable.rows()) {
      if (!isKept(row)) uncount(row)
    }
  }

  // Progress asks for these often, so a backlog of thousands is not copied to take a few.
  function firstPending (count) {
    const rows = pendingRows.values()

    return Array.from({ length: Math.min(count, pendingRows.size) }, () => rows.next().value.pendingAsset)
  }

  return {
    note,
    keepOnly,
    firstPending,
    forget: (id) => uncount(assetTable.rowOf(id)),
    forgetAll: () => keepOnly(() => false),
    has: (id) => assetTable.rowOf(id).column !== null,
    pendingAsset: (id) => assetTable.rowOf(id).pendingAsset,
    counts: () => ({ ...counts })
  }
}
