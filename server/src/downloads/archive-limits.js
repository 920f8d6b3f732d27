// A zip ends with the list of all that it holds, so that list stays in memory for as long as the
// download lasts. These limits bound it for one zip, and for all the zips of a process.

import { ApiError } from '#server/http/api-error.js'

export const MAX_ARCHIVE_ENTRIES = 150_000

const MAX_PATH_MIB = 16
const MAX_PATH_BYTES = MAX_PATH_MIB * 1024 * 1024

// A list below this share of the limits takes little more memory than any download, and never waits.
const SHORT_LIST = 0.01

export function requireWithinLimits (list) {
  if (shareOfLimits(list) <= 1) return

  throw new ApiError('invalid_request', {
    message: `A zip can hold at most ${MAX_ARCHIVE_ENTRIES} items, with ${MAX_PATH_MIB} MiB of paths`,
    reason: 'tooManyItems',
    limit: MAX_ARCHIVE_ENTRIES
  })
}

/** Gives `takeRoom(list)`, which refuses while other zips fill the room, or gives a way to free it. */
export function createArchiveRoom () {
  const held = new Set()

  return function takeRoom (list) {
    const needed = [...held, list].reduce((total, each) => total + shareOfLimits(each), 0)
    if (needed > 1 && shareOfLimits(list) > SHORT_LIST) {
      throw new ApiError('unavailable', { message: 'Other large zips are being sent; try again later' })
    }

    held.add(list)
    return () => held.delete(list)
  }
}

function shareOfLimits ({ entryCount, pathBytes }) {
  return Math.max(entryCount / MAX_ARCHIVE_ENTRIES, pathBytes / MAX_PATH_BYTES)
}
