// Signing a lost phone out from another.

import { DAY_MS } from '@khizana/common/time.js'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'

const server = serverForThisFile()

async function openDevices (options) {
  const app = await openApp({ server, ...options })
  await app.press('الإعدادات')
  await app.press('الأجهزة')

  return app
}

test('a phone that is signed out from another returns to Sign-in and keeps nothing', async () => {
  const lost = await openApp({ server, name: 'Galaxy S24' })
  await lost.see('لا توجد ملفات بعد')
  const app = await openDevices({ email: lost.email })

  await app.press('تسجيل الخروج من Galaxy S24')
  await app.press('تسجيل الخروج')

  await lost.control('تسجيل الدخول')
  await eventually(() => expect(lost.controls.storage.dump()).toEqual({}))
  expect(lost.controls.secrets.token()).toBeNull()
})

test('a phone that is signed out leaves the list', async () => {
  const { email } = await server.signUp({ deviceName: 'Galaxy S24' })
  const app = await openDevices({ email })

  await app.press('تسجيل الخروج من Galaxy S24')
  await app.press('تسجيل الخروج')

  await app.see('هذا الهاتف')
  await eventually(() => expect(app.texts()).not.toContain('Galaxy S24'))
})

test('signing out a phone that has already left is no failure', async () => {
  const lost = await server.signUp({ deviceName: 'Galaxy S24' })
  const app = await openDevices({ email: lost.email })
  await app.press('تسجيل الخروج من Galaxy S24')
  await lost.post('/auth/signout')

  await app.press('تسجيل الخروج')

  expect(await app.see('تم تسجيل خروج الجهاز')).toBeVisible()
})

test('another phone is listed with the day on which it signed in', async () => {
  const { email } = await server.signUp()

  const app = await openDevices({ email, prepare: ({ controls }) => controls.clock.advance(7 * DAY_MS) })

  expect(await app.see(/تاريخ الدخول: \d+ /)).toBeVisible()
})

test('this phone and a lost one of the same model have buttons of different names', async () => {
  const lost = await server.signUp({ deviceName: 'iPhone' })
  const app = await openDevices({ email: lost.email, name: 'iPhone' })

  await app.press('تسجيل الخروج من iPhone')

  expect(await app.see('تسجيل الخروج من iPhone؟')).toBeVisible()
})
