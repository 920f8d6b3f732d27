// Goes past each of the API's limits on a production server whose memory is capped.

import { randomUUID } from 'node:crypto'

import {
  MAX_FOLDER_DEPTH, MAX_HASHES_PER_CHECK, MAX_JSON_BYTES, MAX_OPEN_UPLOADS, MAX_PAGE_SIZE,
  MAX_WHOLE_UPLOAD_BYTES
} from '@khizana/common/limits.js'
import sharp from 'sharp'

import { MAX_ARCHIVE_ENTRIES } from '#server/downloads/archive-limits.js'
import { newPhotoBytes } from '#test/support/gallery-upload.js'
import { bodyOf } from '#test/support/http-client.js'
import { addFolders } from '#test/support/many-folders.js'
import { peakMemoryDuring } from '#test/support/peak-memory.js'
import { startProductionServer } from '#test/support/production-server.js'
import { addFile, tryShare } from '#test/support/sharing.js'
import { hashOf, partedUpload, sendWhole } from '#test/support/uploads.js'

export const MEMORY_CAP_MB = 512

const PER_MINUTE = 60
const MISSES_PER_MINUTE = 120
const CODE_LIMITS = { tries: 5, fromOneAddress: 5, forOneEmail: 100, forOneAddress: 300 }
const SIDE_PAST_250_MEGAPIXELS = 15_812
const GIB = 1024 ** 3
const BYTES = Buffer.from('نص')

// The server trusts this header, so that loopback can stand in for many network addresses.
const from = (number) => ({ headers: { 'X-Forwarded-For': `192.0.2.${number}` } })
const newEmail = () => `${randomUUID()}@example.com`

/** Does the step as often as is allowed, and gives back the one more that is not. */
async function useUp (allowed, step) {
  for (let count = 0; count < allowed; count++) {
    const { code } = await step(count)
    if (code === 'rate_limited') throw new Error(`Refused after ${count} of ${allowed}`)
  }

  return () => step(allowed)
}

// Each takes a fresh account up to its limit, and gives the request that goes past it.
const LIMITS = [
  ['JSON body', 'invalid_request', (person) =>
    () => person.post('/folders', { name: 'عمل', padding: 'x'.repeat(MAX_JSON_BYTES) })],

  ['JSON body that claims 1 GiB', 'invalid_request', (person) =>
    () => person.post('/folders', {}, { headers: { 'Content-Length': GIB, Connection: 'close' } })],

  ['Page size', 'invalid_request', (person) =>
    () => person.get(`/recents?limit=${MAX_PAGE_SIZE + 1}`)],

  ['Hashes in one check', 'invalid_request', (person) =>
    () => person.post('/files/known', { hashes: Array(MAX_HASHES_PER_CHECK + 1).fill(hashOf(BYTES)) })],

  ['File in one request', 'invalid_request', (person) =>
    () => sendWhole(person, { bytes: BYTES, sizeBytes: MAX_WHOLE_UPLOAD_BYTES + 1 })],

  ['Folder depth', 'invalid_request', async (person) => {
    let parent = null
    for (let depth = 0; depth < MAX_FOLDER_DEPTH; depth++) parent = await person.createFolder('عمل', parent)

    return () => person.post('/folders', { name: 'عمل', parentId: parent.id })
  }],

  ['Picture size', 'no_thumbnail', async (person) => {
    const side = SIDE_PAST_250_MEGAPIXELS
    const create = { width: side, height: side, channels: 3, background: 'teal' }
    const bytes = await sharp({ create, limitInputPixels: false }).png().toBuffer()
    const { id } = await addFile(person, null, { bytes })

    return () => person.get(`/files/${id}/thumbnail`)
  }],

  ['Items in a zip', 'invalid_request', async (person, server) => {
    const parent = await person.createFolder('عمل')
    await addFolders(server, { parent, count: MAX_ARCHIVE_ENTRIES + 1 })

    return () => person.get(`/folders/${parent.id}/archive`)
  }],

  ['Open uploads', 'rate_limited', (person) =>
    useUp(MAX_OPEN_UPLOADS, () => partedUpload(person, { bytes: BYTES }).open())],

  ['Tries of one code', 'wrong_code', async (person, server) => {
    const email = newEmail()
    const { requestId } = bodyOf(await person.post('/auth/code', { email }))
    await useUp(CODE_LIMITS.tries, () => person.post('/auth/signin', { requestId, code: '00000000' }))

    return () => person.post('/auth/signin', { requestId, code: server.codeFor(email) })
  }],

  ['Codes for an email from one address', 'rate_limited', (person) =>
    useUp(CODE_LIMITS.fromOneAddress, () => person.post('/auth/code', { email: person.email }, from(200)))],

  ['Codes for an email', 'rate_limited', (person) => {
    const email = newEmail()

    return useUp(CODE_LIMITS.forOneEmail, (count) => person.post('/auth/code', { email }, from(count)))
  }],

  ['Codes for an address', 'rate_limited', (person) =>
    useUp(CODE_LIMITS.forOneAddress, () => person.post('/auth/code', { email: newEmail() }, from(201)))],

  ['ID look-ups', 'rate_limited', (person) =>
    useUp(PER_MINUTE, () => person.get('/users/by-id/ZZZZZZZ'))],

  ['New shares', 'rate_limited', async (person, server) => {
    const friend = await server.signUp()

    return useUp(PER_MINUTE, async () => tryShare(person, await person.createFolder('عمل'), friend))
  }],

  ['New links', 'rate_limited', (person) => useUp(PER_MINUTE, async () => {
    const { id } = await addFile(person, null, { bytes: newPhotoBytes() })

    return person.post('/links', { fileId: id })
  })],

  ['Short links', 'rate_limited', (person) =>
    useUp(PER_MINUTE, (count) => person.post('/short', { url: `https://example.com/${count}` }))],

  ['Misses on /p/', 'rate_limited', (person) =>
    useUp(MISSES_PER_MINUTE, () => person.get('/p/missing1', undefined, from(202)))],

  ['Misses on /s/', 'rate_limited', (person) =>
    useUp(MISSES_PER_MINUTE, () => person.get('/s/absent', undefined, from(203)))]
]

/**
 * `peakMb` counts the server together with its decoders.
 * @returns {Promise<{ refusals: { limit, expected, answer, ms }[], peakMb: number }>}
 */
export async function passEachLimit () {
  const env = { NODE_OPTIONS: `--max-old-space-size=${MEMORY_CAP_MB}`, TRUST_PROXY: '1' }
  const server = await startProductionServer({ env })
  const refusals = []

  async function passAll () {
    for (const [limit, expected, reachLimit] of LIMITS) {
      const goPast = await reachLimit(await server.signUp(), server)

      const startedAt = performance.now()
      const { code, status } = await goPast()
      const ms = Math.round(performance.now() - startedAt)

      refusals.push({ limit, expected, answer: code ?? status, ms })
    }
  }

  const peakMb = await peakMemoryDuring(server.pid, passAll).finally(server.stop)
  return { refusals, peakMb }
}
