// The ways of finding an item: a folder's pages, search, recents and Photos.

import { after, test } from 'node:test'

import { SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { backUp } from '#test/support/gallery-upload.js'
import { bodyOf } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, listed, lock, pathOf, unlock } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

// Two at a time, so that every list here crosses the edge of a page.
async function namesAt (person, path, query) {
  const page = bodyOf(await person.get(`${path}?${new URLSearchParams({ limit: 2, ...query })}`))
  const later = page.nextCursor ? await namesAt(person, path, { ...query, cursor: page.nextCursor }) : []

  return [...page.items.map((item) => item.name), ...later]
}

/** Names with an extension become files of one byte a character, and the others folders. */
async function personWith (names) {
  const person = await server.signUp()

  for (const name of names) {
    server.advanceClock(SECOND_MS)
    if (name.includes('.')) await addFile(person, null, { name, bytes: Buffer.from(name, 'latin1') })
    else await person.createFolder(name)
  }

  return person
}

const TOP = '/folders/root/items'

test('names sort in Arabic order, with numbers by their value', async () => {
  const person = await personWith(['ياسر', 'صورة 10', 'صورة ٣', 'صورة 2', 'أحمد'])

  expect(await namesAt(person, TOP)).toEqual(['أحمد', 'صورة 2', 'صورة ٣', 'صورة 10', 'ياسر'])
})

test('folders come first in every sort and order', async () => {
  const person = await personWith(['bbb.txt', 'y', 'c.txt', 'z', 'aa.txt', 'x'])
  const sorted = async (sort, order) => (await namesAt(person, TOP, { sort, order })).join(' ')

  expect(await sorted('name', 'asc')).toBe('x y z aa.txt bbb.txt c.txt')
  expect(await sorted('name', 'desc')).toBe('z y x c.txt bbb.txt aa.txt')
  expect(await sorted('date', 'asc')).toBe('y z x bbb.txt c.txt aa.txt')
  expect(await sorted('date', 'desc')).toBe('x z y aa.txt c.txt bbb.txt')
  expect(await sorted('size', 'asc')).toBe('x y z c.txt aa.txt bbb.txt')
  expect(await sorted('size', 'desc')).toBe('z y x bbb.txt aa.txt c.txt')
})

test('deleting the last item of a page skips nothing on the next', async () => {
  const person = await personWith(['a', 'b', 'c', 'd'])
  const { items, nextCursor } = bodyOf(await person.get(`${TOP}?limit=2`))

  await person.delete(pathOf(items[1]))

  expect(await namesAt(person, TOP, { cursor: nextCursor })).toEqual(['c', 'd'])
})

test('an item in a list is the same record as the item read alone', async () => {
  const person = await server.signUp()
  const photo = await backUp(person)

  const alone = bodyOf(await person.get(pathOf(photo)))

  expect(await person.list({ id: photo.folderId })).toEqual([alone])
  expect(await listed(person, '/photos')).toEqual([alone])
})

test('a cursor that the list did not give is refused', async () => {
  const person = await server.signUp()
  const encoded = (values) => Buffer.from(JSON.stringify(values)).toString('base64url')

  for (const cursor of ['!', encoded({}), encoded(['file', 'big', 'a']), encoded(['file', 1, '\0'])]) {
    expect((await person.get(`${TOP}?sort=size&cursor=${cursor}`)).code).toBe('invalid_request')
  }
})

test('a page holds at most a thousand items', async () => {
  const person = await server.signUp()

  expect((await person.get(`${TOP}?limit=1001`)).body.error.message).toContain('1000')
})

