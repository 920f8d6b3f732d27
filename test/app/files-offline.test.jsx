// Files while the server is out of reach.

import { serverForThisFile } from '#test/support/app.jsx'
import { openFiles } from '#test/support/files-app.jsx'

const server = serverForThisFile()

test('offline, the listing stays and nothing can be changed', async () => {
  const { app } = await openFiles(server, { files: ['عقد.txt'] })
  await app.control('إضافة')

  app.controls.network.set('offline')
  await app.see(/أنت دون اتصال/)

  expect(app.hasControl('إضافة')).toBe(false)
  await app.longPress('عقد.txt')
  expect(await app.control('حذف')).toBeDisabled()
})

test('offline, a folder that was browsed in one order opens in another', async () => {
  const { app } = await openFiles(server, { files: ['أ.txt', 'ب.txt'] })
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
  const { app } = await openFiles(server, { files: ['عقد.txt'], prepare })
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
