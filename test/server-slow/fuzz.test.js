// One round of generated input for every route. `npm run fuzz` sends 10,000 requests.

import { after, before, test } from 'node:test'

import { expect } from 'expect'

import { fuzzRoutes } from '#test/support/fuzz/fuzz-routes.js'
import { NEEDS_LINUX } from '#test/support/linux.js'
import { peakMemoryDuring, peakMemoryMb } from '#test/support/peak-memory.js'
import { photo } from '#test/support/pictures.js'
import { startProductionServer } from '#test/support/production-server.js'
import { startTestServer } from '#test/support/server.js'
import { upload } from '#test/support/uploads.js'

const SMALLEST_DECODER_MB = 10

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

test('input in and just outside each schema is served or refused with a code, and never a 500', async () => {
  const { failures } = await fuzzRoutes(server, { seed: 1, requests: 500 })

  expect(failures).toEqual([])
})

test("the memory that is held against the cap includes the server's decoders", NEEDS_LINUX, async (context) => {
  const production = await startProductionServer()
  context.after(production.stop)
  const owner = await production.signUp()
  const file = await upload(owner, { bytes: await photo() })

  const peakMb = await peakMemoryDuring(production.pid, () => owner.get(`/files/${file.id}/thumbnail`))

  expect(peakMb).toBeGreaterThan(peakMemoryMb(production.pid) + SMALLEST_DECODER_MB)
})
