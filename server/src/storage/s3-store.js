// The store in an S3-compatible bucket. open-store.js describes the calls.

import { DamagedObject, StoreUnavailable } from './errors.js'
import { objectPath, shardPath } from './object-names.js'
import { createS3Sender, readText, throwUnreachable, valuesOf } from './s3-requests.js'

const PARTIAL_CONTENT = 206
const RANGE_NOT_SATISFIABLE = 416

/** `settings.url` is the bucket's own address, with the bucket in its host or in its path. */
export function createS3Store (settings) {
  const send = createS3Sender(settings)

  async function put ({ name, sizeBytes, source }) {
    try {
      const headers = { 'content-length': sizeBytes }
      await readText(await send({ method: 'PUT', path: objectPath(name), headers, body: source }))
    } catch (error) {
      throw source.errored ?? error
    }
  }

  async function * read ({ name, start, end }) {
    const chunks = await openRange({ name, start, end })

    try {
      yield * chunks
    } catch (error) {
      throwUnreachable(error)
    }
  }

  async function openRange ({ name, start, end }) {
    try {
      const headers = { range: `bytes=${start}-${end}` }
      const response = await send({ method: 'GET', path: objectPath(name), headers })
      if (start === 0 || response.statusCode === PARTIAL_CONTENT) return response

      // Bytes from the wrong place would fail their check, and a sound file be marked as damaged.
      response.destroy()
      throw new StoreUnavailable('The bucket ignored a range')
    } catch (error) {
      if (error.status === RANGE_NOT_SATISFIABLE) return []

      // A missing bucket is a 404 too, and says nothing about the object.
      throw error.s3Code === 'NoSuchKey' ? new DamagedObject(`Object ${name} is missing`) : error
    }
  }

  async function remove (name) {
    try {
      await readText(await send({ method: 'DELETE', path: objectPath(name) }))
    } catch (error) {
      if (error.s3Code !== 'NoSuchKey') throw error
    }
  }

  async function * list (shard) {
    const prefix = `${shardPath(shard)}/`
    const query = new URLSearchParams({ 'list-type': '2', prefix })

    while (true) {
      const page = await readText(await send({ method: 'GET', path: `?${query}` }))
      const keys = valuesOf({ xml: page, tag: 'Key' })
      if (keys.length > 0) yield keys.map((key) => key.slice(prefix.length))

      const [token] = valuesOf({ xml: page, tag: 'NextContinuationToken' })
      if (!token) return
      query.set('continuation-token', token)
    }
  }

  return { put, read, remove, list }
}
