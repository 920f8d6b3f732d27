// A large file comes in ranges, so that a bad connection or a kill costs only the last one.

import { randomBytes } from 'node:crypto'
import { after, test } from 'node:test'

import { expect } from 'expect'

import { MAX_WHOLE_DOWNLOAD_BYTES } from '#core/content/download-folder.js'
import { PATIENCE_MS, RETRY_MS, SHORTEST_RANGE_BYTES } from '#core/content/receive-in-ranges.js'
import { openReader } from '#core/content/sources.js'
import { forever } from '#dev/stand-ins/app-run.js'
import { eventually } from '#test/support/eventually.js'
import { phoneAndComputer } from '#test/support/owner-phone.js'
import { startTestServer } from '#test/support/server.js'
import { lock } from '#test/support/sharing.js'
import { hashOf, upload } from '#test/support/uploads.js'

const server = await startTestServer()
after(server.stop)

const THE_SECOND_RANGE_TWICE = [0, SHORTEST_RANGE_BYTES, SHORTEST_RANGE_BYTES]
const CLOCK_STEP_MS = RETRY_MS / 100

const cut = () => Promise.reject(new TypeError('Network request failed'))
const portalPage = () => new Response('<h1>Sign in to this network</h1>')

/** The phone's second request for the file gets `trouble`. `starts` lists where each request began. */
async function largeFile ({ context, platform, trouble = forever }) {
  const { phone, computer } = await phoneAndComputer({ server, context, platform })
  const folder = await computer.createFolder('الأفلام')
  const file = await upload(computer, { folder, bytes: randomBytes(MAX_WHOLE_DOWNLOAD_BYTES + 1) })
  const starts = []

  phone.controls.network.intercept((request, send) => {
    if (!request.path.endsWith('/content')) return send()

    starts.push(Number(request.headers.Range.match(/\d+/)[0]))
    return starts.length === 2 ? trouble() : send()
  })

  const inTrouble = () => eventually(() => expect(starts).toHaveLength(2))

  return { phone, computer, folder, file, starts, inTrouble }
}

async function halfKeptFile (options) {
  const download = await largeFile(options)
  await download.phone.account().offline.keep(download.file)
  await download.inTrouble()

  return download
}

async function expectResumed ({ phone, file, starts }) {
  await eventually(() => {
    phone.controls.clock.advance(CLOCK_STEP_MS)
    expect(phone.state().offline.kept[file.id].status).toBe('saved')
  })

  const path = await phone.account().offline.find({ file, part: 'content' })
  expect(hashOf(phone.controls.files.read(path))).toBe(file.contentHash)
  expect(starts.slice(0, 3)).toEqual(THE_SECOND_RANGE_TWICE)
}

for (const platform of ['ios', 'android']) {
  test(`a kept file goes on from its last range after a kill, on ${platform}`, async (context) => {
    const download = await halfKeptFile({ context, platform })

    await download.phone.restart()

    await expectResumed(download)
  })
}

test('a kept file goes on from its last range after a tunnel', async (context) => {
  const download = await halfKeptFile({ context })

  download.phone.controls.network.set('offline')
  download.phone.controls.network.set('mobile')

  await expectResumed(download)
})

test("a Wi-Fi portal's page does not become part of the file", async (context) => {
  await expectResumed(await halfKeptFile({ context, trouble: portalPage }))
})

test('saving to the phone rides out a cut without being asked again', async (context) => {
  const { phone, file, inTrouble } = await largeFile({ context, trouble: cut })
  const preparing = phone.account().outbox.prepareFile({ file })
  await inTrouble()

  phone.controls.clock.advance(RETRY_MS)
  const copy = await preparing
  await copy.deliver('files')

  expect(hashOf(phone.controls.picker.saved[0].bytes)).toBe(file.contentHash)
})

test('saving to the phone gives up after five minutes with no headway, and leaves nothing', async (context) => {
  const { phone, file, inTrouble } = await largeFile({ context })
  const preparing = phone.account().outbox.prepareFile({ file })
  await inTrouble()

  phone.controls.clock.advance(PATIENCE_MS)

  await expect(preparing).rejects.toMatchObject({ code: 'network' })
  expect(phone.controls.files.paths()).toEqual([])
})

test('with no connection at all, a large download fails at once', async (context) => {
  const { phone, file } = await largeFile({ context })

  phone.controls.network.set('offline')

  await expect(phone.account().outbox.prepareFile({ file })).rejects.toMatchObject({ code: 'network' })
})

test('removing a kept file removes what had arrived of it', async (context) => {
  const { phone, file } = await halfKeptFile({ context })

  await phone.account().offline.remove(file)

  expect(phone.controls.files.paths()).toEqual([])
})

test('signing out removes what had arrived', async (context) => {
  const { phone } = await halfKeptFile({ context })

  await phone.core.session.signOut()

  expect(phone.controls.files.paths()).toEqual([])
})

test('a new lock removes what had arrived of a document that was closed early', async (context) => {
  const { phone, computer, folder, file, inTrouble } = await largeFile({ context })
  const viewer = new AbortController()
  const opening = openReader(phone.account(), { file, signal: viewer.signal })
  await inTrouble()
  viewer.abort()
  await expect(opening).rejects.toMatchObject({ code: 'network' })
  expect(phone.controls.files.paths()).toHaveLength(1)

  await lock(computer, folder)

  await eventually(() => expect(phone.controls.files.paths()).toEqual([]))
})
