// Steps of one transaction that share a round trip.

import { test } from 'node:test'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { expect } from 'expect'

import { together } from '#server/db/transaction.js'

test('a failure is held back until the other steps have ended', async () => {
  const events = []
  const slowStep = nextTurn().then(() => events.push('step ended'))

  await together([Promise.reject(new Error('refused')), slowStep]).catch(() => events.push('failed'))

  expect(events).toEqual(['step ended', 'failed'])
})

test('the first failure is the one thrown, and not what followed from it', async () => {
  const consequence = nextTurn().then(() => { throw new Error('the transaction is aborted') })

  await expect(together([consequence, Promise.reject(new Error('the cause'))])).rejects.toThrow('the cause')
})
