// `npm run rights [-- --steps N --seed N]` plays the rights game at length, one seed a game.

import { parseArgs } from 'node:util'

import { z } from 'zod'

import { playGame, STEPS_PER_GAME } from '#test/support/rights/play.js'
import { startTestServer } from '#test/support/server.js'

const REPORT_EVERY_GAMES = 20

const Options = z.object({
  steps: z.coerce.number().int().positive().default(100_000),
  seed: z.coerce.number().int().default(1)
})
const { values } = parseArgs({ options: { steps: { type: 'string' }, seed: { type: 'string' } } })
const { steps, seed } = Options.parse(values)

const games = Math.ceil(steps / STEPS_PER_GAME)
const counts = {}
const server = await startTestServer()

try {
  for (let game = 1; game <= games; game++) {
    for (const outcome of await playGame(server, { seed: seed + game - 1 })) {
      counts[outcome] = (counts[outcome] ?? 0) + 1
    }

    if (game % REPORT_EVERY_GAMES === 0) console.log(`${game * STEPS_PER_GAME} steps`)
  }
} finally {
  await server.stop()
}

console.table(Object.fromEntries(Object.entries(counts).sort()))
console.log(`${games * STEPS_PER_GAME} steps, and no difference from the reference rules`)
