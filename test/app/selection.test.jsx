// What can be done to many items at once.

import { serverForThisFile } from '#test/support/app.jsx'
import { choose, openFiles } from '#test/support/files-app.jsx'

const server = serverForThisFile()

const namesOf = (items) => items.map((item) => item.name)

test('only the selected files are deleted', async () => {
  const { app, owner } = await openFiles(server, { files: ['أ.txt', 'ب.txt', 'ج.txt'] })
  await choose(app, 'أ.txt', 'تحديد')
  await app.press('ج.txt')

  await app.press('حذف')

  await app.see('تم حذف عنصرين')
  expect(namesOf(await owner.list())).toEqual(['ب.txt'])
})

test('one that fails is named with its reason, and the rest are done', async () => {
  const { app, owner, made } = await openFiles(server, { files: ['أ.txt', 'ب.txt', 'ج.txt'] })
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
  const { app, made } = await openFiles(server, { files: ['أ.txt', 'ب.txt', 'ج.txt'] })
  await choose(app, 'أ.txt', 'تحديد')
  await app.press('ب.txt')

  await app.press('الإتاحة دون اتصال')

  await app.see('بدأ تنزيل عنصرين')
  expect(Object.keys(app.state().offline.kept)).toEqual([made['أ.txt'].id, made['ب.txt'].id])
})
