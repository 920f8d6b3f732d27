// Public links in a real browser that has never signed in.

import { after, test } from 'node:test'
import { expect } from 'expect'

import { launchBrowser } from '#test/support/browser.js'
import { publish } from '#test/support/links.js'
import { clip, photo } from '#test/support/pictures.js'
import { startTestServer } from '#test/support/server.js'
import { upload } from '#test/support/uploads.js'

const server = await startTestServer({ worker: true })
after(() => server.stop())

const browser = await launchBrowser()
after(() => browser.close())

async function visitLinkTo (bytes, browserOptions) {
  const owner = await server.signUp()
  const link = await publish(owner, await upload(owner, { name: 'رحلة', bytes }))
  const page = await browser.newPage(browserOptions)
  await page.goto(link.url)

  return { owner, link, page }
}

test('check 11: a photo\'s link loads in a browser, and shows "not found" once disabled', async () => {
  const { owner, link, page } = await visitLinkTo(await photo({ width: 600 }), { javaScriptEnabled: false })
  expect(await page.getByAltText('رحلة').evaluate((image) => image.naturalWidth)).toBe(600)

  await owner.delete(`/links/${link.id}`)
  const response = await page.goto(link.url)

  expect(response.status()).toBe(404)
  expect(await page.getByText('not found').isVisible()).toBe(true)
})

test('check 11: a video plays and seeks, and counts one view', async () => {
  const { owner, page } = await visitLinkTo(await clip({ seconds: 60, container: 'mov' }))

  const reachedSeconds = await page.locator('video').evaluate(async (video) => {
    await video.play()
    video.currentTime = 45
    await new Promise((resolve) => video.addEventListener('seeked', resolve))

    return video.currentTime
  })

  expect(reachedSeconds).toBeGreaterThanOrEqual(45)
  expect((await owner.get('/links')).body.items[0].views).toBe(1)
})

test('the link itself works as a picture on another site', async () => {
  const { link, page } = await visitLinkTo(await photo({ width: 600 }))
  const otherSite = await server.startPeer({ ROLE: 'api' })
  await page.goto(`${otherSite.url}/openapi.json`)

  await page.setContent(`<img src="${link.url}">`)

  expect(await page.locator('img').evaluate((image) => image.naturalWidth)).toBe(600)
})

test('the page\'s policy lets its own dark style through', async () => {
  const { page } = await visitLinkTo(await photo())

  const background = await page.evaluate(() => window.getComputedStyle(document.body).backgroundColor)

  expect(background).toBe('rgb(20, 17, 14)')
})
