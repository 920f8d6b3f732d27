// Settings, and the Trash that it leads to.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { addFile, listed, sharedFolder } from '#test/support/sharing.js'

const server = serverForThisFile()

async function openSettings (options) {
  const app = await openApp({ server, ...options })
  await app.press('الإعدادات')

  return app
}

async function openTrashOf (owner) {
  const app = await openSettings({ email: owner.email })
  await app.press('سلة المحذوفات')

  return app
}

async function trashWithOneFile () {
  const owner = await server.signUp()
  const file = await addFile(owner)
  await owner.delete(`/files/${file.id}`)

  return { owner, app: await openTrashOf(owner) }
}

describe('Settings', () => {
  test('a new display name is saved and shown', async () => {
    const owner = await server.signUp()
    const app = await openSettings({ email: owner.email })

    await app.press('تعديل الاسم')
    await app.type('الاسم الذي يراه من تشاركهم', ' ليلى ')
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
})

describe('Trash', () => {
  test('a restored file is back in Files', async () => {
    const { app } = await trashWithOneFile()

    await app.press('عقد.txt')
    await app.press('استعادة')
    await app.see('السلة فارغة')

    await app.press('رجوع')
    await app.press('الملفات')
    expect(await app.control('عقد.txt')).toBeVisible()
  })

  test('restoring into a full account says that there is no room', async () => {
    const { app, owner } = await trashWithOneFile()
    await server.setQuota(owner, 1)

    await app.press('عقد.txt')
    await app.press('استعادة')

    expect(await app.see('مساحة التخزين ممتلئة (50 GB)')).toBeVisible()
  })

  test('a file is deleted for good only after a question', async () => {
    const { app, owner } = await trashWithOneFile()
    await app.press('عقد.txt')
    await app.press('حذف نهائي')
    await app.see('حذف «عقد.txt» نهائيًا؟')

    await app.press('حذف نهائي')

    await app.see('السلة فارغة')
    expect(await listed(owner, '/trash')).toEqual([])
  })

  test('emptying removes everything in it', async () => {
    const { app, owner } = await trashWithOneFile()

    await app.press('إفراغ السلة')
    await app.press('حذف نهائي')

    await app.see('السلة فارغة')
    expect(await listed(owner, '/trash')).toEqual([])
  })

  test('what a recipient deleted carries their name', async () => {
    const { owner, recipient, file } = await sharedFolder(server, { delete: true })
    await recipient.patch('/me', { displayName: 'عمر' })
    await recipient.delete(`/files/${file.id}`)

    const app = await openTrashOf(owner)

    expect(await app.see('حُذف بواسطة عمر · يُحذف نهائيًا بعد 30 يومًا')).toBeVisible()
  })
})
