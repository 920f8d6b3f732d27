// Seals and opens streams and keys in the stored format, holding at most a segment at a time.

import { Transform } from 'node:stream'

import { createByteReader, readAll } from './byte-reader.js'
import {
  HEADER_BYTES, KEY_BYTES, newHeader, segmentAt, segmentCiphers
} from './sealed-format.js'

/** A stream that takes exactly `sizeBytes` and gives their sealed form. */
export function createSealer ({ key, label, sizeBytes }) {
  const header = newHeader()
  const ciphers = segmentCiphers({ key, label, header })
  const sealer = new Transform({ transform, flush })

  let offset = 0
  let segment = segmentAt({ offset, sizeBytes })
  let cipher = ciphers.startSealing(segment)

  function transform (chunk, _encoding, done) {
    if (offset + chunk.length > sizeBytes) return done(new RangeError(`${label} is over ${sizeBytes} bytes`))

    while (chunk.length > 0) {
      if (offset === segment.plainEnd) {
        sealer.push(finalTag(cipher))
        segment = segmentAt({ offset, sizeBytes })
        cipher = ciphers.startSealing(segment)
      }

      const piece = chunk.subarray(0, segment.plainEnd - offset)
      sealer.push(cipher.update(piece))
      offset += piece.length
      chunk = chunk.subarray(piece.length)
    }

    done()
  }

  function flush (done) {
    if (offset < sizeBytes) return done(new RangeError(`${label} is under ${sizeBytes} bytes`))

    done(null, finalTag(cipher))
  }

  sealer.push(header)
  return sealer
}

/**
 * Yields plain bytes `start` to `end` (inclusive), each only after its segment has passed its check.
 * `readSealed({ start, end })` gives that range of the sealed object.
 */
export async function * unseal ({ key, label, sizeBytes, readSealed, start = 0, end = sizeBytes - 1 }) {
  let segment = segmentAt({ offset: start, sizeBytes })
  const lastNeeded = segmentAt({ offset: Math.max(end, 0), sizeBytes })

  // The range runs one byte over, so that bytes added to an object's end are noticed.
  const fromHeader = segment.index === 0
  const reader = createByteReader(
    readSealed({ start: fromHeader ? 0 : segment.sealedStart, end: lastNeeded.sealedEnd })
  )

  try {
    const header = fromHeader ? await reader.read(HEADER_BYTES) : await readHeader(readSealed)
    const ciphers = segmentCiphers({ key, label, header })

    while (true) {
      const sealedBytes = segment.isLast ? Infinity : segment.sealedEnd - segment.sealedStart
      const plain = ciphers.open(segment, await reader.read(sealedBytes))
      yield plain.subarray(Math.max(start - segment.plainStart, 0), end + 1 - segment.plainStart)

      if (segment.index === lastNeeded.index) return
      segment = segmentAt({ offset: segment.plainEnd, sizeBytes })
    }
  } finally {
    await reader.close()
  }
}

const KEY_SEGMENT = segmentAt({ offset: 0, sizeBytes: KEY_BYTES })

// A wrapped key is a sealed object of one segment.
export function sealKey ({ key, label, secret }) {
  const header = newHeader()
  const cipher = segmentCiphers({ key, label, header }).startSealing(KEY_SEGMENT)

  return Buffer.concat([header, cipher.update(secret), finalTag(cipher)])
}

export function unsealKey ({ key, label, sealed }) {
  const header = sealed.subarray(0, HEADER_BYTES)

  return segmentCiphers({ key, label, header }).open(KEY_SEGMENT, sealed.subarray(HEADER_BYTES))
}

function readHeader (readSealed) {
  return readAll(readSealed({ start: 0, end: HEADER_BYTES - 1 }))
}

// GCM holds no bytes back, so `final` only makes the tag.
function finalTag (cipher) {
  cipher.final()
  return cipher.getAuthTag()
}
