// The backup on a bad connection or a full account: it waits, says why, and goes on by itself.

import { test } from 'node:test'

import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { A_PART, newContent, partNumber, SOME_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/phone.js'

const { server, newPhone } = await backupSuite()

const SLOW_LINK_BYTES_A_SECOND = 256_000 / 8

const webPage = (status) => async () => new Response('<html>Welcome</html>', { status })
const reachPhase = (phone, phase) => eventually(() => expect(phone.progress().phase).toBe(phase))

const OUTAGES = {
  'a tunnel': () => Promise.reject(new TypeError('Network request failed')),
  'a Wi-Fi portal': webPage(200),
  'a server outage': webPage(502)
}

for (const [outage, answer] of Object.entries(OUTAGES)) {
  test(`${outage} uses up no attempts, and the backup goes on after it`, async () => {
    const phone = await newPhone()
    phone.addPhotos(2)
    let endOutage
    phone.onNextRequest(/known/, (request, send) => {
      endOutage = phone.onRequests(/./, answer)
      return send()
    })

    await phone.backup().turnOn()
    for (let round = 0; round < 10; round++) {
      phone.controls.clock.advance(MINUTE_MS)
      await phone.backup().run()
    }
    expect(phone.progress()).toMatchObject({ phase: 'serverDown', doneCount: 0, failedCount: 0 })
    endOutage()
    phone.controls.clock.advance(MINUTE_MS)

    await reachPhase(phone, 'done')
    await expectGalleryStored(phone)
  })
}

test("a server whose disk is full is waited for, and is not the account's storage being full", async () => {
  const phone = await newPhone()
  phone.addPhotos(1)
  const headers = { 'Error-Code': 'unavailable' }
  phone.onRequests(SOME_BYTES, async () => new Response('{}', { status: 503, headers }))

  await phone.backup().turnOn()
  await phone.runToTheEnd()

  expect(phone.progress()).toMatchObject({ phase: 'serverDown', failedCount: 0 })
})

test("a proxy's 413 page is not taken for a full account", async () => {
  const phone = await newPhone()
  phone.addPhotos(1)
  phone.onRequests(SOME_BYTES, webPage(413))

  await phone.backup().turnOn()
  await phone.runToTheEnd()

  expect(phone.progress()).toMatchObject({ phase: 'incomplete', failures: [{ lastError: 'gateway' }] })
})

test('a lost reply to complete leaves one file, and no part is sent again', async () => {
  const phone = await newPhone()
  phone.addVideo()
  phone.onNextRequest(/complete$/, async (request, send) => {
    await send()
    throw new Error('The reply was lost')
  })

  await phone.backup().turnOn()
  await phone.runToTheEnd()

  await expectGalleryStored(phone)
  expect(phone.sent(A_PART)).toHaveLength(3)
})

test('a part that crawls at 256 kbit/s is never cut', async () => {
  const phone = await newPhone()
  phone.addVideo()
  phone.onRequests(A_PART, (request, send) => {
    for (let sent = 0; sent < request.bodyBytes; sent += SLOW_LINK_BYTES_A_SECOND) {
      phone.controls.clock.advance(SECOND_MS)
      request.onProgress(sent)
    }
    return send()
  })

  await phone.backup().turnOn()

  await expectGalleryStored(phone)
})

test('an upload that has stopped moving is cut and tried again', async () => {
  const phone = await newPhone()
  phone.addPhotos(1)
  const held = phone.holdNextRequest(SOME_BYTES)
  phone.backup().turnOn()
  await held

  phone.controls.clock.advance(2 * MINUTE_MS)
  await phone.runToTheEnd()

  await expectGalleryStored(phone)
})

test('photos keep flowing beside videos that take for ever', async () => {
  const phone = await newPhone()
  for (let count = 0; count < 4; count++) phone.addVideo()
  phone.onRequests(A_PART, () => new Promise(() => {}))
  phone.backup().turnOn()
  await eventually(() => expect(phone.sent(/POST \/uploads/).length).toBeGreaterThan(1))

  phone.addPhotos(20)
  phone.backup().run()

  await eventually(() => expect(phone.progress()).toMatchObject({ doneCount: 20, totalCount: 24 }))
})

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

test('photos taken offline are stored when the connection comes back', async () => {
  const phone = await newPhone()
  await phone.backup().turnOn()
  phone.controls.network.set('offline')
  phone.addPhotos(2)

  phone.controls.network.set('wifi')

  await eventually(() => expectGalleryStored(phone))
})

async function fullPhone () {
  const phone = await newPhone()
  await server.setQuota(phone, 2 * newContent().sizeBytes)
  phone.addPhotos(30)
  await phone.backup().turnOn()

  return phone
}

test('a full account is one pause, not a failure for each photo', async () => {
  const phone = await fullPhone()

  await phone.runToTheEnd()

  expect(phone.progress()).toMatchObject({ phase: 'storageFull', doneCount: 2, failedCount: 0 })
  expect(phone.sent(SOME_BYTES).length).toBeLessThan(10)
})

test('a backup that is paused for room goes on by itself when there is some', async () => {
  const phone = await fullPhone()

  await server.setQuota(phone, phone.user.quotaBytes)
  phone.controls.clock.advance(MINUTE_MS)

  await reachPhase(phone, 'done')
  await expectGalleryStored(phone)
})

test('a video that does not fit holds back no photo that does', async () => {
  const phone = await newPhone()
  await server.setQuota(phone, 5 * newContent().sizeBytes)
  phone.addVideo()
  await phone.backup().turnOn()

  phone.addPhotos(5)
  await phone.backup().run()

  expect(phone.progress()).toMatchObject({ phase: 'storageFull', doneCount: 5, totalCount: 6 })
})

test('time left follows the speed of the link', async () => {
  const phone = await newPhone()
  phone.addVideo(12_000_000)
  phone.onRequests(A_PART, async (request) => {
    phone.controls.clock.advance(10 * SECOND_MS)
    request.onProgress(2_000_000)
    return new Promise(() => {})
  })

  phone.backup().turnOn()

  await eventually(() => expect(phone.progress().timeLeftMs).toBe(50 * SECOND_MS))
})
