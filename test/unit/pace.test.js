// How uploads share the event loop with other requests.

import { test } from 'node:test'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { expect } from 'expect'

import { createPace } from '#server/uploads/pace.js'

const CHUNK_BYTES = 64 * 1024
const SENDERS = [...Array(100).keys()]

function sendChunks (senders) {
  const waitForTurn = createPace()
  const served = []
  const done = Promise.all(senders.map((sender) => waitForTurn(CHUNK_BYTES).then(() => served.push(sender))))

  return { served, done }
}

test('a lone chunk does not wait for the next turn of the event loop', async () => {
  const otherWork = nextTurn()
  const { served } = sendChunks(['only'])

  await otherWork

  expect(served).toEqual(['only'])
})

test('other work runs before a crowd of chunks is through', async () => {
  const { served } = sendChunks(SENDERS)

  await nextTurn()

  expect(served.length).toBeLessThan(SENDERS.length / 2)
})

test('every chunk of a crowd is served, in the order they came', async () => {
  const { served, done } = sendChunks(SENDERS)

  await done

  expect(served).toEqual(SENDERS)
})
