// Swiping, zooming and pulling in the Viewer, with the real gesture libraries.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { eventually } from '#test/support/eventually.js'
import { photo } from '#test/support/pictures.js'
import { startBrowserPreview } from '#test/support/preview.js'
import { upload } from '#test/support/uploads.js'

const WIDTH = 390
const MIDDLE = [WIDTH / 2, 400]
const ZOOMED_WIDTH = 4 * WIDTH

const preview = await startBrowserPreview()
after(preview.stop)

async function openFirstPhoto () {
  const owner = await preview.server.signUp()
  for (const seed of [1, 2]) await upload(owner, { name: `${seed}.jpg`, bytes: await photo({ seed }) })

  const phone = await preview.openPhone({ email: owner.email, width: WIDTH })
  const boxOf = (name) => phone.page.getByRole('img', { name, includeHidden: true }).first().boundingBox()
  const settlesAt = (name, side, value) => eventually(async () => {
    expect((await boxOf(name))[side]).toBeCloseTo(value)
  })
  await phone.press('1.jpg')
  await eventually(async () => expect((await boxOf('2.jpg')).x).toBeLessThan(-WIDTH))

  return { ...phone, boxOf, settlesAt }
}

async function zoomIntoFirstPhoto () {
  const phone = await openFirstPhoto()
  await phone.page.mouse.dblclick(...MIDDLE)
  await phone.settlesAt('1.jpg', 'width', ZOOMED_WIDTH)

  return phone
}

async function drag ({ page: { mouse } }, { from, to }) {
  await mouse.move(...from)
  await mouse.down()
  await mouse.move(...to, { steps: 8 })
  await mouse.up()
}

test('a swipe to the right brings in the next photo, as an Arabic page turns', async () => {
  const phone = await openFirstPhoto()

  await drag(phone, { from: [40, 400], to: [350, 400] })

  await phone.settlesAt('2.jpg', 'x', 0)
})

test('a swipe past the first photo springs back', async () => {
  const phone = await openFirstPhoto()

  await drag(phone, { from: [350, 400], to: [40, 400] })

  await phone.settlesAt('1.jpg', 'x', 0)
})

test("a double tap's zoom stays while the page around it changes", async () => {
  const phone = await zoomIntoFirstPhoto()

  await phone.page.evaluate(() => window.phone.controls.network.set('offline'))
  await phone.see('أنت دون اتصال')

  expect((await phone.boxOf('1.jpg')).width).toBeCloseTo(ZOOMED_WIDTH)
})

test('a photo that was left zoomed is whole again on the way back', async () => {
  const phone = await zoomIntoFirstPhoto()

  await phone.press('التالي')
  await phone.press('السابق')

  await phone.settlesAt('1.jpg', 'width', WIDTH)
})

test('pulling the photo down leaves the Viewer', async () => {
  const phone = await openFirstPhoto()

  await drag(phone, { from: MIDDLE, to: [WIDTH / 2, 700] })

  await phone.see('المساحة المستخدمة')
})
