// Looking at photos in the Viewer.

import { fireEvent, waitFor } from '@testing-library/react-native'
import { Image } from 'react-native'

import { appWith, BINARY } from '#test/support/app-with-files.jsx'
import { serverForThisFile } from '#test/support/app.jsx'
import { photo } from '#test/support/pictures.js'
import '#test/support/still-gallery.jsx'

const server = serverForThisFile({ worker: true })

const pictureUris = (app) => app.screen.UNSAFE_queryAllByProps({ resizeMode: 'contain' })
  .map(({ props }) => props.source.uri)

async function openFirstOfTwo () {
  const app = await appWith(server, { '1.jpg': await photo({ seed: 1 }), '2.jpg': await photo({ seed: 2 }) })
  await app.press('1.jpg')
  await app.control('التالي')

  return app
}

async function zoomIntoPhotoOf ({ width, height }) {
  const getSize = jest.spyOn(Image, 'getSize').mockClear()
  getSize.mockImplementation((_uri, onSize) => onSize(width, height))
  const app = await openFirstOfTwo()

  fireEvent(await app.screen.findByRole('img', { name: '1.jpg' }), 'pinchStart')
  await waitFor(() => expect(getSize).toHaveBeenCalled())

  return app
}

test('a photo shows its thumbnail until its preview is drawn', async () => {
  const app = await appWith(server, { 'بحر.jpg': await photo({}) })
  await app.press('بحر.jpg')
  const preview = await app.screen.findByRole('img', { name: 'بحر.jpg' })
  expect(pictureUris(app)).toContainEqual(expect.stringContaining('thumbnail'))

  fireEvent(preview, 'load', { nativeEvent: { source: { width: 3, height: 2 } } })

  await waitFor(() => expect(pictureUris(app)).not.toContainEqual(expect.stringContaining('thumbnail')))
})

test('a photo that is only looked at costs no download of its original', async () => {
  const app = await openFirstOfTwo()

  await app.screen.findByRole('img', { name: '1.jpg' })

  expect(app.controls.network.requests.filter(({ path }) => path.endsWith('/content'))).toEqual([])
})

test('a zoom sharpens the photo from its original', async () => {
  const app = await zoomIntoPhotoOf({ width: 4000, height: 3000 })

  expect(pictureUris(app)).toContainEqual(expect.stringContaining('content'))
})

test('a zoom with no connection says why the photo is not sharp', async () => {
  const app = await openFirstOfTwo()
  const preview = await app.screen.findByRole('img', { name: '1.jpg' })
  app.controls.network.set('offline')

  fireEvent(preview, 'pinchStart')

  expect(await app.see('دقة منخفضة إلى أن يعود الاتصال')).toBeVisible()
})

test('an original with more pixels than Android can draw is left out', async () => {
  const app = await zoomIntoPhotoOf({ width: 8000, height: 6000 })

  expect(pictureUris(app)).not.toContainEqual(expect.stringContaining('content'))
})

test('the next photo of a folder is one step away, past files of other kinds', async () => {
  const files = { '1.jpg': await photo({ seed: 1 }), '2.bin': BINARY, '3.jpg': await photo({ seed: 3 }) }
  const app = await appWith(server, files)
  await app.press('1.jpg')

  await app.press('التالي')

  await app.see('3.jpg')
  expect(await app.control('التالي')).toBeDisabled()
})

test('photos that are looked at take no room among the listings saved for offline use', async () => {
  const app = await openFirstOfTwo()

  await app.press('التالي')
  await app.screen.findByRole('img', { name: '2.jpg' })

  const savedKeys = Object.values(app.controls.storage.dump()).flatMap(Object.keys)
  expect(savedKeys).toContainEqual(expect.stringContaining('["items"'))
  expect(savedKeys).not.toContainEqual(expect.stringContaining('["file"'))
})

test('deleting a photo goes on to the next, and deletes no other', async () => {
  const app = await openFirstOfTwo()

  await app.press('حذف')

  await app.screen.findByRole('img', { name: '2.jpg' })
  const { items } = await app.account().api.files.items({ folderId: 'root' })
  expect(items).toMatchObject([{ name: '2.jpg' }])
})

test('Undo brings a deleted photo back into view, beside its neighbour', async () => {
  const app = await openFirstOfTwo()
  await app.press('خيارات «1.jpg»')
  await app.press('حذف')
  await app.screen.findByRole('img', { name: '2.jpg' })

  await app.press('تراجع')

  await app.screen.findByRole('img', { name: '1.jpg' })
  expect(await app.control('التالي')).toBeEnabled()
})
