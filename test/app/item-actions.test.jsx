// What can be done to one file or folder.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { choose, openFiles } from '#test/support/files-app.jsx'
import { photo } from '#test/support/pictures.js'
import { addFile, lock, PASSWORD, share, sharedFolder } from '#test/support/sharing.js'

const server = serverForThisFile()

describe('naming', () => {
  test('a forbidden character is named beside the field', async () => {
    const { app } = await openFiles(server)
    await app.press('مجلد جديد')

    await app.type('اسم المجلد', 'فواتير 1/2')
    await app.press('إنشاء')

    expect(await app.see('لا يمكن أن يحتوي الاسم على العلامة /')).toBeVisible()
  })

  test('a typed name is not lost without a question', async () => {
    const { app } = await openFiles(server)
    await app.press('مجلد جديد')
    await app.type('اسم المجلد', 'فواتير')

    await app.pressSystemBack()
    await app.press('متابعة الكتابة')

    expect(app.screen.getByLabelText('اسم المجلد')).toHaveDisplayValue('فواتير')
  })
})

describe('moving', () => {
  test('a file goes to the folder that was chosen', async () => {
    const { app, owner, made } = await openFiles(server, { folders: ['عمل'], files: ['عقد.txt'] })

    await choose(app, 'عقد.txt', 'نقل')
    await app.press('عمل')
    await app.press('نقل إلى هنا')

    await app.see('تم نقل «عقد.txt»')
    await app.seeNo('عقد.txt')
    expect(await owner.list(made['عمل'])).toMatchObject([{ name: 'عقد.txt' }])
  })

  test('a folder is not offered as its own destination', async () => {
    const { app } = await openFiles(server, { folders: ['العائلة', 'عمل'] })

    await choose(app, 'عمل', 'نقل')

    await app.control('العائلة')
    expect(app.hasControl('عمل')).toBe(false)
  })

  test('deleting a destination whose password was forgotten returns the sheet to the top', async () => {
    const { app } = await openFiles(server, {
      folders: ['خاص', 'عمل'],
      files: ['عقد.txt'],
      arrange: ({ owner, made }) => lock(owner, made['خاص'])
    })
    await choose(app, 'عقد.txt', 'نقل')
    await app.press('خاص')
    await app.press('نسيت كلمة المرور')
    await app.press('إرسال رمز التأكيد')
    await app.see(/أرسلنا رمزًا/)
    await app.type('رمز التأكيد', await server.codeFor(app.email))

    await app.press('حذف المجلد')

    await app.see('نقل «عقد.txt»')
    expect(await app.control('عمل')).toBeVisible()
  })

  test('Stop gives the screen back while the server is still silent', async () => {
    const { app } = await openFiles(server, { folders: ['عمل'], files: ['عقد.txt'] })
    app.controls.network.intercept(({ method }, send) => (method === 'PATCH' ? new Promise(() => {}) : send()))
    await choose(app, 'عقد.txt', 'نقل')
    await app.press('عمل')
    await app.press('نقل إلى هنا')

    await app.press('إيقاف')

    expect(await app.control('عقد.txt')).toBeVisible()
  })
})

describe('deleting', () => {
  test('Undo brings a deleted file back', async () => {
    const { app } = await openFiles(server, { files: ['عقد.txt'] })
    await choose(app, 'عقد.txt', 'حذف')
    await app.see('لا توجد ملفات بعد')

    await app.press('تراجع')

    expect(await app.control('عقد.txt')).toBeVisible()
  })

  test('it asks first when it would end a share', async () => {
    const { app, owner } = await openFiles(server, {
      folders: ['عمل'],
      arrange: async ({ owner, made }) => share(owner, made['عمل'], await server.signUp())
    })

    await choose(app, 'عمل', 'حذف')

    await app.see(/ستنتهي المشاركة/)
    expect(await owner.list()).toHaveLength(1)
  })

  test('it asks first when a public link deeper inside would end', async () => {
    const { app, owner, made } = await openFiles(server, { folders: ['عمل'] })
    const picture = await addFile(owner, made['عمل'], { name: 'شعار.jpg', bytes: await photo({}) })
    await owner.post('/links', { fileId: picture.id })

    await choose(app, 'عمل', 'حذف')

    await app.see(/ستتعطّل الروابط العامة/)
    expect(await owner.list()).toHaveLength(1)
  })

  test('a locked folder goes once its password is given', async () => {
    const { app, owner } = await openFiles(server, {
      folders: ['أوراق'],
      arrange: ({ owner, made }) => lock(owner, made['أوراق'])
    })

    await choose(app, 'أوراق', 'حذف')
    await app.type('كلمة المرور', PASSWORD)
    await app.press('فتح المجلد')

    await app.see('تم حذف «أوراق»')
    expect(await owner.list()).toEqual([])
  })

  test('a recipient is offered no Undo, since Trash is the owner\'s', async () => {
    const { recipient, folder } = await sharedFolder(server, { delete: true })
    const app = await openApp({ server, email: recipient.email })
    app.controls.linking.arrive(`khizana://folders/${folder.id}`)

    await choose(app, 'عقد.txt', 'حذف')
    await app.see(/سلة محذوفات المالك/)
    await app.press('حذف')

    await app.see('تم حذف «عقد.txt»')
    expect(app.hasControl('تراجع')).toBe(false)
  })
})
