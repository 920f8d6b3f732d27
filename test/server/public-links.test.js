// Making public links, visiting them, and every way that one ends.

import { after, test } from 'node:test'

import { ALL_PERMISSIONS } from '@khizana/common/permissions.js'
import { DAY_MS, MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { bodyOf, deleteAccount } from '#test/support/http-client.js'
import { browse, publish } from '#test/support/links.js'
import { photo } from '#test/support/pictures.js'
import { startTestServer } from '#test/support/server.js'
import { lock, share, unlock } from '#test/support/sharing.js'
import { upload } from '#test/support/uploads.js'

const server = await startTestServer({ worker: true })
const { stranger, clock } = server
after(server.stop)

const PHOTO = await photo()

const tomorrow = () => new Date(clock.now() + DAY_MS).toISOString()
const getRange = (path, range) => stranger.get(path, undefined, { headers: { Range: range } })

async function photoInFolder (name = 'بحر.jpg') {
  const owner = await server.signUp()
  const folder = await owner.createFolder('رحلة')
  const file = await upload(owner, { name, bytes: PHOTO, folder })

  return { owner, folder, file }
}

async function viewsOf (owner) {
  return (await owner.get('/links')).body.items[0].views
}

async function answersAt (path) {
  const addresses = ['', '/media', '/download', '/poster'].map((ending) => path + ending)
  const answers = await Promise.all(
    addresses.flatMap((address) => [stranger.get(address), browse(stranger, address)])
  )

  return answers.map(({ status, headers, bytes }) => [status, headers.get('Cache-Control'), String(bytes)])
}

test('asking twice at once gives one link', async () => {
  const { owner, file } = await photoInFolder()

  const [first, second] = await Promise.all([1, 2].map(() => owner.post('/links', { fileId: file.id })))

  expect(first.body.url).toMatch(new RegExp(`^${server.url}/p/[A-Za-z0-9]{8}$`))
  expect(second.body.url).toBe(first.body.url)
})

test('asking again keeps the expiry unless it names another', async () => {
  const { owner, file } = await photoInFolder()
  const link = await publish(owner, file, { expiresAt: tomorrow() })

  const same = await publish(owner, file)
  const endless = await publish(owner, file, { expiresAt: null })

  expect([same.expiresAt, endless.expiresAt, endless.url]).toEqual([link.expiresAt, null, link.url])
})

test('an expiry in the past is refused', async () => {
  const { owner, file } = await photoInFolder()

  const response = await owner.post('/links', { fileId: file.id, expiresAt: '2020-01-01T00:00:00Z' })

  expect(response.code).toBe('invalid_request')
})

test('a photo is known by its content and not by its name', async () => {
  const { owner, file } = await photoInFolder('ملاحظات.txt')
  const svg = await upload(owner, { name: 'صورة.jpg', bytes: Buffer.from('<svg onload="alert(1)"/>') })

  expect((await publish(owner, file)).status).toBe('ready')
  expect((await owner.post('/links', { fileId: svg.id })).code).toBe('not_media')
})

test('a recipient with every permission can neither make nor disable a link', async () => {
  const { owner, folder, file } = await photoInFolder()
  const link = await publish(owner, file)
  const recipient = await server.signUp()
  await share(owner, folder, recipient, ALL_PERMISSIONS)

  expect((await recipient.post('/links', { fileId: file.id })).code).toBe('no_access')
  expect((await recipient.delete(`/links/${link.id}`)).code).toBe('no_access')
  expect((await stranger.get(link.path)).status).toBe(200)
})

test('a photo in a locked folder gets no link, even while the folder is unlocked', async () => {
  const { owner, folder, file } = await photoInFolder()
  await lock(owner, folder)
  await unlock(owner, folder)

  expect((await owner.post('/links', { fileId: file.id })).code).toBe('folder_locked')
})

test('the list pages through the links, newest first', async () => {
  const { owner, file } = await photoInFolder('الأولى.jpg')
  await publish(owner, file)
  await publish(owner, await upload(owner, { name: 'الثانية.jpg', bytes: PHOTO }))

  const { body: first } = await owner.get('/links?limit=1')
  const { body: second } = await owner.get(`/links?limit=1&cursor=${first.nextCursor}`)

  expect([...first.items, ...second.items].map((link) => link.file.name))
    .toEqual(['الثانية.jpg', 'الأولى.jpg'])
  expect(second.nextCursor).toBeNull()
})

test('a browser gets a page with absolute Open Graph tags, under a strict policy', async () => {
  const { owner, file } = await photoInFolder()
  const link = await publish(owner, file)

  const { headers, bytes } = await browse(stranger, link.path)

  expect(String(bytes)).toContain(`<meta property="og:image" content="${link.url}/poster">`)
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'/),
    'x-content-type-options': 'nosniff'
  })
})

