// When the app locks itself, and what opens it.

import { after, before, test } from 'node:test'

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { createMovableClock } from '#dev/stand-ins/clock.js'
import { eventually } from '#test/support/eventually.js'
import { answerPrompt, clientOf, leaveFor, turnLockOn } from '#test/support/locks.js'
import { startPhone } from '#test/support/phone.js'
import { startTestServer } from '#test/support/server.js'

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

const isLocked = (phone) => phone.state().appLock.locked

async function newPhone (context) {
  const phone = await startPhone({ server, clock: createMovableClock({ frozen: true }) })
  context.after(phone.stop)

  return phone
}

async function phoneWithLock (context) {
  const phone = await newPhone(context)
  await phone.signIn()
  await turnLockOn(phone)

  return phone
}

async function signOutAndIn (phone) {
  await phone.core.session.signOut()
  await phone.signIn(phone.email)
}

test('a minute away does not lock the app', async (context) => {
  const phone = await phoneWithLock(context)

  leaveFor(phone, MINUTE_MS)

  expect(isLocked(phone)).toBe(false)
})

test('more than a minute away locks the app', async (context) => {
  const phone = await phoneWithLock(context)

  leaveFor(phone, MINUTE_MS + 1)

  expect(isLocked(phone)).toBe(true)
})

test('a clock that has gone backwards locks the app', async (context) => {
  const phone = await phoneWithLock(context)

  phone.controls.appState.set('background')
  phone.controls.clock.setBack(1)
  phone.controls.appState.set('active')

  expect(isLocked(phone)).toBe(true)
})

test('a launch with no network is locked', async (context) => {
  const phone = await phoneWithLock(context)

  phone.controls.network.set('offline')
  await phone.restart()

  expect(isLocked(phone)).toBe(true)
})

test('the passcode does not open an ordinary lock', async (context) => {
  const phone = await phoneWithLock(context)
  leaveFor(phone, 2 * MINUTE_MS)

  await answerPrompt(phone, 'passcode')

  expect(isLocked(phone)).toBe(true)
})

test('a sensor that stops answering does not open the app', async (context) => {
  const phone = await phoneWithLock(context)

  phone.controls.biometrics.setEnrolled(false)
  await phone.restart()

  await eventually(() => expect(phone.state().appLock).toMatchObject({ locked: true, failed: true }))
})

test('signing out and in again brings the lock back', async (context) => {
  const phone = await phoneWithLock(context)

  await signOutAndIn(phone)

  expect(isLocked(phone)).toBe(true)
})

test('locking the sensor out before signing in again does not get round the lock', async (context) => {
  const phone = await phoneWithLock(context)

  phone.controls.biometrics.setEnrolled(false)
  await signOutAndIn(phone)

  expect(isLocked(phone)).toBe(true)
})

test('just after a sign-in the passcode opens the lock and turns it off', async (context) => {
  const phone = await phoneWithLock(context)
  await signOutAndIn(phone)

  await answerPrompt(phone, 'passcode')
  await Promise.all([phone.account().appLock.setEnabled(false), answerPrompt(phone, 'passcode')])

  expect(phone.state().appLock).toMatchObject({ locked: false, enabled: false })
})

test('a phone with no biometrics asks for its passcode once, and never locks again', async (context) => {
  const { email } = await phoneWithLock(context)
  const phone = await newPhone(context)
  phone.controls.biometrics.setEnrolled(false)
  await phone.signIn(email)

  await answerPrompt(phone, 'passcode')
  await phone.restart()

  expect(phone.state().appLock).toMatchObject({ locked: false, enabled: false })
})

test('a phone with no screen lock at all is not shut out', async (context) => {
  const { email } = await phoneWithLock(context)
  const phone = await newPhone(context)
  phone.controls.biometrics.setEnrolled(false)
  phone.controls.biometrics.setPasscode(false)

  await phone.signIn(email)

  expect(isLocked(phone)).toBe(false)
})

test('the lock stays on when the prompt to turn it off is cancelled', async (context) => {
  const phone = await phoneWithLock(context)

  await Promise.all([phone.account().appLock.setEnabled(false), answerPrompt(phone, 'cancel')])

  expect((await clientOf(phone).get('/me')).body.biometricLock).toBe(true)
})

test('a prompt answered after a sign-out does not open the next lock', async (context) => {
  const phone = await phoneWithLock(context)
  leaveFor(phone, 2 * MINUTE_MS)
  const oldPrompt = phone.controls.biometrics.prompt()
  await signOutAndIn(phone)

  oldPrompt.resolve(true)
  await new Promise(setImmediate)

  expect(isLocked(phone)).toBe(true)
})

test('a new phone asks for notifications only after its lock has been opened', async (context) => {
  const { email } = await phoneWithLock(context)
  const phone = await newPhone(context)
  await phone.signIn(email)
  const allowedWhileLocked = await phone.device.notifications.isAllowed()

  await answerPrompt(phone, 'face')

  expect([allowedWhileLocked, await phone.device.notifications.isAllowed()]).toEqual([false, true])
})

test('the app switcher shows no content while the lock is on', async (context) => {
  const phone = await phoneWithLock(context)

  expect(phone.controls.screenPrivacy.isHidden()).toBe(true)
})

test('a locked app still backs up in the background, with no prompt', async (context) => {
  const phone = await phoneWithLock(context)
  await phone.account().backup.turnOn()
  const assetId = phone.controls.gallery.add({ content: 'a new photo' })

  await phone.restart({ state: 'background' })
  await phone.controls.background.wake()

  const hash = await phone.controls.gallery.hashOf(assetId)
  expect((await clientOf(phone).head(`/files?hash=${hash}`)).status).toBe(200)
  expect([isLocked(phone), phone.controls.biometrics.prompt()]).toEqual([true, null])
})
