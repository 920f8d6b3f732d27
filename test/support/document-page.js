// The document page that ships in the app, built afresh and opened in Chromium as a phone opens it:
// over file://, with no network.

import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'

import { sendDocument } from '#core/content/send-document.js'

import { launchBrowser } from './browser.js'

const PHONE = { viewport: { width: 390, height: 700 }, hasTouch: true, isMobile: true, offline: true }

export async function startDocumentPages () {
  const folder = await mkdtemp(join(tmpdir(), 'khizana-document-page-'))
  const path = join(folder, 'index.html')
  // In a process of its own, since Jest cannot load Vite.
  await promisify(execFile)(process.execPath, ['document-page/build.js', path])

  const browser = await launchBrowser()
  const context = await browser.newContext(PHONE)

  async function stop () {
    await browser.close()
    await rm(folder, { recursive: true })
  }

  return { open: (options) => openPage({ context, path, ...options }), stop }
}

async function openPage ({ context, path, platform = 'android', onMessage }) {
  const page = await context.newPage()
  const messages = []

  await page.exposeFunction('hearPage', (text) => {
    messages.push(JSON.parse(text))
    onMessage?.(text)
  })
  await page.addInitScript(() => { window.ReactNativeWebView = { postMessage: window.hearPage } })
  await page.goto(pathToFileURL(path).href)

  // This is how react-native-webview delivers a message on each platform.
  const postText = (data) => page.evaluate((sent) => {
    const target = sent.platform === 'android' ? document : window
    target.dispatchEvent(new MessageEvent('message', { data: sent.data }))
  }, { data, platform })
  const post = (message) => postText(JSON.stringify(message))

  function show ({ bytes, mime }) {
    const read = ({ start, length }) => bytes.toString('base64', start, start + length)

    return sendDocument({ file: { name: 'ملف', mime, sizeBytes: bytes.length }, read, look: {}, post })
  }

  return { page, messages, post, postText, show, inkOnFirstPage: () => page.evaluate(shareOfDarkPixels) }
}

function shareOfDarkPixels () {
  const canvas = document.querySelector('canvas')
  if (!canvas) return 0

  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  const darkReds = data.filter((value, index) => index % 4 === 0 && value < 128)

  return darkReds.length / (canvas.width * canvas.height)
}
