// The one way to the server: it adds the token and the folder grants, and turns every failure
// into an ApiError.

import { SECOND_MS } from '@khizana/common/time.js'

import { readAnswer, requireSuccess } from './answer.js'
import { ApiError } from './api-error.js'

// Android's HTTP client never gives up by itself.
const REQUEST_TIMEOUT_MS = 60 * SECOND_MS

export function createClient ({ device, token, readGrants = () => [], onSignedOut }) {
  function source ({ path, query, headers: ownHeaders, grants = [], withGrants = true }) {
    const headers = { ...ownHeaders }
    if (token) headers.Authorization = `Bearer ${token}`

    const allGrants = new Set([...readGrants(), ...grants])
    if (withGrants && allGrants.size > 0) headers['Folder-Grants'] = [...allGrants].join(',')

    return { uri: device.serverUrl + path + queryString(query), headers }
  }

  async function request (call) {
    return readAnswer(await send(call))
  }

  // For the calls whose answer is in a header.
  async function requestHeaders (call) {
    const answer = await send(call)
    readAnswer(answer)

    return answer.headers
  }

  function send ({ method = 'GET', path, query, body, signal, grants }) {
    const { uri, headers } = source({ path, query, grants })
    if (body) headers['Content-Type'] = 'application/json'

    const options = { method, headers, body: body && JSON.stringify(body) }

    return answerOf(fetchInTime({ device, uri, options, signal }))
  }

  async function upload ({ path, query, file, onProgress, signal, grants }) {
    const { uri, headers } = source({ path, query, grants })
    headers['Content-Type'] = 'application/octet-stream'

    const sending = device.transfer.upload({ url: uri, headers, path: file, onProgress, signal })

    return readAnswer(await answerOf(sending))
  }

  // With `withGrants` false the server itself keeps locked bytes off the disk, whatever a stale
  // listing says.
  async function download ({ file, isSmall, onProgress, signal, ...call }) {
    const { uri, headers } = source(call)

    const receiving = device.transfer.download({ url: uri, headers, path: file, isSmall, onProgress, signal })

    requireSuccess(await answerOf(receiving))
  }

  // Gives the bytes in base64, for what must not touch the phone's disk.
  async function read ({ onProgress, signal, ...call }) {
    const { uri, headers } = source(call)

    const reading = device.transfer.read({ url: uri, headers, onProgress, signal })

    return requireSuccess(await answerOf(reading)).base64
  }

  async function answerOf (exchange) {
    const answer = await exchange.catch((cause) => {
      throw new ApiError({ code: 'network', cause })
    })
    if (answer.errorCode === 'signed_out') onSignedOut?.()

    return answer
  }

  return { request, requestHeaders, upload, download, read, source }
}

async function fetchInTime ({ device, uri, options, signal }) {
  const controller = new AbortController()
  const abort = () => controller.abort()
  if (signal?.aborted) abort()
  signal?.addEventListener('abort', abort)
  const cancelTimeout = device.clock.after(REQUEST_TIMEOUT_MS, abort)

  try {
    const response = await device.fetch(uri, { ...options, signal: controller.signal })

    return {
      status: response.status,
      errorCode: response.headers.get('Error-Code'),
      headers: response.headers,
      text: await response.text()
    }
  } finally {
    cancelTimeout()
    signal?.removeEventListener('abort', abort)
  }
}

function queryString (query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)

  return pairs.length > 0 ? `?${pairs.join('&')}` : ''
}