for (const [difference, name, typed] of [
  ['vowel marks', 'مُحَمَّد', 'محمد'],
  ['tatweel', 'تقرير', 'تقـــرير'],
  ['the form of a hamza', 'إجازة أحمد', 'اجازة احمد'],
  ['ة against ه', 'فاتورة', 'فاتوره'],
  ['ى against ي', 'مستشفى', 'مستشفي'],
  ['letter case', 'Passport.PDF', 'passport.pdf'],
  ['the script of digits', 'ميزانية 2024', '٢٠٢٤'],
  ['the order of words', 'عقد إيجار الشقة', 'الشقة  عقد']
]) {
  test(`search ignores ${difference}`, async () => {
    const person = await personWith([name, 'غير ذلك'])

    expect(await namesAt(person, '/search', { q: typed })).toEqual([name])
  })
}

test('search reads %, _ and \\ as plain characters', async () => {
  const person = await personWith(['خصم 50%', 'a_b', 'axb'])

  expect(await namesAt(person, '/search', { q: '%' })).toEqual(['خصم 50%'])
  expect(await namesAt(person, '/search', { q: 'a_b' })).toEqual(['a_b'])
  expect(await namesAt(person, '/search', { q: '\\' })).toEqual([])
})

test('a search for nothing but a vowel mark finds nothing', async () => {
  const person = await personWith(['عَمل'])

  expect(await namesAt(person, '/search', { q: ' َ ' })).toEqual([])
})

test('search gives folders first, then the newest', async () => {
  const person = await personWith(['عقد 1.txt', 'عقد قديم', 'عقد 2.txt', 'عقد 3.txt'])

  const found = await namesAt(person, '/search', { q: 'عقد' })

  expect(found).toEqual(['عقد قديم', 'عقد 3.txt', 'عقد 2.txt', 'عقد 1.txt'])
})

test('search follows a rename', async () => {
  const person = await server.signUp()
  await person.patch(pathOf(await person.createFolder('قديم')), { name: 'جديد' })

  expect(await namesAt(person, '/search', { q: 'جديد' })).toEqual(['جديد'])
})

test('recents holds files and no folders, last added first', async () => {
  const person = await personWith(['b.txt', 'folder', 'c.txt', 'a.txt'])

  expect(await namesAt(person, '/recents')).toEqual(['a.txt', 'c.txt', 'b.txt'])
})

test('Photos holds only media, last taken first', async () => {
  const person = await personWith(['notes.jpg'])
  for (const year of [2021, 2015, 2024]) {
    await backUp(person, { name: `${year}.gif`, takenAt: `${year}-06-01T12:00:00` })
  }

  expect(await namesAt(person, '/photos')).toEqual(['2024.gif', '2021.gif', '2015.gif'])
})

test('a photo belongs to the month of the place where it was taken', async () => {
  const person = await server.signUp()
  await backUp(person, { name: 'new-york.gif', takenAt: '2024-12-31T23:30:00-05:00' })
  await backUp(person, { name: 'riyadh.gif', takenAt: '2025-01-01T00:30:00+03:00' })
  await backUp(person, { name: 'cairo.gif', takenAt: '2025-01-20T09:00:00' })

  expect(await namesAt(person, '/photos', { month: '2024-12' })).toEqual(['new-york.gif'])
  expect(await listed(person, '/photos/months'))
    .toEqual([{ month: '2025-01', count: 2 }, { month: '2024-12', count: 1 }])
})

test('a photo with no date is placed by when it arrived', async () => {
  const photo = await backUp(await server.signUp())

  expect(photo.takenAt).toBe(photo.createdAt)
})

for (const path of ['/search?q=photo', '/recents', '/photos', '/photos/months']) {
  test(`${path} leaves out what is in Trash`, async () => {
    const person = await server.signUp()
    const photo = await backUp(person)

    await person.delete(`/folders/${photo.folderId}`)

    expect(await listed(person, path)).toEqual([])
  })

  test(`${path} leaves out what is under a lock, even while it is unlocked`, async () => {
    const person = await server.signUp()
    const gallery = { id: (await backUp(person)).folderId }

    await lock(person, gallery)
    await unlock(person, gallery)
    await backUp(person)

    expect(await listed(person, path)).toEqual([])
  })
}
