// The app lock's screen and its switch.

import { MINUTE_MS } from '@khizana/common/time.js'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { answerPrompt, leaveFor, makePrivateFolder, turnLockOn } from '#test/support/locks.js'
import { eventually } from '#test/support/eventually.js'
import { share } from '#test/support/sharing.js'

const server = serverForThisFile()

test('the switch is disabled, with a hint, on a phone with no biometrics', async () => {
  const app = await openApp({ server })
  app.controls.biometrics.setEnrolled(false)
  leaveFor(app, 0)

  await app.press('الإعدادات')

  await app.see(/سجّل بصمة الوجه أو الإصبع/)
  expect(await app.control('قفل التطبيق')).toBeDisabled()
})

test('the switch says that it needs a connection, and asks for no fingerprint in vain', async () => {
  const app = await openApp({ server })
  await app.press('الإعدادات')

  app.controls.network.set('offline')

  await app.see('يحتاج تغييره إلى اتصال')
  expect(await app.control('قفل التطبيق')).toBeDisabled()
})

test('a failed prompt offers to sign out', async () => {
  const app = await openApp({ server, prepare: turnLockOn })
  await app.restart()
  await answerPrompt(app, 'cancel')

  await app.press('تسجيل الخروج')
  await app.see('تسجيل الخروج من هذا الهاتف؟')
  await app.press('تسجيل الخروج')

  expect(await app.control('تسجيل الدخول')).toBeVisible()
})

test('a link that launched the app opens after the unlock', async () => {
  const app = await openApp({ server, prepare: turnLockOn })
  const folder = await makePrivateFolder(app, { password: null })

  await app.restart({ url: `khizana://folders/${folder.id}` })
  await app.see('خِزانة مقفلة')
  await answerPrompt(app, 'face')

  expect(await app.see('وصية.txt')).toBeVisible()
})

test('a notification tapped while the app is locked opens after the unlock', async () => {
  const app = await openApp({ server, prepare: turnLockOn })
  const sender = await server.signUp()
  const folder = await sender.createFolder('رحلة')
  await sender.createFolder('اليوم الأول', folder)
  await app.device.notifications.requestPermission()
  await share(sender, folder, app)
  await eventually(() => expect(app.controls.notifications.shown).toHaveLength(1))
  await app.restart()
  await app.see('خِزانة مقفلة')

  app.controls.notifications.press(app.controls.notifications.shown[0].id)
  await answerPrompt(app, 'face')

  expect(await app.see('اليوم الأول')).toBeVisible()
})

test('a prompt that cannot be shown still offers to sign out', async () => {
  const app = await openApp({ server, prepare: turnLockOn })
  jest.spyOn(app.device.biometrics, 'confirm').mockRejectedValue(new Error('The keystore is broken'))

  leaveFor(app, 2 * MINUTE_MS)

  expect(await app.control('تسجيل الخروج')).toBeVisible()
})
