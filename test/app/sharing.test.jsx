import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/phone.js'
import { addFile, listed, rightsOver, share } from '#test/support/sharing.js'

const server = serverForThisFile()

async function sharedFolder (perms) {
  const owner = await server.signUp({ displayName: 'سلمى' })
  const recipient = await server.signUp({ displayName: 'عمر' })
  const folder = await owner.createFolder('عمل')
  await addFile(owner, folder, { name: 'عقد.txt' })
  await share(owner, folder, recipient, perms)

  return { owner, recipient, folder }
}

async function openShareSheet ({ email }, name = 'عمل') {
  const app = await openApp({ server, email })
  await app.longPress(name)
  await app.press('مشاركة')

  return app
}

describe('the Share sheet', () => {
  test('finds a person by an ID typed in lower case with spaces', async () => {
    const { owner } = await sharedFolder()
    const { user } = await server.signUp({ displayName: 'ليلى' })
    const app = await openShareSheet(owner)

    await app.type('معرّف المستلم', [...user.publicId.toLowerCase()].join(' '))

    expect(await app.see('ليلى')).toBeOnTheScreen()
  })

  test('finds a person by the QR code of their ID', async () => {
    const { owner } = await sharedFolder()
    const { user } = await server.signUp({ displayName: 'ليلى' })
    const app = await openShareSheet(owner)

    await app.press('مسح رمز المعرّف')
    await eventually(() => expect(app.controls.scannerIsOn()).toBe(true))
    app.controls.scan(user.publicId)

    expect(await app.see('ليلى')).toBeOnTheScreen()
  })

  test('says when nobody has the ID', async () => {
    const app = await openShareSheet((await sharedFolder()).owner)

    await app.type('معرّف المستلم', '2222222')

    expect(await app.see('لا يوجد مستخدم بهذا المعرّف')).toBeOnTheScreen()
  })

  test('refuses your own ID', async () => {
    const { owner } = await sharedFolder()
    const app = await openShareSheet(owner)

    await app.type('معرّف المستلم', owner.user.publicId)

    expect(await app.see('لا يمكنك المشاركة مع نفسك')).toBeOnTheScreen()
  })

  test('disables Upload on a single file', async () => {
    const owner = await server.signUp()
    await addFile(owner, null, { name: 'عقد.txt' })

    const app = await openShareSheet(owner, 'عقد.txt')

    expect(await app.control('رفع الملفات')).toBeDisabled()
  })

  test('tells the owner who added a participant', async () => {
    const { owner, recipient, folder } = await sharedFolder({ reshare: true })
    await share(recipient, folder, await server.signUp())

    const app = await openShareSheet(owner)

    expect(await app.see('عرض فقط · بدعوة من عمر')).toBeOnTheScreen()
  })

  test('edits what a participant may do', async () => {
    const { owner, recipient, folder } = await sharedFolder()
    const app = await openShareSheet(owner)

    await app.press('تعديل صلاحيات عمر')
    await app.control('حفظ')
    await app.press('رفع الملفات')
    await app.press('حفظ')

    await app.see('حُفظت الصلاحيات')
    expect(await rightsOver(recipient, folder)).toMatchObject({ upload: true })
  })
})

describe('a recipient', () => {
  test('can leave a share and block its sender', async () => {
    const { recipient } = await sharedFolder()
    const app = await openApp({ server, email: recipient.email })

    await app.press('المشاركات')
    await app.longPress('عمل')
    await app.press('المغادرة وحظر سلمى')
    await app.press('حظر')

    await app.see('لم يشارك أحد معك شيئًا بعد')
    expect(await listed(recipient, '/blocks')).toMatchObject([{ displayName: 'سلمى' }])
  })

  test('sees an unread share on the bell until it is opened', async () => {
    const { recipient } = await sharedFolder()
    const app = await openApp({ server, email: recipient.email })

    await app.press('الإشعارات: إشعار واحد جديد')
    await app.press('المجلد «عمل»')

    await app.see('عقد.txt')
    expect(await app.control('الإشعارات')).toBeOnTheScreen()
  })

  test('reaches the item from a notification when the app was closed', async () => {
    const { recipient } = await sharedFolder()
    const app = await openApp({ server, email: recipient.email })
    const { notifications } = app.controls
    await eventually(() => expect(notifications.shown).toHaveLength(1))

    await app.restart({ pressed: notifications.shown[0].id })

    expect(await app.see('عقد.txt')).toBeOnTheScreen()
  })
})
