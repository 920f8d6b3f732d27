// Answers a request with stored bytes. Files, thumbnails and public copies all leave through here.

import { create as contentDisposition } from 'content-disposition'
import parseRange from 'range-parser'

import { ApiError } from '#server/http/api-error.js'
import { readAll } from '#server/storage/byte-reader.js'
import { readContent } from '#server/storage/content.js'
import { streamBody } from './stream-body.js'

// An answer this small costs less as one buffer than as a stream.
const BUFFERED_BYTES = 256 * 1024
const UNSATISFIABLE = -1
// Asking for more last bytes than there are means all of them, though range-parser refuses it.
const LAST_BYTES = /^bytes=-[1-9]/

/** `headers` add to these, and replace one that is spelled the same. */
export async function sendContent (context, services, { content, fileName, disposition, headers }) {
  const { etag, sizeBytes } = content
  const always = { ETag: etag, 'Cache-Control': 'no-store', 'Accept-Ranges': 'bytes', ...headers }
  if (clientHas({ context, etag })) return context.body(null, 304, always)

  const range = askedRange({ context, content })
  if (range === UNSATISFIABLE) {
    context.header('Content-Range', `bytes */${sizeBytes}`)
    throw new ApiError('range_not_satisfiable')
  }

  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 }
  const length = end + 1 - start
  const status = range ? 206 : 200
  const allHeaders = {
    ...fileHeaders({ mime: content.mime, length, fileName, disposition }),
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${sizeBytes}` }),
    ...always
  }
  if (context.req.method === 'HEAD') return context.body(null, status, allHeaders)

  const chunks = readContent(services, content, { start, end })
  const body = length <= BUFFERED_BYTES
    ? await readAll(chunks)
    : await streamBody(context, services, chunks)

  return context.body(body, status, allHeaders)
}

export function fileHeaders ({ mime, length, fileName, disposition = 'inline' }) {
  return {
    'Content-Type': mime,
    'Content-Length': String(length),
    'Content-Disposition': contentDisposition(fileName, { type: disposition }),
    'X-Content-Type-Options': 'nosniff'
  }
}

function clientHas ({ context, etag }) {
  const known = context.req.header('If-None-Match') ?? ''

  return known === '*' || known.includes(etag)
}

// Null means the whole, which HTTP allows as the answer to a malformed range or to several at once.
function askedRange ({ context, content }) {
  const asked = context.req.header('Range')
  const isCurrent = (context.req.header('If-Range') ?? content.etag) === content.etag
  if (!asked?.startsWith('bytes=') || !isCurrent || content.sizeBytes === 0) return null

  const ranges = parseRange(content.sizeBytes, asked, { combine: true })
  if (ranges === UNSATISFIABLE && !LAST_BYTES.test(asked)) return UNSATISFIABLE

  return ranges.length === 1 ? ranges[0] : null
}
