// The Share sheet: giving a share, and managing those already given.

import { fireEvent } from '@testing-library/react-native'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'
import { choose } from '#test/support/files-app.jsx'
import { officeFolder } from '#test/support/office.js'
import { addFile, rightsOver, share } from '#test/support/sharing.js'

const server = serverForThisFile()

async function openShareSheet ({ email }, name = 'عمل') {
  const app = await openApp({ server, email })
  await choose(app, name, 'مشاركة')

  return app
}

describe('giving a share', () => {
  test('finds a person by an ID typed in lower case with spaces', async () => {
    const { owner } = await officeFolder(server)
    const { user } = await server.signUp({ displayName: 'ليلى' })
    const app = await openShareSheet(owner)

    await app.type('معرّف المستلم', [...user.publicId.toLowerCase()].join(' '))

    expect(await app.see('ليلى')).toBeOnTheScreen()
  })

  test('finds a person by the QR code of their ID', async () => {
    const { owner } = await officeFolder(server)
    const { user } = await server.signUp({ displayName: 'ليلى' })
    const app = await openShareSheet(owner)

    await app.press('مسح رمز المعرّف')
    await eventually(() => expect(app.controls.scannerIsOn()).toBe(true))
    app.controls.scan(user.publicId)

    expect(await app.see('ليلى')).toBeOnTheScreen()
  })

  test('says when nobody has the ID', async () => {
    const app = await openShareSheet((await officeFolder(server)).owner)

    await app.type('معرّف المستلم', '2222222')

    expect(await app.see('لا يوجد مستخدم بهذا المعرّف')).toBeOnTheScreen()
  })

  test('refuses your own ID', async () => {
    const { owner } = await officeFolder(server)
    const app = await openShareSheet(owner)

    await app.type('معرّف المستلم', owner.user.publicId)

    expect(await app.see('لا يمكنك المشاركة مع نفسك')).toBeOnTheScreen()
  })

  test('disables Upload on a single file', async () => {
    const owner = await server.signUp()
    await addFile(owner, null, { name: 'عقد.txt' })

    const app = await openShareSheet(owner, 'عقد.txt')

    expect(await app.control('رفع الملفات')).toBeDisabled()
  })

  test('looks a person up again, and does not share blindly, after a look-up was lost', async () => {
    const { user } = await server.signUp({ displayName: 'ليلى' })
    const app = await openShareSheet((await officeFolder(server)).owner)
    app.controls.network.set('offline')
    await app.type('معرّف المستلم', user.publicId)
    await app.see(/تعذّر الوصول إلى الخادم/)
    app.controls.network.set('wifi')

    await app.press('مشاركة')

    await app.see('ليلى')
    const sharing = expect.objectContaining({ method: 'POST', path: '/shares' })
    expect(app.controls.network.requests).not.toContainEqual(sharing)
  })

  test('keeps what a participant already has when their ID is typed again', async () => {
    const { owner, recipient, file } = await officeFolder(server, { rename: true })
    const app = await openShareSheet(owner)
    await app.type('معرّف المستلم', recipient.user.publicId)
    await eventually(() => expect(app.texts().filter((text) => text === 'عمر')).toHaveLength(2))

    await app.press('الحذف')
    await app.press('حفظ الصلاحيات')

    await app.see('تمت المشاركة مع عمر')
    expect(await rightsOver(recipient, file)).toMatchObject({ rename: true, delete: true })
  })

  test('says beside the field that the item is that person\'s own', async () => {
    const { owner, recipient } = await officeFolder(server, { reshare: true })
    const app = await openApp({ server, email: recipient.email })
    await app.press('المشاركات')
    await choose(app, 'عمل', 'مشاركة')
    await app.type('معرّف المستلم', owner.user.publicId)
    await app.see('سلمى')

    await app.press('مشاركة')

    await app.see('هذا الشخص هو مالك العنصر')
    expect(app.texts()).not.toContain('سلمى')
  })

  test('lets a resharer pass on only what they hold', async () => {
    const { recipient } = await officeFolder(server, { reshare: true, upload: true })
    const app = await openApp({ server, email: recipient.email })
    await app.press('المشاركات')

    await choose(app, 'عمل', 'مشاركة')

    expect(await app.control('رفع الملفات')).toBeEnabled()
    expect(await app.control('الحذف')).toBeDisabled()
  })
})

describe('the list of participants', () => {
  test('tells the owner who added a participant', async () => {
    const { owner, recipient, folder } = await officeFolder(server, { reshare: true })
    await share(recipient, folder, await server.signUp())

    const app = await openShareSheet(owner)

    expect(await app.see('عرض فقط · عن طريق عمر')).toBeOnTheScreen()
  })

  test('edits what a participant may do', async () => {
    const { owner, recipient, folder } = await officeFolder(server)
    const app = await openShareSheet(owner)

    await app.press('تعديل صلاحيات عمر')
    await app.control('حفظ الصلاحيات')
    await app.press('رفع الملفات')
    await app.press('حفظ الصلاحيات')

    await app.see('تم حفظ الصلاحيات')
    expect(await rightsOver(recipient, folder)).toMatchObject({ upload: true })
  })

  test('tells the owner whose permissions limit a reshare', async () => {
    const { owner, recipient, folder } = await officeFolder(server, { reshare: true })
    await share(recipient, folder, await server.signUp({ displayName: 'ليلى' }))
    const app = await openShareSheet(owner)

    await app.press('تعديل صلاحيات ليلى')

    expect(await app.see('ليست من صلاحيات عمر')).toBeOnTheScreen()
  })

  test('warns that revoking from a file\'s sheet ends the share of its whole folder', async () => {
    const { owner } = await officeFolder(server)
    const app = await openApp({ server, email: owner.email })
    await app.press('عمل')
    await choose(app, 'عقد.txt', 'مشاركة')

    await app.press('إلغاء وصول عمر')

    expect(await app.see(/تشمل هذه المشاركة المجلد «عمل» كله/)).toBeOnTheScreen()
  })

  test('warns that a second share will keep a revoked person in', async () => {
    const { owner, recipient, file } = await officeFolder(server)
    await share(owner, file, recipient)
    const app = await openApp({ server, email: owner.email })
    await app.press('عمل')
    await choose(app, 'عقد.txt', 'مشاركة')
    const [revokeFirst] = await app.screen.findAllByText('إلغاء الوصول')

    fireEvent.press(revokeFirst)

    expect(await app.see(/لهذا الشخص مشاركة أخرى/)).toBeOnTheScreen()
  })
})
