// A new account's first steps in Files.

import { openApp, serverForThisFile } from '#test/support/app.jsx'

const server = serverForThisFile()

test('check 1: a new account signs in to an empty Files that shows its quota', async () => {
  const app = await openApp({ server, signedIn: false })

  await app.type('البريد الإلكتروني', 'layla@example.com')
  await app.press('تسجيل الدخول')
  await app.see(/أرسلنا رمزًا/)
  await app.type('رمز الدخول', await server.codeFor('layla@example.com'))

  expect(await app.see('0 B / 50 GB')).toBeVisible()
  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
  expect(await app.see('ارفع ملفًا أو أنشئ مجلدًا')).toBeVisible()
})

test('check 2: a folder that is created and renamed is listed under its new name only', async () => {
  const app = await openApp({ server })
  await app.press('مجلد جديد')
  await app.type('اسم المجلد', 'عمل')
  await app.press('إنشاء')

  await app.longPress('عمل')
  await app.press('إعادة التسمية')
  await app.type('اسم المجلد', 'مستندات')
  await app.press('حفظ')

  await app.see('مستندات')
  expect(app.texts()).not.toContain('عمل')
  expect(app.screen.getAllByRole('button', { name: /^خيارات/ })).toHaveLength(1)
})
