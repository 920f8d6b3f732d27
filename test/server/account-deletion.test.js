// Deleting an account, restoring it, and starting over.

import { after, test } from 'node:test'

import { DAY_MS, HOUR_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { purgeDeletedAccounts } from '#server/accounts/purge-accounts.js'
import { users } from '#server/db/schema/accounts.js'
import { blobs } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { bodyOf, deleteAccount, freshCode } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, pathOf, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
const { db } = server.services
after(server.stop)

const signInAgain = ({ email }) => server.signUp({ email })

test('a code mailed to another address does not delete the account', async () => {
  const person = await server.signUp()

  const response = await person.delete('/me', await freshCode(server, { email: 'finder@example.com' }))

  expect(response.code).toBe('wrong_code')
})

test('deleting the account answers with the user, and how long they can come back', async () => {
  const person = await server.signUp()

  expect(await deleteAccount(server, person)).toEqual({ ...person.user, restorableUntil: expect.any(String) })
})

test('deleting the account signs every device out', async () => {
  const person = await server.signUp()
  const tablet = await signInAgain(person)

  await deleteAccount(server, person)

  expect((await tablet.get('/me')).code).toBe('signed_out')
})

test('deleting the account ends its shares, and restoring it revives none', async () => {
  const { owner, recipient, folder } = await sharedFolder(server)

  await deleteAccount(server, owner)
  bodyOf(await (await signInAgain(owner)).post('/me/restore'))

  expect((await recipient.get(pathOf(folder))).code).toBe('no_access')
})

test('signing in to a deleted account offers a restore and opens nothing', async () => {
  const person = await server.signUp()
  await deleteAccount(server, person)

  const returned = await signInAgain(person)

  expect(Math.round((new Date(returned.user.restorableUntil) - server.clock.now()) / DAY_MS)).toBe(7)
  expect((await returned.get('/folders/root/items')).code).toBe('no_access')
})

test('restoring on the last day brings the files back', async () => {
  const person = await server.signUp()
  const file = await addFile(person, null, { bytes: Buffer.from('وصية') })
  await deleteAccount(server, person)
  server.advanceClock(7 * DAY_MS - HOUR_MS)
  await purgeDeletedAccounts(server.services)

  const returned = await signInAgain(person)
  await returned.post('/me/restore')

  expect(String((await returned.get(`${pathOf(file)}/content`)).bytes)).toBe('وصية')
})

test('an offer to restore that is left open past the seventh day has lapsed', async () => {
  const person = await server.signUp()
  await deleteAccount(server, person)
  const returned = await signInAgain(person)

  server.advanceClock(7 * DAY_MS)

  expect((await returned.post('/me/restore')).code).toBe('signed_out')
})

test('starting over gives an empty account under a new ID', async () => {
  const person = await server.signUp()
  await addFile(person)
  await deleteAccount(server, person)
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
  await deleteAccount(server, person)
  server.advanceClock(7 * DAY_MS)

  const { user } = await signInAgain(person)

  expect(user.uid).not.toBe(person.user.uid)
})

test('after seven days no row of the account is left, its Trash included', async () => {
  const { owner, folder } = await sharedFolder(server)
  await owner.delete(pathOf(await addFile(owner, folder)))
  await deleteAccount(server, owner)
  server.advanceClock(7 * DAY_MS)

  await purgeDeletedAccounts(server.services)

  for (const column of [users.uid, items.ownerUid, blobs.ownerUid]) {
    expect(await db.$count(column.table, eq(column, owner.user.uid))).toBe(0)
  }
})

test("what a deleted account uploaded into another person's folder stays there", async () => {
  const { owner, recipient, folder } = await sharedFolder(server, { upload: true })
  const file = await addFile(recipient, folder, { bytes: Buffer.from('تقرير') })
  await deleteAccount(server, recipient)
  server.advanceClock(7 * DAY_MS)

  await purgeDeletedAccounts(server.services)

  expect(String((await owner.get(`${pathOf(file)}/content`)).bytes)).toBe('تقرير')
})
