// Signed requests to a bucket. They use node:http and not fetch, which keeps a copy of a streamed
// body in case of a redirect.

import http from 'node:http'
import https from 'node:https'
import { finished } from 'node:stream'
import { text } from 'node:stream/consumers'
import { setTimeout as pause } from 'node:timers/promises'

import { SECOND_MS } from '@khizana/common/time.js'
import { AwsV4Signer } from 'aws4fetch'

import { StoreUnavailable } from './errors.js'

// A body moves at the pace of a phone, so it gets longer than the bucket's own steps do.
const ANSWER_WITHIN_MS = 20 * SECOND_MS
const BODY_SILENCE_MS = 90 * SECOND_MS
const FIRST_REFUSAL_STATUS = 300
const TOO_MANY_REQUESTS = 429
const FIRST_FAILURE_STATUS = 500
const RETRY_PAUSES_MS = [50, 500]

/** Gives `send`, which resolves with a successful response. A refusal has `status` and `s3Code`. */
export function createS3Sender ({ url, region, accessKey, secretKey }) {
  const transport = url.startsWith('https:') ? https : http
  const signing = {
    service: 's3', region, accessKeyId: accessKey, secretAccessKey: secretKey, cache: new Map()
  }

  async function sendOnce ({ method, path, headers, body }) {
    const signed = await new AwsV4Signer({ ...signing, method, url: `${url}/${path}` }).sign()
    const request = transport.request(signed.url, {
      method,
      headers: { ...Object.fromEntries(signed.headers), ...headers },
      timeout: ANSWER_WITHIN_MS
    })

    const response = await exchange(request, body).catch(throwUnreachable)
    if (response.statusCode < FIRST_REFUSAL_STATUS) return response

    const status = response.statusCode
    const [s3Code = 'with no code'] = valuesOf({ xml: await readText(response), tag: 'Code' })
    request.destroy()

    throw Object.assign(new StoreUnavailable(`The bucket answered ${status} ${s3Code}`), { status, s3Code })
  }

  // A healthy bucket fails a request now and then, and one zip is thousands of them. A body cannot
  // be sent twice, so that retry is left to the phone.
  return async function send (request) {
    for (const pauseMs of RETRY_PAUSES_MS) {
      try {
        return await sendOnce(request)
      } catch (error) {
        if (request.body || !mayPass(error)) throw error
      }

      await pause(pauseMs)
    }

    return sendOnce(request)
  }
}

export function readText (response) {
  return text(response).catch(throwUnreachable)
}

export function throwUnreachable (cause) {
  throw new StoreUnavailable(`The bucket cannot be reached: ${cause.code ?? cause.message}`, { cause })
}

// Our names, error codes and page tokens hold no character that XML escapes.
export function valuesOf ({ xml, tag }) {
  return Array.from(xml.matchAll(`<${tag}>([^<]+)</${tag}>`), (match) => match[1])
}

function mayPass ({ status, cause }) {
  return status >= FIRST_FAILURE_STATUS || status === TOO_MANY_REQUESTS || cause?.code === 'ECONNRESET'
}

// A refusal can come before the body has all been sent, so the two are not awaited in turn.
function exchange (request, body) {
  const awaitAnswer = () => request.setTimeout(ANSWER_WITHIN_MS)

  return new Promise((resolve, reject) => {
    // This takes over from the request's own timeout once it has connected.
    request.setTimeout(BODY_SILENCE_MS, () => request.destroy(new Error('it stopped answering')))
    request.on('finish', awaitAnswer)
    request.on('error', reject)
    request.on('response', (response) => {
      request.off('finish', awaitAnswer).setTimeout(BODY_SILENCE_MS)
      resolve(response)
    })

    if (body) sendBody(request, body)
    else request.end()
  })
}

// Not a pipeline, which would pass the bucket's errors back and make them look like the body's own.
function sendBody (request, body) {
  finished(body, (error) => {
    if (error) request.destroy(error)
  })
  body.pipe(request)
}
