// How a folder's lock goes on covering what was deleted from it.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { bodyOf } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, forgetGrants, lock, unlock } from '#test/support/sharing.js'
import { remove, restore, trashIds } from '#test/support/trash.js'

const server = await startTestServer()
after(server.stop)

async function unlockedVault () {
  const person = await server.signUp()
  const vault = await person.createFolder('خاص')
  const inner = await person.createFolder('وثائق', vault)
  const file = await addFile(person, inner)
  await lock(person, vault)
  await unlock(person, vault)

  return { person, vault, inner, file }
}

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
