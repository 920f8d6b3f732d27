// Reads what came back from the server, or from whatever stood in its way.

import { ApiError } from './api-error.js'

const NO_CONTENT = 204

export function readAnswer (answer) {
  if (answer.status === NO_CONTENT) return null

  const body = parseJson(answer.text)
  if (!isSuccess(answer) || !body) throw failureOf(answer, body?.error)

  return body
}

export function requireSuccess (answer) {
  if (!isSuccess(answer)) throw failureOf(answer)

  return answer
}

function isSuccess ({ status }) {
  return status >= 200 && status < 300
}

function failureOf ({ status, errorCode, headers }, details) {
  return new ApiError({
    // Only the header counts: a proxy may answer with JSON errors of its own.
    code: errorCode ?? 'gateway',
    status,
    folderId: details?.folderId,
    reason: details?.reason,
    triesLeft: details?.triesLeft,
    retryAfter: Number(headers?.get('Retry-After')) || null
  })
}

function parseJson (text) {
  try {
    return JSON.parse(text)
  } catch {
    // A Wi-Fi portal answers every request with its own web page.
    return null
  }
}
