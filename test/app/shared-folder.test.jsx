// What a recipient sees from inside a shared folder while its owner changes things.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { choose } from '#test/support/files-app.jsx'
import { officeFolder } from '#test/support/office.js'
import { addFile } from '#test/support/sharing.js'

const server = serverForThisFile()

async function enterAsRecipient (perms) {
  const office = await officeFolder(server, perms)
  const app = await openApp({ server, email: office.recipient.email })
  await app.press('المشاركات')
  await app.press('عمل')
  await app.see('عقد.txt')

  return { ...office, app }
}

test('an open menu loses an action when its permission is taken away', async () => {
  const { app, owner, given } = await enterAsRecipient({ delete: true, rename: true })
  await app.longPress('عقد.txt')
  await app.control('حذف')

  await owner.patch(`/shares/${given.id}`, { perms: { rename: true } })

  await app.seeNo('حذف')
  expect(app.hasControl('إعادة التسمية')).toBe(true)
})

test('an open menu closes when its file is deleted', async () => {
  const { app, owner, file } = await enterAsRecipient()
  await app.longPress('عقد.txt')

  await owner.delete(`/files/${file.id}`)

  expect(await app.see('لا توجد ملفات بعد')).toBeOnTheScreen()
})

test('a revoke closes the sheet for adding, and says why', async () => {
  const { app, owner, given } = await enterAsRecipient({ upload: true })
  await app.press('إضافة')

  await owner.delete(`/shares/${given.id}`)

  expect(await app.see('لا تملك صلاحية الوصول')).toBeOnTheScreen()
})

test('a selection lets go of a file that is deleted', async () => {
  const { app, owner, folder, file } = await enterAsRecipient()
  await addFile(owner, folder, { name: 'فاتورة.txt' })
  await choose(app, 'فاتورة.txt', 'تحديد')
  await app.press('عقد.txt')
  await app.see('عنصران محدَّدان')

  await owner.delete(`/files/${file.id}`)

  expect(await app.see('عنصر محدَّد')).toBeOnTheScreen()
})
