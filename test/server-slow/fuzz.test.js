// One round of generated input for every route. `npm run fuzz` sends 10,000 requests.

import { after, before, test } from 'node:test'

import { expect } from 'expect'

import { fuzzRoutes } from '#test/support/fuzz/fuzz-routes.js'
import { startTestServer } from '#test/support/server.js'

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

test('input in and just outside each schema is served or refused with a code, and never a 500', async () => {
  const { failures } = await fuzzRoutes(server, { seed: 1, requests: 500 })

  expect(failures).toEqual([])
})
