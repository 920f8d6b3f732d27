// The line under an item's name: who added it, its size, its sharing and its date.

import { formatDate } from '#strings/dates.js'
import { formatSize, joinDetails } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'

export function itemDetail (item, { uid, device }) {
  if (item.locked) return itemStrings.locked

  const ownWork = item.ownerUid === uid && item.uploaderUid === uid

  return joinDetails([
    !ownWork && item.uploaderName && itemStrings.uploadedBy(item.uploaderName),
    item.type === 'file' && formatSize(item.sizeBytes),
    item.sharedWith > 0 && itemStrings.sharedWith(item.sharedWith),
    formatDate({ date: item.createdAt, now: device.clock.now() })
  ])
}
