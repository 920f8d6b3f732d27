// Opening files of each kind, and handing them out of the app.

import { fireEvent, waitFor } from '@testing-library/react-native'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { clip, photo } from '#test/support/pictures.js'
import { addFile, lock, PASSWORD, share } from '#test/support/sharing.js'

jest.mock('react-native-gesture-handler', () => require('#test/support/still-gallery.jsx'))
jest.mock('react-native-zoom-toolkit', () => require('#test/support/still-gallery.jsx'))

const server = serverForThisFile({ worker: true })

const BINARY = Buffer.from([0, 1, 2, 3])

async function appWith (files) {
  const owner = await server.signUp()
  for (const [name, bytes] of Object.entries(files)) await addFile(owner, null, { name, bytes })

  return openApp({ server, email: owner.email })
}

async function pageSays (app, message) {
  await waitFor(() => expect(app.controls.webViews).toHaveLength(1))
  app.controls.webViews[0].send(JSON.stringify(message))
}

const pictureUris = (app) => app.screen.UNSAFE_queryAllByProps({ resizeMode: 'contain' })
  .map(({ props }) => props.source.uri)

test('a photo shows its thumbnail until its preview is drawn', async () => {
  const app = await appWith({ 'بحر.jpg': await photo({}) })
  await app.press('بحر.jpg')
  const preview = await app.screen.findByRole('img', { name: 'بحر.jpg' })
  expect(pictureUris(app)).toContainEqual(expect.stringContaining('thumbnail'))

  fireEvent(preview, 'load', { nativeEvent: { source: { width: 3, height: 2 } } })

  await waitFor(() => expect(pictureUris(app)).not.toContainEqual(expect.stringContaining('thumbnail')))
})

test('the next photo of a folder is one step away, past files of other kinds', async () => {
  const app = await appWith({ '1.jpg': await photo({ seed: 1 }), '2.bin': BINARY, '3.jpg': await photo({ seed: 3 }) })
  await app.press('1.jpg')

  await app.press('التالي')

  await app.see('3.jpg')
  expect(await app.control('التالي')).toBeDisabled()
})

test('deleting a photo goes on to the next, and deletes no other', async () => {
  const app = await appWith({ '1.jpg': await photo({ seed: 1 }), '2.jpg': await photo({ seed: 2 }) })
  await app.press('1.jpg')
  await app.control('التالي')

  await app.press('خيارات «1.jpg»')
  await app.press('حذف')

  await app.screen.findByRole('img', { name: '2.jpg' })
  expect(app.hasControl('السابق')).toBe(false)
  expect((await app.account().api.files.items({ folderId: 'root' })).items).toMatchObject([{ name: '2.jpg' }])
})

test('a video streams from the server without being downloaded first', async () => {
  const app = await appWith({ 'حفل.mp4': await clip({}) })

  await app.press('حفل.mp4')

  await waitFor(() => expect(app.controls.videos).toHaveLength(1))
  const { uri, headers } = app.controls.videos[0].source
  expect((await fetch(uri, { headers: { ...headers, Range: 'bytes=10-19' } })).status).toBe(206)
  expect(app.controls.files.paths().join()).not.toContain('content')
})

test("a protected PDF's password goes to the page and not to the server", async () => {
  const app = await appWith({ 'كشف.pdf': Buffer.from('%PDF-1.7') })
  await app.press('كشف.pdf')
  await pageSays(app, { kind: 'needsPassword', wasWrong: false })

  await app.type('كلمة مرور الملف', 'secret')
  await app.press('فتح')

  expect(app.controls.webViews[0].received).toEqual(['{"kind":"password","password":"secret"}'])
})

test('a document that cannot be drawn offers its download', async () => {
  const app = await appWith({ 'تالف.pdf': Buffer.from('%PDF-1.7') })
  await app.press('تالف.pdf')

  await pageSays(app, { kind: 'unreadable' })

  await app.see('تعذّر عرض هذا الملف')
  expect(app.hasControl('تنزيل')).toBe(true)
})

