// PDFs and text files in the Viewer. The test speaks for the document page.

import { act, waitFor } from '@testing-library/react-native'

import { appWith } from '#test/support/app-with-files.jsx'
import { serverForThisFile } from '#test/support/app.jsx'

const SHOW_TEXT = '{"kind":"show","format":"text"}'

const server = serverForThisFile()

async function pageSays (app, message) {
  await waitFor(() => expect(app.controls.webViews).toHaveLength(1))
  app.controls.webViews[0].send(JSON.stringify(message))
}

test("a protected PDF's password goes to the page and not to the server", async () => {
  const app = await appWith(server, { 'كشف.pdf': Buffer.from('%PDF-1.7') })
  await app.press('كشف.pdf')
  await pageSays(app, { kind: 'needsPassword', wasWrong: false })

  await app.type('كلمة مرور الملف', 'secret')
  await app.press('فتح')

  expect(app.controls.webViews[0].received).toEqual(['{"kind":"password","password":"secret"}'])
})

test('a document that cannot be drawn offers its download', async () => {
  const app = await appWith(server, { 'تالف.pdf': Buffer.from('%PDF-1.7') })
  await app.press('تالف.pdf')

  await pageSays(app, { kind: 'unreadable' })

  await app.see('تعذّر عرض هذا الملف')
  expect(app.hasControl('تنزيل')).toBe(true)
})

test('a document that was not kept opens by itself when the network returns', async () => {
  const app = await appWith(server, { 'قائمة.txt': Buffer.from('خبز') })
  await app.see('قائمة.txt')
  app.controls.network.set('offline')
  await app.press('قائمة.txt')
  await pageSays(app, { kind: 'ready' })
  await app.see('هذا الملف غير متاح دون اتصال')

  app.controls.network.set('wifi')

  await waitFor(() => expect(app.controls.webViews[0].received).toContain(SHOW_TEXT))
})

test('a document whose web view the system ended opens again on Retry', async () => {
  const app = await appWith(server, { 'قائمة.txt': Buffer.from('خبز') })
  await app.press('قائمة.txt')
  await pageSays(app, { kind: 'ready' })
  await act(async () => app.controls.webViews[0].fail())

  await app.press('إعادة المحاولة')
  await pageSays(app, { kind: 'ready' })

  await waitFor(() => expect(app.controls.webViews[0].received).toContain(SHOW_TEXT))
})
