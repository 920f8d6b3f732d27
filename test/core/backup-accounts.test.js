// The backup when a phone changes hands.

import { test } from 'node:test'

import { expect } from 'expect'

import { backupSuite } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/eventually.js'
import { hashOf } from '#test/support/uploads.js'

const { newPhone, phoneInMidVideo } = await backupSuite()

test('the next account on the phone finds the backup off, and nothing of the first', async () => {
  const { phone } = await phoneInMidVideo({ platform: 'ios' })

  await phone.core.session.signOut()
  await phone.signIn()
  await phone.backup().run()

  expect(phone.progress()).toMatchObject({ phase: 'off', totalCount: 0, lastRunAt: null })
  expect(Object.keys(phone.controls.storage.dump()).join()).not.toContain(phone.user.uid)
  expect(phone.controls.files.paths()).toEqual([])
})

test('after a phone is stolen, a new one signs it out and finds every file unchanged', async () => {
  const stolen = await newPhone()
  stolen.addPhotos(5)
  stolen.addVideo()
  await stolen.backup().turnOn()

  const replacement = await newPhone({ email: stolen.email, platform: 'ios' })
  const { body: devices } = await replacement.cloud().get('/me/devices')
  await replacement.cloud().delete(`/me/devices/${devices.items.find((device) => !device.current).id}`)

  const hashes = await Promise.all((await replacement.backedUpFiles()).map(async ({ id }) => {
    const { bytes } = await replacement.cloud().get(`/files/${id}/content`)
    return hashOf(bytes)
  }))
  expect(hashes.sort()).toEqual(await stolen.galleryHashes())
  await eventually(() => expect(stolen.state().session.status).toBe('signedOut'))
})
