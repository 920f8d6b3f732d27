// Version 1 of the stored format: one version byte, then exactly the ciphertext of Tink's
// AES-GCM-HKDF streaming AEAD. Files on people's servers depend on every number here, so a change
// is a new version beside this one. docs/storage.md describes the layout.

import { createCipheriv, createDecipheriv, createSecretKey, hkdfSync, randomBytes } from 'node:crypto'

import { DamagedObject } from './errors.js'

const VERSION = 1
const VERSION_BYTES = 1
const SALT_BYTES = 32
const NONCE_PREFIX_BYTES = 7
const NONCE_BYTES = 12
const TAG_BYTES = 16
const TINK_HEADER_BYTES = 1 + SALT_BYTES + NONCE_PREFIX_BYTES
const SALT_START = VERSION_BYTES + 1

// With its tag, and for the first one with Tink's header too.
const SEALED_SEGMENT_BYTES = 64 * 1024
const PLAIN_SEGMENT_BYTES = SEALED_SEGMENT_BYTES - TAG_BYTES

export const KEY_BYTES = 32
export const HEADER_BYTES = VERSION_BYTES + TINK_HEADER_BYTES

/**
 * The segment that holds plain byte `offset` of an object of `sizeBytes`. Ends are exclusive.
 * @returns {{ index, isLast, plainStart, plainEnd, sealedStart, sealedEnd }}
 */
export function segmentAt ({ offset, sizeBytes }) {
  const index = Math.floor((offset + TINK_HEADER_BYTES) / PLAIN_SEGMENT_BYTES)
  const plainStart = Math.max(index * PLAIN_SEGMENT_BYTES - TINK_HEADER_BYTES, 0)
  const plainEnd = Math.min((index + 1) * PLAIN_SEGMENT_BYTES - TINK_HEADER_BYTES, sizeBytes)

  return {
    index,
    isLast: plainEnd === sizeBytes,
    plainStart,
    plainEnd,
    sealedStart: HEADER_BYTES + plainStart + index * TAG_BYTES,
    sealedEnd: HEADER_BYTES + plainEnd + (index + 1) * TAG_BYTES
  }
}

export function sealedSize (sizeBytes) {
  return segmentAt({ offset: Math.max(sizeBytes - 1, 0), sizeBytes }).sealedEnd
}

export function newHeader () {
  return Buffer.concat([
    Buffer.of(VERSION, TINK_HEADER_BYTES),
    randomBytes(SALT_BYTES + NONCE_PREFIX_BYTES)
  ])
}

/** The ciphers of one object. Its label goes into their key, so it opens under no other label. */
export function segmentCiphers ({ key, label, header }) {
  const isKnown = header.length === HEADER_BYTES && header[0] === VERSION && header[1] === TINK_HEADER_BYTES
  if (!isKnown) throw new DamagedObject(`${label} does not start with a known header`)

  const salt = header.subarray(SALT_START, SALT_START + SALT_BYTES)
  // A copy, since a slice would keep the whole chunk that the header came in.
  const noncePrefix = Buffer.from(header.subarray(SALT_START + SALT_BYTES))
  const objectKey = createSecretKey(hkdfSync('sha256', key, salt, `khizana/${VERSION}/${label}`, KEY_BYTES))

  function nonceOf (segment) {
    const nonce = Buffer.alloc(NONCE_BYTES)
    nonce.set(noncePrefix)
    nonce.writeUInt32BE(segment.index, NONCE_PREFIX_BYTES)
    nonce[NONCE_BYTES - 1] = segment.isLast ? 1 : 0
    return nonce
  }

  function startSealing (segment) {
    return createCipheriv('aes-256-gcm', objectKey, nonceOf(segment))
  }

  function open (segment, sealed) {
    if (sealed.length !== segment.sealedEnd - segment.sealedStart) {
      throw new DamagedObject(`${label} has the wrong length`)
    }

    const decipher = createDecipheriv('aes-256-gcm', objectKey, nonceOf(segment))
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES))
    const plain = decipher.update(sealed.subarray(0, -TAG_BYTES))

    try {
      decipher.final()
    } catch (cause) {
      throw new DamagedObject(`${label} fails its check in segment ${segment.index}`, { cause })
    }

    return plain
  }

  return { startSealing, open }
}
