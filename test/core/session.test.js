// What is left on a phone when its session ends.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { itemsQuery } from '#core/files/queries.js'
import { eventually } from '#test/support/eventually.js'
import { phoneAndComputer } from '#test/support/owner-phone.js'
import { startTestServer } from '#test/support/server.js'
import { listed, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(() => server.stop())

const NOTHING = { stored: {}, files: [], token: null, notifications: [] }

function heldBy ({ controls: { storage, files, secrets, notifications } }) {
  return {
    stored: storage.dump(),
    files: files.paths(),
    token: secrets.token(),
    notifications: notifications.shown
  }
}

/** A phone that holds a saved listing, an offline file and a notification. */
async function usedPhone (context) {
  const { recipient, folder, file } = await sharedFolder(server)
  const { phone, computer } = await phoneAndComputer({ server, context, person: recipient })
  const { api, offline, queryClient } = phone.account()

  await queryClient.fetchInfiniteQuery(itemsQuery({ api, folderId: folder.id }))
  await offline.keep(file)
  await eventually(() => {
    const { stored, files, notifications } = heldBy(phone)
    expect(JSON.stringify(stored)).toContain(file.name)
    expect([files.length, notifications.length]).toEqual([1, 1])
  })

  return { phone, computer }
}

async function signOutOtherDevice (computer) {
  const other = (await listed(computer, '/me/devices')).find(({ current }) => !current)

  await computer.delete(`/me/devices/${other.id}`)
}

test('signing out leaves nothing of the account on the phone', async (context) => {
  const { phone } = await usedPhone(context)

  await phone.core.session.signOut()

  expect(heldBy(phone)).toEqual(NOTHING)
})

test('a sign-out that was cut short is finished at the next start', async (context) => {
  const { phone } = await usedPhone(context)

  await phone.device.secrets.clear()
  await phone.restart()

  expect(heldBy(phone)).toEqual(NOTHING)
})

test('a token that outlived the app in the keychain is thrown away', async (context) => {
  const { phone } = await phoneAndComputer({ server, context })

  await phone.reinstall()

  expect([phone.state().session.status, phone.controls.secrets.token()]).toEqual(['signedOut', null])
})

test('an idle phone that another device signs out returns to sign-in', async (context) => {
  const { phone, computer } = await phoneAndComputer({ server, context })

  await signOutOtherDevice(computer)

  await eventually(() => expect(phone.state().session.status).toBe('signedOut'))
})

test('a lost phone that nobody opens erases the account at its next background run', async (context) => {
  const { phone, computer } = await usedPhone(context)
  await phone.restart({ state: 'background' })
  await signOutOtherDevice(computer)

  await phone.controls.background.wake()

  expect(heldBy(phone)).toEqual(NOTHING)
})

test('a lost phone that was offline erases the account when its connection returns', async (context) => {
  const { phone, computer } = await usedPhone(context)
  phone.controls.network.set('offline')
  await signOutOtherDevice(computer)

  phone.controls.network.set('mobile')

  await eventually(() => expect(heldBy(phone)).toEqual(NOTHING))
})
