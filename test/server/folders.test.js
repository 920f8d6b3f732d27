// Making, naming and moving files and folders.

import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'

import { expect } from 'expect'

import { items } from '#server/db/schema/items.js'
import { nameColumns } from '#server/files/item-name.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, pathOf } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

const namesIn = async (person, folder) => (await person.list(folder)).map((item) => item.name)

test("a folder's path runs from the top down to itself", async () => {
  const person = await server.signUp()
  const outer = await person.createFolder('عمل')
  const inner = await person.createFolder('عقود', outer)

  const { body } = await person.get(pathOf(inner))

  expect(body.path).toEqual([{ id: outer.id, name: 'عمل' }, { id: inner.id, name: 'عقود' }])
})

test('the top reads as a folder with no id, which cannot be deleted', async () => {
  const person = await server.signUp()

  expect((await person.get('/folders/root')).body).toMatchObject({ id: null, path: [] })
  expect((await person.delete('/folders/root')).code).toBe('no_access')
})

test('a renamed folder is listed only under its new name', async () => {
  const person = await server.signUp()
  const folder = await person.createFolder('عمل')

  await person.patch(pathOf(folder), { name: 'مستندات' })

  expect(await namesIn(person)).toEqual(['مستندات'])
})

test('a name is stored trimmed, composed and without direction marks', async () => {
  const person = await server.signUp()

  const folder = await person.createFolder(` \u202E${'أسرة'.normalize('NFD')}\u0000 `)

  expect(folder.name).toBe('أسرة')
})

test('the refusal of a forbidden character names it', async () => {
  const person = await server.signUp()

  for (const character of '/\\:*?"<>|') {
    const { body } = await person.post('/folders', { name: `صور${character}` })

    expect(body.error).toMatchObject({ code: 'invalid_name', message: `A name cannot contain ${character}` })
  }
})

test('an empty, reserved or overlong name is refused', async () => {
  const person = await server.signUp()
  const folder = await person.createFolder('عمل')

  for (const name of ['', '  ', '.', '..', 'م'.repeat(121)]) {
    expect((await person.patch(pathOf(folder), { name })).code).toBe('invalid_name')
  }
})

test('a duplicate in any letter case is numbered before its extension', async () => {
  const person = await server.signUp()
  await addFile(person, null, { name: 'Scan.pdf' })

  const second = await addFile(person, null, { name: 'SCAN.PDF' })

  expect(second.name).toBe('SCAN (2).PDF')
})

test('twelve folders of one name made at once take the numbers up to twelve', async () => {
  const person = await server.signUp()

  await Promise.all(Array.from({ length: 12 }, () => person.createFolder('صور')))

  const numbered = Array.from({ length: 11 }, (_, index) => `صور (${index + 2})`)
  expect(await namesIn(person)).toEqual(['صور', ...numbered])
})

test('past a thousand duplicates, the next still takes the next number', async () => {
  const person = await server.signUp()
  const { type, ownerUid, uploaderUid, uploaderName } = await person.createFolder('صور')
  const row = { type, ownerUid, uploaderUid, uploaderName, createdAt: new Date(), updatedAt: new Date() }
  await server.services.db.insert(items)
    .values(Array.from({ length: 1122 }, (_, index) => ({ ...row, ...nameColumns(`صور (${index + 2})`) })))

  expect((await person.createFolder('صور')).name).toBe('صور (1124)')
})

test('a duplicate of the longest name is shortened to fit its number', async () => {
  const person = await server.signUp()
  await person.createFolder('🌙'.repeat(120))

  const second = await person.createFolder('🌙'.repeat(120))

  expect(second.name).toBe(`${'🌙'.repeat(116)} (2)`)
})

test('changing only the letter case of a name adds no number', async () => {
  const person = await server.signUp()
  const file = await addFile(person, null, { name: 'cv.pdf' })

  const { body } = await person.patch(pathOf(file), { name: 'CV.pdf' })

  expect(body.name).toBe('CV.pdf')
})

test('a file moved beside one of the same name is numbered, and both stay', async () => {
  const person = await server.signUp()
  const folder = await person.createFolder('عمل')
  await addFile(person, folder, { name: 'عقد.txt' })
  const file = await addFile(person, null, { name: 'عقد.txt' })

  await person.patch(pathOf(file), { folderId: folder.id })

  expect(new Set(await namesIn(person, folder))).toEqual(new Set(['عقد.txt', 'عقد (2).txt']))
})

test('a null parent moves a folder to the top', async () => {
  const person = await server.signUp()
  const inner = await person.createFolder('ب', await person.createFolder('أ'))

  await person.patch(pathOf(inner), { parentId: null })

  expect(await namesIn(person)).toEqual(['أ', 'ب'])
})

test('"root" names the top in a body too', async () => {
  const person = await server.signUp()

  expect((await person.post('/folders', { name: 'عمل', parentId: 'root' })).body.parentId).toBe(null)
})

test('deleting answers with the item, marked as deleted', async () => {
  const person = await server.signUp()

  for (const item of [await addFile(person), await person.createFolder('عمل')]) {
    expect((await person.delete(pathOf(item))).body).toMatchObject({ ...item, deleted: true })
  }
})

test('a folder cannot move into itself or anything beneath it', async () => {
  const person = await server.signUp()
  const outer = await person.createFolder('أ')
  const inner = await person.createFolder('ب', outer)

  for (const parentId of [outer.id, outer.id.toUpperCase(), inner.id]) {
    expect((await person.patch(pathOf(outer), { parentId })).code).toBe('move_into_itself')
  }
})

test('of two folders moved into each other at once, one stays at the top', async () => {
  const person = await server.signUp()
  const [first, second] = [await person.createFolder('أ'), await person.createFolder('ب')]

  await Promise.all([
    person.patch(pathOf(first), { parentId: second.id }),
    person.patch(pathOf(second), { parentId: first.id })
  ])

  expect(await person.list()).toHaveLength(1)
})

test('a refused move leaves the name that came with it unchanged', async () => {
  const person = await server.signUp()
  const file = await addFile(person, null, { name: 'قديم.txt' })

  await person.patch(pathOf(file), { name: 'جديد.txt', folderId: file.id })

  expect(await namesIn(person)).toEqual(['قديم.txt'])
})

test("someone else's item answers exactly as one that does not exist", async () => {
  const [owner, other] = await Promise.all([server.signUp(), server.signUp()])
  const file = await addFile(owner)

  const foreign = await other.get(pathOf(file))
  const missing = await other.get(`/files/${randomUUID()}`)

  expect([foreign.status, foreign.body]).toEqual([403, missing.body])
})

test('folders go a hundred levels deep and no deeper', async (context) => {
  const person = await server.signUp()
  const chain = []
  while (chain.length < 100) chain.push(await person.createFolder('مستوى', chain.at(-1)))
  const pair = await person.createFolder('أب')
  await person.createFolder('ابن', pair)

  await context.test('a new folder past the limit is refused, with the limit', async () => {
    const { body } = await person.post('/folders', { name: 'أعمق', parentId: chain[99].id })

    expect(body.error).toMatchObject({ code: 'invalid_request', reason: 'tooDeep', limit: 100 })
  })

  await context.test('a move counts the folders beneath the one moved', async () => {
    expect((await person.patch(pathOf(pair), { parentId: chain[98].id })).code).toBe('invalid_request')
    expect((await person.patch(pathOf(pair), { parentId: chain[97].id })).status).toBe(200)
  })
})
