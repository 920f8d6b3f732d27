// A folder's listing: its order and its pages.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { backUp } from '#test/support/gallery-upload.js'
import { bodyOf } from '#test/support/http-client.js'
import { namesAt, personWith } from '#test/support/listings.js'
import { startTestServer } from '#test/support/server.js'
import { listed, pathOf, share, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

const TOP = '/folders/root/items'

test('names sort in Arabic order, with numbers by their value', async () => {
  const person = await personWith(server, ['ياسر', 'صورة 10', 'صورة ٣', 'صورة 2', 'أحمد'])

  expect(await namesAt(person, TOP)).toEqual(['أحمد', 'صورة 2', 'صورة ٣', 'صورة 10', 'ياسر'])
})

test('folders come first in every sort and order', async () => {
  const person = await personWith(server, ['bbb.txt', 'y', 'c.txt', 'z', 'aa.txt', 'x'])
  const sorted = async (sort, order) => (await namesAt(person, TOP, { sort, order })).join(' ')

  expect(await sorted('name', 'asc')).toBe('x y z aa.txt bbb.txt c.txt')
  expect(await sorted('name', 'desc')).toBe('z y x c.txt bbb.txt aa.txt')
  expect(await sorted('date', 'asc')).toBe('y z x bbb.txt c.txt aa.txt')
  expect(await sorted('date', 'desc')).toBe('x z y aa.txt c.txt bbb.txt')
  expect(await sorted('size', 'asc')).toBe('x y z c.txt aa.txt bbb.txt')
  expect(await sorted('size', 'desc')).toBe('z y x bbb.txt aa.txt c.txt')
})

test('deleting the last item of a page skips nothing on the next', async () => {
  const person = await personWith(server, ['a', 'b', 'c', 'd'])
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

test('a list counts the people that each item is shared with, each of them once', async () => {
  const { owner, recipient, folder, file } = await sharedFolder(server, { reshare: true })
  const colleague = await server.signUp()
  await owner.createFolder('فواتير', folder)

  await share(owner, file, colleague)
  await share(recipient, file, colleague)

  expect(await owner.list(folder)).toMatchObject([{ sharedWith: 0 }, { sharedWith: 1 }])
  expect(await listed(owner, '/recents')).toMatchObject([{ sharedWith: 1 }])
})

test('a recipient is not told how many people an item is shared with', async () => {
  const { owner, recipient, folder, file } = await sharedFolder(server)

  await share(owner, file, await server.signUp())

  expect(await recipient.list(folder)).toMatchObject([{ sharedWith: 0 }])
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
