// What the server is told about a file when its upload opens.

import { cleanName } from '@khizana/common/names.js'
import { MINUTE_MS } from '@khizana/common/time.js'

const LAST_BELIEVABLE_MS = Date.UTC(2200, 0)

// The gallery knows the moment and not the place, so the phone's own time zone stands in.
function localTime (ms) {
  if (!(ms > 0 && ms < LAST_BELIEVABLE_MS)) return undefined

  const offsetMs = -new Date(ms).getTimezoneOffset() * MINUTE_MS
  const [wallClock] = new Date(ms + offsetMs).toISOString().split('.')
  const [offset] = new Date(Math.abs(offsetMs)).toISOString().match(/\d\d:\d\d/)

  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${offset}`
}

export function uploadFields (upload) {
  return {
    name: cleanName(upload.name),
    sizeBytes: upload.sizeBytes,
    contentHash: upload.contentHash,
    source: upload.source,
    folderId: upload.folderId ?? undefined,
    deviceAssetId: upload.source === 'gallerySync' ? upload.asset.id : undefined,
    takenAt: localTime(upload.asset?.takenAt),
    keepBoth: upload.keepBoth || undefined
  }
}
