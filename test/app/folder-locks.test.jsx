// Setting, typing, changing and forgetting a folder's password.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { clientOf, leaveFor, makePrivateFolder } from '#test/support/locks.js'
import { PASSWORD } from '#test/support/sharing.js'

const server = serverForThisFile()

async function openFolderWith (app, password) {
  await app.press('خاص')
  await app.type('كلمة المرور', password)
  await app.press('فتح المجلد')
}

async function managePassword (action) {
  const app = await openApp({ server, prepare: makePrivateFolder })
  await app.press('الإعدادات')
  await app.press('المجلدات المحمية')
  await app.press('خيارات «خاص»')
  await app.press(action)

  return app
}

async function setPassword ({ password, repeated }) {
  const app = await openApp({ server, prepare: (phone) => makePrivateFolder(phone, { password: null }) })
  await app.longPress('خاص')
  await app.press('حماية بكلمة مرور')
  await app.type('كلمة المرور', password)
  await app.type('تأكيد كلمة المرور', repeated)
  await app.press('حماية المجلد')

  return app
}

describe('a folder password', () => {
  test('must be typed the same twice', async () => {
    const app = await setPassword({ password: '1234', repeated: '1243' })

    expect(await app.see('كلمتا المرور غير متطابقتين')).toBeVisible()
  })

  test('may be repeated in the other script of digits', async () => {
    const app = await setPassword({ password: '١٢٣٤', repeated: '1234' })

    expect(await app.see('تمت حماية المجلد')).toBeVisible()
  })

  test('of three characters is refused beside its field', async () => {
    const app = await setPassword({ password: '123', repeated: '123' })

    expect(await app.screen.findByRole('alert')).toHaveTextContent(/من 4 إلى 32/)
  })

  test('is asked for again after the app has been in the background', async () => {
    const app = await openApp({ server, prepare: makePrivateFolder })
    await openFolderWith(app, PASSWORD)
    await app.see('وصية.txt')

    leaveFor(app, 0)

    await app.see('أدخل كلمة المرور لفتح «خاص»')
    expect(app.texts()).not.toContain('وصية.txt')
  })

  test('is changed from Settings', async () => {
    const app = await managePassword('تغيير كلمة المرور')

    await app.type('كلمة المرور الحالية', PASSWORD)
    await app.type('كلمة المرور الجديدة', 'سر البيت')
    await app.type('تأكيد كلمة المرور', 'سر البيت')
    await app.press('تغيير كلمة المرور')
    await openFolderWith(app, 'سر البيت')

    expect(await app.see('وصية.txt')).toBeVisible()
  })

  test('is not removed with a wrong one', async () => {
    const app = await managePassword('إزالة كلمة المرور')

    await app.type('كلمة المرور الحالية', '0000')
    await app.press('إزالة كلمة المرور')

    expect(await app.see('كلمة المرور غير صحيحة. بقيت 4 محاولات.')).toBeVisible()
  })

  test('is removed with the right one', async () => {
    const app = await managePassword('إزالة كلمة المرور')

    await app.type('كلمة المرور الحالية', PASSWORD)
    await app.press('إزالة كلمة المرور')

    expect(await app.see('لا توجد مجلدات محمية')).toBeVisible()
  })

  test('that was forgotten lets the owner delete the folder with a mailed code', async () => {
    const app = await managePassword('نسيت كلمة المرور')

    await app.press('إرسال رمز التأكيد')
    await app.see(/أرسلنا رمزًا/)
    await app.type('رمز التأكيد', await server.codeFor(app.email))
    await app.press('حذف المجلد')

    await app.see('لا توجد مجلدات محمية')
    expect(await clientOf(app).list()).toEqual([])
  })
})

describe('a locked folder', () => {
  async function typePassword () {
    const app = await openApp({ server, prepare: makePrivateFolder })
    await app.press('خاص')
    await app.type('كلمة المرور', PASSWORD)

    return app
  }

  test('keeps the password being typed while its listing is fetched again', async () => {
    const app = await typePassword()

    await app.account().queryClient.invalidateQueries()

    await app.control('فتح المجلد')
    expect(app.screen.getByLabelText('كلمة المرور')).toHaveDisplayValue(PASSWORD)
  })

  test('keeps its deletion open while the person fetches the code from their mail', async () => {
    const app = await openApp({ server, prepare: makePrivateFolder })
    await app.press('خاص')
    await app.press('نسيت كلمة المرور')
    await app.press('إرسال رمز التأكيد')
    await app.see(/أرسلنا رمزًا/)

    leaveFor(app, 0)
    await app.account().queryClient.refetchQueries()

    expect(await app.control('حذف المجلد')).toBeVisible()
  })

  test('stops naming a file in an open menu when it locks again', async () => {
    const app = await typePassword()
    await app.press('فتح المجلد')
    await app.longPress('وصية.txt')

    app.controls.appState.set('background')
    app.controls.appState.set('active')

    await app.control('فتح المجلد')
    expect(app.screen.queryByText(/وصية/, { includeHiddenElements: true })).toBeNull()
  })
})
