// Giving, listing, editing and ending shares.

import { after, describe, test } from 'node:test'

import { VIEW_ONLY } from '@khizana/common/permissions.js'
import { expect } from 'expect'

import { bodyOf, deleteAccount } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { listed, pathOf, rightsOver, share, sharedFolder, tryShare } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

describe('giving a share', () => {
  test("it appears in the recipient's list with the item and its owner", async () => {
    const { owner, recipient, folder } = await sharedFolder(server, { upload: true })

    expect(await listed(recipient, '/shares/incoming')).toMatchObject([{
      ownerName: owner.user.displayName,
      perms: { ...VIEW_ONLY, upload: true },
      canEdit: false,
      item: { id: folder.id, name: 'عمل', can: { upload: true, own: false } }
    }])
  })

  test('nobody shares with themselves', async () => {
    const { owner, folder } = await sharedFolder(server)

    expect((await tryShare(owner, folder, owner)).code).toBe('self_share')
  })

  test('sharing again with the same person edits the share', async () => {
    const { owner, recipient, folder, given } = await sharedFolder(server, { upload: true })

    await share(owner, folder, recipient, { rename: true })

    expect(await listed(owner, `/shares?itemId=${folder.id}`))
      .toMatchObject([{ id: given.id, perms: { ...VIEW_ONLY, rename: true } }])
  })

  test('the same share sent twice at once is made once', async () => {
    const { owner, recipient, file } = await sharedFolder(server)

    const [first, second] = await Promise.all([share(owner, file, recipient), share(owner, file, recipient)])

    expect(first.id).toBe(second.id)
  })

  test('upload is dropped from the share of a file', async () => {
    const { owner, recipient, file } = await sharedFolder(server)

    expect((await share(owner, file, recipient, { upload: true })).perms).toEqual(VIEW_ONLY)
  })

  test('incoming shares come newest first, a page at a time', async () => {
    const { owner, recipient, folder, file } = await sharedFolder(server)
    await share(owner, file, recipient)

    const first = bodyOf(await recipient.get('/shares/incoming?limit=1'))
    const second = bodyOf(await recipient.get(`/shares/incoming?limit=1&cursor=${first.nextCursor}`))

    expect(first.items).toMatchObject([{ itemId: file.id }])
    expect(second).toMatchObject({ items: [{ itemId: folder.id }], nextCursor: null })
  })

  test("a file's participants include those who reach it through a folder", async () => {
    const { owner, recipient, file } = await sharedFolder(server)

    expect(await listed(owner, `/shares?itemId=${file.id}`))
      .toMatchObject([{ granteePublicId: recipient.user.publicId, inherited: true, itemName: 'عمل' }])
  })
})

describe('editing and ending a share', () => {
  test('an edit applies to the next request', async () => {
    const { owner, recipient, file, given } = await sharedFolder(server, { delete: true })

    await owner.patch(`/shares/${given.id}`, { perms: { rename: true } })

    expect(await rightsOver(recipient, file)).toMatchObject({ delete: false, rename: true })
  })

  test('a recipient cannot edit the share that they hold', async () => {
    const { recipient, given } = await sharedFolder(server, { reshare: true })

    const response = await recipient.patch(`/shares/${given.id}`, { perms: { delete: true } })

    expect(response.code).toBe('no_access')
  })

  test('a revoked share leaves the list and opens nothing', async () => {
    const { owner, recipient, file, given } = await sharedFolder(server)

    await owner.delete(`/shares/${given.id}`)

    expect(await listed(recipient, '/shares/incoming')).toEqual([])
    expect((await recipient.get(`/files/${file.id}/content`)).code).toBe('no_access')
  })

  test('leaving ends that share and no other', async () => {
    const { owner, recipient, file, given } = await sharedFolder(server)
    await share(owner, file, recipient)

    await recipient.post(`/shares/${given.id}/leave`, {})

    expect(await listed(recipient, '/shares/incoming')).toMatchObject([{ itemId: file.id }])
  })

  test('deleting a folder ends the shares in it, and restoring it revives none', async () => {
    const { owner, recipient, folder, file } = await sharedFolder(server)
    await share(owner, file, recipient)

    await owner.delete(pathOf(folder))
    bodyOf(await owner.post(`/trash/${folder.id}/restore`))

    expect(await listed(recipient, '/shares/incoming')).toEqual([])
  })

  test("deleting a recipient's account ends what they reshared", async () => {
    const { owner, recipient, folder } = await sharedFolder(server, { reshare: true })
    await share(recipient, folder, await server.signUp())

    await deleteAccount(server, recipient)

    expect(await listed(owner, `/shares?itemId=${folder.id}`)).toEqual([])
  })

  test("reshares made while their source's account is deleted succeed or are refused", async () => {
    const { recipient, folder } = await sharedFolder(server, { reshare: true })
    const [second, third] = await Promise.all([server.signUp(), server.signUp()])
    await share(recipient, folder, second, { reshare: true })

    const deleting = deleteAccount(server, recipient)
    const answers = await Promise.all(Array.from({ length: 12 }, () => tryShare(second, folder, third)))
    await deleting

    expect(answers.filter(({ status }) => status !== 200 && status !== 403)).toEqual([])
  })
})
