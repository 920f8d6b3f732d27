// Lends stored content to another process at a secret loopback address. ffmpeg has to seek, which
// a pipe cannot, and a temporary file would put a whole video on disk unencrypted for one frame.

import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { Readable } from 'node:stream'
import parseRange from 'range-parser'

import { readContent } from '#server/storage/content.js'

/** Calls `task(url)`. The address works until the task ends. */
export async function lendContent (services, content, task) {
  const path = `/${randomUUID()}`
  let readFailure

  const server = createServer((request, response) => {
    if (request.url !== path) return response.writeHead(404).end()

    const ranges = parseRange(content.sizeBytes, request.headers.range ?? 'bytes=0-')
    if (!Array.isArray(ranges)) return response.writeHead(416).end()

    const [{ start, end }] = ranges
    response.writeHead(206, {
      'Accept-Ranges': 'bytes',
      'Content-Length': end - start + 1,
      'Content-Range': `bytes ${start}-${end}/${content.sizeBytes}`
    })

    const bytes = Readable.from(readContent(services, content, { start, end }), { objectMode: false })
    bytes.on('error', (error) => {
      readFailure = error
      response.destroy()
    })
    response.on('close', () => bytes.destroy())
    bytes.pipe(response)
  })

  await once(server.listen(0, '127.0.0.1'), 'listening')
  const [outcome] = await Promise.allSettled([task(`http://127.0.0.1:${server.address().port}${path}`)])
  server.close()
  server.closeAllConnections()

  // To the borrower a store that fails looks like a file that is broken, or that simply ends there.
  if (readFailure) throw readFailure
  if (outcome.status === 'rejected') throw outcome.reason

  return outcome.value
}
