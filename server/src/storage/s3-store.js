// The store in an S3-compatible bucket. open-store.js describes the calls.

import http from 'node:http'
import https from 'node:https'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'

import { SECOND_MS } from '@khizana/common/time.js'
import { AwsV4Signer } from 'aws4fetch'

import { DamagedObject, StoreUnavailable } from './errors.js'
import { objectPath, shardPath } from './object-names.js'

const SILENCE_MS = 90 * SECOND_MS
const PARTIAL_CONTENT = 206
const RANGE_NOT_SATISFIABLE = 416

/** `url` is the bucket's own address, with the bucket in its host or in its path. */
export function createS3Store ({ url, region, accessKey, secretKey }) {
  const bucketUrl = url.replace(/\/+$/, '')
  const transport = bucketUrl.startsWith('https:') ? https : http
  const signing = {
    service: 's3', region, accessKeyId: accessKey, secretAccessKey: secretKey, cache: new Map()
  }

  // node:http and not fetch, which would keep a copy of a streamed body in case of a redirect.
  async function send ({ method, path, headers = {}, body = [] }) {
    const signed = await new AwsV4Signer({ ...signing, method, url: `${bucketUrl}/${path}` }).sign()
    const request = transport.request(signed.url, {
      method,
      headers: { ...Object.fromEntries(signed.headers), ...headers }
    })
    request.setTimeout(SILENCE_MS, () => request.destroy(new Error('it stopped answering')))

    const answered = new Promise((resolve, reject) => request.on('response', resolve).on('error', reject))
    const sent = pipeline(body, request)

    try {
      // A refusal can come before the body has all been sent.
      return await Promise.race([answered, sent.then(() => answered)])
    } catch (error) {
      throw unreachable(error)
    }
  }

  async function put ({ name, sizeBytes, source }) {
    let sourceError = null

    async function * body () {
      try {
        yield * source
      } catch (error) {
        sourceError = error
        throw error
      }
    }

    try {
      const headers = { 'content-length': sizeBytes }
      await readAnswer(await send({ method: 'PUT', path: objectPath(name), headers, body: body() }))
    } catch (error) {
      throw sourceError ?? error
    }
  }

  async function * read ({ name, start, end }) {
    const headers = { range: `bytes=${start}-${end}` }
    const response = await send({ method: 'GET', path: objectPath(name), headers })

    if (response.statusCode === RANGE_NOT_SATISFIABLE) {
      response.resume()
      return
    }

    const isWholeFromStart = response.statusCode === 200 && start === 0
    if (response.statusCode !== PARTIAL_CONTENT && !isWholeFromStart) {
      const refusal = await refusalOf(response)
      // A missing bucket is a 404 too, and says nothing about the object.
      throw refusal.s3Code === 'NoSuchKey' ? new DamagedObject(`Object ${name} is missing`) : refusal
    }

    try {
      yield * response
    } catch (error) {
      throw unreachable(error)
    }
  }

  async function remove (name) {
    await readAnswer(await send({ method: 'DELETE', path: objectPath(name) }))
  }

  async function * list (shard) {
    const prefix = `${shardPath(shard)}/`
    const query = new URLSearchParams({ 'list-type': '2', prefix })

    while (true) {
      const page = await readAnswer(await send({ method: 'GET', path: `?${query}` }))
      const keys = valuesOf({ xml: page, tag: 'Key' })
      if (keys.length > 0) yield keys.map((key) => key.slice(prefix.length))

      const [token] = valuesOf({ xml: page, tag: 'NextContinuationToken' })
      if (!token) return
      query.set('continuation-token', token)
    }
  }

  return { put, read, remove, list }
}

async function readAnswer (response) {
  if (response.statusCode >= 300) throw await refusalOf(response)

  return readText(response)
}

async function refusalOf (response) {
  const [s3Code] = valuesOf({ xml: await readText(response), tag: 'Code' })
  response.req.destroy()

  const refusal = new StoreUnavailable(`The bucket answered ${response.statusCode} ${s3Code ?? ''}`.trim())
  return Object.assign(refusal, { s3Code })
}

async function readText (response) {
  try {
    return await text(response)
  } catch (error) {
    throw unreachable(error)
  }
}

function unreachable (cause) {
  return new StoreUnavailable(`The bucket cannot be reached: ${cause.code ?? cause.message}`, { cause })
}

// Our names, error codes and page tokens hold no character that XML escapes.
function valuesOf ({ xml, tag }) {
  return Array.from(xml.matchAll(`<${tag}>([^<]+)</${tag}>`), (match) => match[1])
}
