// Files that a person picks by hand, on their way to the real server.

import { test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'

import { hashContent } from '#dev/stand-ins/content.js'
import { A_PART, newContent, partNumber, SOME_BYTES, THREE_PARTS_BYTES } from '#test/support/backup-phone.js'
import { backupSuite } from '#test/support/backup-suite.js'

const { server, newPhone } = await backupSuite()

const transfersOf = (phone) => phone.state().uploads.transfers
const namesIn = async (phone, folder) => (await phone.cloud().list(folder)).map((item) => item.name).sort()

async function upload (phone, files, folder) {
  await phone.pickDocuments(files, folder)
  await phone.runToTheEnd()
}

async function phoneInMidUpload () {
  const phone = await newPhone({ platform: 'ios' })
  await server.setQuota(phone, THREE_PARTS_BYTES)
  const content = newContent(THREE_PARTS_BYTES)
  const held = phone.holdNextRequest(partNumber(2))
  await phone.pickDocuments([{ name: 'أرشيف.zip', content }])
  await held

  return { phone, content }
}

async function phoneAskingAboutDuplicate () {
  const phone = await newPhone()
  await upload(phone, [{ name: 'عقد.pdf', content: 'the same words' }])
  await upload(phone, [{ name: 'عقد.pdf', content: 'the same words' }])
  expect(transfersOf(phone)).toMatchObject([{ status: 'duplicate' }])

  return { phone, key: transfersOf(phone)[0].key }
}

async function phoneWithUnlockedFolder () {
  const phone = await newPhone()
  const folder = await phone.cloud().createFolder('خاص')
  await phone.cloud().put(`/folders/${folder.id}/password`, { password: '1234' })
  const unlock = () => phone.account().folderLocks.unlock({ folderId: folder.id, password: '1234' })
  await unlock()

  return { phone, folder, unlock }
}

test('a small document goes in one request, and leaves no copy on the phone', async () => {
  const phone = await newPhone()

  await upload(phone, [{ name: 'ملاحظات + 100%.txt', content: 'نص' }])

  expect(await namesIn(phone)).toEqual(['ملاحظات + 100%.txt'])
  expect(phone.sent(/uploads/)).toHaveLength(1)
  expect(phone.controls.files.paths()).toEqual([])
})

test('an empty document is stored', async () => {
  const phone = await newPhone()

  await upload(phone, [{ name: 'فارغ.txt', content: '' }])

  expect(await phone.cloud().list()).toMatchObject([{ name: 'فارغ.txt', sizeBytes: 0 }])
})

test("a picker's forbidden or missing name is mended, not refused", async () => {
  const phone = await newPhone()

  await upload(phone, [{ name: 'موعد 10:30.txt', content: 'one' }, { name: null, content: 'two' }])

  expect(await namesIn(phone)).toEqual(['ملف', 'موعد 10_30.txt'])
})

test('a picked document resumes from its last confirmed part after a kill', async () => {
  const { phone, content } = await phoneInMidUpload()

  await phone.restart()
  expect(transfersOf(phone)).toMatchObject([{ sentBytes: PART_BYTES }])
  await phone.runToTheEnd()

  expect(await phone.cloud().list()).toMatchObject([{ contentHash: await hashContent(content) }])
  expect(phone.sent(A_PART)).toHaveLength(3)
})

test('cancelling an upload removes its copy and frees its quota', async () => {
  const { phone } = await phoneInMidUpload()

  await phone.account().uploads.cancel([transfersOf(phone)[0].key])
  await upload(phone, [{ name: 'صغير.txt', content: 'it fits only now' }])

  expect(await namesIn(phone)).toEqual(['صغير.txt'])
  expect(phone.controls.files.paths()).toEqual([])
})

test('a lost reply makes one file and asks nothing about duplicates', async () => {
  const phone = await newPhone()
  phone.onNextRequest(SOME_BYTES, async (request, send) => {
    await send()
    throw new Error('The reply was lost')
  })

  await upload(phone, [{ name: 'عقد.pdf', content: 'words' }])

  expect(await namesIn(phone)).toEqual(['عقد.pdf'])
  expect(transfersOf(phone)).toEqual([])
})

test('Keep both stores a second file with a numbered name', async () => {
  const { phone, key } = await phoneAskingAboutDuplicate()

  await phone.account().uploads.answerDuplicate({ key, keepBoth: true })
  await phone.runToTheEnd()

  expect(await namesIn(phone)).toEqual(['عقد (2).pdf', 'عقد.pdf'])
})

test('Skip for all also skips the duplicates that are still queued, and only those', async () => {
  const { phone, key } = await phoneAskingAboutDuplicate()
  phone.controls.network.set('offline')
  await phone.pickDocuments([{ name: 'نسخة.pdf', content: 'the same words' }, { name: 'جديد.pdf', content: 'new' }])

  await phone.account().uploads.answerDuplicate({ key, keepBoth: false, isForAll: true })
  phone.controls.network.set('wifi')
  await phone.runToTheEnd()

  expect(await namesIn(phone)).toEqual(['جديد.pdf', 'عقد.pdf'])
  expect(transfersOf(phone)).toEqual([])
})

test('an upload by hand uses mobile data, whatever the backup is set to', async () => {
  const phone = await newPhone()
  phone.controls.network.set('mobile')

  await upload(phone, [{ name: 'عاجل.txt', content: 'now' }])

  expect(await namesIn(phone)).toEqual(['عاجل.txt'])
})

test("a document picked for a locked folder arrives, though the system's picker locked it again", async () => {
  const { phone, folder, unlock } = await phoneWithUnlockedFolder()

  await upload(phone, [{ name: 'جواز.pdf', content: 'secret' }], folder)

  expect(phone.state().folderLocks.grants).toEqual({})
  await unlock()
  const { items } = await phone.account().api.files.items({ folderId: folder.id })
  expect(items).toMatchObject([{ name: 'جواز.pdf' }])
})

test('a document whose folder grant died with the app is kept until the folder is unlocked', async () => {
  const { phone, folder, unlock } = await phoneWithUnlockedFolder()
  phone.controls.network.set('offline')
  await phone.pickDocuments([{ name: 'جواز.pdf', content: 'secret' }], folder)
  await phone.restart()
  phone.controls.network.set('wifi')
  await phone.runToTheEnd()
  expect(transfersOf(phone)).toMatchObject([{ status: 'failed', lockedFolderId: folder.id }])

  await unlock()
  await phone.account().uploads.retry([transfersOf(phone)[0].key])
  await phone.runToTheEnd()

  const { items } = await phone.account().api.files.items({ folderId: folder.id })
  expect(items).toMatchObject([{ name: 'جواز.pdf' }])
})
