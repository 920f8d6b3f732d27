// The sealed format: every range opens to the bytes that went in, and nothing altered opens at all.

import { randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { test } from 'node:test'

import { expect } from 'expect'
import fc from 'fast-check'

import { readAll } from '#server/storage/byte-reader.js'
import { DamagedObject } from '#server/storage/errors.js'
import { HEADER_BYTES, sealedSize } from '#server/storage/sealed-format.js'
import { createSealer, sealKey, unseal, unsealKey } from '#server/storage/sealing.js'

const SEEDED = { seed: 20270131, numRuns: 150 }
const KEY = randomBytes(32)
const LABEL = 'object/one'

const SEALED_SEGMENT = 65536
const FIRST_PLAIN = 65480
const LATER_PLAIN = 65520
const FOUR_SEGMENTS = randomBytes(FIRST_PLAIN + 3 * LATER_PLAIN)

const nearAnEdge = fc.tuple(fc.nat(2), fc.integer({ min: -1, max: 1 }))
  .map(([segments, nudge]) => FIRST_PLAIN + segments * LATER_PLAIN + nudge)
const anyOffset = fc.oneof(fc.nat(2), nearAnEdge, fc.nat(FOUR_SEGMENTS.length - 1))
const anyPlain = anyOffset.map((size) => FOUR_SEGMENTS.subarray(0, size))
const anyPlace = fc.oneof(fc.nat(HEADER_BYTES), fc.nat())
const anyChunkSize = fc.integer({ min: 1000, max: 300_000 })

async function * inChunks (bytes, chunkSize) {
  for (let start = 0; start < bytes.length; start += chunkSize) yield bytes.subarray(start, start + chunkSize)
}

function sealBytes (plain, { chunkSize = 50_000, sizeBytes = plain.length } = {}) {
  const sealer = createSealer({ key: KEY, label: LABEL, sizeBytes })

  return readAll(Readable.from(inChunks(plain, chunkSize)).pipe(sealer))
}

function opening (sealed, { chunkSize = 50_000, ...options }) {
  const readSealed = ({ start, end }) => inChunks(sealed.subarray(start, end + 1), chunkSize)

  return unseal({ key: KEY, label: LABEL, sizeBytes: FOUR_SEGMENTS.length, readSealed, ...options })
}

function expectDamaged (sealed, options = {}) {
  return expect(readAll(opening(sealed, options))).rejects.toThrow(DamagedObject)
}

// The first segment comes with the version byte and the header.
function segmentsOf (sealed) {
  const ends = [1, 2, 3, 4].map((count) => 1 + count * SEALED_SEGMENT)

  return ends.map((end, index) => sealed.subarray(ends[index - 1] ?? 0, end))
}

test('bytes of any length open as they were, however they are chunked', () => fc.assert(
  fc.asyncProperty(anyPlain, anyChunkSize, anyChunkSize, async (plain, writeSize, readSize) => {
    const sealed = await sealBytes(plain, { chunkSize: writeSize })

    const opened = await readAll(opening(sealed, { sizeBytes: plain.length, chunkSize: readSize }))

    expect(opened.equals(plain)).toBe(true)
  }), SEEDED))

test('the sealed length is known before sealing', () => fc.assert(
  fc.asyncProperty(anyPlain, async (plain) => {
    expect((await sealBytes(plain)).length).toBe(sealedSize(plain.length))
  }), SEEDED))

test('any range opens to exactly its bytes', async () => {
  const sealed = await sealBytes(FOUR_SEGMENTS)

  await fc.assert(fc.asyncProperty(anyOffset, anyOffset, async (one, other) => {
    const [start, end] = [Math.min(one, other), Math.max(one, other)]

    const opened = await readAll(opening(sealed, { start, end }))

    expect(opened.equals(FOUR_SEGMENTS.subarray(start, end + 1))).toBe(true)
  }), SEEDED)
})

test('changing any one bit fails', () => fc.assert(
  fc.asyncProperty(anyPlain, anyPlace, fc.nat(7), async (plain, place, bit) => {
    const sealed = await sealBytes(plain)
    sealed[place % sealed.length] ^= 1 << bit

    await expectDamaged(sealed, { sizeBytes: plain.length })
  }), SEEDED))

test('cutting at any length fails', () => fc.assert(
  fc.asyncProperty(anyPlain, fc.nat(), async (plain, length) => {
    const sealed = await sealBytes(plain)

    await expectDamaged(sealed.subarray(0, length % sealed.length), { sizeBytes: plain.length })
  }), SEEDED))

test('cutting between segments fails even when the recorded size is cut to match', async () => {
  const [first, second] = segmentsOf(await sealBytes(FOUR_SEGMENTS))

  await expectDamaged(Buffer.concat([first, second]), { sizeBytes: FIRST_PLAIN + LATER_PLAIN })
})

test('adding a byte at the end fails', async () => {
  await expectDamaged(Buffer.concat([await sealBytes(FOUR_SEGMENTS), Buffer.of(0)]))
})

test('segments in any other order, or repeated, fail', async () => {
  const segments = segmentsOf(await sealBytes(FOUR_SEGMENTS))
  const otherOrder = fc.array(fc.nat(3), { minLength: 4, maxLength: 4 })
    .filter((order) => order.join('') !== '0123')

  await fc.assert(fc.asyncProperty(otherOrder, async (order) => {
    await expectDamaged(Buffer.concat(order.map((index) => segments[index])))
  }), SEEDED)
})

for (const index of [0, 1, 2, 3]) {
  test(`segment ${index} of another sealing of the same bytes cannot be swapped in`, async () => {
    const ours = segmentsOf(await sealBytes(FOUR_SEGMENTS))
    const theirs = segmentsOf(await sealBytes(FOUR_SEGMENTS))

    await expectDamaged(Buffer.concat(ours.with(index, theirs[index])))
  })
}

test('an object does not open under another name', async () => {
  await expectDamaged(await sealBytes(FOUR_SEGMENTS), { label: 'object/two' })
})

test('an object does not open with another key', async () => {
  await expectDamaged(await sealBytes(FOUR_SEGMENTS), { key: randomBytes(32) })
})

test('no byte of a damaged segment is given out', async () => {
  const sealed = await sealBytes(FOUR_SEGMENTS)
  sealed[2 * SEALED_SEGMENT] ^= 1
  const chunks = opening(sealed, {})

  expect((await chunks.next()).value.length).toBe(FIRST_PLAIN)
  await expect(chunks.next()).rejects.toThrow(DamagedObject)
})

for (const sizeBytes of [9, 11]) {
  test(`10 bytes are not sealed as ${sizeBytes}`, async () => {
    await expect(sealBytes(randomBytes(10), { sizeBytes })).rejects.toThrow(RangeError)
  })
}

test('a wrapped key is an ordinary sealed object', async () => {
  const secret = randomBytes(32)

  const opened = await readAll(opening(sealKey({ key: KEY, label: LABEL, secret }), { sizeBytes: 32 }))

  expect(opened).toEqual(secret)
})

test("a wrapped key does not open as another blob's", () => {
  const sealed = sealKey({ key: KEY, label: 'key/one', secret: randomBytes(32) })

  expect(() => unsealKey({ key: KEY, label: 'key/two', sealed })).toThrow(DamagedObject)
})
