// The record of every asset that needs no more work, so that a run reads only what is new.
// Entries are saved in pages, in the order they arrived: one more photo rewrites one small page.

import { openUploadRecords } from '#core/uploads/upload-records.js'

/**
 * @typedef {object} Entry
 * @property {string} id The asset's id
 * @property {number|null} modifiedAt With `takenAt`, the asset's dates when it was hashed
 * @property {string} hash
 * @property {'stored'|'deleted'|'missing'|'wanted'} state 'deleted' by the owner in the cloud,
 *   'missing' from the server, or 'wanted' again after being deleted
 */

export const ENTRIES_PER_PAGE = 200
const SETTLED = ['stored', 'deleted']

// They change when a photo is edited, and when its id is given to another photo.
export function hasSameDates (first, second) {
  return first.modifiedAt === second.modifiedAt && first.takenAt === second.takenAt
}

export function createLedger (account, { assetTable }) {
  const saved = openUploadRecords(account, 'backup-ledger')
  const pages = []
  let placesTaken = 0
  let loading = null

  const pageNumberOf = (place) => Math.floor(place / ENTRIES_PER_PAGE)

  function find (id) {
    const { place } = assetTable.rowOf(id)

    return place === null ? null : pages[pageNumberOf(place)][place % ENTRIES_PER_PAGE]
  }

  async function readPages () {
    for (const [key, page] of Object.entries(await saved.readAll())) {
      const firstPlace = Number(key) * ENTRIES_PER_PAGE
      pages[Number(key)] = page
      page.forEach((entry, index) => { assetTable.rowOf(entry.id).place = firstPlace + index })
      placesTaken = Math.max(placesTaken, firstPlace + page.length)
    }
  }

  function load () {
    loading ??= readPages().catch((error) => {
      loading = null
      throw error
    })
    return loading
  }

  /** Adds entries, or replaces those with the same ids. */
  async function record (entries) {
    const touched = new Set()
    for (const entry of entries) {
      const row = assetTable.rowOf(entry.id)
      row.place ??= placesTaken++

      const pageNumber = pageNumberOf(row.place)
      pages[pageNumber] ??= []
      pages[pageNumber][row.place % ENTRIES_PER_PAGE] = entry
      touched.add(pageNumber)
    }

    await saved.save([...touched].map((pageNumber) => [String(pageNumber), pages[pageNumber]]))
  }

  /** 'stored' or 'deleted' for this very version of an asset, and null while it needs work. */
  function outcomeOf (asset) {
    const entry = find(asset.id)
    const isSettled = entry && hasSameDates(entry, asset) && SETTLED.includes(entry.state)

    return isSettled ? entry.state : null
  }

  return { load, find, record, outcomeOf, entries: () => pages.flat(), close: saved.close }
}
