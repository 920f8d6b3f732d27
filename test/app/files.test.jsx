// Browsing Files.

import { serverForThisFile } from '#test/support/app.jsx'
import { openFiles } from '#test/support/files-app.jsx'

const SERVER_FAILURE = { status: 500, headers: { 'Error-Code': 'internal_error' } }

const server = serverForThisFile()

test('the breadcrumb leads back up from a deep folder', async () => {
  const { app } = await openFiles(server, {
    folders: ['العائلة', 'عمل'],
    arrange: ({ owner, made }) => owner.createFolder('رحلات', made['العائلة'])
  })
  await app.press('العائلة')
  await app.press('رحلات')

  await app.press('مسار المجلد')
  await app.press('ملفاتي')

  expect(await app.see('عمل')).toBeVisible()
})

test('a folder that could not be loaded still has its breadcrumb', async () => {
  const { app } = await openFiles(server, { folders: ['عمل'] })
  await app.control('عمل')
  app.controls.network.intercept(() => new Response('{}', SERVER_FAILURE))

  await app.press('عمل')

  await app.see('تعذّر التحميل')
  expect(app.hasControl('ملفاتي')).toBe(true)
})

test('the chosen sort orders the list, after a restart too', async () => {
  const { app } = await openFiles(server, { files: ['أ.txt', 'ب.txt'] })
  await app.press('الترتيب')
  await app.press('الاسم: من الياء إلى الألف')
  await app.see('ب.txt')

  await app.restart()

  await app.see('ب.txt')
  expect(app.texts().filter((text) => text.endsWith('.txt'))).toEqual(['ب.txt', 'أ.txt'])
})

test('a folder opens from the grid', async () => {
  const { app } = await openFiles(server, { folders: ['عمل'] })

  await app.press('عرض شبكي')
  await app.press('عمل')

  await app.see('لا توجد ملفات بعد')
  expect(app.hasControl('عرض في قائمة')).toBe(true)
})

test('Retry brings a folder that failed to load, with what may be done in it', async () => {
  const { app } = await openFiles(server, { folders: ['عمل'] })
  await app.control('عمل')
  const mendServer = app.controls.network.intercept(() => new Response('{}', SERVER_FAILURE))
  await app.press('عمل')
  await app.see('تعذّر التحميل')
  mendServer()

  await app.press('إعادة المحاولة')

  expect(await app.control('رفع ملفات')).toBeVisible()
})

test('a picked document is listed and counted in the storage bar', async () => {
  const { app } = await openFiles(server)
  app.controls.picker.willPick([{ name: 'عقد.txt', content: new Uint8Array(2048) }])

  await app.press('رفع ملفات')
  await app.press('ملفات من الهاتف')

  await app.control('عقد.txt')
  expect(await app.see('2 KB / 50 GB')).toBeVisible()
})
