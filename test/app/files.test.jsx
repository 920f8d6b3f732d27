// Browsing Files, and what can be done to one item or to many.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { photo } from '#test/support/pictures.js'
import { addFile, lock, PASSWORD, share, sharedFolder } from '#test/support/sharing.js'

const server = serverForThisFile()

const namesOf = (items) => items.map((item) => item.name)

// Files open on the top of an account that holds these folders and files.
async function openFiles ({ folders = [], files = [], arrange, prepare }) {
  const owner = await server.signUp()
  const made = {}
  for (const name of folders) made[name] = await owner.createFolder(name)
  for (const name of files) made[name] = await addFile(owner, null, { name })
  await arrange?.({ owner, made })

  return { owner, made, app: await openApp({ server, email: owner.email, prepare }) }
}

async function choose (app, name, action) {
  await app.longPress(name)
  await app.press(action)
}

describe('browsing', () => {
  test('the breadcrumb leads back up from a deep folder', async () => {
    const { app } = await openFiles({
      folders: ['العائلة', 'عمل'],
      arrange: ({ owner, made }) => owner.createFolder('رحلات', made['العائلة'])
    })
    await app.press('العائلة')
    await app.press('رحلات')

    await app.press('المجلدات الأعلى')
    await app.press('ملفاتي')

    expect(await app.see('عمل')).toBeVisible()
  })

  test('the chosen sort orders the list, after a restart too', async () => {
    const { app } = await openFiles({ files: ['أ.txt', 'ب.txt'] })
    await app.press('الترتيب')
    await app.press('الاسم: من الياء إلى الألف')
    await app.see('ب.txt')

    await app.restart()

    await app.see('ب.txt')
    expect(app.texts().filter((text) => text.endsWith('.txt'))).toEqual(['ب.txt', 'أ.txt'])
  })

  test('a folder opens from the grid', async () => {
    const { app } = await openFiles({ folders: ['عمل'] })

    await app.press('عرض شبكي')
    await app.press('عمل')

    await app.see('لا توجد ملفات بعد')
    expect(app.hasControl('عرض في قائمة')).toBe(true)
  })

  test('Retry brings a folder that failed to load, with what may be done in it', async () => {
    const { app } = await openFiles({ folders: ['عمل'] })
    await app.control('عمل')
    const failure = { status: 500, headers: { 'Error-Code': 'internal_error' } }
    const mendServer = app.controls.network.intercept(() => new Response('{}', failure))
    await app.press('عمل')
    await app.see('تعذّر التحميل')
    mendServer()

    await app.press('إعادة المحاولة')

    expect(await app.control('رفع ملفات')).toBeVisible()
  })

  test('offline, the listing stays and nothing can be changed', async () => {
    const { app } = await openFiles({ files: ['عقد.txt'] })
    await app.control('إضافة')

    app.controls.network.set('offline')
    await app.see(/أنت دون اتصال/)

    expect(app.hasControl('إضافة')).toBe(false)
    await app.longPress('عقد.txt')
    expect(await app.control('حذف')).toBeDisabled()
  })

  test('offline, a folder that was browsed in one order opens in another', async () => {
    const { app } = await openFiles({ files: ['أ.txt', 'ب.txt'] })
    await app.see('ب.txt')
    app.controls.network.set('offline')
    await app.press('الترتيب')
    await app.press('الاسم: من الياء إلى الألف')

    await app.restart()

    await app.see('ب.txt')
    expect(app.texts().filter((text) => text.endsWith('.txt'))).toEqual(['ب.txt', 'أ.txt'])
  })

  test('a listing is marked as old for as long as the server does not answer', async () => {
    const prepare = (phone) => phone.account().queryClient.setQueryDefaults([], { retry: false })
    const { app } = await openFiles({ files: ['عقد.txt'], prepare })
    await app.see('عقد.txt')
    const mendServer = app.controls.network.intercept(() => Promise.reject(new Error('lost')))

    app.controls.appState.set('background')
    app.controls.appState.set('active')

    await app.see(/قد يكون ما تراه قديمًا/)
    expect(app.hasControl('عقد.txt')).toBe(true)
    mendServer()
    await app.press('إعادة المحاولة')
    await app.seeNo(/قد يكون ما تراه قديمًا/)
  })

  test('a picked document is listed and counted in the storage bar', async () => {
    const { app } = await openFiles({})
    app.controls.picker.willPick([{ name: 'عقد.txt', content: new Uint8Array(2048) }])

    await app.press('رفع ملفات')
    await app.press('ملفات من الهاتف')

    await app.control('عقد.txt')
    expect(await app.see('2 KB / 50 GB')).toBeVisible()
  })
})

