// The backup with Wi-Fi-only on.

import { test } from 'node:test'

import { expect } from 'expect'

import { partNumber } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'

const { newPhone } = await backupSuite()

for (const network of ['mobile', 'meteredWifi']) {
  test(`a change to ${network} in mid-file sends no further bytes`, async () => {
    const phone = await newPhone()
    phone.addVideo()
    phone.onNextRequest(partNumber(2), (request, send) => {
      phone.controls.network.set(network)
      return send()
    })

    await phone.backup().turnOn()
    await phone.runToTheEnd()

    expect(phone.progress().phase).toBe('needsWifi')
    expect(phone.sent(/uploads/).filter((request) => request.network === network)).toEqual([])
  })
}

test('an outdated answer about the network does not undo a change to mobile data', async () => {
  const phone = await newPhone()
  await phone.backup().turnOn()
  phone.addPhotos(1)
  const { current } = phone.device.network
  phone.device.network.current = () => current().finally(() => phone.controls.network.set('mobile'))

  await phone.backup().run()

  expect(phone.progress().phase).toBe('needsWifi')
})

test('on mobile data no original is opened, since iCloud would download it', async () => {
  const phone = await newPhone({ platform: 'ios' })
  phone.addPhotos(2)
  phone.controls.network.set('mobile')

  await phone.backup().turnOn()

  expect(phone.progress()).toMatchObject({ phase: 'needsWifi', totalCount: 2 })
  expect(phone.controls.gallery.opened).toEqual([])
})

test('turning Wi-Fi-only off lets the backup use mobile data', async () => {
  const phone = await newPhone()
  phone.addPhotos(2)
  phone.controls.network.set('mobile')
  await phone.backup().turnOn()

  await phone.backup().setWifiOnly(false)

  await expectGalleryStored(phone)
})
