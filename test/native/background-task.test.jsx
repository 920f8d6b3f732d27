// index.js as the system runs it with no screen, with only the native modules mocked.

import { Buffer } from 'node:buffer'
import { createHash } from 'node:crypto'

import { MAX_WHOLE_UPLOAD_BYTES } from '@khizana/common/limits.js'
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native'

import { phoneForThisFile } from './support/phone-entry.js'

const { native, server, runEntry } = phoneForThisFile({ appState: 'background' })

async function turnBackupOnAndClose () {
  const { createCore } = require('#core/core.js')
  const { createDevice } = require('#device/device.js')
  const core = createCore({ device: createDevice({ serverUrl: server.url }) })

  await core.start()
  const { requestId } = await core.session.requestCode('layla@example.com')
  await core.session.signIn({ requestId, code: await server.codeFor('layla@example.com') })
  await core.account().backup.turnOn()
  await core.stop()

  return core.account().api
}

function wakeUntilFinished () {
  runEntry()

  const event = { taskId: 'wake', timeout: false }
  if (Platform.OS === 'android') AppRegistry.startHeadlessTask(1, 'BackgroundFetch', event)
  else DeviceEventEmitter.emit('fetch', event)

  return new Promise((resolve) => native.RNBackgroundFetch.finish.mockImplementation(resolve))
}

test('the background task backs up a small and a large photo with no screen', async () => {
  const api = await turnBackupOnAndClose()
  const photos = [
    { name: 'العيد #1 100%.jpg', content: 'a photo' },
    { name: 'بانوراما.jpg', content: Buffer.alloc(MAX_WHOLE_UPLOAD_BYTES + 1, 'in several parts!') }
  ]
  photos.forEach(native.addPhoto)

  await wakeUntilFinished()

  const { items } = await api.files.items({ folderId: (await api.session.me()).galleryFolderId })
  expect(items).toMatchObject(photos.map(({ name, content }) => ({
    name,
    contentHash: createHash('sha256').update(content).digest('hex')
  })))
})
