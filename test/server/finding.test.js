// Search, recents and Photos.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { backUp } from '#test/support/gallery-upload.js'
import { namesAt, personWith } from '#test/support/listings.js'
import { startTestServer } from '#test/support/server.js'
import { listed, lock, pathOf, unlock } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

for (const [difference, name, typed] of [
  ['vowel marks', 'مُحَمَّد', 'محمد'],
  ['tatweel', 'تقرير', 'تقـــرير'],
  ['the form of a hamza', 'إجازة أحمد', 'اجازة احمد'],
  ['ة against ه', 'فاتورة', 'فاتوره'],
  ['ى against ي', 'مستشفى', 'مستشفي'],
  ['letter case', 'Passport.PDF', 'passport.pdf'],
  ['the script of digits', 'ميزانية 2024', '٢٠٢٤'],
  ['the curled apostrophe that an iPhone types', "Huda's CV", 'Huda\u2019s'],
  ['quotes around the words', 'عقد إيجار', '«عقد إيجار»'],
  ['a joiner pasted with a word', '1445 ه', '1445 ه\u200D'],
  ['the order of words', 'عقد إيجار الشقة', 'الشقة  عقد']
]) {
  test(`search ignores ${difference}`, async () => {
    const person = await personWith(server, [name, 'غير ذلك'])

    expect(await namesAt(person, '/search', { q: typed })).toEqual([name])
  })
}

test('search reads %, _ and \\ as plain characters', async () => {
  const person = await personWith(server, ['خصم 50%', 'a_b', 'axb'])

  expect(await namesAt(person, '/search', { q: '%' })).toEqual(['خصم 50%'])
  expect(await namesAt(person, '/search', { q: 'a_b' })).toEqual(['a_b'])
  expect(await namesAt(person, '/search', { q: '\\' })).toEqual([])
})

test('a search for nothing but a vowel mark finds nothing', async () => {
  const person = await personWith(server, ['عَمل'])

  expect(await namesAt(person, '/search', { q: ' َ ' })).toEqual([])
})

test('search gives folders first, then the newest', async () => {
  const person = await personWith(server, ['عقد 1.txt', 'عقد قديم', 'عقد 2.txt', 'عقد 3.txt'])

  const found = await namesAt(person, '/search', { q: 'عقد' })

  expect(found).toEqual(['عقد قديم', 'عقد 3.txt', 'عقد 2.txt', 'عقد 1.txt'])
})

test('search follows a rename', async () => {
  const person = await server.signUp()
  await person.patch(pathOf(await person.createFolder('قديم')), { name: 'جديد' })

  expect(await namesAt(person, '/search', { q: 'جديد' })).toEqual(['جديد'])
})

test('recents holds files and no folders, last added first', async () => {
  const person = await personWith(server, ['b.txt', 'folder', 'c.txt', 'a.txt'])

  expect(await namesAt(person, '/recents')).toEqual(['a.txt', 'c.txt', 'b.txt'])
})

test('Photos holds only media, last taken first', async () => {
  const person = await personWith(server, ['notes.jpg'])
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
