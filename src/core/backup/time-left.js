// Estimates how long the backup still needs, from its recent speed and the sizes seen so far.

import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'

const SAMPLE_EVERY_MS = SECOND_MS
const SHORTEST_SPAN_MS = 5 * SECOND_MS
const LONGEST_SPAN_MS = MINUTE_MS

// A scan learns no sizes. These stand in until a file of the kind has been measured.
const TYPICAL_BYTES = { photos: 3_000_000, videos: 50_000_000 }

const kindOf = (upload) => upload.asset.isVideo ? 'videos' : 'photos'

export function createTimeLeft ({ clock, queue }) {
  const measured = new WeakSet()
  const seen = { photos: { count: 0, bytes: 0 }, videos: { count: 0, bytes: 0 } }
  let samples = []

  const averageBytes = (kind) => seen[kind].count ? seen[kind].bytes / seen[kind].count : TYPICAL_BYTES[kind]

  function noteSize (upload) {
    if (measured.has(upload)) return

    measured.add(upload)
    seen[kindOf(upload)].count += 1
    seen[kindOf(upload)].bytes += upload.sizeBytes
  }

  /** `waiting` counts the photos and the videos still to send, the `queued` ones among them. */
  function bytesLeft ({ waiting, queued }) {
    const unmeasured = { ...waiting }
    let bytes = 0
    for (const upload of queued.filter(({ sizeBytes }) => sizeBytes !== null)) {
      noteSize(upload)
      unmeasured[kindOf(upload)] -= 1
      bytes += upload.sizeBytes - queue.sentBytesOf(upload)
    }

    return bytes + unmeasured.photos * averageBytes('photos') + unmeasured.videos * averageBytes('videos')
  }

  /** Milliseconds, or null until the speed is known. */
  function estimate (work) {
    const now = clock.now()
    const movedBytes = queue.movedBytes()
    samples = samples.filter((sample) => sample.at <= now && now - sample.at <= LONGEST_SPAN_MS)
    const newest = samples[samples.length - 1]
    if (!newest || now - newest.at >= SAMPLE_EVERY_MS) samples.push({ at: now, movedBytes })

    const bytes = bytesLeft(work)
    const spanMs = now - samples[0].at
    const spanBytes = movedBytes - samples[0].movedBytes
    if (spanMs < SHORTEST_SPAN_MS || spanBytes <= 0) return null

    return Math.round(bytes * spanMs / spanBytes)
  }

  return { estimate, forgetSpeed: () => { samples = [] } }
}
