// A client that does what the app does: it sends each request to either server, and sends it again
// after a broken connection or a 503.

import { createHttpClient } from '#test/support/http-client.js'
import { eventually } from './eventually.js'

const CONNECTION_ERRORS = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE']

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
    let tries = 0
    const response = await eventually(`${request[0]} ${request[1]} was answered`, () => {
      signal.throwIfAborted()
      tries += 1
      return tryOnce(request)
    })

    return { ...response, wasRepeated: tries > 1 }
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
