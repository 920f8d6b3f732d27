// Swiping, zooming and pulling in the Viewer, with the real gesture libraries.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { eventually } from '#test/support/phone.js'
import { photo } from '#test/support/pictures.js'
import { startBrowserPreview } from '#test/support/preview.js'
import { upload } from '#test/support/uploads.js'

const WIDTH = 390

const preview = await startBrowserPreview()
after(preview.stop)

const owner = await preview.server.signUp()
for (const seed of [1, 2]) await upload(owner, { name: `${seed}.jpg`, bytes: await photo({ seed }) })

async function openFirstPhoto () {
  const { page, press, see } = await preview.openPhone({ email: owner.email, width: WIDTH })
  const boxOf = (name) => page.getByRole('img', { name }).first().boundingBox()
  await press('1.jpg')
  await eventually(async () => expect((await boxOf('2.jpg')).x).toBeLessThan(-WIDTH))

  return { mouse: page.mouse, boxOf, see }
}

test('a swipe to the right brings in the next photo, as an Arabic page turns', async () => {
  const { mouse, boxOf } = await openFirstPhoto()

  await mouse.move(40, 400)
  await mouse.down()
  await mouse.move(350, 400, { steps: 8 })
  await mouse.up()

  await eventually(async () => expect((await boxOf('2.jpg')).x).toBeCloseTo(0))
})

test('a double tap enlarges the photo', async () => {
  const { mouse, boxOf } = await openFirstPhoto()

  await mouse.dblclick(WIDTH / 2, 400)

  await eventually(async () => expect((await boxOf('1.jpg')).width).toBeGreaterThan(2 * WIDTH))
})

test('pulling the photo down leaves the Viewer', async () => {
  const { mouse, see } = await openFirstPhoto()

  await mouse.move(WIDTH / 2, 300)
  await mouse.down()
  await mouse.move(WIDTH / 2, 600, { steps: 8 })
  await mouse.up()

  await see('المساحة المستخدمة')
})
