// Making a public link from Files, and managing it from the list of links.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'
import { publish } from '#test/support/links.js'
import { photo } from '#test/support/pictures.js'
import { upload } from '#test/support/uploads.js'

const server = serverForThisFile({ worker: true })

async function ownerOfPhoto (bytes) {
  const owner = await server.signUp()

  return { owner, file: await upload(owner, { name: 'بحر.jpg', bytes: bytes ?? await photo() }) }
}

async function openLinkSheet () {
  const { owner } = await ownerOfPhoto()
  const app = await openApp({ server, email: owner.email })
  await app.press('خيارات «بحر.jpg»')
  await app.press('إنشاء رابط عام')
  await app.see('إنشاء الرابط')

  return { app, linksOnServer: async () => (await owner.get('/links')).body.items }
}

async function openLinkFromList (bytes) {
  const { owner, file } = await ownerOfPhoto(bytes)
  const link = await publish(owner, file)
  await owner.get(link.path)

  const app = await openApp({ server, email: owner.email })
  await app.press('المشاركات')
  await app.press(/العامة/)
  await app.press('خيارات رابط «بحر.jpg»')

  return { app, owner, link }
}

test('a link is made only by the sheet\'s button, and can then be copied', async () => {
  const { app, linksOnServer } = await openLinkSheet()
  expect(await linksOnServer()).toEqual([])

  await app.press('إنشاء الرابط')
  await app.press('نسخ الرابط')

  expect(await linksOnServer()).toMatchObject([{ url: app.controls.clipboard.text(), expiresAt: null }])
})

test('a link can be made to last one day', async () => {
  const { app } = await openLinkSheet()

  await app.press('مدة الرابط')
  await app.press('يوم واحد')
  await app.press('إنشاء الرابط')

  await app.see('لا مشاهدات')
  await app.see(/^ينتهي/)
})

test('a listed link shows its views and can be sent to another app', async () => {
  const { app, link } = await openLinkFromList()

  await app.see('مشاهدة واحدة')
  await app.press('الإرسال إلى تطبيق آخر')

  await eventually(() => expect(app.controls.shareSheet.shared).toEqual([{ text: link.url }]))
})

test('disabling asks first, then ends the link and takes it off the list', async () => {
  const { app, owner, link } = await openLinkFromList()

  await app.press('تعطيل الرابط')
  await app.press('تعطيل')

  await app.see('لا توجد روابط عامة')
  expect((await owner.get(link.path)).status).toBe(404)
})

test('the owner is told of a link that could not be prepared', async () => {
  const { app } = await openLinkFromList((await photo()).subarray(0, 300))

  await app.see(/تعذّر تجهيز نسخة عامة/)

  expect(app.hasControl('إعادة المحاولة')).toBe(true)
})
