// Requests, on XMLHttpRequest. React Native's own fetch would send a file as text, and it answers
// through a timer, which on Android does not fire while the app is in the background.

import { abortable } from './abortable.js'
import { networkError } from './device-errors.js'

/** `onProgress` counts the bytes of the `body`, or those of the answer when there is none. */
export function send ({ method, url, headers, body, responseType, onProgress, signal }) {
  return abortable(signal, ({ resolve, reject }) => {
    const request = new globalThis.XMLHttpRequest()
    request.open(method, url)
    request.responseType = responseType
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)

    const carrier = body ? request.upload : request
    if (onProgress) carrier.onprogress = ({ loaded }) => onProgress(loaded)

    request.onerror = () => reject(networkError())
    request.ontimeout = request.onerror
    request.onload = () => resolve({
      status: request.status,
      headers: { get: (name) => request.getResponseHeader(name) },
      body: request.response
    })
    request.send(body)

    return () => request.abort()
  })
}

/** As much of `fetch` as the app uses. */
export async function fetchText (url, options) {
  const { status, headers, body } = await send({ ...options, url, responseType: 'text' })

  return { status, headers, text: async () => body }
}
