// What reaches the phone's disk when files are looked at, and what must not.

import { after, test } from 'node:test'

import { SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { entriesOverLimit, MAX_CACHE_BYTES, MAX_CACHE_ENTRIES } from '#core/cache/cache-limit.js'
import { openReader, pictureUri } from '#core/content/sources.js'
import { virtualContent } from '#dev/stand-ins/content.js'
import { eventually } from '#test/support/eventually.js'
import { downloadsOf, idsOnDisk } from '#test/support/owner-phone.js'
import { addPhoto, folderWithPhoto, photoUnderOpenLock } from '#test/support/phone-with-photo.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, lock, share } from '#test/support/sharing.js'

const server = await startTestServer({ worker: true })
after(server.stop)

const look = (phone, file, part = 'thumbnail') => pictureUri(phone.account(), { file, part })

test('a thumbnail that was seen once shows after a cold start with no network', async (context) => {
  const { phone, file } = await folderWithPhoto({ server, context })
  await look(phone, file)

  phone.controls.network.set('offline')
  await phone.restart()

  expect(await look(phone, file)).toBe(`file://${phone.controls.files.paths()[0]}`)
})

test('a thumbnail is fetched again after the system empties the cache', async (context) => {
  const { phone, file } = await folderWithPhoto({ server, context })
  await look(phone, file)

  phone.controls.files.emptyCache()
  await look(phone, file)

  expect(idsOnDisk(phone)).toEqual([file.id])
})

test('a thumbnail that scrolled away before its turn is never fetched', async (context) => {
  const { phone, file } = await folderWithPhoto({ server, context })
  const controller = new AbortController()

  const loading = pictureUri(phone.account(), { file, part: 'thumbnail', signal: controller.signal })
  controller.abort()

  await expect(loading).rejects.toMatchObject({ code: 'network' })
  expect(downloadsOf(phone, { file, part: 'thumbnail' })).toEqual([])
})

test('a full cache gives up what was used longest ago', async (context) => {
  const { phone, computer, file: older } = await folderWithPhoto({ server, context })
  await look(phone, older)
  phone.controls.files.write(phone.controls.files.paths()[0], virtualContent({ sizeBytes: MAX_CACHE_BYTES }))
  phone.controls.clock.advance(1)

  const newer = await addFile(computer)
  await openReader(phone.account(), { file: newer })

  await eventually(() => expect(idsOnDisk(phone)).toEqual([newer.id]))
})

test('the cache is bounded by its number of files too', () => {
  const entries = Array.from({ length: MAX_CACHE_ENTRIES + 2 }, (_, usedAt) => ({ usedAt, sizeBytes: 1 }))

  expect(entriesOverLimit(entries).map(({ usedAt }) => usedAt)).toEqual([1, 0])
})

test('a kept photo has its preview with no network, though it was never opened', async (context) => {
  const { phone, file } = await folderWithPhoto({ server, context })
  await phone.account().offline.keep(file)
  await eventually(() => expect(phone.state().offline.kept[file.id].status).toBe('saved'))

  phone.controls.network.set('offline')

  expect(await look(phone, file, 'preview')).toContain(phone.device.fileSystem.documentsDir)
})

test("a revoke empties the recipient's cache of the share, and of nothing else", async (context) => {
  const { phone, computer: recipient, file: own } = await folderWithPhoto({ server, context })
  const owner = await server.signUp()
  const shared = await addPhoto(owner)
  const given = await share(owner, shared, recipient)
  await Promise.all([look(phone, own), look(phone, shared), look(phone, shared, 'preview')])

  await owner.delete(`/shares/${given.id}`)

  await eventually(() => expect(idsOnDisk(phone)).toEqual([own.id]))
})

test('a photo whose folder is locked on another device leaves the cache', async (context) => {
  const { phone, computer, folder, file } = await folderWithPhoto({ server, context })
  await look(phone, file)

  await lock(computer, folder)

  await eventually(() => expect(idsOnDisk(phone)).toEqual([]))
})

test('what is under an open lock is shown without touching the disk', async (context) => {
  const { phone, file } = await photoUnderOpenLock({ server, context })

  const uri = await look(phone, file, 'preview')
  const read = await openReader(phone.account(), { file, onProgress: () => {} })

  expect(uri).toMatch(/^data:image\/jpeg;base64,\/9j\//)
  expect(await read({ start: 0, length: 3 })).toBe('/9j/')
  expect(phone.controls.files.paths()).toEqual([])
})

test('a locked photo that takes minutes to arrive is not cut while it moves', async (context) => {
  const { phone, file } = await photoUnderOpenLock({ server, context })
  phone.controls.network.intercept((request, send) => {
    if (!request.path.endsWith('/preview')) return send()

    for (let receivedBytes = 1; receivedBytes <= 4; receivedBytes++) {
      phone.controls.clock.advance(30 * SECOND_MS)
      request.onProgress(receivedBytes)
    }
    return send()
  })

  expect(await look(phone, file, 'preview')).toMatch(/^data:image\/jpeg/)
})

test('a listing from before the lock cannot bring a locked photo into the cache', async (context) => {
  const { phone, beforeLock } = await photoUnderOpenLock({ server, context })

  await expect(look(phone, beforeLock)).rejects.toMatchObject({ code: 'folder_locked' })
  expect(phone.controls.files.paths()).toEqual([])
})

test('what is under an open lock cannot be kept offline', async (context) => {
  const { phone, file } = await photoUnderOpenLock({ server, context })

  await expect(phone.account().offline.keep(file)).rejects.toMatchObject({ code: 'folder_locked' })
})
