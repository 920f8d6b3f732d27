// How the upload queue takes each refusal and failure, against the server's in-memory stand-in.

import { afterEach, beforeEach, test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { DAY_MS, SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { startMemoryServer } from '#dev/memory-server/memory-server.js'
import {
  A_PART, newContent, partNumber, SOME_BYTES, startBackupPhone, THREE_PARTS_BYTES
} from '#test/support/backup-phone.js'
import { eventually } from '#test/support/eventually.js'

const GIB = 2 ** 30

let server
let phone

beforeEach(async () => {
  server = await startMemoryServer()
  phone = await startBackupPhone({ server })
})

afterEach(async () => {
  await phone.stop()
  await server.stop()
})

const transfers = () => phone.state().uploads.transfers
const pick = (sizeBytes) => phone.pickDocuments([{ name: 'تقرير.pdf', content: newContent(sizeBytes) }])

test('a 401 returns to sign-in', async () => {
  server.fail({ on: SOME_BYTES, code: 'signed_out' })

  await pick()

  await eventually(() => expect(phone.state().session.status).toBe('signedOut'))
})

for (const [status, code] of [[403, 'no_access'], [413, 'storage_full']]) {
  test(`a ${status} fails the upload at once, as ${code}`, async () => {
    server.fail({ on: SOME_BYTES, code })

    await pick()
    await phone.runToTheEnd()

    expect(transfers()).toMatchObject([{ status: 'failed', lastError: code }])
    expect(phone.sent(SOME_BYTES)).toHaveLength(1)
  })
}

test('a dropped connection repeats only the part that it cut', async () => {
  server.fail({ on: partNumber(2), times: 1 })

  await pick(THREE_PARTS_BYTES)
  await phone.runToTheEnd()

  expect(phone.sent(A_PART).map(({ path }) => path.split('/').pop())).toEqual(['1', '2', '2', '3'])
  expect(server.files()).toMatchObject([{ sizeBytes: THREE_PARTS_BYTES }])
})

test('each attempt waits twice as long as the one before', async () => {
  const { clock } = phone.controls
  const startedAt = clock.now()
  const seconds = []
  server.fail({ on: SOME_BYTES })
  phone.onRequests(SOME_BYTES, (request, send) => {
    seconds.push((clock.now() - startedAt) / SECOND_MS)
    return send()
  })

  await pick()
  for (let second = 0; second < 70; second++) {
    await phone.backup().run()
    clock.advance(SECOND_MS)
  }

  expect(seconds).toEqual([0, 2, 6, 14, 30])
})

test('a file is marked failed after five attempts, and stays so through a restart', async () => {
  server.fail({ on: SOME_BYTES })
  await pick()
  await phone.runToTheEnd()

  await phone.restart()
  await phone.runToTheEnd()

  expect(transfers()).toMatchObject([{ status: 'failed', attempts: 5, lastError: 'network' }])
  expect(phone.sent(SOME_BYTES)).toHaveLength(5)
})

test('Retry gives a failed file its attempts back', async () => {
  server.fail({ on: SOME_BYTES, times: 9 })
  await pick()
  await phone.runToTheEnd()

  await phone.account().uploads.retry([transfers()[0].key])
  await phone.runToTheEnd()

  expect(server.files()).toHaveLength(1)
})

test('a confirmed part resets the count of attempts', async () => {
  server.fail({ on: /^POST \/uploads$/, times: 4 })
  server.fail({ on: partNumber(3), times: 4 })

  await pick(THREE_PARTS_BYTES)
  await phone.runToTheEnd()

  expect(server.files()).toHaveLength(1)
})

test('a file that never matches its hash fails, though its parts are confirmed', async () => {
  server.fail({ on: /complete$/, code: 'hash_mismatch' })

  await pick(THREE_PARTS_BYTES)
  await phone.runToTheEnd()

  expect(transfers()).toMatchObject([{ status: 'failed', lastError: 'hash_mismatch' }])
})

test("a retry is not put off when the phone's clock is set back", async () => {
  server.fail({ on: SOME_BYTES, times: 1 })
  await pick()
  await phone.backup().run()

  phone.controls.clock.setBack(DAY_MS)
  await phone.runToTheEnd()

  expect(server.files()).toHaveLength(1)
})

for (const gibibytes of [2, 4]) {
  test(`the parts around ${gibibytes} GiB of a 5 GiB video hold the right bytes`, async () => {
    const content = newContent(5 * GIB)
    const offset = Math.floor(gibibytes * GIB / PART_BYTES) * PART_BYTES
    const parts = []
    phone.device.fileSystem.hash = async () => 'spared, for speed'
    phone.onRequests(/^POST \/uploads$/, async () => Response.json({ partBytes: PART_BYTES, offset }))
    phone.onRequests(A_PART, async (request) => {
      return parts.push(request.body) < 2 ? Response.json({}) : new Promise(() => {})
    })
    phone.addPhotos(1, { isVideo: true, content })

    phone.backup().turnOn()

    await eventually(() => expect(parts).toHaveLength(2))
    expect(Buffer.concat(parts).equals(content.read(offset, offset + 2 * PART_BYTES))).toBe(true)
  })
}
