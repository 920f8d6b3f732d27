// The screens of the app lock and of folder passwords.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { answerPrompt, clientOf, leaveFor, makePrivateFolder, turnLockOn } from '#test/support/locks.js'
import { eventually } from '#test/support/phone.js'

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

describe('the app lock', () => {
  test('its switch is disabled, with a hint, on a phone with no biometrics', async () => {
    const app = await openApp({ server })
    app.controls.biometrics.setEnrolled(false)
    leaveFor(app, 0)

    await app.press('الإعدادات')

    await app.see(/سجّل بصمة الوجه أو الإصبع/)
    expect(await app.control('قفل التطبيق')).toBeDisabled()
  })

  test('a failed prompt offers to sign out', async () => {
    const app = await openApp({ server, prepare: turnLockOn })
    await app.restart()
    await answerPrompt(app, 'cancel')

    await app.press('تسجيل الخروج')
    await app.see('تسجيل الخروج من هذا الهاتف؟')
    await app.press('تسجيل الخروج')

    expect(await app.control('تسجيل الدخول')).toBeVisible()
  })

  test('a link that launched the app opens after the unlock', async () => {
    const app = await openApp({ server, prepare: turnLockOn })
    const folder = await makePrivateFolder(app, { password: null })

    await app.restart({ url: `khizana://folders/${folder.id}` })
    await app.see('خِزانة مقفلة')
    await answerPrompt(app, 'face')

    expect(await app.see('وصية.txt')).toBeVisible()
  })

  test('a notification tapped while the app is locked opens after the unlock', async () => {
    const app = await openApp({ server, prepare: turnLockOn })
    const sender = await server.signUp()
    const folder = await sender.createFolder('رحلة')
    await sender.createFolder('اليوم الأول', folder)
    await app.device.notifications.requestPermission()
    await sender.post('/shares', { itemType: 'folder', itemId: folder.id, publicId: app.user.publicId, perms: {} })
    await eventually(() => expect(app.controls.notifications.shown).toHaveLength(1))
    await app.restart()
    await app.see('خِزانة مقفلة')

    app.controls.notifications.press(app.controls.notifications.shown[0].id)
    await answerPrompt(app, 'face')

    expect(await app.see('اليوم الأول')).toBeVisible()
  })
})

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
    await openFolderWith(app, '1234')
    await app.see('وصية.txt')

    leaveFor(app, 0)

    await app.see('أدخل كلمة المرور لفتح «خاص»')
    expect(app.texts()).not.toContain('وصية.txt')
  })

  test('prompt keeps what was begun in it while the person fetches a code from their mail', async () => {
    const app = await openApp({ server, prepare: makePrivateFolder })
    await app.press('خاص')
    await app.press('نسيت كلمة المرور')
    await app.press('إرسال رمز التأكيد')
    await app.see(/أرسلنا رمزًا/)

    leaveFor(app, 0)
    await app.account().queryClient.refetchQueries()

    expect(await app.control('حذف المجلد')).toBeVisible()
  })

  test('is changed from Settings', async () => {
    const app = await managePassword('تغيير كلمة المرور')

    await app.type('كلمة المرور الحالية', '1234')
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

    await app.type('كلمة المرور الحالية', '1234')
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