describe('names', () => {
  test('a forbidden character is named beside the field', async () => {
    const { app } = await openFiles({})
    await app.press('مجلد جديد')

    await app.type('اسم المجلد', 'فواتير 1/2')
    await app.press('إنشاء')

    expect(await app.see('لا يمكن أن يحتوي الاسم على العلامة /')).toBeVisible()
  })

  test('a typed name is not lost without a question', async () => {
    const { app } = await openFiles({})
    await app.press('مجلد جديد')
    await app.type('اسم المجلد', 'فواتير')

    await app.pressSystemBack()
    await app.press('متابعة الكتابة')

    expect(app.screen.getByLabelText('اسم المجلد')).toHaveDisplayValue('فواتير')
  })
})

describe('moving', () => {
  test('a file goes to the folder that was chosen', async () => {
    const { app, owner, made } = await openFiles({ folders: ['عمل'], files: ['عقد.txt'] })

    await choose(app, 'عقد.txt', 'نقل')
    await app.press('عمل')
    await app.press('نقل إلى هنا')

    await app.see('تم نقل «عقد.txt»')
    await app.seeNo('عقد.txt')
    expect(namesOf(await owner.list(made['عمل']))).toEqual(['عقد.txt'])
  })

  test('a folder is not offered as its own destination', async () => {
    const { app } = await openFiles({ folders: ['العائلة', 'عمل'] })

    await choose(app, 'عمل', 'نقل')

    await app.control('العائلة')
    expect(app.hasControl('عمل')).toBe(false)
  })
})

describe('deleting', () => {
  test('Undo brings a deleted file back', async () => {
    const { app } = await openFiles({ files: ['عقد.txt'] })
    await choose(app, 'عقد.txt', 'حذف')
    await app.see('لا توجد ملفات بعد')

    await app.press('تراجع')

    expect(await app.control('عقد.txt')).toBeVisible()
  })

  test('it asks first when it would end a share', async () => {
    const { app, owner } = await openFiles({
      folders: ['عمل'],
      arrange: async ({ owner, made }) => share(owner, made['عمل'], await server.signUp())
    })

    await choose(app, 'عمل', 'حذف')

    await app.see(/ستنتهي المشاركة/)
    expect(await owner.list()).toHaveLength(1)
  })

  test('it asks first when a public link deeper inside would end', async () => {
    const { app, owner, made } = await openFiles({ folders: ['عمل'] })
    const picture = await addFile(owner, made['عمل'], { name: 'شعار.jpg', bytes: await photo({}) })
    await owner.post('/links', { fileId: picture.id })

    await choose(app, 'عمل', 'حذف')

    await app.see(/ستتعطّل الروابط العامة/)
    expect(await owner.list()).toHaveLength(1)
  })

  test('a locked folder goes once its password is given', async () => {
    const { app, owner } = await openFiles({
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

describe('many at once', () => {
  test('only the selected files are deleted', async () => {
    const { app, owner } = await openFiles({ files: ['أ.txt', 'ب.txt', 'ج.txt'] })
    await choose(app, 'أ.txt', 'تحديد')
    await app.press('ج.txt')

    await app.press('حذف')

    await app.see('تم حذف عنصرين')
    expect(namesOf(await owner.list())).toEqual(['ب.txt'])
  })

  test('one that fails is named with its reason, and the rest are done', async () => {
    const { app, owner, made } = await openFiles({ files: ['أ.txt', 'ب.txt', 'ج.txt'] })
    app.controls.network.intercept((request, send) => {
      return request.path === `/files/${made['ب.txt'].id}` ? Promise.reject(new Error('lost')) : send()
    })
    await choose(app, 'أ.txt', 'تحديد')
    await app.press('تحديد الكل')
    await app.see('3 عناصر محدَّدة')

    await app.press('حذف')

    await app.see('تعذّر حذف «ب.txt»')
    await app.see(/تعذّر الوصول إلى الخادم/)
    expect(namesOf(await owner.list())).toEqual(['ب.txt'])
  })

  test('the selected files are kept offline', async () => {
    const { app, made } = await openFiles({ files: ['أ.txt', 'ب.txt', 'ج.txt'] })
    await choose(app, 'أ.txt', 'تحديد')
    await app.press('ب.txt')

    await app.press('الإتاحة دون اتصال')

    await app.see('بدأ تنزيل عنصرين')
    expect(Object.keys(app.state().offline.kept)).toEqual([made['أ.txt'].id, made['ب.txt'].id])
  })
})
