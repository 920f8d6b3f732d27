// Files and folders that are kept offline, against the real server.

import { after, test } from 'node:test'

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { downloadsOf, idsOnDisk, phoneAndComputer, stallDownloads } from '#test/support/owner-phone.js'
import { eventually } from '#test/support/phone.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, lock, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

const summaryOf = (phone, item) => phone.state().offline.kept[item.id]

function reaches (phone, item, summary) {
  return eventually(() => expect(summaryOf(phone, item)).toMatchObject(summary))
}

async function keep (phone, item) {
  await phone.account().offline.keep(item)
  await reaches(phone, item, { status: 'saved' })
}

async function folderWithFile (context) {
  const { phone, computer } = await phoneAndComputer({ server, context })
  const folder = await computer.createFolder('السفر')
  const file = await addFile(computer, folder, { bytes: Buffer.from('تذكرة إلى صلالة') })

  return { phone, computer, folder, file }
}

test('a kept file is whole after a cold start with no network', async (context) => {
  const { phone, file } = await folderWithFile(context)
  await keep(phone, file)

  phone.controls.network.set('offline')
  phone.controls.files.emptyCache()
  await phone.restart()

  await reaches(phone, file, { status: 'saved' })
  const path = await phone.account().offline.find({ file, part: 'content' })
  expect(Buffer.from(phone.controls.files.read(path)).toString()).toBe('تذكرة إلى صلالة')
  expect(phone.state().offline.totalBytes).toBe(file.sizeBytes)
})

test('a download that a kill cut short does not count as saved, and leaves nothing', async (context) => {
  const { phone, file } = await folderWithFile(context)
  stallDownloads(phone)
  await phone.account().offline.keep(file)
  await reaches(phone, file, { status: 'saving', savedBytes: 9 })

  phone.controls.kill()
  phone.controls.network.set('offline')
  await phone.restart()

  await reaches(phone, file, { status: 'waiting', savedBytes: 0 })
  expect(phone.controls.files.paths()).toEqual([])
})

test('a download that stalls is given up and tried again', async (context) => {
  const { phone, file } = await folderWithFile(context)
  const endStall = stallDownloads(phone)
  await phone.account().offline.keep(file)
  await reaches(phone, file, { savedBytes: 9 })
  endStall()

  phone.controls.clock.advance(MINUTE_MS)
  await eventually(() => expect(phone.controls.files.paths().join()).not.toContain('partial'))
  phone.controls.clock.advance(MINUTE_MS / 2)

  await reaches(phone, file, { status: 'saved' })
})

test('bytes that arrive changed are refused, and asking again saves the right ones', async (context) => {
  const { phone, file } = await folderWithFile(context)
  const stopChanging = phone.controls.network.intercept((request, send) => {
    return request.path.endsWith('/content') ? new Response(new Uint8Array(file.sizeBytes)) : send()
  })

  await phone.account().offline.keep(file)
  await reaches(phone, file, { status: 'failed', errorCode: 'hash_mismatch' })
  expect(idsOnDisk(phone)).toEqual([])

  stopChanging()
  await keep(phone, file)
})

test('a file that would fill the phone fails before any byte is fetched', async (context) => {
  const { phone, file } = await folderWithFile(context)
  phone.controls.files.setFreeBytes(1000)

  await phone.account().offline.keep(file)

  await reaches(phone, file, { status: 'failed', errorCode: 'no_space' })
  expect(downloadsOf(phone, { file })).toEqual([])
})

test('a copy that is missing at start, as after a restore of the phone, is fetched again', async (context) => {
  const { phone, file } = await folderWithFile(context)
  await keep(phone, file)

  await phone.device.fileSystem.remove(phone.controls.files.paths()[0])
  await phone.restart()

  await eventually(() => expect(idsOnDisk(phone)).toEqual([file.id]))
})

test('a kept folder can be browsed to any depth with no network', async (context) => {
  const { phone, computer, folder } = await folderWithFile(context)
  const inner = await computer.createFolder('الفنادق', folder)
  for (const name of ['حجز 10.txt', 'حجز 2.txt']) await addFile(computer, inner, { name })
  await keep(phone, folder)

  phone.controls.network.set('offline')
  await phone.restart()
  await reaches(phone, folder, { status: 'saved', fileCount: 3 })

  const listing = phone.account().offline.listing({ folderId: inner.id })
  expect(listing.folder.path.map(({ name }) => name)).toEqual(['السفر', 'الفنادق'])
  expect(listing.items.map(({ name }) => name)).toEqual(['حجز 2.txt', 'حجز 10.txt'])
})

