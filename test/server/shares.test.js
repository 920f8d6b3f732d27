// Giving, listing, editing and ending shares, and finding the person to share with.

import { after, before, describe, test } from 'node:test'

import { VIEW_ONLY } from '@khizana/common/permissions.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { users } from '#server/db/schema/accounts.js'
import { bodyOf, freshCode } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { listed, pathOf, rightsOver, share, sharedFolder, tryShare } from '#test/support/sharing.js'

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

const PER_MINUTE = 60

async function deleteAccount (person) {
  bodyOf(await person.delete('/me', await freshCode(server, person)))
}

describe('finding a person', () => {
  test('an ID typed in lower case, with spaces, Arabic digits, 0 and 1 finds its person', async () => {
    const [seeker, sought] = await Promise.all([server.signUp(), server.signUp({ displayName: 'ليلى' })])
    await server.services.db.update(users).set({ publicId: 'OI7KM29' }).where(eq(users.uid, sought.user.uid))

    const response = await seeker.get(`/users/by-id/${encodeURIComponent(' 01٧ km ٢٩')}`)

    expect(response.body).toEqual({ publicId: 'OI7KM29', displayName: 'ليلى' })
  })

  test('an unknown ID says so', async () => {
    const seeker = await server.signUp()

    const response = await seeker.get('/users/by-id/ZZZZZZZ')

    expect(response.body.error).toEqual({ code: 'no_such_user', message: 'No user with this ID' })
  })

  test('look-ups stop at 60 a minute', async () => {
    const seeker = await server.signUp()
    await Promise.all(Array.from({ length: PER_MINUTE }, () => seeker.get('/users/by-id/ZZZZZZZ')))

    expect((await seeker.get('/users/by-id/ZZZZZZZ')).code).toBe('rate_limited')
  })

  test('sharing cannot be used to try IDs any faster', async () => {
    const seeker = await server.signUp()
    const folder = await seeker.createFolder('عمل')
    const guess = () => tryShare(seeker, folder, { user: { publicId: 'ZZZZZZZ' } })
    await Promise.all(Array.from({ length: PER_MINUTE }, guess))

    expect((await guess()).code).toBe('rate_limited')
  })
})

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

  test('deleting a folder ends the shares in it, and restoring it revives none', async () => {
    const { owner, recipient, folder, file } = await sharedFolder(server)
    await share(owner, file, recipient)

    await owner.delete(pathOf(folder))
    bodyOf(await owner.post(`/trash/${folder.id}/restore`))

    expect(await listed(recipient, '/shares/incoming')).toEqual([])
  })

  test("deleting the owner's account ends their shares", async () => {
    const { owner, recipient, file } = await sharedFolder(server)

    await deleteAccount(owner)

    expect((await recipient.get(pathOf(file))).code).toBe('no_access')
  })

  test("deleting a recipient's account ends what they reshared", async () => {
    const { owner, recipient, folder } = await sharedFolder(server, { reshare: true })
    await share(recipient, folder, await server.signUp())

    await deleteAccount(recipient)

    expect(await listed(owner, `/shares?itemId=${folder.id}`)).toEqual([])
  })

  test("reshares made while their source's account is deleted succeed or are refused", async () => {
    const { recipient, folder } = await sharedFolder(server, { reshare: true })
    const [second, third] = await Promise.all([server.signUp(), server.signUp()])
    await share(recipient, folder, second, { reshare: true })

    const deleting = deleteAccount(recipient)
    const answers = await Promise.all(Array.from({ length: 12 }, () => tryShare(second, folder, third)))
    await deleting

    expect(answers.filter(({ status }) => status !== 200 && status !== 403)).toEqual([])
  })
})

describe('leaving and blocking', () => {
  test('leaving ends that share and no other', async () => {
    const { owner, recipient, file, given } = await sharedFolder(server)
    await share(owner, file, recipient)

    await recipient.post(`/shares/${given.id}/leave`, {})

    expect(await listed(recipient, '/shares/incoming')).toMatchObject([{ itemId: file.id }])
  })

  test('blocking clears away every share and notification from that sender', async () => {
    const { owner, recipient, file, given } = await sharedFolder(server)
    await share(owner, file, recipient)

    await recipient.post(`/shares/${given.id}/leave`, { block: true })

    expect(await listed(recipient, '/shares/incoming')).toEqual([])
    expect(await listed(recipient, '/notifications')).toEqual([])
  })

  test('a blocked sender is told that there is no such user', async () => {
    const { owner, recipient, folder, given } = await sharedFolder(server)

    await recipient.post(`/shares/${given.id}/leave`, { block: true })

    expect((await tryShare(owner, folder, recipient)).code).toBe('no_such_user')
  })

  test('a sender taken off the list of blocks can share again', async () => {
    const { owner, recipient, folder, given } = await sharedFolder(server)
    await recipient.post(`/shares/${given.id}/leave`, { block: true })
    const [block] = await listed(recipient, '/blocks')

    await recipient.delete(`/blocks/${block.publicId}`)

    expect((await tryShare(owner, folder, recipient)).status).toBe(200)
  })
})
