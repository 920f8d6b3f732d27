// The main job from end to end in Chromium, through the preview and its panel.

import { after, before, test } from 'node:test'

import { expect } from 'expect'

import { photo } from '#test/support/pictures.js'
import { handsOn, startBrowserPreview } from '#test/support/preview.js'
import { hashOf } from '#test/support/uploads.js'

const EMAIL = 'layla@example.com'

let preview

before(async () => { preview = await startBrowserPreview() })
after(() => preview?.stop())

async function signInOnNewPhone () {
  const page = await preview.browser.newPage({ viewport: { width: 1000, height: 900 } })
  await page.goto(preview.url)
  const frame = page.frame({ url: /phone\.html/ })
  const phone = { page, frame, ...handsOn(frame) }

  await phone.type('البريد الإلكتروني', EMAIL)
  await phone.press('تسجيل الدخول')
  await phone.see('أرسلنا رمزًا')

  const code = await preview.server.codeFor(EMAIL)
  await page.getByText(code).waitFor()
  await phone.type('رمز الدخول', code)

  return phone
}

async function backUp (phone, photos) {
  await phone.page.getByLabel('Add to the gallery').setInputFiles(photos)
  await phone.page.getByText(`In the gallery: ${photos.length}`).waitFor()

  await phone.press('الإعدادات')
  await phone.press('نسخ المعرض احتياطيًا')
  await phone.press('النسخ الاحتياطي التلقائي')
  await phone.see('اكتمل النسخ الاحتياطي')
}

async function download (phone, name) {
  await phone.press(name)
  await phone.press('تنزيل أو إرسال')
  await phone.press('الحفظ في ملفات الهاتف')
  await phone.press('رجوع')

  return Buffer.from(await phone.frame.evaluate(() => window.phone.controls.picker.saved.pop().bytes))
}

test('photos backed up from one phone download on another with equal hashes', async () => {
  const photos = await Promise.all([1, 2, 3].map(async (seed) => {
    return { name: `IMG_${seed}.jpg`, mimeType: 'image/jpeg', buffer: await photo({ seed }) }
  }))
  await backUp(await signInOnNewPhone(), photos)

  const secondPhone = await signInOnNewPhone()
  await secondPhone.press('المعرض')

  for (const { name, buffer } of photos) {
    expect(hashOf(await download(secondPhone, name))).toBe(hashOf(buffer))
  }
})
