// The QR reader.

import { isolateLtr } from '#strings/format.js'
import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'

const server = serverForThisFile()

async function openReader (prepare) {
  const app = await openApp({ server, prepare })
  await app.press('الأدوات')
  await app.press('مسح رمز QR')

  return app
}

const cameraIs = (app, on) => eventually(() => expect(app.controls.scannerIsOn()).toBe(on))

async function scan (text) {
  const app = await openReader()
  await cameraIs(app, true)
  app.controls.scan(text)

  return app
}

test('a scanned address names the site it really leads to', async () => {
  const app = await scan('https://bank.example@other.example/login')

  expect(await app.see('other.example')).toBeVisible()
})

test('scanned text that is not a web address can be copied but not opened', async () => {
  const app = await scan('tel:+96812345678')

  await app.press('نسخ')

  expect(app.controls.clipboard.text()).toBe('tel:+96812345678')
  expect(app.hasControl('فتح الرابط')).toBe(false)
})

test('each line of a scanned contact card keeps its own order', async () => {
  const app = await scan('FN:سلمى\r\nTEL:+968 9123 4567')

  const shown = await app.see(/TEL/)

  expect(shown).toHaveTextContent(isolateLtr('TEL:+968 9123 4567'), { exact: false })
})

test('the camera stops after a scan, and starts again for the next', async () => {
  const app = await scan('مرحبًا')
  await cameraIs(app, false)

  await app.press('مسح رمز آخر')

  await cameraIs(app, true)
})

test('the camera stops while the app is in the background', async () => {
  const app = await openReader()
  await cameraIs(app, true)

  app.controls.appState.set('background')

  await cameraIs(app, false)
})

test('a denied camera offers Settings, and starts once it has been allowed there', async () => {
  const app = await openReader(({ controls }) => controls.camera.answerWith('denied'))

  await app.press('فتح الإعدادات')
  app.controls.appState.set('background')
  app.controls.camera.setPermission('granted')
  app.controls.appState.set('active')

  expect(app.controls.linking.opened).toEqual(['settings'])
  await cameraIs(app, true)
})