test('the file\'s name stays text on the page', async () => {
  const { owner, file } = await photoInFolder("&lt;b&gt; 'x'.jpg")

  const page = await browse(stranger, (await publish(owner, file)).path)

  expect(String(page.bytes)).toContain('<bdi>&amp;lt;b&amp;gt; &#39;x&#39;.jpg</bdi>')
})

test('a download keeps the whole of a name that has a dot and no extension', async () => {
  const { owner, file } = await photoInFolder('د. سالم')

  const { headers } = await stranger.get(`${(await publish(owner, file)).path}/download`)

  expect(decodeURIComponent(headers.get('Content-Disposition'))).toContain('د. سالم.jpg')
})

test("a link's file says how many people it is shared with", async () => {
  const { owner, file } = await photoInFolder()
  await share(owner, file, await server.signUp())

  expect((await publish(owner, file)).file.sharedWith).toBe(1)
})

test('no address of a link may be cached', async () => {
  const { owner, file } = await photoInFolder()

  const answers = await answersAt((await publish(owner, file)).path)

  for (const [status, caching] of answers) expect([status, caching]).toEqual([200, 'no-store'])
})

test('opening the page and loading its media count as one view', async () => {
  const { owner, file } = await photoInFolder()
  const { path } = await publish(owner, file)

  await browse(stranger, path)
  for (const ending of ['/media', '/poster', '/download']) await stranger.get(path + ending)

  expect(await viewsOf(owner)).toBe(1)
})

test('a player that probes, plays and seeks as Safari does counts as one view', async () => {
  const { owner, file } = await photoInFolder()
  const { path } = await publish(owner, file)
  const size = (await stranger.head(path)).headers.get('Content-Length')

  const probe = await getRange(path, 'bytes=0-1')
  await getRange(path, `bytes=0-${size - 1}`)
  await getRange(path, 'bytes=500-')

  expect([probe.status, probe.headers.get('Content-Range')]).toEqual([206, `bytes 0-1/${size}`])
  expect(await viewsOf(owner)).toBe(1)
})

for (const [how, end] of Object.entries({
  'was disabled': ({ owner, link }) => owner.delete(`/links/${link.id}`),
  'has expired': () => clock.advance(DAY_MS),
  'lost its folder': ({ owner, folder }) => owner.delete(`/folders/${folder.id}`),
  'lost its account': ({ owner }) => deleteAccount(server, owner),
  'went under a password': ({ owner, folder }) => lock(owner, folder),

  'had its file deleted and restored': async ({ owner, file }) => {
    await owner.delete(`/files/${file.id}`)
    bodyOf(await owner.post(`/trash/${file.id}/restore`))
  },

  'expired before its file was published again': async ({ owner, file }) => {
    clock.advance(DAY_MS)
    await publish(owner, file)
  }
})) {
  test(`a link that ${how} answers just as an unknown one does`, async () => {
    const { owner, folder, file } = await photoInFolder()
    const link = await publish(owner, file, { expiresAt: tomorrow() })

    await end({ owner, folder, file, link })

    expect(await answersAt(link.path)).toEqual(await answersAt('/p/AAAAAAAA'))
  })
}

test('an unknown or malformed link says "not found" in Arabic and in English', async () => {
  for (const path of ['/p/AAAAAAAA', '/p/%00', '/p/AAAAAAAA/other', '/s/AAAAAA']) {
    const { status, bytes } = await browse(stranger, path)

    expect([status, String(bytes)]).toEqual([404, expect.stringMatching(/غير موجود.*not found/s)])
  }
})

test('an account can ask for sixty links a minute', async () => {
  const { owner, file } = await photoInFolder()
  const ask = () => owner.post('/links', { fileId: file.id })

  const answers = await Promise.all(Array.from({ length: 61 }, ask))
  clock.advance(MINUTE_MS)

  expect(answers.map(({ code }) => code).filter(Boolean)).toEqual(['rate_limited'])
  expect((await ask()).status).toBe(200)
})
