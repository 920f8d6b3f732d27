// What a stand-in file holds: `{ sizeBytes, read(start, end) }`. Virtual content makes its bytes on
// demand, so that a 5 GiB video takes no memory.

const BLOCK_BYTES = 4096
const SEED_POSITION = 8
const HASH_STEP_BYTES = 4 * 1024 * 1024

const nodeCrypto = globalThis.process?.getBuiltinModule?.('node:crypto')

/** Takes text, bytes or content. */
export function toContent (source) {
  if (source.read) return source

  const bytes = typeof source === 'string' ? new TextEncoder().encode(source) : source

  return { sizeBytes: bytes.length, read: (start, end) => bytes.subarray(start, end) }
}

// Every block is stamped with its place and the seed (a number), so that bytes read from the wrong
// offset, or from another file, give another hash.
export function virtualContent ({ sizeBytes, seed = 0 }) {
  function read (start, end) {
    const firstBlock = Math.floor(start / BLOCK_BYTES)
    const blockCount = Math.ceil(end / BLOCK_BYTES) - firstBlock
    const blocks = new DataView(new ArrayBuffer(blockCount * BLOCK_BYTES))

    for (let index = 0; index < blockCount; index++) {
      blocks.setFloat64(index * BLOCK_BYTES, firstBlock + index)
      blocks.setFloat64(index * BLOCK_BYTES + SEED_POSITION, seed)
    }

    return new Uint8Array(blocks.buffer, start % BLOCK_BYTES, end - start)
  }

  return { sizeBytes, read }
}

export function sliceContent (content, { start, end }) {
  const first = Math.min(start, content.sizeBytes)
  const last = Math.min(end, content.sizeBytes)

  return { sizeBytes: last - first, read: (from, to) => content.read(first + from, first + to) }
}

export function joinContent (first, second) {
  const bytes = new Uint8Array(first.sizeBytes + second.sizeBytes)
  bytes.set(allBytes(first))
  bytes.set(allBytes(second), first.sizeBytes)

  return toContent(bytes)
}

export function allBytes (content) {
  return content.read(0, content.sizeBytes)
}

export async function hashContent (source) {
  const content = toContent(source)
  if (!nodeCrypto) return hashInBrowser(content)

  const hash = nodeCrypto.createHash('sha256')
  for (let start = 0; start < content.sizeBytes; start += HASH_STEP_BYTES) {
    hash.update(content.read(start, Math.min(start + HASH_STEP_BYTES, content.sizeBytes)))
  }

  return hash.digest('hex')
}

// A browser cannot hash in steps, and its files are small.
async function hashInBrowser (content) {
  const digest = await crypto.subtle.digest('SHA-256', allBytes(content))

  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('')
}

export function toBase64 (bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))
}

export function fromBase64 (base64) {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
}
