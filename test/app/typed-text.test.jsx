// Typed text is not thrown away without a question.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { makePrivateFolder } from '#test/support/locks.js'

const server = serverForThisFile()

const QUESTION = 'تجاهل ما كتبته؟'
const FIELD = 'الرابط الطويل'
const ADDRESS = 'https://example.com/offers'

async function typeOnPage () {
  const app = await openApp({ server })
  await app.press('الأدوات')
  await app.press('اختصار رابط')
  await app.type(FIELD, ADDRESS)

  return app
}

test("the system's back button asks before it leaves a page with typed text", async () => {
  const app = await typeOnPage()

  await app.pressSystemBack()

  expect(await app.see(QUESTION)).toBeVisible()
})

test('choosing to go on typing keeps the text', async () => {
  const app = await typeOnPage()
  await app.press('رجوع')

  await app.press('متابعة الكتابة')

  expect(await app.screen.findByLabelText(FIELD)).toHaveDisplayValue(ADDRESS)
})

test('choosing to discard leaves the page', async () => {
  const app = await typeOnPage()
  await app.press('رجوع')

  await app.press('تجاهل')

  expect(await app.control('الأدوات')).toBeSelected()
})

test('a sheet asks when only its first field has been typed in', async () => {
  const app = await openApp({ server, prepare: makePrivateFolder })
  await app.press('الإعدادات')
  await app.press('المجلدات المحمية')
  await app.press('خيارات «خاص»')
  await app.press('تغيير كلمة المرور')
  await app.type('كلمة المرور الحالية', '1234')

  await app.press('إغلاق')

  expect(await app.see(QUESTION)).toBeVisible()
})
