// The shortener, the QR reader and the QR generator.

import { Svg } from 'react-native-svg'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/phone.js'
import { decodeQrCode, paintQrCode } from '#test/support/read-qr.js'

const server = serverForThisFile()

async function openTool (name, prepare) {
  const app = await openApp({ server, prepare })
  await app.press('الأدوات')
  await app.press(name)

  return app
}

async function generate (text) {
  const app = await openTool('إنشاء رمز QR')
  await app.type('النص أو الرابط', text)
  await app.press('إنشاء الرمز')

  return app
}

const cameraIs = (app, on) => eventually(() => expect(app.controls.scannerIsOn()).toBe(on))

async function scan (text) {
  const app = await openTool('مسح رمز QR')
  await cameraIs(app, true)
  app.controls.scan(text)

  return app
}

test('an address with no scheme is told what it lacks', async () => {
  const app = await openTool('اختصار رابط')

  await app.type('الرابط الطويل', 'example.com')
  await app.press('اختصار')

  await app.see(/يجب أن يبدأ الرابط بـ https/)
})

test('a short link leaves the screen when its address is edited', async () => {
  const app = await openTool('اختصار رابط')
  await app.type('الرابط الطويل', ' https://example.com/a ')
  await app.press('اختصار')
  await app.see('الرابط القصير')

  await app.type('الرابط الطويل', 'https://example.com/b')

  await app.seeNo('الرابط القصير')
})

test('a code of 1,000 Arabic letters can be read back', async () => {
  const text = ''.padEnd(1000, 'أبجدهوزحطيكلمنسعفصقرشتثخذضظغ')

  const app = await generate(text)

  expect(await decodeQrCode(await paintQrCode(app))).toBe(text)
})

test('1,001 letters are refused with the limit', async () => {
  const app = await generate('ض'.repeat(1001))

  await app.see('النص أطول من 1,000 حرف')
})

test('1,000 emoji, which no code can hold, get a message', async () => {
  const app = await generate('🌴'.repeat(1000))

  await app.see(/لا يتسع رمز واحد لهذا النص/)
})

test('saving a code puts its picture in the gallery and leaves no file behind', async () => {
  const app = await generate('مرحبًا')
  const png = await paintQrCode(app)
  app.screen.UNSAFE_getAllByType(Svg).at(-1).instance.toDataURL = (give) => give(png.toString('base64'))

  await app.press('الحفظ في المعرض')
  await app.see('تم حفظ الرمز في المعرض')

  expect(await decodeQrCode(app.controls.gallery.saved[0].bytes)).toBe('مرحبًا')
  expect(app.controls.files.paths()).toEqual([])
})

test('a scanned address names the site it really leads to', async () => {
  const app = await scan('https://bank.example@other.example/login')

  await app.see('other.example')
})

test('scanned text that is not a web address can be copied but not opened', async () => {
  const app = await scan('tel:+96812345678')

  await app.press('نسخ')

  expect(app.controls.clipboard.text()).toBe('tel:+96812345678')
  expect(app.hasControl('فتح الرابط')).toBe(false)
})

test('the camera stops after a scan, and starts again for the next', async () => {
  const app = await scan('مرحبًا')
  await cameraIs(app, false)

  await app.press('مسح رمز آخر')

  await cameraIs(app, true)
})

test('the camera stops while the app is in the background', async () => {
  const app = await openTool('مسح رمز QR')
  await cameraIs(app, true)

  app.controls.appState.set('background')

  await cameraIs(app, false)
})

test('a denied camera offers Settings, and starts once it has been allowed there', async () => {
  const app = await openTool('مسح رمز QR', ({ controls }) => controls.camera.answerWith('denied'))

  await app.press('فتح الإعدادات')
  app.controls.appState.set('background')
  app.controls.camera.setPermission('granted')
  app.controls.appState.set('active')

  expect(app.controls.linking.opened).toEqual(['settings'])
  await cameraIs(app, true)
})
