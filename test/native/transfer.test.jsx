// The adapters for requests and downloads.

import { once } from 'node:events'
import { existsSync, readFileSync } from 'node:fs'
import { createServer } from 'node:http'

import { Platform } from 'react-native'

import { createApi } from '#core/api/api.js'

import { nativeError } from './support/native-files.js'
import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { fileSystem } = require('#device/file-system.js')
const { fetchText } = require('#device/http.js')
const { transfer } = require('#device/transfer.js')

const download = (options) => transfer.download({ url: 'https://khizana.test', path: '/file', ...options })

async function askServerThatSays ({ status = 200, text }, ask) {
  const server = createServer((request, response) => response.writeHead(status).end(text)).listen(0, '127.0.0.1')
  await once(server, 'listening')

  return ask(`http://127.0.0.1:${server.address().port}/`).finally(() => server.close())
}

test('a download that fills the phone fails with no_space', async () => {
  native.ReactNativeFs.downloadFile.mockRejectedValue(Platform.select({
    android: nativeError('RNFS', 'write failed: ENOSPC (No space left on device)'),
    ios: nativeError('NSPOSIXErrorDomain:28', 'No space left on device')
  }))

  await expect(download()).rejects.toMatchObject({ code: 'no_space' })
})

test("a refused download gives the server's code", async () => {
  native.ReactNativeFs.downloadFile.mockResolvedValue({ statusCode: 403, headers: { 'error-code': 'no_access' } })

  expect(await download()).toEqual({ status: 403, errorCode: 'no_access' })
})

test('a cut that the library would wait on for ever fails the download', async () => {
  native.ReactNativeFs.downloadFile.mockReturnValue(new Promise(() => {}))
  const downloading = download()

  const [reportResumable] = native.ReactNativeFs.onDownloadResumable.mock.lastCall
  reportResumable({ jobId: native.ReactNativeFs.downloadFile.mock.lastCall[0].jobId })

  await expect(downloading).rejects.toThrow('Network request failed')
})

test('an aborted download is stopped on the native side', async () => {
  native.ReactNativeFs.downloadFile.mockReturnValue(new Promise(() => {}))
  const controller = new AbortController()
  const downloading = download({ signal: controller.signal })

  controller.abort()

  await expect(downloading).rejects.toMatchObject({ name: 'AbortError' })
  expect(native.ReactNativeFs.stopDownload).toHaveBeenCalledTimes(1)
})

test('reading into memory gives the bytes as base64', async () => {
  const answer = await askServerThatSays({ text: 'secret' }, (url) => transfer.read({ url, headers: {} }))

  expect(answer).toEqual({ status: 200, errorCode: null, base64: btoa('secret') })
})

test('reading into memory reports its progress', async () => {
  const onProgress = jest.fn()

  await askServerThatSays({ text: 'secret' }, (url) => transfer.read({ url, headers: {}, onProgress }))

  expect(onProgress).toHaveBeenLastCalledWith('secret'.length)
})

test('an answer waits for no timer, since Android stops them in the background', async () => {
  const setTimer = jest.spyOn(globalThis, 'setTimeout')

  const answer = await askServerThatSays({ text: 'مرحبًا' }, (url) => fetchText(url, { method: 'GET', headers: {} }))

  expect(await answer.text()).toBe('مرحبًا')
  expect(setTimer).not.toHaveBeenCalled()
})

if (Platform.OS === 'ios') {
  function downloadThumbnail ({ serverUrl, file }) {
    const api = createApi({ device: { serverUrl, transfer } })

    return api.content.download({ fileId: 'photo', part: 'thumbnail', file })
  }

  test("a thumbnail reaches its file without one of the library's sessions", async () => {
    const file = `${fileSystem.cacheDir}/thumbnail`

    await askServerThatSays({ text: 'a picture' }, (serverUrl) => downloadThumbnail({ serverUrl, file }))

    expect(readFileSync(file, 'utf8')).toBe('a picture')
    expect(native.ReactNativeFs.downloadFile).not.toHaveBeenCalled()
  })

  test('a thumbnail that is refused writes nothing', async () => {
    const file = `${fileSystem.cacheDir}/refused`
    const refusal = { status: 403, text: 'no access' }

    const downloading = askServerThatSays(refusal, (serverUrl) => downloadThumbnail({ serverUrl, file }))

    await expect(downloading).rejects.toMatchObject({ status: 403 })
    expect(existsSync(file)).toBe(false)
  })
}
