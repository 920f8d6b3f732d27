// The bell, the Notifications screen, and taps on the system's notifications.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'
import { officeFolder } from '#test/support/office.js'
import { lock, share } from '#test/support/sharing.js'

const server = serverForThisFile()

async function openNotifications ({ email }, prepare) {
  const app = await openApp({ server, email, prepare })
  await app.press(/^الإشعارات/)

  return app
}

test('an unread share is counted on the bell until it is opened', async () => {
  const { recipient } = await officeFolder(server)
  const app = await openApp({ server, email: recipient.email })

  await app.press('الإشعارات: إشعار واحد جديد')
  await app.press('المجلد «عمل»')

  await app.see('عقد.txt')
  expect(await app.control('الإشعارات')).toBeOnTheScreen()
})

test('a share that is opened from Shared with me leaves the bell too', async () => {
  const { recipient } = await officeFolder(server)
  const app = await openApp({ server, email: recipient.email })
  await app.control('الإشعارات: إشعار واحد جديد')

  await app.press('المشاركات')
  await app.press('عمل')

  expect(await app.control('الإشعارات')).toBeOnTheScreen()
})

test('a notification leads to its item when the app was closed', async () => {
  const { recipient } = await officeFolder(server)
  const app = await openApp({ server, email: recipient.email })
  const { notifications } = app.controls
  await eventually(() => expect(notifications.shown).toHaveLength(1))

  await app.restart({ pressed: notifications.shown[0].id })

  expect(await app.see('عقد.txt')).toBeOnTheScreen()
})

test('a share that has ended says so', async () => {
  const { owner, recipient, given } = await officeFolder(server)
  await owner.delete(`/shares/${given.id}`)

  const app = await openNotifications(recipient)

  expect(await app.see('مجلد انتهت مشاركته')).toBeOnTheScreen()
})

test('a share whose name a lock hides says so', async () => {
  const { owner, recipient, folder, file } = await officeFolder(server)
  await share(owner, file, recipient)
  await lock(owner, folder)

  const app = await openNotifications(recipient)

  expect(await app.see('ملف في مجلد محمي')).toBeOnTheScreen()
})

test('refused notifications lead to Settings, until they are allowed there', async () => {
  const refuse = ({ controls }) => controls.notifications.setAllowed(false)
  const app = await openNotifications(await server.signUp(), refuse)

  await app.press('فتح الإعدادات')
  app.controls.appState.set('background')
  app.controls.notifications.setAllowed(true)
  app.controls.appState.set('active')

  await app.seeNo('فتح الإعدادات')
  expect(app.controls.linking.opened).toEqual(['settings'])
})
