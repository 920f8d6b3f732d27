// What a lock covers as things move, are deleted and are shared around it. That no route reads
// from under a closed lock is in route-table.test.js.

import { randomUUID } from 'node:crypto'
import { after, describe, test } from 'node:test'

import { expect } from 'expect'

import { bodyOf } from '#test/support/http-client.js'
import { photo } from '#test/support/pictures.js'
import { startTestServer } from '#test/support/server.js'
import {
  addFile, beginUpload, forgetGrants, listed, lock, PASSWORD, pathOf, share, sharedFolder, tryUnlock, unlock
} from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

const FINDING_PATHS = [`/search?q=${encodeURIComponent('جواز')}`, '/recents', '/photos']

/** A photo in `inner`, which is in `outer`. Nothing is locked yet. */
async function nestedPhoto () {
  const owner = await server.signUp()
  const outer = await owner.createFolder('خاص')
  const inner = await owner.createFolder('وثائق', outer)
  const file = await addFile(owner, inner, { name: 'جواز.jpg', bytes: await photo({ width: 16, height: 16 }) })

  return { owner, outer, inner, file }
}

async function countsFound (person) {
  return Promise.all(FINDING_PATHS.map(async (path) => (await listed(person, path)).length))
}

const lockedAt = (folder) => ({ code: 'folder_locked', folderId: folder.id })

describe('search, recents and Photos', () => {
  test('show a locked photo again once the password is removed', async () => {
    const { owner, outer } = await nestedPhoto()
    await lock(owner, outer)

    await owner.delete(`/folders/${outer.id}/password`, { currentPassword: PASSWORD })

    expect(await countsFound(owner)).toEqual([1, 1, 1])
  })

  test('keep it out while an inner lock remains', async () => {
    const { owner, outer, inner } = await nestedPhoto()
    await lock(owner, inner)
    await lock(owner, outer)

    bodyOf(await owner.delete(`/folders/${outer.id}/password`, { currentPassword: PASSWORD }))

    expect(await countsFound(owner)).toEqual([0, 0, 0])
  })

  test('show it again once its folder is moved out of the lock', async () => {
    const { owner, outer, inner } = await nestedPhoto()
    await lock(owner, outer)
    await unlock(owner, outer)

    await owner.patch(pathOf(inner), { parentId: null })

    expect(await countsFound(owner)).toEqual([1, 1, 1])
  })
})

describe('one lock inside another', () => {
  async function twoLocks () {
    const nested = await nestedPhoto()
    await lock(nested.owner, nested.inner)
    await lock(nested.owner, nested.outer)

    return nested
  }

  test('is asked for only after the outer one', async () => {
    const { owner, outer, inner, file } = await twoLocks()

    const first = await owner.get(pathOf(file))
    await unlock(owner, outer)
    const second = await owner.get(pathOf(file))

    expect([first.body.error, second.body.error]).toMatchObject([lockedAt(outer), lockedAt(inner)])
  })

  test('is listed in Settings only once the outer one is open', async () => {
    const { owner, outer, inner } = await twoLocks()

    const closed = await listed(owner, '/locked-folders')
    await unlock(owner, outer)
    const opened = await listed(owner, '/locked-folders')

    expect(closed).toMatchObject([{ id: outer.id }])
    expect(opened).toMatchObject([{ id: outer.id }, { id: inner.id }])
  })
})

describe('deleting', () => {
  test('a parent needs the password of a folder inside it', async () => {
    const { owner, outer, inner } = await nestedPhoto()
    await lock(owner, inner)

    expect((await owner.delete(pathOf(outer))).body.error).toMatchObject(lockedAt(inner))
  })

  test('a file before its folder is locked does not leave it showing in Trash', async () => {
    const { owner, outer, file } = await nestedPhoto()
    bodyOf(await owner.delete(pathOf(file)))

    await lock(owner, outer)

    expect(await listed(owner, '/trash')).toEqual([])
  })

  test('a lock for good does not set free what was deleted from under it', async () => {
    const { owner, outer, file } = await nestedPhoto()
    await lock(owner, outer)
    await unlock(owner, outer)
    bodyOf(await owner.delete(pathOf(file)))
    bodyOf(await owner.delete(pathOf(outer)))
    forgetGrants(owner)

    bodyOf(await owner.delete(`/trash/${outer.id}`))

    expect((await owner.post(`/trash/${file.id}/restore`)).code).toBe('no_access')
  })
})

