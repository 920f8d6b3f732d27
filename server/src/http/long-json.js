// Answers with a long piece of JSON. A string with Arabic in it is held as UTF-16, and `transcode`
// turns that into UTF-8 faster than a socket or a TextEncoder does.

import { transcode } from 'node:buffer'

export function longJson (context, value) {
  const utf16 = Buffer.from(JSON.stringify(value), 'utf16le')

  return context.body(transcode(utf16, 'utf16le', 'utf8'), 200, { 'Content-Type': 'application/json' })
}
