// index.js itself, on the real adapters and libraries, with only the native modules mocked.

import { render, screen } from '@testing-library/react-native'

import { createHands } from '#test/support/hands.js'

import { phoneForThisFile } from './support/phone-entry.js'

const { server, runEntry } = phoneForThisFile({ appState: 'active' })

test('the phone entry reaches Sign-in, and Files after it', async () => {
  const App = runEntry()
  render(<App />)
  const app = createHands({ screen })

  await app.type('البريد الإلكتروني', 'layla@example.com')
  await app.press('تسجيل الدخول')
  await app.see(/أرسلنا رمزًا/)
  await app.type('رمز الدخول', await server.codeFor('layla@example.com'))
  await app.press('تسجيل الدخول')

  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
})
