// Restoring from Trash, and deleting for good.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { addFile, listed, lock, sharedFolder } from '#test/support/sharing.js'

const server = serverForThisFile()

async function openTrashOf (owner) {
  const app = await openApp({ server, email: owner.email })
  await app.press('الإعدادات')
  await app.press('سلة المحذوفات')

  return app
}

async function trashWithOneFile () {
  const owner = await server.signUp()
  const file = await addFile(owner)
  await owner.delete(`/files/${file.id}`)

  return { owner, app: await openTrashOf(owner) }
}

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

test('Trash says why a file deleted from a locked folder is not in it', async () => {
  const owner = await server.signUp()
  const folder = await owner.createFolder('خاص')
  const file = await addFile(owner, folder)
  await owner.delete(`/files/${file.id}`)
  await lock(owner, folder)

  const app = await openTrashOf(owner)

  expect(await app.see(/ما حُذف من مجلد محمي لا يظهر هنا/)).toBeOnTheScreen()
})
