// Moves files to and from the server. The bytes of a large one stay on the native side.

import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs'
import { DAY_MS, MINUTE_MS } from '@khizana/common/time.js'
import { Platform } from 'react-native'

import { abortable } from './abortable.js'
import { networkError, rethrowNamingFullDisk } from './device-errors.js'
import { fileSystem } from './file-system.js'
import { uriOf } from './file-uri.js'
import { send } from './http.js'

const PROGRESS_INTERVAL_MS = 250
const OK = 200

const outcomeOf = ({ status, headers }) => ({ status, errorCode: headers.get('Error-Code') })

// iOS loads the whole body into memory, so a large file is sent as slices.
async function upload ({ path, headers, ...options }) {
  const answer = await send({
    ...options,
    method: 'PUT',
    headers: { ...headers, 'Content-Type': 'application/octet-stream' },
    body: { uri: uriOf(path) },
    responseType: 'text'
  })

  return { ...outcomeOf(answer), text: answer.body }
}

// Into memory, for what must never touch the disk.
async function read (options) {
  const { body: blob, ...answer } = await send({ ...options, method: 'GET', responseType: 'blob' })

  try {
    return { ...outcomeOf(answer), base64: blob.size > 0 ? await base64Of(blob) : '' }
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

// On iOS the library opens a session for each download, and never closes that of a stopped one.
// Scrolling through photos stops hundreds, and near 500 the system refuses the app any more.
function download ({ isSmall, ...options }) {
  return isSmall && Platform.OS === 'ios' ? downloadThroughMemory(options) : downloadStraightToFile(options)
}

async function downloadThroughMemory ({ path, ...options }) {
  const { base64, ...outcome } = await read(options)
  if (outcome.status === OK) await fileSystem.writeBase64({ path, base64 })

  return outcome
}

// On iOS nothing reaches `path` until all of it has come, and a range reports no progress.
async function downloadStraightToFile ({ url, headers, path, onProgress, signal }) {
  const answer = await abortable(signal, ({ resolve, reject }) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      // Left alone the system offers gzip, and a range must count the file's own bytes.
      headers: { ...headers, 'Accept-Encoding': 'identity' },
      cacheable: false,
      connectionTimeout: MINUTE_MS,
      readTimeout: MINUTE_MS,
      // On iOS this bounds the whole download, and is an hour by default.
      backgroundTimeout: DAY_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // On iOS a cut that could be resumed never settles the promise.
      resumable: () => reject(networkError())
    })
    promise.then(resolve, reject)

    return () => stopDownload(jobId)
  }).catch(rethrowNamingFullDisk)

  // The header's letter case depends on the HTTP version and the platform.
  const errorHeader = Object.keys(answer.headers ?? {}).find((name) => name.toLowerCase() === 'error-code')

  return { status: answer.statusCode, errorCode: errorHeader ? answer.headers[errorHeader] : null }
}

export const transfer = { upload, download, read }
