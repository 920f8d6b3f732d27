// Quota: when room is held, whose it is, and when a hold ends.

import { randomBytes } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { MAX_OPEN_UPLOADS } from '@khizana/common/limits.js'
import { HOUR_MS, MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { startTestServer } from '#test/support/server.js'
import { share } from '#test/support/sharing.js'
import { partedUpload, sendWhole, upload, usedBytesOf } from '#test/support/uploads.js'

const QUOTA = 1000

const server = await startTestServer({ env: { QUOTA_BYTES: String(QUOTA) } })
after(server.stop)

let owner

beforeEach(async () => {
  owner = await server.signUp()
})

const ofSize = (size, fields) => ({ bytes: randomBytes(size), ...fields })

async function holdAll (person, fields) {
  const parted = partedUpload(person, ofSize(QUOTA, fields))
  expect((await parted.open()).status).toBe(200)

  return parted
}

async function inviteUploader () {
  const recipient = await server.signUp()
  const folder = await owner.createFolder('عمل')

  return { recipient, folder, given: await share(owner, folder, recipient, { upload: true }) }
}

test('a file that exactly fills the account is taken', async () => {
  await upload(owner, ofSize(QUOTA))

  expect(await usedBytesOf(owner)).toBe(QUOTA)
})

test('one byte more is storage_full', async () => {
  const response = await sendWhole(owner, ofSize(QUOTA + 1))

  expect([response.status, response.code]).toEqual([413, 'storage_full'])
})

test('an upload that cannot fit is refused when it opens', async () => {
  const huge = partedUpload(owner, ofSize(1, { sizeBytes: Number.MAX_SAFE_INTEGER }))

  expect([(await huge.open()).code, (await huge.status()).code]).toEqual(['storage_full', 'no_such_upload'])
})

test('files sent at once never pass the quota together', async () => {
  await Promise.all(Array.from({ length: 10 }, () => sendWhole(owner, ofSize(300))))

  expect([(await owner.list()).length, await usedBytesOf(owner)]).toEqual([3, 900])
})

test('uploads opened at once never hold more than the quota together', async () => {
  const opened = await Promise.all(Array.from({ length: 10 }, () => partedUpload(owner, ofSize(300)).open()))

  expect(opened.filter(({ status }) => status === 200)).toHaveLength(3)
})

test('an open upload holds its room without counting as used', async () => {
  await holdAll(owner)

  expect([(await sendWhole(owner, ofSize(1))).code, await usedBytesOf(owner)]).toEqual(['storage_full', 0])
})

test('an upload is not shut out by its own hold', async () => {
  const held = await holdAll(owner)

  await held.openAndSendAll()

  expect((await held.complete()).status).toBe(200)
})

const HOLD_ENDINGS = {
  'it is cancelled': (held) => held.cancel(),
  'it has been idle for an hour': () => server.advanceClock(HOUR_MS),
  'its device signs out': (_, phone) => phone.post('/auth/signout'),

  async 'its bytes have the wrong hash' (held) {
    await held.sendPart(1, randomBytes(QUOTA))
    await held.complete()
  }
}

for (const [when, end] of Object.entries(HOLD_ENDINGS)) {
  test(`an upload's hold ends when ${when}`, async () => {
    const otherPhone = await server.signUp({ email: owner.email })

    await end(await holdAll(otherPhone), otherPhone)

    expect((await sendWhole(owner, ofSize(QUOTA))).status).toBe(200)
  })
}

test('a part keeps the hold for another hour', async () => {
  const held = await holdAll(owner)
  server.advanceClock(40 * MINUTE_MS)
  await held.sendPart(1)
  server.advanceClock(40 * MINUTE_MS)

  expect((await sendWhole(owner, ofSize(1))).code).toBe('storage_full')
})

test('a hold that has ended is taken again with the next part', async () => {
  const held = await holdAll(owner)
  server.advanceClock(HOUR_MS)

  await held.sendPart(1)

  expect((await sendWhole(owner, ofSize(1))).code).toBe('storage_full')
})

test('an upload whose room was taken while it was idle sends no more parts', async () => {
  const held = await holdAll(owner)
  server.advanceClock(HOUR_MS)
  await upload(owner, ofSize(1))

  expect((await held.sendPart(1)).code).toBe('storage_full')
})

test('an upload whose room was taken keeps its parts, and completes when there is room', async () => {
  const held = await holdAll(owner)
  await held.sendPart(1)
  server.advanceClock(HOUR_MS)
  const inTheWay = await upload(owner, ofSize(1))
  expect((await held.complete()).code).toBe('storage_full')

  await owner.delete(`/files/${inTheWay.id}`)

  expect((await held.complete()).status).toBe(200)
})

test('a full account can still back up a photo that it has', async () => {
  const photo = ofSize(QUOTA, { source: 'gallerySync' })
  const file = await upload(owner, photo)
  const again = partedUpload(owner, photo)

  await again.open()

  expect((await again.complete()).body.id).toBe(file.id)
})

test("a recipient's upload is charged to the owner, though the recipient is full", async () => {
  const { recipient, folder } = await inviteUploader()
  await upload(recipient, ofSize(QUOTA))

  await upload(recipient, ofSize(400, { folder }))

  expect([await usedBytesOf(owner), await usedBytesOf(recipient)]).toEqual([400, QUOTA])
})

test("a revoke ends a recipient's upload and its hold", async () => {
  const { recipient, folder, given } = await inviteUploader()
  const held = await holdAll(recipient, { folder })

  await owner.delete(`/shares/${given.id}`)

  expect((await held.sendPart(1)).code).toBe('no_access')
  expect((await sendWhole(owner, ofSize(QUOTA))).status).toBe(200)
})

test("knowing the hash of an owner's other file gets a recipient nothing", async () => {
  const { recipient, folder } = await inviteUploader()
  const secret = ofSize(100)
  await upload(owner, secret)
  const guess = partedUpload(recipient, { ...secret, folder })

  expect([(await guess.open()).body.offset, (await guess.complete()).code]).toEqual([0, 'parts_missing'])
})

test('a device past its limit of open uploads is told the limit', async () => {
  const tooMany = Array.from({ length: MAX_OPEN_UPLOADS + 2 }, () => partedUpload(owner, ofSize(4)))

  const refused = (await Promise.all(tooMany.map((parted) => parted.open()))).filter(({ code }) => code)

  const namesTheLimit = { code: 'rate_limited', message: expect.stringContaining(String(MAX_OPEN_UPLOADS)) }
  expect(refused.map(({ body }) => body.error)).toEqual([namesTheLimit, namesTheLimit])
})
