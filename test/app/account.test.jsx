// The account's own screens: plan, devices, deletion and return, and the screen after a crash.

import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { createStandInDevice } from '#dev/stand-ins/device.js'
import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { clientOf } from '#test/support/locks.js'
import { eventually } from '#test/support/phone.js'
import { ErrorBoundary } from '#views/components/error-boundary.jsx'
import { CoreContext } from '#views/hooks/use-core.js'

const server = serverForThisFile()

async function openSettingsPage (title, options) {
  const app = await openApp({ server, ...options })
  await app.press('الإعدادات')
  await app.press(title)

  return app
}

async function confirmDeletion (app, readCode = () => server.codeFor(app.email)) {
  await app.press('إرسال رمز التأكيد')
  await app.see(/أرسلنا رمزًا/)
  await app.type('رمز التأكيد', await readCode())
  await app.press('حذف حسابي')
}

async function openDeletedAccount () {
  const person = await server.signUp()
  await person.createFolder('ذكريات')
  const { requestId } = (await person.post('/auth/code', { email: person.email })).body
  await person.delete('/me', { requestId, code: await server.codeFor(person.email) })

  return openApp({ server, email: person.email })
}

test('Settings names the free plan', async () => {
  const app = await openApp({ server })

  await app.press('الإعدادات')

  expect(await app.see('المجانية · 50 GB')).toBeVisible()
})

test('a phone that is signed out from another returns to Sign-in and keeps nothing', async () => {
  const lost = await openApp({ server, name: 'Galaxy S24' })
  await lost.see('لا توجد ملفات بعد')
  const app = await openSettingsPage('الأجهزة', { email: lost.email })

  await app.press('تسجيل الخروج من Galaxy S24')
  await app.press('تسجيل الخروج')

  await lost.control('تسجيل الدخول')
  await eventually(() => expect(lost.controls.storage.dump()).toEqual({}))
  expect(lost.controls.secrets.token()).toBeNull()
})

test('a phone that is signed out leaves the list', async () => {
  const { email } = await server.signUp({ deviceName: 'Galaxy S24' })
  const app = await openSettingsPage('الأجهزة', { email })

  await app.press('تسجيل الخروج من Galaxy S24')
  await app.press('تسجيل الخروج')

  await app.see('هذا الهاتف')
  await eventually(() => expect(app.texts()).not.toContain('Galaxy S24'))
})

test('a wrong code deletes nothing', async () => {
  const app = await openSettingsPage('حذف الحساب')

  await confirmDeletion(app, () => '00000000')

  await app.see('الرمز غير صحيح أو انتهت صلاحيته')
  expect((await clientOf(app).get('/me')).status).toBe(200)
})

test('the mailed code deletes the account and signs its phones out', async () => {
  const otherPhone = await server.signUp()
  const app = await openSettingsPage('حذف الحساب', { email: otherPhone.email })

  await confirmDeletion(app)

  await app.control('تسجيل الدخول')
  expect((await otherPhone.get('/me')).code).toBe('signed_out')
})

test('signing in to a deleted account offers its files back', async () => {
  const app = await openDeletedAccount()

  await app.press('استعادة ملفاتي')

  expect(await app.see('ذكريات')).toBeVisible()
})

test('starting over opens a new, empty account', async () => {
  const app = await openDeletedAccount()

  await app.press('البدء بحساب فارغ')
  await app.press('حذف الملفات والبدء من جديد')

  await app.see('لا توجد ملفات بعد')
  expect(app.account().uid).not.toBe(app.user.uid)
})

describe('a screen that fails to draw', () => {
  const failure = new Error('broken')

  async function drawBrokenScreen () {
    const { device, controls } = createStandInDevice({})
    const trouble = { present: true }
    function Flaky () {
      if (trouble.present) throw failure

      return <Text>الملفات</Text>
    }

    jest.spyOn(console, 'error').mockImplementation(() => {})
    render(<CoreContext value={{ device }}><ErrorBoundary><Flaky /></ErrorBoundary></CoreContext>)
    await screen.findByText('حدث خطأ غير متوقع')

    return { controls, trouble }
  }

  afterEach(() => console.error.mockRestore())

  test('is reported', async () => {
    const { controls } = await drawBrokenScreen()

    expect(controls.crashReports.recorded).toEqual([failure])
  })

  test('is drawn again on Retry', async () => {
    const { trouble } = await drawBrokenScreen()
    trouble.present = false

    fireEvent.press(screen.getByRole('button', { name: 'إعادة المحاولة' }))

    expect(await screen.findByText('الملفات')).toBeVisible()
  })
})
