// A QR code that the app draws is one that a reader can read.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'
import { createHttpClient } from '#test/support/http-client.js'
import { decodeQrCode, paintQrCode } from '#test/support/read-qr.js'

const server = serverForThisFile()

test('check 12: the QR code of a short link scans to the same text, and Open goes to the target', async () => {
  const target = 'https://example.com/مقالات/صلالة'
  const app = await openApp({ server })
  await app.press('الأدوات')
  await app.press('اختصار رابط')
  await app.type('الرابط الطويل', target)
  await app.press('اختصار')
  await app.press('نسخ الرابط')
  await app.press('رمز QR')
  const decoded = await decodeQrCode(await paintQrCode(app))

  await app.press('إغلاق')
  await app.press('رجوع')
  await app.press('مسح رمز QR')
  await eventually(() => expect(app.controls.scannerIsOn()).toBe(true))
  app.controls.scan(decoded)
  await app.see(app.controls.clipboard.text())
  await app.press('فتح الرابط')

  await eventually(() => expect(app.controls.linking.opened).toEqual([decoded]))
  const redirect = await createHttpClient({ url: decoded }).get('')
  expect(redirect.headers.get('Location')).toBe(encodeURI(target))
})
