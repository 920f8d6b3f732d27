// The devices that a person is signed in on.

import { after, test } from 'node:test'

import { HOUR_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { devices } from '#server/db/schema/accounts.js'
import { startTestServer } from '#test/support/server.js'
import { listed } from '#test/support/sharing.js'

const server = await startTestServer()
const { db } = server.services
after(server.stop)

const signInAgain = ({ email }, deviceName) => server.signUp({ email, deviceName })
const noticesTo = ({ email }) => server.mailbox.messages.filter(({ to, code }) => to === email && !code)

test('signing out ends the token', async () => {
  const person = await server.signUp()

  await person.post('/auth/signout')

  expect((await person.get('/me')).code).toBe('signed_out')
})

test('the list of devices marks the one that asks', async () => {
  const oldPhone = await server.signUp({ deviceName: 'Galaxy S21' })
  await signInAgain(oldPhone, 'iPhone 16')

  expect(await listed(oldPhone, '/me/devices')).toMatchObject([
    { name: 'iPhone 16', current: false },
    { name: 'Galaxy S21', current: true }
  ])
})

test('a device shows when it was last used', async () => {
  const person = await server.signUp()
  server.advanceClock(HOUR_MS)

  const [device] = await listed(person, '/me/devices')

  expect(new Date(device.lastUsedAt) - new Date(device.createdAt)).toBeGreaterThanOrEqual(HOUR_MS)
})

test('one device signs another out and stays signed in', async () => {
  const stolen = await server.signUp()
  const [{ id }] = await listed(stolen, '/me/devices')
  const newPhone = await signInAgain(stolen)

  await newPhone.delete(`/me/devices/${id}`)

  expect((await stolen.get('/me')).code).toBe('signed_out')
  expect((await newPhone.get('/me')).status).toBe(200)
})

test("nobody can sign out another person's device", async () => {
  const [person, other] = await Promise.all([server.signUp(), server.signUp()])
  const [{ id }] = await listed(person, '/me/devices')

  expect((await other.delete(`/me/devices/${id}`)).code).toBe('no_access')
})

test('a sign-in on a second device is mailed to the owner, with its name as text', async () => {
  const person = await server.signUp()

  await signInAgain(person, '<b>Redmi</b>')

  expect(noticesTo(person)).toMatchObject([{ html: expect.stringContaining('&lt;b&gt;Redmi&lt;/b&gt;') }])
})

test('a push token belongs only to the account that sent it last', async () => {
  const [first, second] = await Promise.all([server.signUp(), server.signUp()])
  await first.put('/me/push-token', { token: 'one-phone' })

  await second.put('/me/push-token', { token: 'one-phone' })

  const holders = await db.select().from(devices).where(eq(devices.pushToken, 'one-phone'))
  expect(holders).toMatchObject([{ uid: second.user.uid }])
})
