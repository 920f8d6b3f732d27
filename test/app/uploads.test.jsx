// The screens of uploads by hand.

import { serverForThisFile } from '#test/support/app.jsx'
import { openBackupApp } from '#test/support/backup-app.jsx'
import { SOME_BYTES } from '#test/support/backup-phone.js'
import { share } from '#test/support/sharing.js'

const server = serverForThisFile()

async function pickFromFiles (app, files) {
  app.controls.picker.willPick(files)
  await app.press('رفع ملفات')
  await app.press('ملفات من الهاتف')
}

test('what is ticked in the gallery grid appears in the folder', async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(2)
  app.addPhotos(1, { isVideo: true, name: 'حفل.mp4' })

  await app.press('رفع ملفات')
  await app.press('صور ومقاطع فيديو من المعرض')
  await app.press(/^مقطع فيديو/)
  await app.press('رفع ملف واحد')

  expect(await app.see('حفل.mp4')).toBeVisible()
  expect(await app.cloud().list()).toHaveLength(1)
})

test('an upload can be cancelled from the list that its strip opens', async () => {
  const app = await openBackupApp({ server })
  app.holdNextRequest(SOME_BYTES)
  await pickFromFiles(app, [{ name: 'تقرير.pdf', content: 'words' }])

  await app.press('جارٍ رفع ملف واحد')
  await app.press('إلغاء رفع تقرير.pdf')

  expect(await app.see('لا توجد عمليات رفع جارية')).toBeVisible()
  expect(await app.cloud().list()).toEqual([])
})

test('a file that does not fit says that storage is full', async () => {
  const app = await openBackupApp({ server })
  await server.setQuota({ user: app.user }, 1)

  await pickFromFiles(app, [{ name: 'تقرير.pdf', content: 'words' }])

  expect(await app.see('مساحة التخزين ممتلئة (50 GB)')).toBeVisible()
})

test("a file that does not fit in someone else's folder says whose storage is full", async () => {
  const app = await openBackupApp({ server })
  const owner = await server.signUp()
  const folder = await owner.createFolder('المكتب')
  await share(owner, folder, app, { upload: true })
  await server.setQuota(owner, 1)

  await app.pickDocuments([{ name: 'تقرير.pdf', content: 'words' }], folder)
  await app.press('تعذّر رفع ملف واحد')

  await app.see('تقرير.pdf')
  expect(await app.see('مساحة التخزين ممتلئة (50 GB) لدى مالك المجلد')).toBeVisible()
})

test.each([
  ['الاحتفاظ بالاثنين', 2],
  ['التخطّي', 1]
])('equal content answered with %s leaves %i', async (answer, count) => {
  const app = await openBackupApp({ server })
  await pickFromFiles(app, [{ name: 'عقد.pdf', content: 'words' }, { name: 'نسخة.pdf', content: 'words' }])

  await app.press(answer)
  await app.runToTheEnd()

  expect(await app.cloud().list()).toHaveLength(count)
  expect(app.hasControl(answer)).toBe(false)
})

test('a file that waits for a locked folder shows no name, and goes once it is unlocked', async () => {
  const app = await openBackupApp({ server })
  const folder = await app.cloud().createFolder('خاص')
  await app.cloud().put(`/folders/${folder.id}/password`, { password: '1234' })
  await app.pickDocuments([{ name: 'جواز.pdf', content: 'secret' }], folder)
  await app.press('تعذّر رفع ملف واحد')

  await app.press('إعادة محاولة رفع ملف في مجلد محمي')
  await app.type('كلمة المرور', '1234')
  await app.press(/^فتح/)

  expect(await app.see('اكتمل رفع ملف واحد')).toBeVisible()
})
