// What a full Trash drops, how a folder's lock goes on covering what was deleted from it, and what
// an owner can learn before deleting.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { bodyOf } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, forgetGrants, listed, lock, share, unlock } from '#test/support/sharing.js'
import { addBytes, remove, restore, trashIds } from '#test/support/trash.js'

const server = await startTestServer({ env: { QUOTA_BYTES: '100' } })
after(server.stop)

async function office () {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const folder = await owner.createFolder('المكتب')
  await share(owner, folder, recipient, { upload: true, delete: true })

  return { owner, recipient, folder }
}

async function addAndRemove (person, folder, sizeBytes) {
  const file = await addBytes(person, folder, sizeBytes)
  await remove(person, file)

  return file
}

async function unlockedVault () {
  const person = await server.signUp()
  const vault = await person.createFolder('خاص')
  const inner = await person.createFolder('وثائق', vault)
  const file = await addFile(person, inner)
  await lock(person, vault)
  await unlock(person, vault)

  return { person, vault, inner, file }
}

test("Trash can hold exactly a quota's worth", async () => {
  const person = await server.signUp()

  await addAndRemove(person, null, 60)
  await addAndRemove(person, null, 40)

  expect(await trashIds(person)).toHaveLength(2)
})

test('a full Trash drops its oldest entries, and no more than it must', async () => {
  const person = await server.signUp()
  await addAndRemove(person, null, 20)
  await addAndRemove(person, null, 30)
  const kept = await addAndRemove(person, null, 40)

  const newest = await addAndRemove(person, null, 60)

  expect(await trashIds(person)).toEqual([newest.id, kept.id])
})

test("a recipient who uploads and deletes cannot flush the owner's file out", async () => {
  const { owner, recipient, folder } = await office()
  const precious = await addBytes(owner, folder, 30)
  await remove(recipient, precious)

  await addAndRemove(recipient, folder, 60)
  const last = await addAndRemove(recipient, folder, 60)

  expect(await trashIds(owner)).toEqual([last.id, precious.id])
})

test("a recipient's files are dropped from inside a folder that also holds the owner's", async () => {
  const { owner, recipient, folder } = await office()
  await addAndRemove(owner, null, 30)
  const mixed = await owner.createFolder('مختلط', folder)
  await addBytes(owner, mixed, 10)
  await addBytes(recipient, mixed, 80)

  await remove(recipient, mixed)

  expect(await listed(owner, '/trash')).toMatchObject([{ sizeBytes: 10 }, { sizeBytes: 30 }])
})

test('what was deleted from under a lock is listed only with its grant', async () => {
  const { person, file } = await unlockedVault()
  await remove(person, file)
  expect(await trashIds(person)).toEqual([file.id])

  forgetGrants(person)

  expect(await trashIds(person)).toEqual([])
})

test('what was deleted from under a lock cannot be restored without its grant', async () => {
  const { person, file } = await unlockedVault()
  await remove(person, file)

  forgetGrants(person)

  expect((await restore(person, file)).code).toBe('folder_locked')
})

test('emptying Trash spares what a closed lock hides', async () => {
  const { person, vault, file } = await unlockedVault()
  await remove(person, file)
  forgetGrants(person)

  bodyOf(await person.delete('/trash'))

  await unlock(person, vault)
  expect(await trashIds(person)).toEqual([file.id])
})

test('a file whose folder is in Trash is restored inside its lock, not to the top', async () => {
  const { person, vault, inner, file } = await unlockedVault()
  await remove(person, file, inner)

  expect((await restore(person, file)).body).toMatchObject({ folderId: vault.id, underLock: true })
})

test('a file whose folder was deleted for good is restored inside its lock too', async () => {
  const { person, vault, inner, file } = await unlockedVault()
  await remove(person, file, inner)

  bodyOf(await person.delete(`/trash/${inner.id}`))

  expect((await restore(person, file)).body).toMatchObject({ folderId: vault.id, underLock: true })
})

test('deleting a locked folder for good takes what was deleted from it earlier', async () => {
  const { person, vault, inner, file } = await unlockedVault()
  await remove(person, file, inner, vault)

  bodyOf(await person.delete(`/trash/${vault.id}`))

  expect(await trashIds(person)).toEqual([])
  expect((await restore(person, file)).code).toBe('no_access')
})

test('a locked folder comes back from Trash locked', async () => {
  const { person, vault } = await unlockedVault()
  await remove(person, vault)
  forgetGrants(person)

  bodyOf(await restore(person, vault))

  expect((await person.get(`/folders/${vault.id}/items`)).code).toBe('folder_locked')
})

async function exposureOf (person, item) {
  return (await person.post('/items/exposure', { ids: [item.id] })).body
}

test('before deleting, an owner can learn of a share and a link deep inside', async (context) => {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const outer = await owner.createFolder('أسرة')
  const inner = await owner.createFolder('صور', outer)
  const picture = await addFile(owner, inner, { bytes: Buffer.from('ffd8ffe00010', 'hex') })
  await share(owner, inner, recipient)
  await owner.post('/links', { fileId: picture.id })

  await context.test('of the folder that holds them', async () => {
    expect(await exposureOf(owner, outer)).toEqual({ hasShares: true, hasLinks: true })
  })

  await context.test('but not of a share above the item, which outlives it', async () => {
    expect(await exposureOf(owner, picture)).toEqual({ hasShares: false, hasLinks: true })
  })

  await context.test('and a recipient learns of neither', async () => {
    expect(await exposureOf(recipient, inner)).toEqual({ hasShares: false, hasLinks: false })
  })
})
