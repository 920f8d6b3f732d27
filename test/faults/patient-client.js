// A client that does what the app does: it sends each request to either server, and sends it again
// after a broken connection or a 503.

import { setTimeout as pause } from 'node:timers/promises'

import { createHttpClient } from '#test/support/http-client.js'

const CONNECTION_ERRORS = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE']
const RETRY_AFTER_MS = 50
const MAX_TRIES = 2000

/** Counts into `tally`. A response also says whether it `wasRepeated`. */
export function createPatientClient ({ cluster, person, chance, tally, signal }) {
  async function tryOnce (request) {
    const { url } = chance.oneOf(cluster.apis())

    try {
      const response = await createHttpClient({ url, token: person.token }).send(...request)
      if (response.code !== 'unavailable') return response
      tally.unavailable += 1
    } catch (error) {
      if (!CONNECTION_ERRORS.includes(error.code)) throw error
      if (error.code !== 'ECONNREFUSED') tally.cut += 1
    }
  }

  async function send (...request) {
    for (let tries = 1; tries <= MAX_TRIES; tries++) {
      const response = await tryOnce(request)
      if (response) return { ...response, wasRepeated: tries > 1 }

      await pause(RETRY_AFTER_MS)
      signal.throwIfAborted()
    }

    const [method, path] = request
    throw new Error(`${method} ${path} was never answered`)
  }

  return {
    user: person.user,
    token: person.token,
    get: (...request) => send('GET', ...request),
    post: (...request) => send('POST', ...request),
    put: (...request) => send('PUT', ...request),
    delete: (...request) => send('DELETE', ...request)
  }
}
