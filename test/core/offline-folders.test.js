// A folder that is kept offline follows the server.

import { after, test } from 'node:test'

import { expect } from 'expect'

import { eventually } from '#test/support/eventually.js'
import { folderWithFile, keep, reaches } from '#test/support/kept.js'
import { downloadsOf, idsOnDisk, phoneAndComputer } from '#test/support/owner-phone.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, lock, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

test('a kept folder can be browsed to any depth with no network', async (context) => {
  const { phone, computer, folder } = await folderWithFile({ server, context })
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
  const { phone, computer, folder, file } = await folderWithFile({ server, context })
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
  const { phone, computer, folder } = await folderWithFile({ server, context })
  phone.controls.network.set('mobile')
  await keep(phone, folder)

  const added = await addFile(computer, folder)
  await reaches(phone, folder, { status: 'waitingForWifi', savedCount: 1 })
  phone.controls.network.set('wifi')

  await reaches(phone, folder, { status: 'saved', savedCount: 2 })
  expect(downloadsOf(phone, { file: added }).map(({ network }) => network)).toEqual(['wifi'])
})

test('a file that moves within a kept folder is not downloaded again', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile({ server, context })
  const inner = await computer.createFolder('القديم', folder)
  await keep(phone, folder)

  await computer.patch(`/files/${file.id}`, { folderId: inner.id })

  await eventually(() => expect(phone.account().offline.recordOf(file.id).holderId).toBe(inner.id))
  expect(idsOnDisk(phone)).toEqual([file.id])
  expect(downloadsOf(phone, { file })).toHaveLength(1)
})

test('two kept folders that swap places stay kept', async (context) => {
  const { phone, computer, folder } = await folderWithFile({ server, context })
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
  const { phone, computer, folder, file } = await folderWithFile({ server, context })
  await addFile(computer, folder)
  await keep(phone, file)
  await keep(phone, folder)

  await phone.account().offline.remove(folder)

  expect(idsOnDisk(phone)).toEqual([file.id])
})

test('locking a folder inside a kept one removes its copies and keeps the rest', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile({ server, context })
  const secret = await computer.createFolder('خاص', folder)
  await addFile(computer, secret)
  await keep(phone, folder)

  await lock(computer, secret)

  await eventually(() => expect(idsOnDisk(phone)).toEqual([file.id]))
})
