// A PDF opens on a plane. The web view here is Chromium, running the very page that the app ships.

import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { Platform, View } from 'react-native'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { startDocumentPages } from '#test/support/document-page.js'
import { addFile } from '#test/support/sharing.js'

const HALF_BLACK_PDF = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 400 400] /Contents 4 0 R >> endobj
4 0 obj << /Length 16 >> stream
0 0 400 200 re f
endstream endobj
trailer << /Root 1 0 R >>`

const server = serverForThisFile()
let pages = null
let openedPage = null

beforeAll(async () => { pages = await startDocumentPages() })
afterAll(() => pages?.stop())

function ChromiumView ({ onMessage, ref }) {
  const hear = useEffectEvent(onMessage)

  useEffect(() => {
    openedPage = pages.open({ platform: Platform.OS, onMessage: (text) => hear(text) })
  }, [])
  useImperativeHandle(ref, () => ({ postMessage: async (text) => (await openedPage).postText(text) }), [])

  return <View />
}

test('check 10: a PDF kept offline is drawn in airplane mode, under the offline banner', async () => {
  const owner = await server.signUp()
  await addFile(owner, null, { name: 'تذكرة.pdf', bytes: Buffer.from(HALF_BLACK_PDF) })
  const app = await openApp({ server, email: owner.email, components: { WebView: ChromiumView } })
  await app.longPress('تذكرة.pdf')
  await app.press('الإتاحة دون اتصال')
  await app.screen.findByLabelText('متاح دون اتصال')

  app.controls.network.set('offline')
  app.controls.files.emptyCache()
  await app.restart()
  await app.press('تذكرة.pdf')

  await app.see('الصفحة 1 من 1')
  await app.see(/أنت دون اتصال/)
  expect(await (await openedPage).inkOnFirstPage()).toBeCloseTo(0.5, 1)
})
