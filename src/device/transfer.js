// Moves files to and from the server. Uploaded and downloaded bytes stay on the native side.

import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs'
import { DAY_MS, MINUTE_MS } from '@khizana/common/time.js'

import { abortError, rethrowNamingFullDisk } from './device-errors.js'
import { uriOf } from './file-uri.js'

const PROGRESS_INTERVAL_MS = 250

/** `start` begins the work, settles the promise, and returns the function that stops it. */
function abortable (signal, start) {
  let abort

  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw abortError()

    const stop = start({ resolve, reject })
    abort = () => {
      reject(abortError())
      stop()
    }
    signal?.addEventListener('abort', abort)
  }).finally(() => signal?.removeEventListener('abort', abort))
}

// Only XMLHttpRequest takes a file as its body and reports progress: fetch would send it as text.
function send ({ method, url, headers, body, responseType, onProgress, signal }) {
  return abortable(signal, ({ resolve, reject }) => {
    const request = new globalThis.XMLHttpRequest()
    request.open(method, url)
    request.responseType = responseType
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)

    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded)
    request.onerror = () => reject(new TypeError('Network request failed'))
    request.ontimeout = request.onerror
    request.onload = () => resolve({
      status: request.status,
      errorCode: request.getResponseHeader('Error-Code'),
      response: request.response
    })
    request.send(body)

    return () => request.abort()
  })
}

// iOS loads the whole body into memory, so a large file is sent as slices.
async function upload ({ path, headers, ...options }) {
  const { response, ...outcome } = await send({
    ...options,
    method: 'PUT',
    headers: { ...headers, 'Content-Type': 'application/octet-stream' },
    body: { uri: uriOf(path) },
    responseType: 'text'
  })

  return { ...outcome, text: response }
}

// Into memory, for what must never touch the disk.
async function read (options) {
  const { response: blob, ...outcome } = await send({ ...options, method: 'GET', responseType: 'blob' })

  try {
    return { ...outcome, base64: blob.size > 0 ? await base64Of(blob) : '' }
  } finally {
    blob.close()
  }
}

function base64Of (blob) {
  return new Promise((resolve, reject) => {
    const reader = new globalThis.FileReader()
    reader.onload = () => resolve(reader.result.split(';base64,')[1])
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}

async function download ({ url, headers, path, onProgress, signal }) {
  const answer = await abortable(signal, ({ resolve, reject }) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: MINUTE_MS,
      readTimeout: MINUTE_MS,
      // On iOS this bounds the whole download, and is an hour by default.
      backgroundTimeout: DAY_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // On iOS a cut that could be resumed never settles the promise.
      resumable: () => reject(new TypeError('Network request failed'))
    })
    promise.then(resolve, reject)

    return () => stopDownload(jobId)
  }).catch(rethrowNamingFullDisk)

  // The header's letter case depends on the HTTP version and the platform.
  const errorHeader = Object.keys(answer.headers ?? {}).find((name) => name.toLowerCase() === 'error-code')

  return { status: answer.statusCode, errorCode: errorHeader ? answer.headers[errorHeader] : null }
}

export const transfer = { upload, download, read }
