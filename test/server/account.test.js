// A person's own record, their devices, and deleting and restoring the account.

import { after, test } from 'node:test'

import { DAY_MS, HOUR_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { purgeDeletedAccounts } from '#server/accounts/purge-accounts.js'
import { devices, users } from '#server/db/schema/accounts.js'
import { blobs } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { bodyOf, freshCode } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, listed, pathOf, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
const { db } = server.services
after(server.stop)

async function deleteAccount (person) {
  return bodyOf(await person.delete('/me', await freshCode(server, person)))
}

const signInAgain = ({ email }, deviceName) => server.signUp({ email, deviceName })
const noticesTo = ({ email }) => server.mailbox.messages.filter(({ to, code }) => to === email && !code)

test('a display name is stored without stray spaces or direction marks', async () => {
  const person = await server.signUp()

  const { body } = await person.patch('/me', { displayName: ' \u202Bسارة الحربي ' })

  expect(body.displayName).toBe('سارة الحربي')
})

test('a display name can have forty characters, counting an emoji as one', async () => {
  const person = await server.signUp()

  expect((await person.patch('/me', { displayName: '🌙'.repeat(40) })).status).toBe(200)
  expect((await person.patch('/me', { displayName: 'ن'.repeat(41) })).code).toBe('invalid_request')
})

test('a person cannot raise their own quota', async () => {
  const person = await server.signUp()

  const { body } = await person.patch('/me', { biometricLock: true, quotaBytes: 1e15 })

  expect(body).toMatchObject({ biometricLock: true, quotaBytes: person.user.quotaBytes })
})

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

test('a code mailed to another address does not delete the account', async () => {
  const person = await server.signUp()

  const response = await person.delete('/me', await freshCode(server, { email: 'finder@example.com' }))

  expect(response.code).toBe('wrong_code')
})

test('deleting the account answers with the user, and how long they can come back', async () => {
  const person = await server.signUp()

  expect(await deleteAccount(person)).toEqual({ ...person.user, restorableUntil: expect.any(String) })
})

test('deleting the account signs every device out', async () => {
  const person = await server.signUp()
  const tablet = await signInAgain(person)

  await deleteAccount(person)

  expect((await tablet.get('/me')).code).toBe('signed_out')
})

test('deleting the account ends its shares, and restoring it revives none', async () => {
  const { owner, recipient, folder } = await sharedFolder(server)

  await deleteAccount(owner)
  bodyOf(await (await signInAgain(owner)).post('/me/restore'))

  expect((await recipient.get(pathOf(folder))).code).toBe('no_access')
})

test('signing in to a deleted account offers a restore and opens nothing', async () => {
  const person = await server.signUp()
  await deleteAccount(person)

  const returned = await signInAgain(person)

  expect(Math.round((new Date(returned.user.restorableUntil) - server.clock.now()) / DAY_MS)).toBe(7)
  expect((await returned.get('/folders/root/items')).code).toBe('no_access')
})

test('restoring on the last day brings the files back', async () => {
  const person = await server.signUp()
  const file = await addFile(person, null, { bytes: Buffer.from('وصية') })
  await deleteAccount(person)
  server.advanceClock(7 * DAY_MS - HOUR_MS)
  await purgeDeletedAccounts(server.services)

  const returned = await signInAgain(person)
  await returned.post('/me/restore')

  expect(String((await returned.get(`${pathOf(file)}/content`)).bytes)).toBe('وصية')
})

test('an offer to restore that is left open past the seventh day has lapsed', async () => {
  const person = await server.signUp()
  await deleteAccount(person)
  const returned = await signInAgain(person)

  server.advanceClock(7 * DAY_MS)

  expect((await returned.post('/me/restore')).code).toBe('signed_out')
})

test('starting over gives an empty account under a new ID', async () => {
  const person = await server.signUp()
  await addFile(person)
  await deleteAccount(person)
  const returned = await signInAgain(person)

  const { body } = await returned.post('/me/start-over')

  expect(body.publicId).not.toBe(person.user.publicId)
  expect(await returned.list()).toEqual([])
})

test('an account that was not deleted cannot be started over', async () => {
  const person = await server.signUp()

  expect((await person.post('/me/start-over')).code).toBe('no_access')
})

test('a sign-in after seven days makes a new account, even before any sweep', async () => {
  const person = await server.signUp()
  await deleteAccount(person)
  server.advanceClock(7 * DAY_MS)

  const { user } = await signInAgain(person)

  expect(user.uid).not.toBe(person.user.uid)
})

test('after seven days no row of the account is left, its Trash included', async () => {
  const { owner, folder } = await sharedFolder(server)
  await owner.delete(pathOf(await addFile(owner, folder)))
  await deleteAccount(owner)
  server.advanceClock(7 * DAY_MS)

  await purgeDeletedAccounts(server.services)

  for (const column of [users.uid, items.ownerUid, blobs.ownerUid]) {
    expect(await db.$count(column.table, eq(column, owner.user.uid))).toBe(0)
  }
})

test("what a deleted account uploaded into another person's folder stays there", async () => {
  const { owner, recipient, folder } = await sharedFolder(server, { upload: true })
  const file = await addFile(recipient, folder, { bytes: Buffer.from('تقرير') })
  await deleteAccount(recipient)
  server.advanceClock(7 * DAY_MS)

  await purgeDeletedAccounts(server.services)

  expect(String((await owner.get(`${pathOf(file)}/content`)).bytes)).toBe('تقرير')
})
