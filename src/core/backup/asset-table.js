// A row in memory for each asset that the backup has met. Its parts share the row, because filling
// a map of 100,000 ids is most of a scan's work, and this way there is only one.

/**
 * @typedef {object} AssetRow
 * @property {string} id
 * @property {number|null} place Where the ledger keeps its entry
 * @property {string|null} column What the tally counts it as
 * @property {object|null} pendingAsset The asset as last scanned, while it needs work
 * @property {number} seenInScan The number of the last scan that found it
 */

export function createAssetTable () {
  const rowsById = new Map()

  function addRow (id) {
    const row = { id, place: null, column: null, pendingAsset: null, seenInScan: 0 }
    rowsById.set(id, row)

    return row
  }

  return { rowOf: (id) => rowsById.get(id) ?? addRow(id), rows: () => rowsById.values() }
}