test('a document that was not kept opens by itself when the network returns', async () => {
  const app = await appWith({ 'قائمة.txt': Buffer.from('خبز') })
  await app.see('قائمة.txt')
  app.controls.network.set('offline')
  await app.press('قائمة.txt')
  await pageSays(app, { kind: 'ready' })
  await app.see('هذا الملف غير متاح دون اتصال')

  app.controls.network.set('wifi')

  await waitFor(() => expect(app.controls.webViews[0].received).toContain('{"kind":"show","format":"text"}'))
})

test('a file with no preview shows its details, and downloads to the phone', async () => {
  const app = await appWith({ 'مخطط.dwg': BINARY })
  await app.press('مخطط.dwg')
  await app.see('ملف DWG')

  await app.press('تنزيل')
  await app.press('الحفظ في ملفات الهاتف')

  await app.see('حُفظ في ملفات الهاتف')
  expect(app.controls.picker.saved.map(({ name, bytes }) => [name, [...bytes]])).toEqual([['مخطط.dwg', [...BINARY]]])
})

test('a file that is revoked while it is open disappears', async () => {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const file = await addFile(owner, null, { name: 'مخطط.dwg', bytes: BINARY })
  const given = await share(owner, file, recipient)
  const app = await openApp({ server, email: recipient.email })
  await app.restart({ url: `khizana://view/${file.id}` })
  await app.see('مخطط.dwg')

  await owner.delete(`/shares/${given.id}`)

  await app.see('لا تملك صلاحية الوصول')
  expect(app.texts()).not.toContain('مخطط.dwg')
})

async function appWithLockedFolder () {
  const owner = await server.signUp()
  const folder = await owner.createFolder('خاص')
  await addFile(owner, null, { name: 'عام.txt' })
  await addFile(owner, folder, { name: 'سري.dwg', bytes: BINARY })
  await lock(owner, folder)

  return openApp({ server, email: owner.email })
}

async function unlock (app) {
  await app.type('كلمة المرور', PASSWORD)
  await app.press('فتح المجلد')
}

test('an open locked file asks for the password again after the app was in the background', async () => {
  const app = await appWithLockedFolder()
  await app.press('خاص')
  await unlock(app)
  await app.press('سري.dwg')
  await app.see('ملف DWG')

  app.controls.appState.set('background')
  await app.seeNo('سري.dwg')
  app.controls.appState.set('active')
  await unlock(app)

  await app.see('ملف DWG')
})

async function savedArchive (app) {
  await app.press('الحفظ في ملفات الهاتف')
  await app.see('حُفظ في ملفات الهاتف')

  return Buffer.from(app.controls.picker.saved[0].bytes).toString()
}

test('the archive of an account says first which locked folder it leaves out', async () => {
  const app = await appWithLockedFolder()
  await app.press('الإعدادات')
  await app.press('تنزيل كل ملفاتي')

  await app.see('لن يشمل التنزيل مجلدًا محميًا بكلمة مرور: «خاص».')

  const zip = await savedArchive(app)
  expect([zip.includes('عام.txt'), zip.includes('سري.dwg')]).toEqual([true, false])
})

test('a locked folder joins the archive once it is unlocked from the sheet', async () => {
  const app = await appWithLockedFolder()
  await app.press('الإعدادات')
  await app.press('تنزيل كل ملفاتي')

  await app.press('فتح «خاص» لتضمينه')
  await unlock(app)
  await app.see(/^ملفان/)

  expect(await savedArchive(app)).toContain('خاص/سري.dwg')
})

test('Settings shows the room that offline files take, and clears them after asking', async () => {
  const app = await appWith({ 'مخطط.dwg': BINARY })
  await app.longPress('مخطط.dwg')
  await app.press('الإتاحة دون اتصال')
  await app.screen.findByLabelText('متاح دون اتصال')
  await app.press('الإعدادات')
  await app.press('الملفات دون اتصال')
  await app.see('4 B')

  await app.press('إزالة الكل')
  await app.press('إزالة')

  await app.see('لا توجد ملفات متاحة دون اتصال')
  expect(app.controls.files.paths()).toEqual([])
})
