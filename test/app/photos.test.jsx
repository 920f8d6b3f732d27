// The Photos tab, with a few real photos and with a hundred thousand made-up ones.

import { fireEvent, waitFor } from '@testing-library/react-native'

import { forever } from '#dev/stand-ins/app-run.js'
import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { photo } from '#test/support/pictures.js'
import '#test/support/still-gallery.jsx'
import { upload } from '#test/support/uploads.js'

const server = serverForThisFile({ worker: true })

const addPhoto = async (owner, fields) => upload(owner, { ...fields, keepBoth: true, bytes: await photo({}) })
const tiles = (app) => app.screen.queryAllByLabelText(/\.jpg$/)

async function openPhotos (options) {
  const app = await openApp({ server, ...options })
  await app.press('الصور')

  return app
}

/** Answers the timeline's calls in the server's place, for more photos than a test can upload. */
async function openMadeUpPhotos (months) {
  const monthsFetched = new Set()

  function pageOf (query) {
    const { month, count } = months.find((counted) => counted.month === query.get('month'))
    const start = Number(query.get('cursor'))
    const end = Math.min(count, start + Number(query.get('limit')))
    const items = Array.from({ length: end - start }, (_, place) => `${month}-${start + place}`)
      .map((id) => ({ id, type: 'file', name: `${id}.jpg`, mime: 'image/jpeg', can: { own: true } }))
    monthsFetched.add(month)

    return { items, nextCursor: end < count ? String(end) : null }
  }

  function answer ({ url }, send) {
    const { pathname, searchParams } = new URL(url)
    if (pathname === '/photos/months') return Response.json({ items: months })
    if (pathname === '/photos') return Response.json(pageOf(searchParams))

    return pathname.endsWith('/thumbnail') ? new Response('picture') : send()
  }

  const app = await openPhotos({ prepare: ({ controls }) => controls.network.intercept(answer) })
  return { app, monthsFetched }
}

const HUNDRED_MONTHS_OF_A_THOUSAND = Array.from({ length: 100 }, (_, monthsAgo) => {
  return { month: new Date(Date.UTC(2026, 11 - monthsAgo)).toISOString().slice(0, 7), count: 1000 }
})

test('photos stand under the month they were taken, and one from another device joins them', async () => {
  const owner = await server.signUp()
  await addPhoto(owner, { name: 'قديمة.jpg', takenAt: '2019-03-21T11:04:22' })
  const app = await openPhotos({ email: owner.email })
  await app.see('مارس 2019')

  await addPhoto(owner, { name: 'جديدة.jpg', takenAt: '2024-12-31T23:30:00-08:00' })

  await app.see('ديسمبر 2024')
  await app.control('جديدة.jpg')
})

test('a month that failed to load is fetched again from its empty tile', async () => {
  const owner = await server.signUp()
  await addPhoto(owner, { name: 'عيد.jpg' })
  const app = await openApp({ server, email: owner.email })
  const failure = () => new Response('{}', { status: 500, headers: { 'Error-Code': 'internal_error' } })
  const mend = app.controls.network.intercept(({ path }, send) => path === '/photos' ? failure() : send())
  await app.press('الصور')
  const tile = await app.control('إعادة محاولة تحميل الصور')

  mend()
  fireEvent.press(tile)

  expect(await app.control('عيد.jpg')).toBeVisible()
})

test('of 100,000 photos, only those on screen are mounted or fetched', async () => {
  const { app, monthsFetched } = await openMadeUpPhotos(HUNDRED_MONTHS_OF_A_THOUSAND)

  await app.control('2026-12-0.jpg')

  expect(tiles(app).length).toBeLessThan(200)
  expect([...monthsFetched]).toEqual(['2026-12'])
})

