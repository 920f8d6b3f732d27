// Requests that are refused before any route sees them still carry the server's error code.

import { maxHeaderSize } from 'node:http'
import { after, test } from 'node:test'

import { expect } from 'expect'

import { startTestServer } from '#test/support/server.js'

const server = await startTestServer()
after(server.stop)

for (const [what, headers] of [
  ['headers that are too long', { 'Folder-Grants': 'a'.repeat(maxHeaderSize) }],
  ['a length that is not a number', { 'Content-Length': 'many' }],
  ['an upgrade to HTTP/2', { Connection: 'Upgrade', Upgrade: 'h2c' }]
]) {
  test(`a request with ${what} is an invalid request`, async () => {
    const { status, code } = await server.stranger.get('/health', undefined, { headers })

    expect([status, code]).toEqual([400, 'invalid_request'])
  })
}
