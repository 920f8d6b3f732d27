// A folder's password and the app's biometric lock.

import { MINUTE_MS } from '@khizana/common/time.js'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { answerPrompt, makePrivateFolder } from '#test/support/locks.js'

const server = serverForThisFile()

const withOpenFolder = (app) => makePrivateFolder(app, { password: null })

test('check 8: five wrong passwords block a folder for five minutes, and then the right one opens it', async () => {
  const app = await openApp({ server, prepare: withOpenFolder })
  async function tryPassword (password, answer) {
    await app.type('كلمة المرور', password)
    await app.press('فتح المجلد')

    return app.see(answer)
  }
  await app.longPress('خاص')
  await app.press('حماية بكلمة مرور')
  await app.type('كلمة المرور', '1234')
  await app.type('تأكيد كلمة المرور', '1234')
  await app.press('حماية المجلد')
  await app.see('محمي بكلمة مرور')
  await app.press('خاص')

  await tryPassword('0000', /بقيت 4 محاولات/)
  await tryPassword('0000', /بقيت 3 محاولات/)
  await tryPassword('0000', /بقيت محاولتان/)
  await tryPassword('0000', /بقيت محاولة واحدة/)
  await tryPassword('0000', 'كلمة المرور غير صحيحة. أعد المحاولة بعد 5 دقائق.')
  await server.advanceClock(4 * MINUTE_MS)
  await tryPassword('1234', 'محاولات خاطئة كثيرة. أعد المحاولة بعد دقيقة.')
  await server.advanceClock(MINUTE_MS)

  expect(await tryPassword('1234', 'وصية.txt')).toBeVisible()
})

test('check 9: after two minutes in the background the prompt comes before any content', async () => {
  const app = await openApp({ server, prepare: withOpenFolder })
  await app.press('الإعدادات')
  await app.press('قفل التطبيق')
  await answerPrompt(app, 'face')
  await app.screen.findByRole('switch', { name: 'قفل التطبيق', checked: true })
  await app.press('الملفات')
  await app.see('خاص')

  app.controls.appState.set('background')
  await app.seeNo('خاص')
  app.controls.clock.advance(2 * MINUTE_MS)
  app.controls.appState.set('active')

  await app.see('خِزانة مقفلة')
  expect(app.controls.biometrics.prompt()).toMatchObject({ title: 'فتح خِزانة' })
  expect(app.screen.queryByText(/خاص/, { includeHiddenElements: true })).toBeNull()

  await answerPrompt(app, 'face')
  expect(await app.see('خاص')).toBeVisible()
})
