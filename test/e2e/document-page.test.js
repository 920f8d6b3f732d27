// The page that shows PDFs and text on the phone, run in a real browser.

import { execFileSync } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { after, test } from 'node:test'

import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js'
import { expect } from 'expect'

import { startDocumentPages } from '#test/support/document-page.js'
import { pdf, scannedPdf } from '#test/support/documents.js'
import { eventually } from '#test/support/eventually.js'

const { SAMPLES_DIR } = process.env
const pages = await startDocumentPages()
after(pages.stop)

async function showing (context, { platform, ...document }) {
  const view = await pages.open({ platform })
  context.after(() => view.page.close())
  await view.show(document)

  return view
}

const showingPdf = (context, bytes, platform) => showing(context, { bytes, mime: 'application/pdf', platform })
const hears = (view, message) => eventually(() => expect(view.messages).toContainEqual(message))

async function showingText (context, bytes) {
  const view = await showing(context, { bytes, mime: 'text/plain' })
  await hears(view, { kind: 'shown' })

  return { ...view, text: (await view.page.locator('#text').textContent()).trimEnd() }
}

test('a real Arabic PDF is drawn, with its eight pages', { skip: !SAMPLES_DIR }, async (context) => {
  const view = await showingPdf(context, await readFile(join(SAMPLES_DIR, 'arabic-manual.pdf')))

  await hears(view, { kind: 'page', number: 1, count: 8 })
  expect(await view.inkOnFirstPage()).toBeGreaterThan(0.002)
})

test('a long PDF draws only the pages in view, and follows the scroll to its last', async (context) => {
  const view = await showingPdf(context, await pdf({ pageCount: 100 }), 'ios')
  await hears(view, { kind: 'shown' })

  await view.page.locator('#pdf').evaluate((pane) => pane.scrollTo(0, pane.scrollHeight))

  await view.page.getByText('Page 100').waitFor()
  await hears(view, { kind: 'page', number: 100, count: 100 })
  expect(await view.page.locator('canvas').count()).toBeLessThan(12)
})

test('a pinch enlarges a PDF', async (context) => {
  const view = await showingPdf(context, await pdf())
  await hears(view, { kind: 'shown' })
  const devTools = await view.page.context().newCDPSession(view.page)
  const fingers = (apart) => [{ id: 0, x: 195 - apart, y: 300 }, { id: 1, x: 195 + apart, y: 300 }]

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) })
  for (const apart of [60, 120, 180]) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) })
  }

  const pageWidth = () => view.page.locator('.page').evaluate((sheet) => sheet.clientWidth)
  await eventually(async () => expect(await pageWidth()).toBeGreaterThan(2 * 390))
})

test('a scanned page is drawn by a decoder that is inside the page', async (context) => {
  const blackSquare = '-v error -f lavfi -i color=black:64x64 -frames:v 1 -pix_fmt rgb24 -c:v jpeg2000 -f image2 -'
  const picture = execFileSync('ffmpeg', blackSquare.split(' '))

  const view = await showingPdf(context, await scannedPdf({ picture, side: 64 }))

  await hears(view, { kind: 'shown' })
  expect(await view.inkOnFirstPage()).toBeGreaterThan(0.9)
})

test('a protected PDF asks again after a wrong password, and opens with the right one', async (context) => {
  const view = await showingPdf(context, await pdf({ password: 'مفتاح' }))
  await hears(view, { kind: 'needsPassword', wasWrong: false })

  await view.post({ kind: 'password', password: 'خطأ' })
  await hears(view, { kind: 'needsPassword', wasWrong: true })
  await view.post({ kind: 'password', password: 'مفتاح' })

  await hears(view, { kind: 'shown' })
})

test('a PDF password may be typed in Arabic digits', async (context) => {
  const view = await showingPdf(context, await pdf({ password: '1234' }))
  await hears(view, { kind: 'needsPassword', wasWrong: false })

  await view.post({ kind: 'password', password: '١٢٣٤' })

  await hears(view, { kind: 'shown' })
})

test('a broken PDF is reported as unreadable', async (context) => {
  const view = await showingPdf(context, Buffer.from('%PDF-1.7\nnothing follows'))

  await hears(view, { kind: 'unreadable' })
})

test('markup in a text file stays text', async (context) => {
  const markup = '</pre><script>document.title = "ran"</script><img src="x"><b>غامق</b>'

  const view = await showingText(context, Buffer.from(markup))

  expect(view.text).toBe(markup)
  expect(await view.page.locator('#text :not(pre)').count()).toBe(0)
})

test('a single line that spans several messages arrives whole, in blocks', async (context) => {
  const text = Array.from({ length: 50000 }, (_, id) => `{"الرقم":${id}}`).join()

  const view = await showingText(context, Buffer.from(text))

  expect(view.text === text).toBe(true)
  expect(await view.page.locator('pre').count()).toBeGreaterThan(50)
})

test('Arabic saved as Windows-1256 reads correctly', async (context) => {
  const view = await showingText(context, Buffer.from(createSinglebyteEncoder('windows-1256')('حليب، خبز')))

  expect(view.text).toBe('حليب، خبز')
})
