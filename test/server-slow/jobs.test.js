// The job queue and the worker, with the worker started by each test that wants one.

import { after, beforeEach, test } from 'node:test'
import { HOUR_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { items } from '#server/db/schema/items.js'
import { jobs } from '#server/db/schema/media.js'
import { runDueChores } from '#server/jobs/chores.js'
import { findJob, finishJob, hurryJob, LEASE_MS, leaseJob } from '#server/jobs/queue.js'
import { runJob } from '#server/jobs/run-job.js'
import { findContent } from '#server/storage/content.js'
import { StoreUnavailable } from '#server/storage/errors.js'
import { eventually } from '#test/support/eventually.js'
import { browse, publish } from '#test/support/links.js'
import { clip, photo } from '#test/support/pictures.js'
import { startTestServer } from '#test/support/server.js'
import { upload } from '#test/support/uploads.js'

const server = await startTestServer()
const { db, clock } = server.services
after(() => server.stop())
beforeEach(async () => { await db.delete(jobs) })

const PHOTO = await photo()
const CLIP = await clip()

const lease = () => leaseJob(db, { kind: 'pictures', now: clock.now() })

async function uploaded (bytes = PHOTO) {
  const owner = await server.signUp()
  const file = await upload(owner, { bytes })
  const [{ blobId }] = await db.select().from(items).where(eq(items.id, file.id))

  return { owner, file, blobId }
}

async function startWorker (context) {
  const worker = await server.startPeer({ ROLE: 'worker' })
  context.after(() => worker.stop())

  return worker
}

async function failTenTimes (error) {
  const tally = { runs: 0, gaveUp: false }
  const task = {
    run () {
      tally.runs += 1
      throw error
    },
    giveUp () { tally.gaveUp = true }
  }

  for (let job = await lease(); job && tally.runs < 10; job = await lease()) {
    await runJob(server.services, { job, task, signal: new AbortController().signal })
    clock.advance(HOUR_MS)
  }

  return tally
}

test('workers that ask at once never get the same job', async () => {
  const waiting = [await uploaded(), await uploaded()]

  const leased = await Promise.all(Array.from({ length: 8 }, lease))

  expect(leased.filter(Boolean).map((job) => job.blobId).sort())
    .toEqual(waiting.map((job) => job.blobId).sort())
})

test('a job that someone waits for goes ahead of older ones', async () => {
  await uploaded()
  const { blobId } = await uploaded()

  await hurryJob(db, { kind: 'pictures', blobId, now: clock.now() })

  expect((await lease()).blobId).toBe(blobId)
})

test('the job of a worker that died comes due when its lease ends', async () => {
  const { blobId } = await uploaded()
  await lease()

  clock.advance(LEASE_MS)

  expect((await lease()).blobId).toBe(blobId)
})

test('a job runs again for a copy of the file that arrived while it ran', async () => {
  const { owner, blobId } = await uploaded()
  const job = await lease()

  await upload(owner, { bytes: PHOTO, keepBoth: true })
  await finishJob(db, job)

  expect((await lease()).blobId).toBe(blobId)
})

test('a job that keeps failing is given up after five tries', async () => {
  await uploaded()

  expect(await failTenTimes(new Error('The decoder crashed'))).toEqual({ runs: 5, gaveUp: true })
})

test('an outage never makes the worker give a job up', async () => {
  await uploaded()

  expect(await failTenTimes(new StoreUnavailable('The store is down'))).toEqual({ runs: 10, gaveUp: false })
})

test('a worker that is stopping hands its job straight back', async () => {
  const { blobId } = await uploaded()
  const task = { run: (services, { signal }) => signal.throwIfAborted() }

  await runJob(server.services, { job: await lease(), task, signal: AbortSignal.abort() })

  expect(await lease()).toMatchObject({ blobId, failures: 0 })
})

test('a store that fails under ffmpeg is an outage, not a broken video', async (context) => {
  const { services } = await startWorker(context)
  const read = context.mock.method(services.store, 'read', () => { throw new StoreUnavailable('Down') })
  const { owner, file, blobId } = await uploaded(CLIP)
  await eventually(async () => expect((await findJob(db, { kind: 'pictures', blobId })).failures).toBe(1))

  read.mock.restore()
  clock.advance(HOUR_MS)

  expect((await owner.get(`/files/${file.id}/thumbnail`)).status).toBe(200)
})

test('without ffmpeg a video has no thumbnail, and gets one once ffmpeg is there', async (context) => {
  const { PATH } = process.env
  process.env.PATH = '/nowhere'
  const withoutFfmpeg = await startWorker(context).finally(() => { process.env.PATH = PATH })
  const { owner, file } = await uploaded(CLIP)

  const before = await owner.get(`/files/${file.id}/thumbnail`)
  await withoutFfmpeg.stop()
  await startWorker(context)
  const afterwards = await owner.get(`/files/${file.id}/thumbnail`)

  expect([before.code, afterwards.status]).toEqual(['no_thumbnail', 200])
})

test('until its copy is made, a link answers 503 with Retry-After and its page says so', async () => {
  const { owner, file } = await uploaded()
  const { body: link } = await owner.post('/links', { fileId: file.id })

  const media = await server.stranger.get(`/p/${link.slug}`)
  const page = await browse(server.stranger, `/p/${link.slug}`)

  expect([link.status, media.status, page.status]).toEqual(['preparing', 503, 503])
  expect([media, page].map(({ headers }) => headers.get('Retry-After'))).toEqual(['3', '3'])
  expect(String(page.bytes)).toContain('الرابط قيد التجهيز')
})

test('the chores free the copy of a disabled link, and keep that of an active one', async (context) => {
  await startWorker(context)
  const [kept, ended] = [await uploaded(), await uploaded()]
  await publish(kept.owner, kept.file)
  await ended.owner.delete(`/links/${(await publish(ended.owner, ended.file)).id}`)

  await runDueChores(server.services)

  expect(await findContent(server.services, { blobId: kept.blobId, kind: 'public' })).not.toBeNull()
  expect(await findContent(server.services, { blobId: ended.blobId, kind: 'public' })).toBeNull()
})
