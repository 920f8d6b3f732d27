// Posts a PDF or a text file to the document page, whose end of this is document-page/main.js.

import { fileKind } from './file-kind.js'

// Small enough for one message to a web view, and for a slow link to carry without seeming stalled.
const CHUNK_BYTES = 768 * 1024

/** `read` is what `openReader` gives. `look` holds CSS properties for the page. */
export async function sendDocument ({ file, read, look, post, signal }) {
  const { sizeBytes } = file
  post({ kind: 'begin', sizeBytes, look })

  for (let start = 0; start < sizeBytes; start += CHUNK_BYTES) {
    const base64 = await read({ start, length: Math.min(CHUNK_BYTES, sizeBytes - start) })
    if (signal?.aborted) return

    post({ kind: 'chunk', start, base64 })
  }

  post({ kind: 'show', format: fileKind(file) })
}
