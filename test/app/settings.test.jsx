// The rows of Settings itself.

import { openApp, serverForThisFile } from '#test/support/app.jsx'

const server = serverForThisFile()

async function openSettings (options) {
  const app = await openApp({ server, ...options })
  await app.press('الإعدادات')

  return app
}

test('a new display name is saved and shown', async () => {
  const owner = await server.signUp()
  const app = await openSettings({ email: owner.email })

  await app.press('تعديل الاسم')
  await app.type('الاسم الذي يراه من تشارك معهم', ' ليلى ')
  await app.press('حفظ')

  await app.see('ليلى')
  expect((await owner.get('/me')).body.displayName).toBe('ليلى')
})

test('the ID is copied bare, with no direction marks around it', async () => {
  const app = await openSettings()

  await app.press('نسخ المعرّف')

  expect(app.controls.clipboard.text()).toBe(app.user.publicId)
})

test('signing out returns to Sign-in', async () => {
  const app = await openSettings()

  await app.press('تسجيل الخروج')
  await app.control('إلغاء')
  await app.press('تسجيل الخروج')

  expect(await app.control('تسجيل الدخول')).toBeVisible()
})

test('the free plan is named', async () => {
  const app = await openSettings()

  expect(await app.see('المجانية · 50 GB')).toBeVisible()
})
