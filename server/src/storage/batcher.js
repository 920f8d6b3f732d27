// Gathers chunks into arrays, because handing a write to another thread costs about what sealing a
// chunk does. A batch that is slow to fill goes as it is, so that a stalled client holds none.

import { Transform } from 'node:stream'

const BATCH_BYTES = 128 * 1024
const MAX_WAIT_MS = 100

export function createBatcher () {
  const batcher = new Transform({ transform, flush, readableObjectMode: true, readableHighWaterMark: 1 })
  const batch = []
  let batchBytes = 0
  let timer

  function transform (chunk, _encoding, done) {
    if (batch.length === 0) timer = setTimeout(passOn, MAX_WAIT_MS)

    batch.push(chunk)
    batchBytes += chunk.length
    if (batchBytes >= BATCH_BYTES) passOn()
    done()
  }

  function flush (done) {
    if (batch.length > 0) passOn()
    done()
  }

  function passOn () {
    clearTimeout(timer)
    batchBytes = 0
    batcher.push(batch.splice(0))
  }

  return batcher
}
