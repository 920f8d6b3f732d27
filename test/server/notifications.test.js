// The list of notifications, and what is handed to the push sender.

import { after, mock, test } from 'node:test'

import { expect } from 'expect'

import { bodyOf } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { listed, lock, share, sharedFolder, tryShare } from '#test/support/sharing.js'

const pushSender = { send: mock.fn(async () => {}) }

const server = await startTestServer({ pushSender })
after(server.stop)

const readList = async (person) => bodyOf(await person.get('/notifications'))

test('a new share leaves an unread notification that names its sender and item', async () => {
  const { owner, recipient, folder, given } = await sharedFolder(server)

  expect(await readList(recipient)).toMatchObject({
    unreadCount: 1,
    items: [{
      kind: 'shareReceived',
      shareId: given.id,
      fromName: owner.user.displayName,
      itemType: 'folder',
      itemId: folder.id,
      itemName: 'عمل',
      read: false
    }]
  })
})

test('sharing again notifies nobody twice', async () => {
  const { owner, recipient, folder } = await sharedFolder(server)

  await share(owner, folder, recipient, { upload: true })

  expect(await listed(recipient, '/notifications')).toHaveLength(1)
})

test("the push goes to each of the recipient's tokens, and holds no name", async () => {
  const { owner, recipient, file } = await sharedFolder(server)
  const tablet = await server.signUp({ email: recipient.email })
  await recipient.put('/me/push-token', { token: 'phone-token' })
  await tablet.put('/me/push-token', { token: 'tablet-token' })

  const given = await share(owner, file, recipient)

  const [{ tokens, message }] = pushSender.send.mock.calls.at(-1).arguments
  expect(tokens.sort()).toEqual(['phone-token', 'tablet-token'])
  expect(message).toEqual({ kind: 'shareReceived', shareId: given.id, notificationId: expect.any(String) })
})

test('a share stands when its push fails', async () => {
  const { owner, recipient, file } = await sharedFolder(server)
  pushSender.send.mock.mockImplementationOnce(async () => { throw new Error('The sender is down') })

  expect((await tryShare(owner, file, recipient)).status).toBe(200)
})

test('marking one as read leaves the others unread', async () => {
  const { owner, recipient, file } = await sharedFolder(server)
  await share(owner, file, recipient)
  const [newest] = await listed(recipient, '/notifications')

  await recipient.post('/notifications/read', { ids: [newest.id] })

  expect(await readList(recipient))
    .toMatchObject({ unreadCount: 1, items: [{ read: true }, { read: false }] })
})

test('marking with no ids reads them all', async () => {
  const { owner, recipient, file } = await sharedFolder(server)
  await share(owner, file, recipient)

  await recipient.post('/notifications/read', {})

  expect((await readList(recipient)).unreadCount).toBe(0)
})

test('a notification stops naming its item once the share is revoked', async () => {
  const { owner, recipient, given } = await sharedFolder(server)

  await owner.delete(`/shares/${given.id}`)

  expect(await listed(recipient, '/notifications')).toMatchObject([{ itemName: null, shareEnded: true }])
})

test('a notification stops naming its item once a lock covers it', async () => {
  const { owner, recipient, folder, file } = await sharedFolder(server)
  await share(owner, file, recipient)

  await lock(owner, folder)

  expect(await listed(recipient, '/notifications')).toMatchObject([
    { itemName: null, shareEnded: false },
    { itemName: 'عمل', shareEnded: false }
  ])
})
