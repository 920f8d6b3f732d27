// The screens of the gallery backup and of uploads by hand.

import { serverForThisFile } from '#test/support/app.jsx'
import { goToBackup, openBackupApp, turnBackupOn } from '#test/support/backup-app.jsx'
import { SOME_BYTES } from '#test/support/backup-phone.js'

const server = serverForThisFile()

async function pickFromFiles (app, files) {
  app.controls.picker.willPick(files)
  await app.press('رفع ملفات')
  await app.press('ملفات من الهاتف')
}

describe('the backup screen', () => {
  test('a refused permission is explained, with a button to the settings', async () => {
    const app = await openBackupApp({ server })
    app.controls.gallery.answerWith('denied')

    await turnBackupOn(app)
    await app.see(/لا يمكن نسخ المعرض دون إذن/)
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

  test('a failure is listed with its cause, and Retry stores it', async () => {
    const app = await openBackupApp({ server })
    const [id] = app.addPhotos(1, { name: 'IMG_1902.JPG' })
    app.controls.gallery.setTrouble(id, 'unreadable')
    await app.backup().turnOn()
    await app.runToTheEnd()
    await goToBackup(app)
    await app.see('تعذّرت قراءة الملف')

    app.controls.gallery.setTrouble(id, null)
    await app.press('إعادة محاولة IMG_1902.JPG')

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
})

describe('uploads by hand', () => {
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

  test.each([['الاحتفاظ بالاثنين', 2], ['التخطّي', 1]])('equal content answered with %s leaves %i', async (answer, count) => {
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

    await app.press('إعادة محاولة ملف في مجلد محمي')
    await app.type('كلمة المرور', '1234')
    await app.press(/^فتح/)

    expect(await app.see('لا توجد عمليات رفع جارية')).toBeVisible()
  })
})
