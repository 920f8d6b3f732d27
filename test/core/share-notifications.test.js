// How a closed app hears of a share.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { eventually } from '#test/support/eventually.js'
import { phoneAndComputer } from '#test/support/owner-phone.js'
import { startTestServer } from '#test/support/server.js'
import { share, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(() => server.stop())

test('a closed app hears of a share at its next background run', async (context) => {
  const [owner, recipient] = [await server.signUp(), await server.signUp()]
  const { phone } = await phoneAndComputer({ server, context, person: recipient })
  await phone.restart({ state: 'background' })

  await share(owner, await owner.createFolder('عمل'), recipient)
  await phone.controls.background.wake()

  expect(phone.controls.notifications.shown).toMatchObject([{ body: expect.stringContaining('عمل') }])
})

test('a share that ended before the app heard of it is not shown', async (context) => {
  const [owner, recipient] = [await server.signUp(), await server.signUp()]
  const { phone } = await phoneAndComputer({ server, context, person: recipient })
  await phone.restart({ state: 'background' })
  const given = await share(owner, await owner.createFolder('عمل'), recipient)
  await owner.delete(`/shares/${given.id}`)

  await phone.controls.background.wake()

  expect(phone.controls.notifications.shown).toEqual([])
})

test('a share that was shown and dismissed is not shown again', async (context) => {
  const { recipient } = await sharedFolder(server)
  const { phone } = await phoneAndComputer({ server, context, person: recipient })
  await eventually(() => expect(phone.controls.notifications.shown).toHaveLength(1))
  await phone.device.notifications.clearAll()

  await phone.restart({ state: 'background' })
  await phone.controls.background.wake()

  expect(phone.controls.notifications.shown).toEqual([])
})
