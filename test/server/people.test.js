// Finding the person to share with, and blocking a sender.

import { after, describe, test } from 'node:test'

import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { users } from '#server/db/schema/accounts.js'
import { startTestServer } from '#test/support/server.js'
import { listed, share, sharedFolder, tryShare } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

const PER_MINUTE = 60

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

describe('blocking', () => {
  test('it clears away every share and notification from that sender', async () => {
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
