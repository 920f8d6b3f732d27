// Turns chunks into the body of a long answer.

import { MINUTE_MS } from '@khizana/common/time.js'

const STALLED_MS = MINUTE_MS

/**
 * The first chunk is read before anything is sent, so that an early failure still gets an error
 * answer. A later one cuts the connection short of its Content-Length, which no client takes for a
 * whole file.
 */
export async function streamBody (context, { log }, source) {
  const { outgoing } = context.env
  const chunks = source[Symbol.asyncIterator]()
  const readAhead = [await chunks.next()]

  // A client that stops reading would otherwise keep a file open for ever.
  outgoing.setTimeout(STALLED_MS)

  return new ReadableStream({
    async pull (controller) {
      try {
        const next = readAhead.pop() ?? await chunks.next()
        if (outgoing.destroyed) return

        if (next.done) controller.close()
        else controller.enqueue(next.value)
      } catch (error) {
        log.error({ error }, 'a download was cut short')
        outgoing.destroy()
      }
    },

    cancel: () => chunks.return()
  }, { highWaterMark: 0 })
}
