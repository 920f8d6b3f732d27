// `npm run fuzz [-- --requests N --seed N]` sends generated input to every route, and then goes
// past each limit.

import { inspect, parseArgs } from 'node:util'

import { z } from 'zod'

import { fuzzRoutes } from '#test/support/fuzz/fuzz-routes.js'
import { startTestServer } from '#test/support/server.js'
import { MEMORY_CAP_MB, passEachLimit } from './limits.js'

// Most refusals take milliseconds. That of a picture waits for the worker to start its decoder.
const QUICK_MS = 3000

const Options = z.object({
  requests: z.coerce.number().int().positive().default(10_000),
  seed: z.coerce.number().int().default(1)
})
const { values } = parseArgs({ options: { requests: { type: 'string' }, seed: { type: 'string' } } })
const options = Options.parse(values)

const server = await startTestServer()
const { failures, counts } = await fuzzRoutes(server, options).finally(server.stop)

const sent = Object.values(counts).reduce((sum, count) => sum + count)
for (const failure of failures) console.log(inspect(failure, { depth: null, maxStringLength: 300 }))
console.log(`${sent} requests, of which ${failures.length} failed. By status:`, counts)

const { refusals, peakMb } = await passEachLimit()
const missed = refusals.filter(({ expected, answer, ms }) => answer !== expected || ms > QUICK_MS)
console.table(refusals)
console.log(`${missed.length} limits were not refused quickly. Peak memory: ${peakMb} of ${MEMORY_CAP_MB} MB`)

if (failures.length > 0 || missed.length > 0 || peakMb > MEMORY_CAP_MB) process.exitCode = 1
