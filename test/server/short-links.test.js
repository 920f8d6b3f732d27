// Shortening web addresses and following the short links.

import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, test } from 'node:test'

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { startTestServer } from '#test/support/server.js'

const server = await startTestServer()
after(server.stop)

async function shorten (url) {
  const person = await server.signUp()

  return person.post('/short', { url })
}

const follow = ({ body }) => server.stranger.get(`/s/${body.slug}`)

test('a short link redirects to its target', async () => {
  const short = await shorten('https://example.com/a?b=1#c')

  const { status, headers } = await follow(short)

  expect(short.body.url).toMatch(new RegExp(`^${server.url}/s/[A-Za-z0-9]{6}$`))
  expect([status, headers.get('Location')]).toEqual([302, 'https://example.com/a?b=1#c'])
})

test('an Arabic address is kept as typed, and encoded once in the redirect', async () => {
  const short = await shorten('https://موقع.example/ب%20ت')

  expect(short.body.targetUrl).toBe('https://موقع.example/ب%20ت')
  expect((await follow(short)).headers.get('Location')).toBe('https://xn--4gbrim.example/%D8%A8%20%D8%AA')
})

test('the limit of 2,048 counts characters as typed', async () => {
  const longest = 'https://example.com/'.padEnd(2048, 'ض')

  expect((await follow(await shorten(longest))).headers.get('Location')).toBe(encodeURI(longest))
  expect((await shorten(`${longest}ض`)).code).toBe('invalid_url')
})

test('one address asked for several times at once, however it was pasted, gives one slug', async () => {
  const person = await server.signUp()
  const pastes = ['https://example.com/ب', ' https://example.com/ب\n', '\u200FHTTPS://Example.com/%D8%A8']

  const answers = await Promise.all([...pastes, ...pastes].map((url) => person.post('/short', { url })))

  expect([...new Set(answers.map(({ body }) => body.slug))]).toEqual([expect.any(String)])
})

test('two people get different slugs for one address', async () => {
  const [mine, theirs] = [await shorten('https://example.com/'), await shorten('https://example.com/')]

  expect(mine.body.slug).not.toBe(theirs.body.slug)
})

for (const url of ['', 'example.com', 'ftp://example.com', 'https://example.com:99999', 'https://a.example/\0']) {
  test(`${JSON.stringify(url)} is refused`, async () => {
    expect((await shorten(url)).code).toBe('invalid_url')
  })
}

test('the server never fetches the target', async (context) => {
  const visits = context.mock.fn((request, response) => response.end())
  const target = createServer(visits).listen(0, '127.0.0.1')
  context.after(() => target.close())
  await once(target, 'listening')

  const { status } = await follow(await shorten(`http://127.0.0.1:${target.address().port}/`))

  expect([status, visits.mock.callCount()]).toEqual([302, 0])
})

test('an account can shorten sixty addresses a minute', async () => {
  const person = await server.signUp()
  const urls = Array.from({ length: 61 }, (_, page) => `https://example.com/${page}`)

  const answers = await Promise.all(urls.map((url) => person.post('/short', { url })))

  expect(answers.map(({ code }) => code).filter(Boolean)).toEqual(['rate_limited'])
})

test('after 120 wrong guesses even a right one waits for the next minute', async () => {
  const short = await shorten('https://example.com/')
  const guesses = Array.from({ length: 60 }, (_, guess) => [`/s/${guess}`, `/p/${guess}`]).flat()

  const misses = await Promise.all(guesses.map((path) => server.stranger.get(path)))
  const during = await follow(short)
  server.clock.advance(MINUTE_MS)

  expect([...new Set(misses.map(({ status }) => status))]).toEqual([404])
  expect([during.code, (await follow(short)).status]).toEqual(['rate_limited', 302])
})
