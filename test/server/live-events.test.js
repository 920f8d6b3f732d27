// Who hears what over the WebSocket.

import { after, describe, test } from 'node:test'

import { expect } from 'expect'

import { listenAs } from '#test/support/event-socket.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, lock, pathOf, share, sharedFolder, unlock } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

const SHARES_CHANGED = { kind: 'sharesChanged' }
const changed = (folder) => ({ kind: 'folderChanged', folderId: folder.id })

describe('a change in a folder', () => {
  const CHANGES = {
    'an upload': ({ owner, folder }) => addFile(owner, folder),
    'a new folder': ({ owner, folder }) => owner.createFolder('فواتير', folder),
    'a rename': ({ owner, file }) => owner.patch(pathOf(file), { name: 'اتفاق.txt' }),
    'a move': ({ owner, file }) => owner.patch(pathOf(file), { folderId: null }),
    'a deletion': ({ owner, file }) => owner.delete(pathOf(file))
  }

  for (const [name, change] of Object.entries(CHANGES)) {
    test(`reaches a participant when it is ${name}`, async () => {
      const shared = await sharedFolder(server)
      const listener = await listenAs(server, shared.recipient)

      await change(shared)

      expect(await listener.heard()).toContainEqual(changed(shared.folder))
    })
  }

  test('reaches a participant of a folder above it, on another server', async () => {
    const { owner, recipient, folder } = await sharedFolder(server)
    const inner = await owner.createFolder('فواتير', folder)
    const peer = await server.startPeer()
    const listener = await listenAs({ ...server, url: peer.url }, recipient)

    await addFile(owner, inner)

    expect(await listener.heard()).toEqual([changed(inner)])
  })

  test("reaches the owner's other devices when it is at the top", async () => {
    const phone = await server.signUp()
    const listener = await listenAs(server, await server.signUp({ email: phone.email }))

    await phone.createFolder('صور')

    expect(await listener.heard()).toEqual([changed({ id: null })])
  })

  test('does not reach someone who holds only a file in it', async () => {
    const { owner, folder, file } = await sharedFolder(server)
    const outsider = await server.signUp()
    await share(owner, file, outsider)
    const listener = await listenAs(server, outsider)

    await addFile(owner, folder)

    expect(await listener.heard()).toEqual([])
  })

  test('does not reach a socket that was opened before a revoke', async () => {
    const { owner, recipient, folder, given } = await sharedFolder(server)
    const listener = await listenAs(server, recipient)

    await owner.delete(`/shares/${given.id}`)
    await addFile(owner, folder)

    expect(await listener.heard()).toEqual([SHARES_CHANGED])
  })

  test('under a lock reaches only the devices that have unlocked it', async () => {
    const { owner, recipient, folder } = await sharedFolder(server)
    const tablet = await server.signUp({ email: owner.email })
    await lock(owner, folder)
    await unlock(owner, folder)
    const listeners = await Promise.all([owner, tablet, recipient].map((person) => listenAs(server, person)))

    await addFile(owner, folder)

    expect(await Promise.all(listeners.map(({ heard }) => heard()))).toEqual([[changed(folder)], [], []])
  })

  test('reaches an audience too large for one notification', async () => {
    const person = await server.signUp()
    const listener = await listenAs(server, person)
    const crowd = Array.from({ length: 1000 }, () => crypto.randomUUID())

    server.services.events.sharesChanged([...crowd, person.user.uid])

    expect(await listener.heard()).toEqual([SHARES_CHANGED])
  })
})

describe('a recipient of a file', () => {
  async function listeningRecipient () {
    const { owner, folder, file } = await sharedFolder(server)
    const recipient = await server.signUp()
    await share(owner, file, recipient)

    return { owner, folder, file, listener: await listenAs(server, recipient) }
  }

  test('hears of the share as it is made', async () => {
    const { owner, recipient, file } = await sharedFolder(server)
    const listener = await listenAs(server, recipient)

    const given = await share(owner, file, recipient)

    expect(await listener.heard()).toMatchObject([{ kind: 'shareReceived', shareId: given.id }, SHARES_CHANGED])
  })

  test('hears that it was renamed, and nothing of its folder', async () => {
    const { owner, file, listener } = await listeningRecipient()

    await owner.patch(pathOf(file), { name: 'اتفاق.txt' })

    expect(await listener.heard()).toEqual([SHARES_CHANGED])
  })

  test('is told to recheck their copies when a lock covers it', async () => {
    const { owner, folder, listener } = await listeningRecipient()

    await lock(owner, folder)

    expect(await listener.heard()).toEqual([SHARES_CHANGED])
  })
})
