// The page of what is kept offline.

import { appWith } from '#test/support/app-with-files.jsx'
import { serverForThisFile } from '#test/support/app.jsx'

const server = serverForThisFile()

async function openWithTwoKept () {
  const app = await appWith(server, { 'أ.txt': Buffer.from('one'), 'ب.txt': Buffer.from('two') })
  const { items } = await app.account().api.files.items({ folderId: 'root' })
  for (const item of items) await app.account().offline.keep(item)

  await app.press('الإعدادات')
  await app.press('الملفات المتاحة دون اتصال')
  await app.see('6 B')

  return app
}

test('all offline files leave the phone at once, after a question', async () => {
  const app = await openWithTwoKept()

  await app.press('إزالة الكل')
  await app.press('إزالة')

  await app.see('لا توجد ملفات متاحة دون اتصال')
  expect(app.controls.files.paths()).toEqual([])
})

test('one offline file leaves the phone after a question, and the other stays', async () => {
  const app = await openWithTwoKept()

  await app.press('إزالة «أ.txt» من الهاتف')
  await app.press('إزالة')

  await app.control('ب.txt')
  expect(app.controls.files.paths()).toHaveLength(1)
})
