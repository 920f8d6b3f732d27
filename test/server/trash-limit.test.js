// What a full Trash drops.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { startTestServer } from '#test/support/server.js'
import { listed, share } from '#test/support/sharing.js'
import { addBytes, remove, trashIds } from '#test/support/trash.js'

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
