// Starting the app when its keychain cannot be read.

import { test } from 'node:test'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { expect } from 'expect'

import { createCore } from '#core/core.js'
import { createStandInDevice } from '#dev/stand-ins/device.js'

async function signedInWithClosedKeychain (context) {
  const { device, controls } = createStandInDevice({ serverUrl: 'https://khizana.test' })
  const core = createCore({ device })
  context.after(core.stop)

  controls.network.set('offline')
  await device.storage.open('session').set('user', { uid: 'layla' })
  await device.secrets.saveToken('token')
  const { mock } = context.mock.method(device.secrets, 'readToken', () => Promise.reject(new Error('Locked')))

  return { core, controls, openKeychain: () => mock.restore() }
}

test('an app that the system started on a locked phone is signed in once it is opened', async (context) => {
  const { core, controls, openKeychain } = await signedInWithClosedKeychain(context)
  controls.appState.set('background')
  const starting = core.start()
  await nextTurn()

  openKeychain()
  controls.appState.set('active')
  await starting

  expect(core.store.getState().session.status).toBe('signedIn')
})

test('a keychain that stays closed to the open app leads to Sign-in', async (context) => {
  const { core } = await signedInWithClosedKeychain(context)

  await core.start()

  expect(core.store.getState().session.status).toBe('signedOut')
})
