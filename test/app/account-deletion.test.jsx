// Deleting an account, and coming back to it.

import { MINUTE_MS } from '@khizana/common/time.js'

import { createMovableClock } from '#dev/stand-ins/clock.js'
import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { deleteAccount } from '#test/support/http-client.js'
import { answerPrompt, clientOf, leaveFor, makePrivateFolder, turnLockOn } from '#test/support/locks.js'

const server = serverForThisFile()

async function askToDelete (options) {
  const app = await openApp({ server, ...options })
  await app.press('الإعدادات')
  await app.press('حذف الحساب')
  await app.press('إرسال رمز التأكيد')
  await app.see(/أرسلنا رمزًا/)

  return app
}

async function confirmDeletion (app, code) {
  await app.type('رمز التأكيد', code)
  await app.press('حذف حسابي')
}

async function openDeletedAccount () {
  const person = await server.signUp()
  await person.createFolder('ذكريات')
  await deleteAccount(server, person)

  return openApp({ server, email: person.email })
}

test('a wrong code deletes nothing', async () => {
  const app = await askToDelete()

  await confirmDeletion(app, '00000000')

  await app.see('الرمز غير صحيح أو انتهت صلاحيته')
  expect((await clientOf(app).get('/me')).status).toBe(200)
})

test('the mailed code deletes the account and signs its phones out', async () => {
  const otherPhone = await server.signUp()
  const app = await askToDelete({ email: otherPhone.email })

  await confirmDeletion(app, await server.codeFor(app.email))

  await app.control('تسجيل الدخول')
  expect((await otherPhone.get('/me')).code).toBe('signed_out')
})

test('Sign-in says that the account was deleted', async () => {
  const app = await askToDelete()

  await confirmDeletion(app, await server.codeFor(app.email))

  expect(await app.see(/حُذف حسابك/)).toBeVisible()
})

test('a whole code deletes nothing until the button is pressed', async () => {
  const app = await askToDelete()

  await app.type('رمز التأكيد', await server.codeFor(app.email))
  await app.press('رجوع')

  expect(app.controls.network.requests.map(({ method }) => method)).not.toContain('DELETE')
})

test('the code still works when the app locked while it was being fetched', async () => {
  const app = await askToDelete({ prepare: turnLockOn })
  leaveFor(app, 2 * MINUTE_MS)
  await app.see('خِزانة مقفلة')
  await answerPrompt(app, 'face')

  await confirmDeletion(app, await server.codeFor(app.email))

  expect(await app.control('تسجيل الدخول')).toBeVisible()
})

test('signing in to a deleted account offers its files back', async () => {
  const app = await openDeletedAccount()

  await app.press('استعادة ملفاتي')

  expect(await app.see('ذكريات')).toBeVisible()
})

test('starting over opens a new, empty account', async () => {
  const app = await openDeletedAccount()

  await app.press('البدء بحساب فارغ')
  await app.press('حذف الملفات والبدء من جديد')

  await app.see('لا توجد ملفات بعد')
  expect(app.account().uid).not.toBe(app.user.uid)
})

test('starting over opens the new account even when its answer is lost', async () => {
  const app = await openDeletedAccount()
  await app.press('البدء بحساب فارغ')
  app.controls.network.intercept(async (request, send) => {
    const response = await send()
    if (request.path === '/me/start-over') throw new Error('The connection was cut')

    return response
  })

  await app.press('حذف الملفات والبدء من جديد')

  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
})

test('a code that was asked for to delete a folder is not offered for the account', async () => {
  const app = await openApp({ server, prepare: makePrivateFolder })
  await app.press('خاص')
  await app.press('نسيت كلمة المرور')
  await app.press('إرسال رمز التأكيد')
  await app.see(/أرسلنا رمزًا/)
  await app.press('إغلاق')

  await app.press('الإعدادات')
  await app.press('حذف الحساب')

  expect(await app.control('إرسال رمز التأكيد')).toBeVisible()
})

test('a failure to mail the code is no longer shown once a retry has mailed it', async () => {
  const app = await openApp({ server, clock: createMovableClock({ frozen: true }) })
  await app.press('الإعدادات')
  await app.press('حذف الحساب')
  app.controls.network.set('offline')
  await app.press('إرسال رمز التأكيد')
  await app.see(/تعذّر الوصول إلى الخادم/)
  app.controls.network.set('wifi')

  await app.press('إرسال رمز التأكيد')

  await app.see(/أرسلنا رمزًا/)
  expect(app.texts()).not.toContain('تعذّر الوصول إلى الخادم. تحقّق من اتصالك.')
})
