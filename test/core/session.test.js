import { after, test } from 'node:test'

import { InfiniteQueryObserver } from '@tanstack/react-query'
import { expect } from 'expect'

import { itemsQuery } from '#core/files/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { eventually, startPhone } from '#test/support/phone.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, listed, lock, PASSWORD, share, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(() => server.stop())

async function phoneOf (context, { email }) {
  const phone = await startPhone({ server, platform: 'ios' })
  context.after(() => phone.stop())
  await phone.signIn(email)

  return phone
}

// Holds a folder's listing open, as its screen would.
function show (phone, folder) {
  const { api, queryClient } = phone.account()
  const options = itemsQuery({ api, folderId: folder.id, sort: 'name', order: 'asc' })
  const observer = new InfiniteQueryObserver(queryClient, options)
  const names = () => recordsOf(observer.getCurrentResult().data).map(({ name }) => name)

  return { names, close: observer.subscribe(() => {}) }
}

const storedText = (phone) => JSON.stringify(phone.controls.storage.dump())

async function visit (phone, folder) {
  const listing = show(phone, folder)
  await eventually(() => expect(storedText(phone)).toContain('عقد.txt'))
  listing.close()
}

test('a listing that was seen is there after a cold start with no network', async (context) => {
  const { owner, folder } = await sharedFolder(server)
  const phone = await phoneOf(context, owner)
  await visit(phone, folder)

  phone.controls.network.set('offline')
  await phone.restart()

  const listing = show(phone, folder)
  await eventually(() => expect(listing.names()).toEqual(['عقد.txt']))
})

test('a revoked folder\'s listing leaves the phone at its next contact', async (context) => {
  const { owner, recipient, folder, given } = await sharedFolder(server)
  const phone = await phoneOf(context, recipient)
  await visit(phone, folder)
  await phone.restart({ state: 'background' })

  await owner.delete(`/shares/${given.id}`)
  await phone.controls.background.wake()

  expect(storedText(phone)).not.toContain('عقد.txt')
})

test('a listing leaves the phone when another device locks its folder', async (context) => {
  const { owner, folder } = await sharedFolder(server)
  const phone = await phoneOf(context, owner)
  await visit(phone, folder)

  await lock(owner, folder)

  await eventually(() => expect(storedText(phone)).not.toContain('عقد.txt'))
})

test('the listing of an unlocked folder is never stored', async (context) => {
  const { owner, folder } = await sharedFolder(server)
  await lock(owner, folder)
  const phone = await phoneOf(context, owner)
  await phone.account().folderLocks.unlock({ folderId: folder.id, password: PASSWORD })

  const listing = show(phone, folder)
  await eventually(() => expect(listing.names()).toEqual(['عقد.txt']))

  await phone.core.stop()
  expect(storedText(phone)).not.toContain('عقد.txt')
})

test('an open listing catches up on what changed while the phone was offline', async (context) => {
  const { owner, recipient, folder } = await sharedFolder(server)
  const phone = await phoneOf(context, recipient)
  const listing = show(phone, folder)
  await eventually(() => expect(listing.names()).toHaveLength(1))

  phone.controls.network.set('offline')
  await addFile(owner, folder, { name: 'فاتورة.txt' })
  phone.controls.network.set('wifi')

  await eventually(() => expect(listing.names()).toContain('فاتورة.txt'))
})

test('a closed app hears of a share at its next background run', async (context) => {
  const [owner, recipient] = [await server.signUp(), await server.signUp()]
  const phone = await phoneOf(context, recipient)
  await phone.restart({ state: 'background' })

  await share(owner, await owner.createFolder('عمل'), recipient)
  await phone.controls.background.wake()

  expect(phone.controls.notifications.shown).toMatchObject([{ body: expect.stringContaining('عمل') }])
})

test('a share that was shown and dismissed is not shown again', async (context) => {
  const { recipient } = await sharedFolder(server)
  const phone = await phoneOf(context, recipient)
  await eventually(() => expect(phone.controls.notifications.shown).toHaveLength(1))
  await phone.device.notifications.clearAll()

  await phone.restart({ state: 'background' })
  await phone.controls.background.wake()

  expect(phone.controls.notifications.shown).toEqual([])
})

test('signing out leaves nothing of the account on the phone', async (context) => {
  const { recipient, folder } = await sharedFolder(server)
  const phone = await phoneOf(context, recipient)
  await visit(phone, folder)

  await phone.core.session.signOut()

  const { storage, files, secrets, notifications } = phone.controls
  expect([storage.dump(), files.paths(), secrets.token(), notifications.shown]).toEqual([{}, [], null, []])
})

test('a sign-out that was cut short is finished at the next start', async (context) => {
  const { owner, folder } = await sharedFolder(server)
  const phone = await phoneOf(context, owner)
  await visit(phone, folder)

  await phone.device.secrets.clear()
  await phone.restart()

  expect(phone.controls.storage.dump()).toEqual({})
})

test('a token that outlived the app in the keychain is thrown away', async (context) => {
  const phone = await phoneOf(context, await server.signUp())

  await phone.reinstall()

  expect([phone.state().session.status, phone.controls.secrets.token()]).toEqual(['signedOut', null])
})

test('an idle phone that another device signs out returns to sign-in', async (context) => {
  const owner = await server.signUp()
  const phone = await phoneOf(context, owner)
  const other = (await listed(owner, '/me/devices')).find(({ current }) => !current)

  await owner.delete(`/me/devices/${other.id}`)

  await eventually(() => expect(phone.state().session.status).toBe('signedOut'))
})
