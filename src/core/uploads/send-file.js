// Sends one hashed file: in one request when it is small, otherwise a part at a time from
// wherever the server says that it stopped.

import { MAX_WHOLE_UPLOAD_BYTES } from '@khizana/common/limits.js'
import { MINUTE_MS } from '@khizana/common/time.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { uploadFields } from './upload-fields.js'
import { withWatchdog } from './watchdog.js'

// Progress counts bytes handed to the system, which a slow link takes a while longer to carry.
const STALL_MS = 2 * MINUTE_MS

function goesInParts (upload) {
  return upload.sizeBytes > MAX_WHOLE_UPLOAD_BYTES
}

/** `onProgress` hears of bytes on their way, and `onConfirmed` of bytes that the server has. */
export function sendFile ({ api, device, localFiles }, attempt) {
  const { upload, file, grants, signal, onProgress, onConfirmed } = attempt
  const session = { id: upload.uploadSessionId, grants, signal }
  const fields = uploadFields(upload)

  function sendBytes (call, { offset, ...request }) {
    return withWatchdog({ clock: device.clock, signal, quietMs: STALL_MS }, (watchdog) => call({
      ...session,
      ...request,
      signal: watchdog.signal,
      onProgress (sentBytes) {
        watchdog.reportProgress()
        onProgress(offset + sentBytes)
      }
    }))
  }

  // Settles either way, since a part that is cut ahead may never be asked for.
  function cutAhead ({ start, partBytes }) {
    if (start >= file.sizeBytes) return Promise.resolve({})

    const end = Math.min(start + partBytes, file.sizeBytes)
    return localFiles.cutPart({ file, start, end }).then((path) => ({ path, end }), (error) => ({ error }))
  }

  async function sendInParts () {
    const { offset: resumeAt, partBytes } = await api.uploads.open({ ...session, fields })
    await onConfirmed(resumeAt)

    // The next part is cut while this one travels, so that the link never waits for the disk.
    let upcoming = cutAhead({ start: resumeAt, partBytes })
    try {
      for (let offset = resumeAt; offset < file.sizeBytes; offset += partBytes) {
        const part = await upcoming
        if (part.error) throw part.error

        upcoming = cutAhead({ start: part.end, partBytes })
        await sendBytes(api.uploads.sendPart, { offset, number: offset / partBytes + 1, file: part.path })
          .finally(() => localFiles.remove(part.path))
        await onConfirmed(part.end)
      }
    } finally {
      const unsent = await upcoming
      if (unsent.path) await localFiles.remove(unsent.path)
    }

    return api.uploads.complete(session)
  }

  if (goesInParts(upload)) return sendInParts()
  return sendBytes(api.uploads.sendWhole, { offset: 0, fields, file: file.path })
}

/** Frees the quota that an abandoned upload holds. If the call is lost, the hold lapses by itself. */
export async function discardSession ({ api, device }, upload) {
  if (!goesInParts(upload)) return

  await api.uploads.discard({ id: upload.uploadSessionId }).catch(reportUnexpected(device))
}
