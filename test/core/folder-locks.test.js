// What the app holds of a locked folder, and for how long.

import { after, before, test } from 'node:test'

import { InfiniteQueryObserver } from '@tanstack/react-query'
import { expect } from 'expect'

import { itemsQuery } from '#core/files/queries.js'
import { eventually } from '#test/support/eventually.js'
import { publish } from '#test/support/links.js'
import { clientOf, leaveFor, makePrivateFolder } from '#test/support/locks.js'
import { startPhone } from '#test/support/phone.js'
import { photo } from '#test/support/pictures.js'
import { startTestServer } from '#test/support/server.js'
import { PASSWORD } from '#test/support/sharing.js'
import { upload } from '#test/support/uploads.js'

let server
before(async () => { server = await startTestServer({ worker: true }) })
after(() => server.stop())

async function phoneWithFolder (context, options) {
  const phone = await startPhone({ server, platform: 'ios' })
  context.after(phone.stop)
  await phone.signIn()

  const folder = await makePrivateFolder(phone, options)
  const { api, folderLocks, queryClient } = phone.account()

  return {
    phone,
    folder,
    unlock: (password = PASSWORD) => folderLocks.unlock({ folderId: folder.id, password }),
    list: () => queryClient.fetchInfiniteQuery(itemsQuery({ api, folderId: folder.id })),
    inMemory: () => JSON.stringify(queryClient.getQueriesData({}))
  }
}

function leaveWhenAnswered (phone, pathEnding) {
  phone.controls.network.intercept(async (request, send) => {
    const response = await send()
    if (request.path.endsWith(pathEnding)) phone.controls.appState.set('background')

    return response
  })
}

test('Arabic digits open a password that was set in Western ones', async (context) => {
  const { unlock, list, inMemory } = await phoneWithFolder(context)

  await unlock('١٢٣٤')
  await list()

  expect(inMemory()).toContain('وصية')
})

test('a refusal that was on its way during the unlock does not keep the folder closed', async (context) => {
  const { phone, folder, unlock, inMemory } = await phoneWithFolder(context)
  const { api, queryClient, refresher } = phone.account()
  // Its refetch when the socket connects would hide the fault.
  refresher.stop()
  const unlocked = unlock()
  phone.controls.network.intercept((request, send) => unlocked.then(send))

  const listing = new InfiniteQueryObserver(queryClient, itemsQuery({ api, folderId: folder.id }))
  const closeListing = listing.subscribe(() => {})

  await eventually(() => expect(inMemory()).toContain('وصية')).finally(closeListing)
})

test('leaving the app closes the folder', async (context) => {
  const { phone, unlock, list } = await phoneWithFolder(context)
  await unlock()

  leaveFor(phone, 0)

  await expect(list()).rejects.toMatchObject({ code: 'folder_locked' })
})

test('a system prompt over the app leaves the folder open', async (context) => {
  const { phone, folder, unlock } = await phoneWithFolder(context)
  await unlock()

  phone.controls.appState.set('inactive')

  expect(phone.state().folderLocks.grants).toHaveProperty([folder.id])
})

test('leaving the app drops the names that were seen in the folder', async (context) => {
  const { phone, unlock, list, inMemory } = await phoneWithFolder(context)
  await unlock()
  await list()

  phone.controls.appState.set('background')

  expect(inMemory()).not.toContain('وصية')
})

test('a listing that arrives after the app has left is dropped', async (context) => {
  const { phone, unlock, list, inMemory } = await phoneWithFolder(context)
  await unlock()
  await list()
  leaveWhenAnswered(phone, '/items')

  await Promise.allSettled([list()])

  expect(inMemory()).not.toContain('وصية')
})

test('a grant that arrives after the app has left is dropped', async (context) => {
  const { phone, unlock } = await phoneWithFolder(context)
  leaveWhenAnswered(phone, '/unlock')

  await unlock()

  expect(phone.state().folderLocks.grants).toEqual({})
})

test('neither a grant nor a name from under a lock is written to the phone', async (context) => {
  const { phone, folder, unlock, list } = await phoneWithFolder(context)
  await unlock()
  await list()
  await phone.account().savedQueries.stop()

  const written = JSON.stringify(phone.controls.storage.dump())

  expect(written).not.toContain(phone.state().folderLocks.grants[folder.id])
  expect(written).not.toContain('وصية')
})

test('an open folder stays out of the app switcher until the app is back', async (context) => {
  const { phone: { controls }, unlock } = await phoneWithFolder(context)
  await unlock()

  controls.appState.set('background')
  const hiddenWhileAway = controls.screenPrivacy.isHidden()
  controls.appState.set('active')

  expect([hiddenWhileAway, controls.screenPrivacy.isHidden()]).toEqual([true, false])
})

test('setting a password says how many public links it disabled', async (context) => {
  const { phone, folder } = await phoneWithFolder(context, { password: null })
  const owner = clientOf(phone)
  await publish(owner, await upload(owner, { folder, bytes: await photo() }))

  const { folderLocks } = phone.account()
  const linksDisabled = await folderLocks.setPassword({ folderId: folder.id, password: PASSWORD })

  expect(linksDisabled).toBe(1)
})
