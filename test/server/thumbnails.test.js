// Thumbnails, previews and dates, as the worker makes them from what is uploaded.

import { after, test } from 'node:test'
import { crc32 } from 'node:zlib'
import { and, eq } from 'drizzle-orm'
import { expect } from 'expect'

import { objects } from '#server/db/schema/blobs.js'
import { items } from '#server/db/schema/items.js'
import { eventually } from '#test/support/eventually.js'
import { clip, looksOf, photo } from '#test/support/pictures.js'
import { startTestServer } from '#test/support/server.js'
import { upload } from '#test/support/uploads.js'

const server = await startTestServer({ worker: true, env: { LOG_LEVEL: 'silent' } })
after(() => server.stop())

const GALLERY_DATE = '2020-06-01T12:00:00+04:00'

async function uploadAndLook (fields) {
  const owner = await server.signUp()
  const { id } = await upload(owner, fields)
  const thumbnail = await owner.get(`/files/${id}/thumbnail`)
  const { body: file } = await owner.get(`/files/${id}`)

  return { owner, file, thumbnail }
}

for (const format of ['png', 'webp', 'gif']) {
  test(`a ${format} gets a JPEG thumbnail`, async () => {
    const { thumbnail } = await uploadAndLook({ bytes: await photo({ format }) })

    expect(thumbnail.headers.get('Content-Type')).toBe('image/jpeg')
    expect(await looksOf(thumbnail.bytes)).toEqual({ width: 480, height: 320, upright: true })
  })
}

for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
  test(`a JPEG stored in orientation ${orientation} gets an upright thumbnail`, async () => {
    const { thumbnail } = await uploadAndLook({ bytes: await photo({ orientation }) })

    expect(await looksOf(thumbnail.bytes)).toEqual({ width: 480, height: 320, upright: true })
  })
}

test('a preview is upright and no larger than a screen', async () => {
  const bytes = await photo({ width: 2400, height: 600, orientation: 6 })
  const { owner, file } = await uploadAndLook({ bytes })

  const preview = await owner.get(`/files/${file.id}/preview`)

  expect(await looksOf(preview.bytes)).toEqual({ width: 1920, height: 480, upright: true })
})

test('a photo takes the local time from its own tags, with nobody asking for its picture', async () => {
  const owner = await server.signUp()
  const bytes = await photo({ takenAt: '2025-01-01T00:30:00+03:00' })

  const { id } = await upload(owner, { bytes, takenAt: GALLERY_DATE })

  await eventually(async () => {
    expect((await owner.get(`/files/${id}`)).body.takenAt).toBe('2025-01-01T00:30:00+03:00')
  })
})

test('a photo from a camera whose clock was never set keeps the gallery\'s date', async () => {
  const bytes = await photo({ takenAt: '1970-01-01T00:00:05' })

  const { file } = await uploadAndLook({ bytes, takenAt: GALLERY_DATE })

  expect(file.takenAt).toBe(GALLERY_DATE)
})

test('a second copy of a photo has its date from the start', async () => {
  const bytes = await photo({ takenAt: '2015-03-02T08:00:00' })
  const { owner } = await uploadAndLook({ bytes })

  const copy = await upload(owner, { bytes, keepBoth: true })

  expect(copy.takenAt).toBe('2015-03-02T08:00:00')
})

for (const container of ['mp4', 'mov']) {
  test(`a ${container} filmed upright gets an upright poster and its length`, async () => {
    const { file, thumbnail } = await uploadAndLook({ bytes: await clip({ container, onItsSide: true }) })

    expect(await looksOf(thumbnail.bytes)).toEqual({ width: 160, height: 120, upright: true })
    expect(file.durationSeconds).toBeCloseTo(2, 0)
  })
}

test('a clip shorter than a second gets a poster', async () => {
  const { thumbnail } = await uploadAndLook({ bytes: await clip({ seconds: 0.2 }) })

  expect(thumbnail.status).toBe(200)
})

test('a video that knows only UTC keeps the gallery\'s local time', async () => {
  const bytes = await clip({ metadata: { creation_time: '2020-06-01T08:00:00Z' } })

  const { file } = await uploadAndLook({ bytes, takenAt: GALLERY_DATE })

  expect(file.takenAt).toBe(GALLERY_DATE)
})

test('a video that comes with no date takes its own, even in UTC', async () => {
  const bytes = await clip({ metadata: { creation_time: '2020-06-01T08:00:00Z' } })

  const { file } = await uploadAndLook({ bytes })

  expect(file.takenAt).toBe('2020-06-01T08:00:00Z')
})

async function pngClaiming400Megapixels () {
  const png = await photo({ format: 'png' })
  png.writeUInt32BE(20000, 16)
  png.writeUInt32BE(20000, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)

  return png
}

for (const [what, make] of Object.entries({
  'a photo cut short': async () => (await photo()).subarray(0, 300),
  'a video cut short': async () => (await clip()).subarray(0, 3000),
  'a picture of 400 megapixels': pngClaiming400Megapixels,
  'an SVG named as a photo': () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')
})) {
  test(`${what} stays stored and has no thumbnail`, async () => {
    const bytes = await make()

    const { owner, file, thumbnail } = await uploadAndLook({ name: 'صورة.jpg', bytes })

    expect(thumbnail.code).toBe('no_thumbnail')
    expect((await owner.get(`/files/${file.id}/content`)).bytes.equals(bytes)).toBe(true)
  })
}

test('a thumbnail that the store has lost is made again', async () => {
  const { owner, file, thumbnail } = await uploadAndLook({ bytes: await photo() })
  const [lost] = await server.services.db.select({ name: objects.name }).from(objects)
    .innerJoin(items, eq(items.blobId, objects.blobId))
    .where(and(eq(items.id, file.id), eq(objects.kind, 'thumbnail')))

  await server.services.store.remove(lost.name)
  await owner.get(`/files/${file.id}/thumbnail`)

  expect((await owner.get(`/files/${file.id}/thumbnail`)).bytes.equals(thumbnail.bytes)).toBe(true)
})
