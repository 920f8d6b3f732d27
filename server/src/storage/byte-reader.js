// Reads exact lengths from chunks that arrive in any size.

export function createByteReader (source) {
  const chunks = source[Symbol.asyncIterator]()
  let unread = Buffer.alloc(0)

  /** The next `length` bytes, or fewer at the end of the source. */
  async function read (length) {
    const pieces = []
    let missing = length

    while (missing > unread.length) {
      if (unread.length > 0) pieces.push(unread)
      missing -= unread.length

      const next = await chunks.next()
      unread = next.value ?? Buffer.alloc(0)
      if (next.done) break
    }

    pieces.push(unread.subarray(0, missing))
    unread = unread.subarray(missing)

    return pieces.length === 1 ? pieces[0] : Buffer.concat(pieces)
  }

  return { read, close: () => chunks.return() }
}

// Unlike `buffer` of node:stream/consumers, this does not copy through a Blob.
export function readAll (source) {
  return createByteReader(source).read(Infinity)
}
