// Lays the whole timeline out from its months' counts alone, so that the list can jump to any month
// before a photo of it is loaded.

/**
 * Gives a 'month' row for each month, then its 'photos' rows, which hold photos `start` to `end`.
 * With `hasWaiting`, a 'waiting' row for what is not backed up yet stands above the first month.
 */
export function timelineRows ({ months, columns, hasWaiting }) {
  const rows = hasWaiting && months.length > 0 ? [{ id: 'waiting', kind: 'waiting' }] : []
  const headingIndexes = []

  for (const { month, count } of months) {
    headingIndexes.push(rows.length)
    rows.push({ id: month, kind: 'month', month })
    for (let start = 0; start < count; start += columns) {
      rows.push({ id: `${month}/${start}`, kind: 'photos', month, start, end: Math.min(start + columns, count) })
    }
  }

  return { rows, headingIndexes }
}
