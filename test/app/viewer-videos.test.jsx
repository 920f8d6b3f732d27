// Playing videos in the Viewer, on a connection that comes and goes.

import { act, fireEvent, waitFor } from '@testing-library/react-native'

import { appWith } from '#test/support/app-with-files.jsx'
import { serverForThisFile } from '#test/support/app.jsx'
import { clip } from '#test/support/pictures.js'

const server = serverForThisFile({ worker: true })

async function playVideo () {
  const app = await appWith(server, { 'حفل.mp4': await clip({}) })
  await app.press('حفل.mp4')
  await waitFor(() => expect(app.controls.videos).toHaveLength(1))

  return app
}

test('a video streams from the server without being downloaded first', async () => {
  const app = await playVideo()

  const { uri, headers } = app.controls.videos[0].source
  expect((await fetch(uri, { headers: { ...headers, Range: 'bytes=10-19' } })).status).toBe(206)
  expect(app.controls.files.paths().join()).not.toContain('content')
})

test('a video plays on from what it has loaded when the connection drops', async () => {
  const app = await playVideo()

  app.controls.network.set('offline')

  await app.see(/أنت دون اتصال/)
  expect(app.controls.videos).toHaveLength(1)
})

test('a video that was cut goes on from the same moment when the connection returns', async () => {
  const app = await playVideo()
  fireEvent(app.screen.getByLabelText('حفل.mp4'), 'progress', { currentTime: 1.5 })
  app.controls.network.set('offline')
  await act(async () => app.controls.videos[0].fail())
  await app.see('هذا الملف غير متاح دون اتصال')

  app.controls.network.set('wifi')

  await waitFor(() => expect(app.controls.videos).toMatchObject([{ source: { startPosition: 1500 } }]))
})