describe('a public link', () => {
  test('is disabled by a password above its file, and the owner is told', async () => {
    const { owner, outer, file } = await nestedPhoto()
    const { slug } = bodyOf(await owner.post('/links', { fileId: file.id }))

    const response = await owner.put(`/folders/${outer.id}/password`, { password: PASSWORD })

    expect(response.headers.get('Links-Disabled')).toBe('1')
    expect((await server.stranger.get(`/p/${slug}`)).status).toBe(404)
  })

  test('is disabled by a move under a lock, and the owner is told', async () => {
    const { owner, inner, file } = await nestedPhoto()
    const { slug } = bodyOf(await owner.post('/links', { fileId: file.id }))
    const safe = await owner.createFolder('الخزنة')
    await lock(owner, safe)
    await unlock(owner, safe)

    const response = await owner.patch(pathOf(inner), { parentId: safe.id })

    expect(response.body.linksDisabled).toBe(1)
    expect((await server.stranger.get(`/p/${slug}`)).status).toBe(404)
  })
})

test('a recipient of a file under a lock opens it with the password, and nothing else', async () => {
  const { owner, outer, file } = await nestedPhoto()
  const recipient = await server.signUp()
  await share(owner, file, recipient)
  await lock(owner, outer)

  await unlock(recipient, outer)

  expect((await recipient.get(pathOf(file))).body.name).toBe('جواز.jpg')
  expect((await recipient.get(pathOf(outer))).code).toBe('no_access')
})

test('a stranger cannot try a password', async () => {
  const { owner, outer } = await nestedPhoto()
  await lock(owner, outer)

  expect((await tryUnlock(await server.signUp(), outer)).code).toBe('no_access')
})

test('an upload opened under a grant finishes without it', async () => {
  const { owner, outer } = await nestedPhoto()
  await lock(owner, outer)
  await unlock(owner, outer)
  const upload = await beginUpload(owner, outer)

  forgetGrants(owner)
  await upload.sendPart(1)

  expect((await upload.complete()).status).toBe(200)
})

test('an upload in one request, repeated without its grant, ends with only the id of its file', async () => {
  const { owner, outer } = await nestedPhoto()
  const sent = { id: randomUUID(), bytes: Buffer.from('وصية') }
  await lock(owner, outer)
  await unlock(owner, outer)
  const file = await addFile(owner, outer, sent)

  forgetGrants(owner)

  expect(await addFile(owner, outer, sent)).toEqual({ id: file.id })
})

describe('the copies that a phone must drop', () => {
  async function withdrawnOf (person, asked) {
    return bodyOf(await person.post('/items/withdrawn', { ids: asked.map(({ id }) => id) })).ids
  }

  test('are those of a locked folder and all in it, even under a grant', async () => {
    const { owner, outer, inner, file } = await nestedPhoto()
    await lock(owner, inner)
    await unlock(owner, inner)

    expect(await withdrawnOf(owner, [outer, inner, file])).toEqual([inner.id, file.id])
  })

  test('are those of what is deleted, unknown or no longer shared', async () => {
    const { owner, recipient, folder, file: kept } = await sharedFolder(server)
    const [deleted, movedOut] = [await addFile(owner, folder), await addFile(owner, folder)]
    const unknown = { id: randomUUID() }

    await owner.delete(pathOf(deleted))
    await owner.patch(pathOf(movedOut), { folderId: null })

    expect(await withdrawnOf(recipient, [kept, deleted, movedOut, unknown]))
      .toEqual([deleted.id, movedOut.id, unknown.id])
  })
})
