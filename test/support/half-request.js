// A request whose body stops halfway, as on a phone that enters a tunnel.

import { request } from 'node:http'

/** Sends the first half of `bytes`. `finish` sends the rest and gives the response's status. */
export async function sendHalf ({ url, token }, path, bytes) {
  const middle = Math.floor(bytes.length / 2)
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': bytes.length }
  const outgoing = request(url + path, { method: 'PUT', headers, agent: false })

  // Null when the connection ends with no answer.
  const ended = new Promise((resolve) => {
    outgoing.on('response', (response) => resolve(response.resume().statusCode))
    outgoing.on('error', () => resolve(null))
  })
  await Promise.race([ended, new Promise((resolve) => outgoing.write(bytes.subarray(0, middle), resolve))])

  return {
    ended,
    hangUp: () => outgoing.destroy(),

    finish () {
      outgoing.end(bytes.subarray(middle))
      return ended
    }
  }
}
