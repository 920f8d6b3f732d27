// Signing in, and being signed out.

import { randomUUID } from 'node:crypto'

import { AccessibilityInfo } from 'react-native'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { clientOf } from '#test/support/locks.js'
import { eventually } from '#test/support/eventually.js'

const server = serverForThisFile()

const inArabicDigits = (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])

async function askForCode (email = `${randomUUID()}@example.com`) {
  const app = await openApp({ server, signedIn: false })
  await app.type('البريد الإلكتروني', email)
  await app.press('تسجيل الدخول')
  await app.see(/أرسلنا رمزًا/)

  return { app, email }
}

test('a code typed in Arabic digits signs in', async () => {
  const { app, email } = await askForCode()

  await app.type('رمز الدخول', inArabicDigits(await server.codeFor(email)))

  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
})

test('a code pasted with the words around it signs in', async () => {
  const { app, email } = await askForCode()

  await app.type('رمز الدخول', `في تطبيق خِزانة:\n\u200F${await server.codeFor(email)}\n`)

  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
})

test('a code being typed shows as one run of Western digits', async () => {
  const { app } = await askForCode()

  await app.type('رمز الدخول', '١٢٣٤ ۵۶')

  expect(app.screen.getByLabelText('رمز الدخول')).toHaveDisplayValue('123456')
})

test('a code that could not be sent is sent again by the button', async () => {
  const { app, email } = await askForCode()
  app.controls.network.set('offline')
  await app.type('رمز الدخول', await server.codeFor(email))
  await app.see(/تعذّر الوصول إلى الخادم/)
  app.controls.network.set('wifi')

  await app.press('تسجيل الدخول')

  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
})

test('half an address is refused before anything is sent', async () => {
  const app = await openApp({ server, signedIn: false })

  await app.type('البريد الإلكتروني', 'layla@')
  await app.press('تسجيل الدخول')

  await app.see(/أدخل بريدًا إلكترونيًا كاملًا/)
  expect(app.controls.network.requests).toEqual([])
})

test('a wrong code is named, and stays in its field to be mended', async () => {
  const { app } = await askForCode()

  await app.type('رمز الدخول', '00000000')

  await app.see('الرمز غير صحيح أو انتهت صلاحيته')
  expect(app.screen.getByLabelText('رمز الدخول')).toHaveDisplayValue('00000000')
})

test("a screen reader is told a field's error", async () => {
  const app = await openApp({ server, signedIn: false })
  const announce = AccessibilityInfo.announceForAccessibility.mockClear()

  await app.press('تسجيل الدخول')

  await eventually(() => expect(announce).toHaveBeenCalledWith(expect.stringMatching(/أدخل بريدًا/)))
})

test('a code that was sent again signs in', async () => {
  const { app, email } = await askForCode()
  await app.press('إرسال رمز جديد')
  await app.see(/أرسلنا رمزًا جديدًا/)

  await app.type('رمز الدخول', await server.codeFor(email))

  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
})

test('going back from the code keeps the address', async () => {
  const { app, email } = await askForCode()

  await app.pressSystemBack()

  expect(app.screen.getByLabelText('البريد الإلكتروني')).toHaveDisplayValue(email)
})

test('with no network it says that the server cannot be reached', async () => {
  const app = await openApp({ server, signedIn: false })
  app.controls.network.set('offline')

  await app.type('البريد الإلكتروني', 'layla@example.com')
  await app.press('تسجيل الدخول')

  expect(await app.see('تعذّر الوصول إلى الخادم. تحقّق من اتصالك.')).toBeVisible()
})

test('a phone whose session the server ended is told so', async () => {
  const app = await openApp({ server })

  await clientOf(app).post('/auth/signout')

  expect(await app.see(/سُجّل خروج هذا الهاتف/)).toBeVisible()
})
