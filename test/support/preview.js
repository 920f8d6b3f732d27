// The app in Chromium, through the browser preview, against a real server of its own.

import { randomUUID } from 'node:crypto'

import { startBuiltPreview } from '#dev/preview/start-preview.js'
import { ENTRANCE_MS } from '#styles/tokens.js'

import { launchBrowser } from './browser.js'
import { startTestServer } from './server.js'

const SYSTEM_BARS = { top: 32, bottom: 16 }

export async function startBrowserPreview () {
  const server = await startTestServer({ worker: true })
  const started = [server]
  const stop = async () => {
    for (const part of started.reverse()) await part.stop()
  }

  try {
    const preview = await startBuiltPreview({ serverUrl: server.url, mailbox: server.mailbox })
    started.push(preview)

    const browser = await launchBrowser()
    started.push({ stop: () => closeGently(browser) })

    const parts = { server, browser, url: preview.url }
    return { ...parts, openPhone: (options) => openPhone({ ...parts, ...options }), stop }
  } catch (error) {
    await stop()
    throw error
  }
}

// A browser that just quits cuts its sockets, which the preview's proxy reports as errors.
async function closeGently (browser) {
  const pages = browser.contexts().flatMap((context) => context.pages())
  await Promise.all(pages.map((page) => page.goto('about:blank')))
  await browser.close()
}

/** A page that holds only the phone, signed in to a new account or to that of `email`. */
async function openPhone ({
  server, browser, url, signedIn = true, email = `${randomUUID()}@example.com`,
  width = 390, height = 844, scale = 1
}) {
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale })
  page.on('pageerror', (error) => console.error(error))

  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BARS })
  await page.goto(`${url}/phone.html`)

  if (signedIn) {
    const request = await page.evaluate((address) => window.phone.core.session.requestCode(address), email)
    const proof = { ...request, code: await server.codeFor(email) }
    await page.evaluate((fields) => window.phone.core.session.signIn(fields), proof)
  }

  async function screenshot (path) {
    await page.mouse.move(0, 0)
    await page.waitForTimeout(3 * ENTRANCE_MS)

    return page.screenshot({ path })
  }

  return { page, email, screenshot, ...handsOn(page) }
}

/** What a person does with the phone in a page or a frame. Only what is in front is found. */
export function handsOn (phone) {
  const inFront = phone.locator(':not([aria-hidden=true], [aria-hidden=true] *)')
  const control = (label) => phone.getByLabel(label, { exact: true }).and(inFront)

  return {
    press: (label) => control(label).and(phone.locator('[tabindex]')).click(),
    type: (label, text) => control(label).fill(text),
    see: (text) => phone.getByText(text).and(inFront).first().waitFor()
  }
}
