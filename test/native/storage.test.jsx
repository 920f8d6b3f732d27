// The adapter for named stores of JSON.

import { setImmediate as nextTurn } from 'node:timers/promises'

import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { storage } = require('#device/storage.js')

test('a key that was never set reads as null', async () => {
  expect(await storage.open('empty').get('user')).toBeNull()
})

test('a slow write does not land after the clearing that followed it', async () => {
  const { setValues } = native.RNAsyncStorage
  setValues.mockImplementationOnce((name, rows) => nextTurn().then(() => setValues(name, rows)))

  await Promise.all([storage.open('session').set('user', { uid: 'layla' }), storage.open('session').clear()])

  expect(await storage.open('session').keys()).toEqual([])
})
