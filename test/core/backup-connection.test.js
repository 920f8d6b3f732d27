// The backup on a bad connection: it waits, says why, and goes on by itself.

import { test } from 'node:test'

import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { A_PART, SOME_BYTES } from '#test/support/backup-phone.js'
import { backupSuite, expectGalleryStored, reachPhase } from '#test/support/backup-suite.js'
import { eventually } from '#test/support/eventually.js'

const { newPhone } = await backupSuite()

const SLOW_LINK_BYTES_A_SECOND = 256_000 / 8

const webPage = (status) => async () => new Response('<html>Welcome</html>', { status })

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

test('photos taken offline are stored when the connection comes back', async () => {
  const phone = await newPhone()
  await phone.backup().turnOn()
  phone.controls.network.set('offline')
  phone.addPhotos(2)

  phone.controls.network.set('wifi')

  await eventually(() => expectGalleryStored(phone))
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
