// How large the cache may grow, and what leaves it first.

export const MAX_CACHE_BYTES = 500 * 1024 * 1024
// The server is asked about every cached file at each contact, so their number is bounded too.
export const MAX_CACHE_ENTRIES = 5000

/** Of `{ sizeBytes, usedAt }` entries, those used longest ago that do not fit. */
export function entriesOverLimit (entries) {
  const latestFirst = [...entries].sort((one, other) => other.usedAt - one.usedAt)
  let totalBytes = 0

  return latestFirst.filter((entry, index) => {
    totalBytes += entry.sizeBytes

    return index >= MAX_CACHE_ENTRIES || totalBytes > MAX_CACHE_BYTES
  })
}
