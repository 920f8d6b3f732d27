// The same calls go to the real server and to its in-memory stand-in, so the two cannot drift apart.

import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { after, before, describe, test } from 'node:test'

import { PART_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'
import sharp from 'sharp'

import { startMemoryServer } from '#dev/memory-server/memory-server.js'
import { eventually } from '#test/support/eventually.js'
import { bodyOf, signIn } from '#test/support/http-client.js'
import { startTestServer } from '#test/support/server.js'

const SERVERS = {
  'the real server': () => startTestServer({ worker: true }),
  'the stand-in': startMemoryServer
}

function fieldsOf (bytes) {
  const contentHash = createHash('sha256').update(bytes).digest('hex')

  return { name: `${contentHash}.bin`, sizeBytes: bytes.length, contentHash, source: 'upload' }
}

for (const [name, start] of Object.entries(SERVERS)) {
  describe(name, () => {
    let server
    let person

    before(async () => {
      server = await start()
      person = await signIn(server)
    })
    after(() => server.stop())

    async function sendWhole (bytes) {
      return bodyOf(await person.put(`/uploads/${randomUUID()}?${new URLSearchParams(fieldsOf(bytes))}`, bytes))
    }

    async function sendFirstPart () {
      const bytes = randomBytes(PART_BYTES + 1)
      const upload = { id: randomUUID(), ...fieldsOf(bytes) }
      bodyOf(await person.post('/uploads', upload))
      const answer = bodyOf(await person.put(`/uploads/${upload.id}/parts/1`, bytes.subarray(0, PART_BYTES)))

      return { bytes, upload, answer }
    }

    test('/health answers 204', async () => {
      expect((await person.get('/health')).status).toBe(204)
    })

    test('a signed-in user is found by their ID', async () => {
      const { publicId, displayName } = person.user

      expect((await person.get(`/users/by-id/${publicId}`)).body).toEqual({ publicId, displayName })
    })

    test('a refusal carries its code in a header and in the body', async () => {
      const response = await person.get('/users/by-id/ZZZZZZZ')

      expect(response).toMatchObject({ status: 404, code: 'no_such_user', body: { error: { code: 'no_such_user' } } })
    })

    test('a part is confirmed with its offset, and opening again resumes from it', async () => {
      const { upload, answer } = await sendFirstPart()

      const reopened = await person.post('/uploads', upload)

      expect(answer).toEqual({ offset: PART_BYTES })
      expect(reopened.body).toEqual({ id: upload.id, partBytes: PART_BYTES, offset: PART_BYTES })
    })

    test('completing an upload gives its file', async () => {
      const { bytes, upload: { id, source, ...file } } = await sendFirstPart()
      await person.put(`/uploads/${id}/parts/2`, bytes.subarray(PART_BYTES))

      const response = await person.post(`/uploads/${id}/complete`)

      expect(response.body).toMatchObject({ ...file, id: expect.any(String), type: 'file' })
    })

    test('a cancelled upload cannot be completed', async () => {
      const { upload } = await sendFirstPart()

      await person.delete(`/uploads/${upload.id}`)

      expect((await person.post(`/uploads/${upload.id}/complete`)).code).toBe('no_such_upload')
    })

    test('stored content is known by its hash, alone and in a batch', async () => {
      const stored = (await sendWhole(randomBytes(100))).contentHash
      const other = fieldsOf(randomBytes(100)).contentHash

      const batch = await person.post('/files/known', { hashes: [stored, other] })

      expect(batch.body).toEqual({ stored: [stored], deleted: [] })
      expect((await person.head(`/files?hash=${stored}`)).status).toBe(200)
      expect((await person.head(`/files?hash=${other}`)).status).toBe(404)
    })

    test('a public link answers until it is disabled', async () => {
      const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
      const file = await sendWhole(await picture.jpeg().toBuffer())
      const link = bodyOf(await person.post('/links', { fileId: file.id }))
      await eventually(async () => expect((await person.get(`/p/${link.slug}`)).status).toBe(200))

      await person.delete(`/links/${link.id}`)

      expect((await person.get(`/p/${link.slug}`)).status).toBe(404)
    })

    test('a short link redirects to its target', async () => {
      const { slug } = bodyOf(await person.post('/short', { url: 'https://example.com/page' }))

      const response = await person.get(`/s/${slug}`)

      expect([response.status, response.headers.get('Location')]).toEqual([302, 'https://example.com/page'])
    })
  })
}
