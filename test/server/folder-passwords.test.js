// Setting, trying, changing and forgetting a folder's password, and the grants that it earns.

import { after, describe, test } from 'node:test'

import { MINUTE_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { items } from '#server/db/schema/items.js'
import { GRANT_IDLE_MS } from '#server/locks/grants.js'
import { unlockFolder } from '#server/locks/passwords.js'
import { bodyOf, createHttpClient, freshCode } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { listed, lock, PASSWORD, share, tryUnlock, unlock } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

const WRONG = '0000'

async function lockedFolder (password) {
  const owner = await server.signUp()
  const folder = await owner.createFolder('خاص')
  await lock(owner, folder, password)

  return { owner, folder, passwordPath: `/folders/${folder.id}/password` }
}

function open (person, folder) {
  return person.get(`/folders/${folder.id}/items`)
}

function guess (person, folder, times) {
  return Promise.all(Array.from({ length: times }, () => tryUnlock(person, folder, WRONG)))
}

describe('a password', () => {
  test('is stored as an argon2 hash', async () => {
    const { folder } = await lockedFolder()

    const [row] = await server.services.db.select().from(items).where(eq(items.id, folder.id))

    expect(row.passwordHash).toMatch(/^\$argon2id\$/)
  })

  test('typed in Arabic digits opens with Western ones', async () => {
    const { owner, folder } = await lockedFolder('١٢٣٤')

    expect((await tryUnlock(owner, folder, '1234')).status).toBe(200)
  })

  test('has 4 to 32 characters, an emoji counting as one', async () => {
    const owner = await server.signUp()
    const folder = await owner.createFolder('خاص')
    const statusOf = async (password) => (await owner.put(`/folders/${folder.id}/password`, { password })).status

    expect(await statusOf('🔑🔑🔑')).toBe(400)
    expect(await statusOf('س'.repeat(33))).toBe(400)
    expect(await statusOf('🔑'.repeat(32))).toBe(204)
  })

  test('cannot be changed without the current one, even under a grant', async () => {
    const { owner, folder, passwordPath } = await lockedFolder()
    await unlock(owner, folder)

    expect((await owner.put(passwordPath, { password: 'جديدة' })).code).toBe('wrong_password')
  })

  test('is first set with a null current one', async () => {
    const owner = await server.signUp()
    const { id } = await owner.createFolder('خاص')

    const response = await owner.put(`/folders/${id}/password`, { password: PASSWORD, currentPassword: null })

    expect(response.status).toBe(204)
  })

  test('is removed with the current one', async () => {
    const { owner, folder, passwordPath } = await lockedFolder()

    await owner.delete(passwordPath, { currentPassword: PASSWORD })

    expect((await open(owner, folder)).status).toBe(200)
  })
})

describe('wrong tries', () => {
  test('block even the right password for five minutes after the fifth', async () => {
    const { owner, folder } = await lockedFolder()
    await guess(owner, folder, 5)

    server.advanceClock(4 * MINUTE_MS)
    const early = await tryUnlock(owner, folder)
    server.advanceClock(MINUTE_MS)
    const later = await tryUnlock(owner, folder)

    expect(early.code).toBe('folder_blocked')
    expect(Number(early.headers.get('Retry-After'))).toBeLessThanOrEqual(60)
    expect(later.status).toBe(200)
  })

  test('sent all at once to two servers still number five', async () => {
    const { owner, folder } = await lockedFolder()
    const onPeer = createHttpClient({ url: (await server.startPeer()).url, token: owner.token })

    const responses = (await Promise.all([guess(owner, folder, 10), guess(onPeer, folder, 10)])).flat()

    const checked = responses.filter(({ code }) => code === 'wrong_password')
    expect(checked.map(({ body }) => body.error.triesLeft).sort()).toEqual([0, 1, 2, 3, 4])
  })

  test('are counted together across unlocking, changing and removing', async () => {
    const { owner, folder, passwordPath } = await lockedFolder()
    await guess(owner, folder, 3)
    await owner.put(passwordPath, { password: 'جديدة', currentPassword: WRONG })
    await owner.delete(passwordPath, { currentPassword: WRONG })

    expect((await owner.delete(passwordPath, { currentPassword: PASSWORD })).code).toBe('folder_blocked')
  })

  test('are forgotten at the right password', async () => {
    const { owner, folder } = await lockedFolder()
    await guess(owner, folder, 4)

    await unlock(owner, folder)

    expect((await tryUnlock(owner, folder, WRONG)).body.error.triesLeft).toBe(4)
  })

  test('by a recipient do not shut the owner out', async () => {
    const { owner, folder } = await lockedFolder()
    const recipient = await server.signUp()
    await share(owner, folder, recipient)

    await guess(recipient, folder, 5)

    expect((await tryUnlock(owner, folder)).status).toBe(200)
  })
})

describe('a grant', () => {
  test('works only on the device that earned it', async () => {
    const { owner, folder } = await lockedFolder()
    const tablet = await server.signUp({ email: owner.email })
    await unlock(owner, folder)

    tablet.grants.push(...owner.grants)

    expect((await open(tablet, folder)).code).toBe('folder_locked')
  })

  test('opens no other folder, though it has the same password', async () => {
    const { owner, folder } = await lockedFolder()
    const other = await owner.createFolder('آخر')
    await lock(owner, other)

    await unlock(owner, folder)

    expect((await open(owner, other)).body.error).toMatchObject({ code: 'folder_locked', folderId: other.id })
  })

  test('is refused to a device that was signed out while its password was checked', async () => {
    const { owner, folder } = await lockedFolder()
    const [device] = await listed(owner, '/me/devices')
    const caller = { uid: owner.user.uid, deviceId: device.id, grants: [] }
    await owner.post('/auth/signout')

    const unlocking = unlockFolder(server.services, { caller, folderId: folder.id, password: PASSWORD })

    await expect(unlocking).rejects.toMatchObject({ code: 'signed_out' })
  })

  test('lapses when it is left idle', async () => {
    const { owner, folder } = await lockedFolder()
    await unlock(owner, folder)

    server.advanceClock(GRANT_IDLE_MS)

    expect((await open(owner, folder)).code).toBe('folder_locked')
  })

  test('lasts while it is used', async () => {
    const { owner, folder } = await lockedFolder()
    await unlock(owner, folder)

    server.advanceClock(GRANT_IDLE_MS - MINUTE_MS)
    await open(owner, folder)
    server.advanceClock(GRANT_IDLE_MS - MINUTE_MS)

    expect((await open(owner, folder)).status).toBe(200)
  })

  test('ends when the password changes', async () => {
    const { owner, folder, passwordPath } = await lockedFolder()
    await unlock(owner, folder)

    bodyOf(await owner.put(passwordPath, { password: 'جديدة', currentPassword: PASSWORD }))

    expect((await open(owner, folder)).code).toBe('folder_locked')
  })
})

describe('an owner who forgot the password', () => {
  test('deletes the folder with a mailed code', async () => {
    const { owner, folder } = await lockedFolder()

    await owner.post(`/folders/${folder.id}/delete-locked`, await freshCode(server, owner))

    expect(await listed(owner, '/locked-folders')).toEqual([])
  })

  test('cannot use a code that was mailed to another address', async () => {
    const { owner, folder } = await lockedFolder()
    const proof = await freshCode(server, { email: 'someone.else@example.com' })

    expect((await owner.post(`/folders/${folder.id}/delete-locked`, proof)).code).toBe('wrong_code')
  })

  test('finds it still locked after restoring it', async () => {
    const { owner, folder } = await lockedFolder()
    bodyOf(await owner.post(`/folders/${folder.id}/delete-locked`, await freshCode(server, owner)))

    bodyOf(await owner.post(`/trash/${folder.id}/restore`))

    expect((await open(owner, folder)).code).toBe('folder_locked')
  })
})
