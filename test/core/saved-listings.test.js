// The listings that the phone saves, and when they are refreshed or forgotten.

import { after, test } from 'node:test'

import { InfiniteQueryObserver } from '@tanstack/react-query'
import { expect } from 'expect'

import { itemsQuery } from '#core/files/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { eventually } from '#test/support/eventually.js'
import { phoneAndComputer } from '#test/support/owner-phone.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, lock, PASSWORD, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(() => server.stop())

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
  const { phone } = await phoneAndComputer({ server, context, person: owner })
  await visit(phone, folder)

  phone.controls.network.set('offline')
  await phone.restart()

  const listing = show(phone, folder)
  await eventually(() => expect(listing.names()).toEqual(['عقد.txt']))
})

test('a revoked folder\'s listing leaves the phone at its next contact', async (context) => {
  const { owner, recipient, folder, given } = await sharedFolder(server)
  const { phone } = await phoneAndComputer({ server, context, person: recipient })
  await visit(phone, folder)
  await phone.restart({ state: 'background' })

  await owner.delete(`/shares/${given.id}`)
  await phone.controls.background.wake()

  expect(storedText(phone)).not.toContain('عقد.txt')
})

test('a listing leaves the phone when another device locks its folder', async (context) => {
  const { owner, folder } = await sharedFolder(server)
  const { phone } = await phoneAndComputer({ server, context, person: owner })
  await visit(phone, folder)

  await lock(owner, folder)

  await eventually(() => expect(storedText(phone)).not.toContain('عقد.txt'))
})

test('the listing of an unlocked folder is never stored', async (context) => {
  const { owner, folder } = await sharedFolder(server)
  await lock(owner, folder)
  const { phone } = await phoneAndComputer({ server, context, person: owner })
  await phone.account().folderLocks.unlock({ folderId: folder.id, password: PASSWORD })

  const listing = show(phone, folder)
  await eventually(() => expect(listing.names()).toEqual(['عقد.txt']))

  await phone.core.stop()
  expect(storedText(phone)).not.toContain('عقد.txt')
})

test('an open listing catches up on what changed while the phone was offline', async (context) => {
  const { owner, recipient, folder } = await sharedFolder(server)
  const { phone } = await phoneAndComputer({ server, context, person: recipient })
  const listing = show(phone, folder)
  await eventually(() => expect(listing.names()).toHaveLength(1))

  phone.controls.network.set('offline')
  await addFile(owner, folder, { name: 'فاتورة.txt' })
  phone.controls.network.set('wifi')

  await eventually(() => expect(listing.names()).toContain('فاتورة.txt'))
})
