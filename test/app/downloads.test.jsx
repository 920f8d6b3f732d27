// Saving a file, or a zip of many, to the phone.

import { appWith, appWithLockedFolder, BINARY, unlock } from '#test/support/app-with-files.jsx'
import { serverForThisFile } from '#test/support/app.jsx'

const server = serverForThisFile()

async function savedArchive (app) {
  await app.press('الحفظ في ملفات الهاتف')
  await app.see('حُفظ في ملفات الهاتف')

  return Buffer.from(app.controls.picker.saved[0].bytes).toString()
}

test('a file with no preview shows its details, and downloads to the phone', async () => {
  const app = await appWith(server, { 'مخطط.dwg': BINARY })
  await app.press('مخطط.dwg')
  await app.see('ملف DWG')

  await app.press('تنزيل')
  await app.press('الحفظ في ملفات الهاتف')

  await app.see('حُفظ في ملفات الهاتف')
  expect(app.controls.picker.saved.map(({ name, bytes }) => [name, [...bytes]])).toEqual([['مخطط.dwg', [...BINARY]]])
})

async function saveWhileOffline () {
  const app = await appWith(server, { 'مخطط.dwg': BINARY })
  await app.press('مخطط.dwg')
  app.controls.network.set('offline')
  await app.press('تنزيل')
  await app.press('الحفظ في ملفات الهاتف')
  await app.see('بانتظار الاتصال')

  return app
}

test('a download waits while offline, and goes on by itself when the connection returns', async () => {
  const app = await saveWhileOffline()

  app.controls.network.set('wifi')

  await app.see('حُفظ في ملفات الهاتف')
  expect(app.controls.picker.saved).toHaveLength(1)
})

test('a download that waits can be cancelled', async () => {
  const app = await saveWhileOffline()

  await app.press('إلغاء التنزيل')

  expect(await app.control('الحفظ في ملفات الهاتف')).toBeEnabled()
})

test('the archive of an account says first which locked folder it leaves out', async () => {
  const app = await appWithLockedFolder(server)
  await app.press('الإعدادات')
  await app.press('تنزيل كل ملفاتي')

  await app.see('لن يشمل التنزيل مجلدًا محميًا بكلمة مرور: «خاص».')

  const zip = await savedArchive(app)
  expect([zip.includes('عام.txt'), zip.includes('سري.dwg')]).toEqual([true, false])
})

test('a locked folder joins the archive once it is unlocked from the sheet', async () => {
  const app = await appWithLockedFolder(server)
  await app.press('الإعدادات')
  await app.press('تنزيل كل ملفاتي')

  await app.press('فتح «خاص» لتضمينه')
  await unlock(app)
  await app.see(/^ملفان/)

  expect(await savedArchive(app)).toContain('خاص/سري.dwg')
})

test('an archive of too many items says so, and offers no useless Retry', async () => {
  const app = await appWith(server, {})
  const headers = { 'Error-Code': 'invalid_request' }
  const refusal = () => Response.json({ error: { reason: 'tooManyItems' } }, { status: 400, headers })
  app.controls.network.intercept(({ path }, send) => path.endsWith('/archive/plan') ? refusal() : send())

  await app.press('الإعدادات')
  await app.press('تنزيل كل ملفاتي')

  await app.see(/أكثر من أن يجمعها ملف مضغوط واحد/)
  expect(app.hasControl('إعادة المحاولة')).toBe(false)
})
