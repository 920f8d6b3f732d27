// Files that are kept offline: they arrive whole, and go when they must.

import { after, test } from 'node:test'

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { eventually } from '#test/support/eventually.js'
import { folderWithFile, keep, reaches, summaryOf } from '#test/support/kept.js'
import { downloadsOf, idsOnDisk, phoneAndComputer, stallDownloads } from '#test/support/owner-phone.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, sharedFolder } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

test('a kept file is whole after a cold start with no network', async (context) => {
  const { phone, file } = await folderWithFile({ server, context })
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
  const { phone, file } = await folderWithFile({ server, context })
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
  const { phone, file } = await folderWithFile({ server, context })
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
  const { phone, file } = await folderWithFile({ server, context })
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
  const { phone, file } = await folderWithFile({ server, context })
  phone.controls.files.setFreeBytes(1000)

  await phone.account().offline.keep(file)

  await reaches(phone, file, { status: 'failed', errorCode: 'no_space' })
  expect(downloadsOf(phone, { file })).toEqual([])
})

test('a copy that is missing at start, as after a restore of the phone, is fetched again', async (context) => {
  const { phone, file } = await folderWithFile({ server, context })
  await keep(phone, file)

  await phone.device.fileSystem.remove(phone.controls.files.paths()[0])
  await phone.restart()

  await eventually(() => expect(idsOnDisk(phone)).toEqual([file.id]))
})

test('removing a file stops its download', async (context) => {
  const { phone, file } = await folderWithFile({ server, context })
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

test('signing out in the middle of a download leaves nothing on the phone', async (context) => {
  const { phone, computer, folder, file } = await folderWithFile({ server, context })
  await keep(phone, await addFile(computer, folder))
  stallDownloads(phone)
  await phone.account().offline.keep(file)
  await reaches(phone, file, { savedBytes: 9 })

  await phone.core.session.signOut()

  expect(phone.controls.files.paths()).toEqual([])
  expect(phone.controls.storage.dump()).toEqual({})
})
