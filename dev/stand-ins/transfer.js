// Stands in for src/device/transfer.js.

import { allBytes, toBase64, toContent } from './content.js'

const PARTIAL_CONTENT = 206

const outcomeOf = (response) => ({ status: response.status, errorCode: response.headers.get('Error-Code') })

function joinChunks ({ chunks, sizeBytes }) {
  const bytes = new Uint8Array(sizeBytes)
  let offset = 0

  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }

  return bytes
}

export function openTransferStandIn ({ platform, disk, network, run }) {
  async function saveBody ({ response, request, path }) {
    const reportsProgress = platform === 'android' || response.status !== PARTIAL_CONTENT
    const reader = response.body.getReader()
    const chunks = []
    let sizeBytes = 0

    for (let step = await reader.read(); !step.done; step = await reader.read()) {
      if (request.signal.aborted) return

      // On Android a cut download leaves a partial file. iOS writes nothing until the end.
      if (platform === 'android' && chunks.length === 0) disk.write(path, toContent(step.value))
      chunks.push(step.value)
      sizeBytes += step.value.length
      if (reportsProgress) request.onProgress(sizeBytes)
    }

    if (!request.signal.aborted) disk.write(path, toContent(joinChunks({ chunks, sizeBytes })))
  }

  return run.nativeCalls({
    upload: ({ path, headers, ...options }) => network.exchange({
      ...options,
      run,
      method: 'PUT',
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      body: allBytes(disk.read(path)),

      async read (response, request) {
        request.onProgress(request.bodyBytes)

        return { ...outcomeOf(response), text: await response.text() }
      }
    }),

    download: ({ path, ...options }) => network.exchange({
      ...options,
      run,

      async read (response, request) {
        if (response.ok) await saveBody({ response, request, path })
        else await response.text()

        return outcomeOf(response)
      }
    }),

    read: (options) => network.exchange({
      ...options,
      run,

      async read (response, request) {
        const bytes = new Uint8Array(await response.arrayBuffer())
        request.onProgress(bytes.length)

        return { ...outcomeOf(response), base64: toBase64(bytes) }
      }
    })
  })
}
