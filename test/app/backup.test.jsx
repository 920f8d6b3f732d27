// The screens of the gallery backup.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { goToBackup, openBackupApp, turnBackupOn } from '#test/support/backup-app.jsx'
import { backupVerbs } from '#test/support/backup-phone.js'

const server = serverForThisFile()

test('a refused permission is explained, with a button to the settings', async () => {
  const app = await openBackupApp({ server })
  app.controls.gallery.answerWith('denied')

  await turnBackupOn(app)
  await app.see('النسخ الاحتياطي يحتاج إلى إذن الصور')
  await app.press(/فتح الإعدادات/)

  expect(app.controls.linking.opened).toEqual(['settings'])
})

test('limited access is never shown as a complete backup', async () => {
  const app = await openBackupApp({ server })
  app.controls.gallery.setPermission('limited', { selected: app.addPhotos(1) })

  await turnBackupOn(app)

  expect(await app.see('نُسخت الصور المحددة فقط')).toBeVisible()
  expect(app.hasControl('السماح بكل الصور')).toBe(true)
})

test('on mobile data it says that it waits for Wi-Fi, until that switch is turned off', async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(1)
  app.controls.network.set('mobile')
  await turnBackupOn(app)
  await app.see('متوقف مؤقتًا: بانتظار شبكة Wi-Fi')

  await app.press('عبر Wi-Fi فقط')

  expect(await app.see('اكتمل النسخ الاحتياطي')).toBeVisible()
})

test('a full account shows one pause, and no failures', async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(3)
  await server.setQuota({ user: app.user }, 1)

  await turnBackupOn(app)

  await app.see('مساحة التخزين ممتلئة (50 GB)')
  expect(app.hasControl(/إعادة/)).toBe(false)
})

test('a cause that all failures share stands at the top of the screen', async () => {
  const app = await openBackupApp({ server })
  for (const id of app.addPhotos(2)) app.controls.gallery.setTrouble(id, 'unreadable')
  await app.backup().turnOn()
  await app.runToTheEnd()

  await goToBackup(app)

  await app.control('إعادة المحاولة للكل')
  expect(app.texts().join('|')).toMatch(/تعذّرت قراءة الملف.*إعادة المحاولة للكل/)
})

test('an iPhone with no room for a temporary copy says that the phone needs space', async () => {
  const app = await openApp({ server, platform: 'ios' })
  backupVerbs({ phone: app, server }).addVideo()
  app.controls.files.setFreeBytes(1000)

  await turnBackupOn(app)

  expect(await app.see('لا توجد مساحة كافية في الهاتف')).toBeVisible()
})

test('a failure is listed with its cause, and Retry stores it', async () => {
  const app = await openBackupApp({ server })
  const [id] = app.addPhotos(1, { name: 'IMG_1902.JPG' })
  app.controls.gallery.setTrouble(id, 'unreadable')
  await app.backup().turnOn()
  await app.runToTheEnd()
  await goToBackup(app)
  await app.see('تعذّرت قراءة الملف')

  app.controls.gallery.setTrouble(id, null)
  await app.press('إعادة محاولة رفع IMG_1902.JPG')

  expect(await app.see('اكتمل النسخ الاحتياطي')).toBeVisible()
})

test('photos deleted in the cloud are counted, with an offer to back them up again', async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(2)
  await app.backup().turnOn()
  for (const { id } of await app.backedUpFiles()) await app.cloud().delete(`/files/${id}`)
  await goToBackup(app)
  await app.see(/ملفان حذفتهما/)

  await app.press('النسخ من جديد')

  await app.screen.findByLabelText('تم نسخ 2 من 2')
  expect(await app.backedUpFiles()).toHaveLength(2)
})

test('an album that is unticked stays out of the backup', async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(1, { album: 'Camera', name: 'عيد.jpg' })
  app.addPhotos(2, { album: 'WhatsApp' })
  await goToBackup(app)

  await app.press('الألبومات')
  await app.press('WhatsApp')
  await app.press('حفظ')
  await app.press('النسخ الاحتياطي التلقائي')

  await app.see('اكتمل النسخ الاحتياطي')
  expect(await app.backedUpFiles()).toMatchObject([{ name: 'عيد.jpg' }])
})

test("with no connection, albums that cannot be read blame the phone's gallery and offer Retry", async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(1, { album: 'Camera' })
  jest.spyOn(app.account().device.gallery, 'albums').mockRejectedValueOnce(new Error('The media store is busy'))
  await goToBackup(app)
  app.controls.network.set('offline')
  await app.press('الألبومات')
  await app.see('تعذّرت قراءة المعرض')

  await app.press('إعادة المحاولة')

  expect(await app.control('Camera')).toBeChecked()
})

test('leaving the albums with an unsaved choice asks whether to save it', async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(1, { album: 'Camera' })
  app.addPhotos(1, { album: 'WhatsApp' })
  await goToBackup(app)
  await app.press('الألبومات')
  await app.press('WhatsApp')

  await app.press('رجوع')
  await app.see('حفظ اختيارك للألبومات؟')
  await app.press('حفظ')

  expect(await app.see('ألبوم واحد')).toBeVisible()
})

test('an empty gallery is not called a complete backup', async () => {
  const app = await openBackupApp({ server })

  await turnBackupOn(app)

  expect(await app.see('لا توجد صور لنسخها')).toBeVisible()
})
