// What a recipient can and cannot do.

import { after, describe, test } from 'node:test'

import { ALL_PERMISSIONS, VIEW_ONLY } from '@khizana/common/permissions.js'
import { expect } from 'expect'

import { readRoutes } from '#test/support/api-routes.js'
import { bodyOf } from '#test/support/http-client.js'
import { mentions, probeRoutes } from '#test/support/probe-routes.js'
import { startTestServer } from '#test/support/server.js'
import {
  addFile, beginUpload, listed, pathOf, share, sharedFolder, tryAddFile, tryShare
} from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

describe('a recipient', () => {
  const ACTIONS = {
    upload: ({ recipient, folder }) => tryAddFile(recipient, folder),
    delete: ({ recipient, file }) => recipient.delete(pathOf(file)),
    rename: ({ recipient, file }) => recipient.patch(pathOf(file), { name: 'اتفاق.txt' }),
    reshare: async ({ recipient, file }) => tryShare(recipient, file, await server.signUp())
  }

  for (const [permission, act] of Object.entries(ACTIONS)) {
    test(`can ${permission} with that permission alone`, async () => {
      const response = await act(await sharedFolder(server, { [permission]: true }))

      expect(response.status).toBeLessThan(300)
    })

    test(`cannot ${permission} with every other permission`, async () => {
      const response = await act(await sharedFolder(server, { ...ALL_PERMISSIONS, [permission]: false }))

      expect(response.code).toBe('no_access')
    })
  }

  test('downloads with no permission at all', async () => {
    const { owner, recipient, folder } = await sharedFolder(server)
    const file = await addFile(owner, folder, { bytes: Buffer.from('بنود العقد') })

    expect(String((await recipient.get(`/files/${file.id}/content`)).bytes)).toBe('بنود العقد')
  })

  test('cannot delete or rename the shared folder itself', async () => {
    const { recipient, folder } = await sharedFolder(server, ALL_PERMISSIONS)

    expect((await recipient.delete(pathOf(folder))).code).toBe('no_access')
    expect((await recipient.patch(pathOf(folder), { name: 'لي' })).code).toBe('no_access')
  })

  test('cannot move, set a password or make a link, whatever was granted', async () => {
    const { recipient, folder, file } = await sharedFolder(server, ALL_PERMISSIONS)
    const inner = await recipient.createFolder('فواتير', folder)

    const responses = await Promise.all([
      recipient.patch(pathOf(file), { folderId: inner.id }),
      recipient.put(`/folders/${inner.id}/password`, { password: '1234' }),
      recipient.post('/links', { fileId: file.id })
    ])

    expect(responses.map(({ code }) => code)).toEqual(['no_access', 'no_access', 'no_access'])
  })

  test('holds the sum of their shares, in a listing too', async () => {
    const { owner, recipient, folder, file } = await sharedFolder(server, { rename: true })
    await share(owner, file, recipient, { delete: true })

    expect(await recipient.list(folder)).toMatchObject([{ can: { rename: true, delete: true } }])
  })

  test('learns nothing of the folders above the share', async () => {
    const { owner, recipient, folder } = await sharedFolder(server)
    const above = await owner.createFolder('أسرار الشركة')
    bodyOf(await owner.patch(pathOf(folder), { parentId: above.id }))

    const [incoming] = await listed(recipient, '/shares/incoming')
    const opened = bodyOf(await recipient.get(pathOf(folder)))

    expect(incoming.item.parentId).toBe(null)
    expect(opened).toMatchObject({ parentId: null, path: [{ id: folder.id, name: 'عمل' }] })
  })
})

describe('a file that was shared alone, renamed by its recipient to the name of its neighbour', () => {
  async function renamedFile () {
    const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
    const folder = await owner.createFolder('عمل')
    await addFile(owner, folder, { name: 'resignation.txt' })
    const file = await addFile(owner, folder)
    await share(owner, file, recipient, ALL_PERMISSIONS)
    await share(recipient, file, await server.signUp())

    const renamed = bodyOf(await recipient.patch(pathOf(file), { name: 'resignation.txt' }))
    return { owner, recipient, folder, file, renamed }
  }

  const nameFor = async (person, file) => bodyOf(await person.get(pathOf(file))).name

  test('is numbered for its owner', async () => {
    const { owner, file } = await renamedFile()

    expect(await nameFor(owner, file)).toBe('resignation (2).txt')
  })

  test('has the name that was typed for its recipient', async () => {
    const { renamed } = await renamedFile()

    expect(renamed.name).toBe('resignation.txt')
  })

  test('shows its recipient the number on no route', async () => {
    const { recipient, file } = await renamedFile()
    const routes = (await readRoutes(recipient))
      .filter(({ method, name }) => method === 'GET' || name === 'DELETE /files/{id}')
    const anyInput = { bytes: Buffer.alloc(1), q: 'txt', publicId: 'ZZZZZZZ' }

    const probes = await probeRoutes({ routes, person: recipient, targets: { file: file.id }, ...anyInput })

    expect(probes.filter((probe) => mentions(probe, '(2)')).map(({ label }) => label)).toEqual([])
  })

  test('is numbered for its recipient too once the folder is shared', async () => {
    const { owner, recipient, folder, file } = await renamedFile()

    await share(owner, folder, recipient)

    expect(await nameFor(recipient, file)).toBe('resignation (2).txt')
  })

  test('keeps the number from its recipient through a move', async () => {
    const { owner, recipient, file } = await renamedFile()

    bodyOf(await owner.patch(pathOf(file), { folderId: null }))

    expect(await nameFor(recipient, file)).toBe('resignation.txt')
  })

  test("takes its owner's next name for both", async () => {
    const { owner, recipient, file } = await renamedFile()

    await owner.patch(pathOf(file), { name: 'اتفاق.txt' })

    expect(await nameFor(recipient, file)).toBe('اتفاق.txt')
  })
})

describe('an upload that a revoke overtakes', () => {
  test('is refused at its next part', async () => {
    const { owner, recipient, folder, given } = await sharedFolder(server, { upload: true })
    const upload = await beginUpload(recipient, folder)

    await owner.delete(`/shares/${given.id}`)

    expect((await upload.sendPart(1)).code).toBe('no_access')
  })

  test('is refused at complete', async () => {
    const { owner, recipient, folder, given } = await sharedFolder(server, { upload: true })
    const upload = await beginUpload(recipient, folder)
    bodyOf(await upload.sendPart(1))

    await owner.patch(`/shares/${given.id}`, { perms: VIEW_ONLY })

    expect((await upload.complete()).code).toBe('no_access')
  })

  test("stops holding the owner's quota", async () => {
    const { owner, recipient, folder, given } = await sharedFolder(server, { upload: true })
    await server.setQuota(owner, 1500)
    await beginUpload(recipient, folder, Buffer.alloc(1000, 'a'))

    await owner.delete(`/shares/${given.id}`)

    expect((await tryAddFile(owner, folder, { bytes: Buffer.alloc(1000, 'b') })).status).toBe(200)
  })
})
