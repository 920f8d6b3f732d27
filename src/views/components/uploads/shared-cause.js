// Says why some uploads failed, where it is the same for all of them.

import { transferStrings } from '#strings/transfers.js'

export function sharedCause (failures) {
  const codes = new Set(failures.map((failure) => failure.lastError))

  return codes.size === 1 ? transferStrings.failure(failures[0].lastError) : null
}
