// The list of what others have shared with this person.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { unlock } from '#test/support/app-with-files.jsx'
import { choose } from '#test/support/files-app.jsx'
import { officeFolder } from '#test/support/office.js'
import { listed, lock, share } from '#test/support/sharing.js'

const server = serverForThisFile()

async function openSharedWith ({ email }) {
  const app = await openApp({ server, email })
  await app.press('المشاركات')

  return app
}

test('a reshared item names its owner and whoever passed it on', async () => {
  const { recipient, folder } = await officeFolder(server, { reshare: true })
  const colleague = await server.signUp()
  await share(recipient, folder, colleague)

  const app = await openSharedWith(colleague)

  expect(await app.see('من سلمى · عن طريق عمر · اليوم')).toBeVisible()
})

test('a file under a lock is listed without its name, and opens with the password', async () => {
  const { owner, folder, file } = await officeFolder(server)
  const colleague = await server.signUp()
  await share(owner, file, colleague)
  await lock(owner, folder)
  const app = await openSharedWith(colleague)

  await app.press('ملف في مجلد محمي')
  await unlock(app)

  expect(await app.see('عقد.txt')).toBeOnTheScreen()
})

test('a revoke closes the menu of its share', async () => {
  const { owner, recipient, given } = await officeFolder(server)
  const app = await openSharedWith(recipient)
  await app.longPress('عمل')
  await app.control('مغادرة المشاركة')

  await owner.delete(`/shares/${given.id}`)

  expect(await app.see('لا توجد عناصر مشارَكة معك')).toBeVisible()
})

test('leaving warns a resharer that those they invited lose the item too', async () => {
  const { recipient } = await officeFolder(server, { reshare: true })
  const app = await openSharedWith(recipient)

  await choose(app, 'عمل', 'مغادرة المشاركة')

  expect(await app.see(/سينتهي أيضًا وصول كل من أعدت المشاركة معه/)).toBeVisible()
})

test('a share can be left and its sender blocked', async () => {
  const { recipient } = await officeFolder(server)
  const app = await openSharedWith(recipient)

  await choose(app, 'عمل', 'المغادرة وحظر سلمى')
  await app.press('حظر')

  await app.see('لا توجد عناصر مشارَكة معك')
  expect(await listed(recipient, '/blocks')).toMatchObject([{ displayName: 'سلمى' }])
})

test('a blocked sender is unblocked from Settings', async () => {
  const { recipient, given } = await officeFolder(server)
  await recipient.post(`/shares/${given.id}/leave`, { block: true })
  const app = await openApp({ server, email: recipient.email })
  await app.press('الإعدادات')
  await app.press('المحظورون')

  await app.press('إلغاء حظر سلمى')

  await app.see('لم تحظر أحدًا')
  expect(await listed(recipient, '/blocks')).toEqual([])
})
