import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'
import { addFile, share } from '#test/support/sharing.js'

const server = serverForThisFile()

async function twoPeople () {
  const [owner, recipient] = await Promise.all([
    server.signUp({ displayName: 'سلمى' }),
    server.signUp({ displayName: 'عمر' })
  ])
  const folder = await owner.createFolder('عمل')
  const file = await addFile(owner, folder, { name: 'عقد.bin' })

  return { owner, recipient, folder, file }
}

const appOf = ({ email }) => openApp({ server, email })

async function openShareSheet (app, name) {
  await app.longPress(name)
  await app.press('مشاركة')
}

async function shareFromSheet (app, { name, recipient, permission }) {
  await openShareSheet(app, name)
  await app.type('معرّف المستلم', recipient.user.publicId)
  await app.see('عمر')
  if (permission) await app.press(permission)
  await app.press('مشاركة')
  await app.see('تمت المشاركة مع عمر')
  await app.control('إلغاء وصول عمر')
  await app.press('إغلاق')
}

describe('check 5: a folder shared with only upload granted', () => {
  test('takes the recipient\'s file, which the owner sees with the recipient\'s name', async () => {
    const { owner, recipient } = await twoPeople()
    const [ownerApp, recipientApp] = [await appOf(owner), await appOf(recipient)]
    await shareFromSheet(ownerApp, { name: 'عمل', recipient, permission: 'رفع الملفات' })
    await ownerApp.press('عمل')
    await ownerApp.see('عقد.bin')

    recipientApp.controls.picker.willPick([{ name: 'فاتورة.txt', content: 'مئة ريال' }])
    await recipientApp.press('المشاركات')
    await recipientApp.press('عمل')
    await recipientApp.press('إضافة')
    await recipientApp.press('ملفات من الهاتف')

    await ownerApp.see('فاتورة.txt')
    expect(ownerApp.texts()).toContainEqual(expect.stringContaining('بواسطة عمر'))
  })

  test('hides Delete and Rename from the recipient', async () => {
    const { owner, recipient, folder } = await twoPeople()
    await share(owner, folder, recipient, { upload: true })
    const app = await appOf(recipient)

    await app.press('المشاركات')
    await app.press('عمل')
    await app.longPress('عقد.bin')

    await app.control('الإتاحة دون اتصال')
    expect(['حذف', 'إعادة التسمية'].filter(app.hasControl)).toEqual([])
  })
})

test('check 6: a share brings a notification, and tapping it opens the file', async () => {
  const { owner, recipient } = await twoPeople()
  const [ownerApp, recipientApp] = [await appOf(owner), await appOf(recipient)]
  const { notifications } = recipientApp.controls
  await recipientApp.press('الأدوات')

  await ownerApp.press('عمل')
  await shareFromSheet(ownerApp, { name: 'عقد.bin', recipient })
  await eventually(() => expect(notifications.shown).toHaveLength(1))
  notifications.press(notifications.shown[0].id)

  expect(await recipientApp.control('خيارات «عقد.bin»')).toBeOnTheScreen()
})

describe('check 7: a revoked share', () => {
  async function revokeWhileListed () {
    const { owner, recipient, folder } = await twoPeople()
    await share(owner, folder, recipient)
    const [ownerApp, recipientApp] = [await appOf(owner), await appOf(recipient)]
    await recipientApp.press('المشاركات')
    await recipientApp.see('عمل')

    await openShareSheet(ownerApp, 'عمل')
    await ownerApp.press('إلغاء وصول عمر')
    await ownerApp.press('إلغاء الوصول')

    return { recipientApp, folder }
  }

  test('leaves Shared with me', async () => {
    const { recipientApp } = await revokeWhileListed()

    expect(await recipientApp.see('لا توجد عناصر مشارَكة معك')).toBeOnTheScreen()
  })

  test('gives "No access" at its old link', async () => {
    const { recipientApp, folder } = await revokeWhileListed()
    await recipientApp.seeNo('عمل')

    recipientApp.controls.linking.arrive(`khizana://folders/${folder.id}`)

    expect(await recipientApp.see('لا تملك صلاحية الوصول')).toBeOnTheScreen()
  })
})
