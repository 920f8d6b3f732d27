// The QR generator.

import { Svg } from 'react-native-svg'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { decodeQrCode, paintQrCode } from '#test/support/read-qr.js'

const server = serverForThisFile()

async function typeText (text) {
  const app = await openApp({ server })
  await app.press('الأدوات')
  await app.press('إنشاء رمز QR')
  await app.type('النص أو الرابط', text)

  return app
}

async function generate (text) {
  const app = await typeText(text)
  await app.press('إنشاء الرمز')

  return app
}

test('a code of 1,000 Arabic letters can be read back', async () => {
  const text = ''.padEnd(1000, 'أبجدهوزحطيكلمنسعفصقرشتثخذضظغ')

  const app = await generate(text)

  expect(await decodeQrCode(await paintQrCode(app))).toBe(text)
})

test('1,001 letters are refused with the limit', async () => {
  const app = await generate('ض'.repeat(1001))

  expect(await app.see('النص أطول من 1,000 حرف')).toBeVisible()
})

test('1,000 emoji, which no code can hold, get a message', async () => {
  const app = await generate('🌴'.repeat(1000))

  expect(await app.see(/لا يتسع رمز واحد لهذا النص/)).toBeVisible()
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

test('a text that has no code yet is not lost without a question', async () => {
  const app = await typeText('مرحبًا')

  await app.press('رجوع')
  await app.press('متابعة الكتابة')

  expect(app.screen.getByLabelText('النص أو الرابط')).toHaveDisplayValue('مرحبًا')
})
