// What a recipient can and cannot do, and how reshares follow the share they came from.

import { after, before, describe, test } from 'node:test'

import { VIEW_ONLY } from '@khizana/common/permissions.js'
import { expect } from 'expect'

import { bodyOf } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import {
  addFile, beginUpload, listed, pathOf, rightsOver, share, sharedFolder, tryAddFile, tryShare
} from '#test/support/sharing.js'

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

const EVERYTHING = { upload: true, delete: true, rename: true, reshare: true }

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
      const response = await act(await sharedFolder(server, { ...EVERYTHING, [permission]: false }))

      expect(response.code).toBe('no_access')
    })
  }

  test('downloads with no permission at all', async () => {
    const { owner, recipient, folder } = await sharedFolder(server)
    const file = await addFile(owner, folder, { bytes: Buffer.from('بنود العقد') })

    expect(String((await recipient.get(`/files/${file.id}/content`)).bytes)).toBe('بنود العقد')
  })

  test('cannot delete or rename the shared folder itself', async () => {
    const { recipient, folder } = await sharedFolder(server, EVERYTHING)

    expect((await recipient.delete(pathOf(folder))).code).toBe('no_access')
    expect((await recipient.patch(pathOf(folder), { name: 'لي' })).code).toBe('no_access')
  })

  test('cannot move, set a password or make a link, whatever was granted', async () => {
    const { recipient, folder, file } = await sharedFolder(server, EVERYTHING)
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

describe('a reshare', () => {
  async function resharedFile (perms) {
    const shared = await sharedFolder(server, EVERYTHING)
    const outsider = await server.signUp()

    return { ...shared, outsider, reshare: await share(shared.recipient, shared.file, outsider, perms) }
  }

  test('cannot grant a permission its sharer lacks', async () => {
    const { recipient, folder } = await sharedFolder(server, { reshare: true })

    const response = await tryShare(recipient, folder, await server.signUp(), { delete: true })

    expect(response.code).toBe('no_access')
  })

  test('cannot pass on a permission from a share that forbids resharing', async () => {
    const { owner, recipient, file } = await sharedFolder(server, { reshare: true })
    await share(owner, file, recipient, { delete: true })

    const response = await tryShare(recipient, file, await server.signUp(), { delete: true })

    expect(response.code).toBe('no_access')
  })

  test('cannot go back to the owner', async () => {
    const { owner, recipient, folder } = await sharedFolder(server, { reshare: true })

    expect((await tryShare(recipient, folder, owner)).code).toBe('share_with_owner')
  })

  test('loses what its source loses, and does not get it back', async () => {
    const { owner, outsider, file, given } = await resharedFile({ delete: true, rename: true })

    await owner.patch(`/shares/${given.id}`, { perms: { rename: true } })
    await owner.patch(`/shares/${given.id}`, { perms: EVERYTHING })

    expect(await rightsOver(outsider, file)).toMatchObject({ delete: false, rename: true })
  })

  test('ends when its item moves out of the share it came from', async () => {
    const { owner, outsider, file } = await resharedFile()

    await owner.patch(pathOf(file), { folderId: null })

    expect((await outsider.get(pathOf(file))).code).toBe('no_access')
  })

  test('outlives a move inside the share it came from', async () => {
    const { owner, outsider, folder, file } = await resharedFile()
    const inner = await owner.createFolder('فواتير', folder)

    await owner.patch(pathOf(file), { folderId: inner.id })

    expect((await outsider.get(pathOf(file))).status).toBe(200)
  })

  test('in a ring keeps nobody in', async () => {
    const { owner, recipient, outsider, file, given } = await resharedFile({ reshare: true })
    await share(outsider, file, recipient, { reshare: true })
    await share(recipient, file, outsider, { reshare: true })

    await owner.delete(`/shares/${given.id}`)

    expect(await listed(owner, `/shares?itemId=${file.id}`)).toEqual([])
  })

  test("never edits the owner's own share to the same person", async () => {
    const { owner, recipient, outsider, file } = await resharedFile()
    await share(owner, file, outsider, { delete: true })

    await share(recipient, file, outsider, VIEW_ONLY)

    expect(await rightsOver(outsider, file)).toMatchObject({ delete: true })
  })

  test('is shown to the owner with the name of who added it', async () => {
    const { owner, recipient, file, reshare } = await resharedFile()

    const participants = await listed(owner, `/shares?itemId=${file.id}`)

    expect(participants.at(-1))
      .toMatchObject({ id: reshare.id, grantedByName: recipient.user.displayName, canEdit: true })
  })

  test('is hidden from other participants, who cannot revoke it', async () => {
    const { owner, folder, file, reshare } = await resharedFile()
    const colleague = await server.signUp()
    await share(owner, folder, colleague, EVERYTHING)

    expect(await listed(colleague, `/shares?itemId=${file.id}`)).toEqual([])
    expect((await colleague.delete(`/shares/${reshare.id}`)).code).toBe('no_access')
  })

  test('is offered only the permissions that its sharer can pass on', async () => {
    const { recipient, folder } = await sharedFolder(server, { reshare: true, rename: true })

    const { grantable } = bodyOf(await recipient.get(`/shares?itemId=${folder.id}`))

    expect(grantable).toEqual({ ...VIEW_ONLY, reshare: true, rename: true })
  })
})