test('a kept folder follows what is added to it and deleted from it', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile(context)
  await keep(phone, folder)

  const added = await addFile(computer, folder)
  await computer.delete(`/files/${file.id}`)

  await eventually(() => expect(idsOnDisk(phone)).toEqual([added.id]))
})

test('a file in a kept folder follows a change of its rights', async (context) => {
  const { owner, recipient, folder, file, given } = await sharedFolder(server, {})
  const { phone } = await phoneAndComputer({ server, context, person: recipient })
  await keep(phone, folder)

  await owner.patch(`/shares/${given.id}`, { perms: { rename: true } })

  await eventually(() => expect(phone.account().offline.recordOf(file.id).item.can.rename).toBe(true))
})

test('a file added to a kept folder later waits for Wi-Fi', async (context) => {
  const { phone, computer, folder } = await folderWithFile(context)
  phone.controls.network.set('mobile')
  await keep(phone, folder)

  const added = await addFile(computer, folder)
  await reaches(phone, folder, { status: 'waitingForWifi', savedCount: 1 })
  phone.controls.network.set('wifi')

  await reaches(phone, folder, { status: 'saved', savedCount: 2 })
  expect(downloadsOf(phone, { file: added }).map(({ network }) => network)).toEqual(['wifi'])
})

test('a file that moves within a kept folder is not downloaded again', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile(context)
  const inner = await computer.createFolder('القديم', folder)
  await keep(phone, folder)

  await computer.patch(`/files/${file.id}`, { folderId: inner.id })

  await eventually(() => expect(phone.account().offline.recordOf(file.id).holderId).toBe(inner.id))
  expect(idsOnDisk(phone)).toEqual([file.id])
  expect(downloadsOf(phone, { file })).toHaveLength(1)
})

test('two kept folders that swap places stay kept', async (context) => {
  const { phone, computer, folder } = await folderWithFile(context)
  const inner = await computer.createFolder('القديم', folder)
  await keep(phone, inner)
  await keep(phone, folder)
  phone.controls.network.set('offline')

  await computer.patch(`/folders/${inner.id}`, { parentId: null })
  await computer.patch(`/folders/${folder.id}`, { parentId: inner.id })
  phone.controls.network.set('wifi')

  await reaches(phone, inner, { status: 'saved', fileCount: 1 })
  expect(phone.controls.crashReports.recorded).toEqual([])
})

test('removing a kept folder spares a file in it that was kept for itself', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile(context)
  await addFile(computer, folder)
  await keep(phone, file)
  await keep(phone, folder)

  await phone.account().offline.remove(folder)

  expect(idsOnDisk(phone)).toEqual([file.id])
})

test('removing a file stops its download', async (context) => {
  const { phone, file } = await folderWithFile(context)
  stallDownloads(phone)
  await phone.account().offline.keep(file)
  await reaches(phone, file, { savedBytes: 9 })

  await phone.account().offline.remove(file)

  await eventually(() => expect(phone.controls.files.paths()).toEqual([]))
  expect(summaryOf(phone, file)).toBeUndefined()
})

test('copies of a revoked share go at the next contact, even in a background run', async (context) => {
  const { owner, recipient, folder, given } = await sharedFolder(server, {})
  const { phone } = await phoneAndComputer({ server, context, person: recipient })
  await keep(phone, folder)
  phone.controls.kill()
  await owner.delete(`/shares/${given.id}`)

  await phone.restart({ state: 'background' })
  await phone.controls.background.wake()

  expect(idsOnDisk(phone)).toEqual([])
  expect(JSON.stringify(phone.controls.storage.dump())).not.toContain('عقد.txt')
})

test('locking a folder inside a kept one removes its copies and keeps the rest', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile(context)
  const secret = await computer.createFolder('خاص', folder)
  await addFile(computer, secret)
  await keep(phone, folder)

  await lock(computer, secret)

  await eventually(() => expect(idsOnDisk(phone)).toEqual([file.id]))
})

test('signing out in the middle of a download leaves nothing on the phone', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile(context)
  await keep(phone, await addFile(computer, folder))
  stallDownloads(phone)
  await phone.account().offline.keep(file)
  await reaches(phone, file, { savedBytes: 9 })

  await phone.core.session.signOut()

  expect(phone.controls.files.paths()).toEqual([])
  expect(phone.controls.storage.dump()).toEqual({})
})