test('jumping seven years back loads that month and nothing of the years between', async () => {
  const { app, monthsFetched } = await openMadeUpPhotos(HUNDRED_MONTHS_OF_A_THOUSAND)

  await app.press('الانتقال إلى شهر')
  await app.press('2019')
  await app.press('مارس 2019')

  await app.control('2019-03-0.jpg')
  expect([...monthsFetched].filter((month) => month > '2020' && month < '2026')).toEqual([])
})

test('scrolling deep into a month loads its later pages', async () => {
  const { app } = await openMadeUpPhotos([{ month: '2026-12', count: 100000 }])
  const first = await app.control('2026-12-0.jpg')

  // Under Jest a row is 64 high and holds six photos.
  fireEvent.scroll(first, { nativeEvent: { contentOffset: { x: 0, y: 64 * 300 } } })

  await app.control('2026-12-1810.jpg')
})

test('the Viewer goes on from one month into the next', async () => {
  const { app } = await openMadeUpPhotos([{ month: '2026-12', count: 1 }, { month: '2026-11', count: 200 }])
  await app.press('2026-12-0.jpg')

  await app.press('التالي')

  await app.see('2026-11-0.jpg')
})

test('with no connection, the Viewer goes on into a month that the timeline has loaded', async () => {
  const { app } = await openMadeUpPhotos([{ month: '2026-12', count: 1 }, { month: '2026-11', count: 1 }])
  await app.control('2026-11-0.jpg')
  app.controls.network.set('offline')
  await app.press('2026-12-0.jpg')

  await app.press('التالي')

  expect(await app.see('2026-11-0.jpg')).toBeVisible()
})

test('the Viewer reaches a month that it could not list, once the connection returns', async () => {
  const owner = await server.signUp()
  await addPhoto(owner, { name: 'جديدة.jpg', takenAt: '2024-12-10T11:00:00' })
  await addPhoto(owner, { name: 'قديمة.jpg', takenAt: '2019-03-21T11:00:00' })
  const app = await openApp({ server, email: owner.email })
  const mend = app.controls.network.intercept(({ url }, send) => url.includes('2019-03') ? forever() : send())
  await app.press('الصور')
  await app.control('جديدة.jpg')
  app.controls.network.set('offline')
  await app.press('جديدة.jpg')
  await app.see(/يعود الاتصال/)

  mend()
  app.controls.network.set('wifi')
  await app.press('التالي')

  expect(await app.see('قديمة.jpg')).toBeVisible()
})

test('a whole month is selected at once, beyond the photos that were loaded', async () => {
  const { app } = await openMadeUpPhotos([{ month: '2026-12', count: 1 }, { month: '2026-11', count: 1500 }])
  await app.longPress('2026-12-0.jpg')
  await app.press('تحديد')

  await app.press('تحديد كل صور نوفمبر 2026')

  expect(await app.see('1,501 عنصر محدَّد')).toBeVisible()
})

function startEndlessUpload (app) {
  return new Promise((resolve) => {
    app.controls.network.intercept((request, send) => {
      if (!request.path.startsWith('/uploads/')) return send()

      resolve(request)
      return forever()
    })
    app.controls.gallery.add({ content: 'x'.repeat(1000) })
    app.account().backup.turnOn()
  })
}

test('a photo that waits for Wi-Fi already shows', async () => {
  const app = await openPhotos()
  app.controls.network.set('mobile')
  app.controls.gallery.add({ content: 'x' })

  app.account().backup.turnOn()

  expect(await app.control('لم تُنسخ بعد')).toBeVisible()
})

test("an upload's progress draws no photo again", async () => {
  const { app } = await openMadeUpPhotos([{ month: '2026-12', count: 6 }, { month: '2026-11', count: 100000 }])
  const request = await startEndlessUpload(app)
  const drawnBefore = (await app.control('2026-12-0.jpg')).props

  await waitFor(() => {
    request.onProgress(500)
    expect(app.state().backup.current.sentBytes).toBe(500)
  })

  expect((await app.control('2026-12-0.jpg')).props === drawnBefore).toBe(true)
})
