// index.js itself, on the real adapters and libraries, with only the native modules mocked.

import { render, screen } from '@testing-library/react-native'

import { createHands } from '#test/support/hands.js'

import { phoneForThisFile } from './support/phone-entry.js'

jest.mock('react-native-vision-camera', () => { throw new Error('The camera was loaded at the start') })
jest.mock('react-native-video', () => { throw new Error('The video player was loaded at the start') })
jest.mock('react-native-webview', () => { throw new Error('The document viewer was loaded at the start') })

const { server, runEntry } = phoneForThisFile({ appState: 'active' })

test('the phone entry reaches Sign-in, and Files after it, with no camera, video or PDF code', async () => {
  const App = runEntry()
  render(<App />)
  const app = createHands({ screen })

  await app.type('البريد الإلكتروني', 'layla@example.com')
  await app.press('تسجيل الدخول')
  await app.see(/أرسلنا رمزًا/)
  await app.type('رمز الدخول', await server.codeFor('layla@example.com'))

  expect(await app.see('لا توجد ملفات بعد')).toBeVisible()
})
