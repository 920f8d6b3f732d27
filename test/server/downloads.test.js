// A file's bytes: ranges, revalidation, names, and headers that keep a browser from running them.

import { randomBytes } from 'node:crypto'
import { after, test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'

import { startTestServer } from '#test/support/server.js'
import { download, hashOf, upload } from '#test/support/uploads.js'

const server = await startTestServer()
after(server.stop)

const SIZE = 2 * PART_BYTES + 1000
const bytes = randomBytes(SIZE)
const owner = await server.signUp()
const video = await upload(owner, { bytes })
const note = await upload(owner, { bytes: Buffer.from('<script>alert(1)</script>'), name: "عقد 100% 'نهائي'.html" })

const RANGES = [
  ['the first two bytes, as Safari asks', 'bytes=0-1', 0, 1],
  ['a range across two segments', 'bytes=65000-66000', 65000, 66000],
  ['a range across three parts', `bytes=${PART_BYTES - 1}-${2 * PART_BYTES}`, PART_BYTES - 1, 2 * PART_BYTES],
  ['a range with no end', `bytes=${SIZE - 5000}-`, SIZE - 5000, SIZE - 1],
  ['the last bytes', 'bytes=-10', SIZE - 10, SIZE - 1],
  ['a range that runs past the end', `bytes=${SIZE - 1}-${SIZE + 99}`, SIZE - 1, SIZE - 1]
]

for (const [what, Range, start, end] of RANGES) {
  test(`${what}: exactly those bytes come back`, async () => {
    const response = await download(owner, video, { Range })

    expect([response.status, response.headers.get('Content-Range'), hashOf(response.bytes)])
      .toEqual([206, `bytes ${start}-${end}/${SIZE}`, hashOf(bytes.subarray(start, end + 1))])
  })
}

test('a range that starts past the end is 416, with the size', async () => {
  const response = await download(owner, video, { Range: `bytes=${SIZE}-` })

  expect([response.status, response.code]).toEqual([416, 'range_not_satisfiable'])
  expect(response.headers.get('Content-Range')).toBe(`bytes */${SIZE}`)
})

const ANSWERED_WHOLE = [
  ['a malformed range', { Range: 'bytes=abc' }],
  ['a range in another unit', { Range: 'lines=0-1' }],
  ['a request for several ranges', { Range: 'bytes=0-1,5-6' }],
  ['a request for more last bytes than there are', { Range: 'bytes=-5000' }],
  ['a range of some other version', { Range: 'bytes=0-1', 'If-Range': '"other"' }]
]

for (const [what, headers] of ANSWERED_WHOLE) {
  test(`${what} gets the whole file`, async () => {
    const response = await download(owner, note, headers)

    expect([response.status, hashOf(response.bytes)]).toEqual([200, note.contentHash])
  })
}

test('a client that has the file gets 304', async () => {
  const etag = (await download(owner, note)).headers.get('ETag')

  expect((await download(owner, note, { 'If-None-Match': `W/${etag}` })).status).toBe(304)
})

test("knowing a file's hash gets a stranger no 304", async () => {
  const response = await download(await server.signUp(), note, { 'If-None-Match': `"${note.contentHash}"` })

  expect(response.code).toBe('no_access')
})

test('HEAD gives the length', async () => {
  expect((await owner.head(`/files/${video.id}/content`)).headers.get('Content-Length')).toBe(String(SIZE))
})

test('an Arabic name arrives intact', async () => {
  const disposition = (await download(owner, note)).headers.get('Content-Disposition')

  expect(decodeURIComponent(disposition.split("filename*=UTF-8''")[1])).toBe(note.name)
})

test('an uploaded page is neither run nor kept by a browser', async () => {
  expect(Object.fromEntries((await download(owner, note)).headers)).toMatchObject({
    'content-type': 'text/plain',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; sandbox",
    'cache-control': 'no-store'
  })
})
