// One real server for a file of upload tests, and phones that are put away after each test.

import { after, afterEach } from 'node:test'

import { expect } from 'expect'

import { partNumber, startBackupPhone } from './backup-phone.js'
import { eventually } from './eventually.js'
import { startTestServer } from './server.js'

export async function backupSuite () {
  const server = await startTestServer()
  const phones = []

  afterEach(async () => {
    const used = phones.splice(0)
    await Promise.all(used.map((phone) => phone.stop()))

    expect(used.flatMap((phone) => phone.controls.crashReports.recorded)).toEqual([])
  })
  after(() => server.stop())

  async function newPhone (options) {
    const phone = await startBackupPhone({ server, ...options })
    phones.push(phone)

    return phone
  }

  async function backedUpPhone ({ photos = 3, ...options } = {}) {
    const phone = await newPhone(options)
    const ids = phone.addPhotos(photos)
    await phone.backup().turnOn()

    return { phone, ids, files: await phone.backedUpFiles() }
  }

  async function phoneInMidVideo (options) {
    const phone = await newPhone(options)
    phone.addVideo()
    const held = phone.holdNextRequest(partNumber(2))
    phone.backup().turnOn()

    return { phone, letGo: await held }
  }

  return { server, newPhone, backedUpPhone, phoneInMidVideo }
}

export async function expectGalleryStored (phone) {
  expect(await phone.storedHashes()).toEqual(await phone.galleryHashes())
}

export function reachPhase (phone, phase) {
  return eventually(() => expect(phone.progress().phase).toBe(phase))
}
