// Shares the event loop between uploads and everything else. Left alone, Node hashes and seals all
// that every connection has sent before it looks at anything else, and with many phones sending, a
// listing would wait that long at each of its steps. A slow sender holds nobody up.

const BYTES_A_TURN = 256 * 1024

/** Gives `waitForTurn(bytes)`, which counts them and lets their senders go on, first come first served. */
export function createPace () {
  const waiting = []
  let spentBytes = 0

  function admit () {
    while (waiting.length > 0 && spentBytes < BYTES_A_TURN) {
      if (spentBytes === 0) setImmediate(startNextTurn)

      const { bytes, resolve } = waiting.shift()
      spentBytes += bytes
      resolve()
    }
  }

  function startNextTurn () {
    spentBytes = 0
    admit()
  }

  return function waitForTurn (bytes) {
    return new Promise((resolve) => {
      waiting.push({ bytes, resolve })
      admit()
    })
  }
}
