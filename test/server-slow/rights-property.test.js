// One game of random sharing and locking, held against the reference rules. `npm run rights` plays
// hundreds.

import { after, before, test } from 'node:test'

import { expect } from 'expect'

import { playGame } from '#test/support/rights/play.js'
import { startTestServer } from '#test/support/server.js'

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

test('the server agrees with the reference rules through a game that uses every kind of move', async () => {
  const outcomes = await playGame(server, { seed: 1 })

  const kinds = ['share', 'edit', 'revoke', 'leave', 'add', 'rename', 'move', 'remove', 'lock', 'unlock']
  expect(outcomes).toEqual(expect.arrayContaining(kinds.map((kind) => `${kind}: done`)))
})
