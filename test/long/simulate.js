// `npm run simulate`: plays the backup simulation for seeds 1 to 1,000.
// `npm run simulate -- 17` plays one seed, and `npm run simulate -- 1 50` a range.

import { HOUR_MS } from '@khizana/common/time.js'

import { simulateBackup } from '#test/simulation/simulate-backup.js'
import { startTestServer } from '#test/support/server.js'

const DEFAULT_RANGE = [1, 1000]
const SEEDS_A_REPORT = 100

const asked = process.argv.slice(2).map(Number)
const [firstSeed, lastSeed = firstSeed] = asked.length > 0 ? asked : DEFAULT_RANGE
if (!asked.every(Number.isInteger) || lastSeed < firstSeed) {
  console.error('Usage: npm run simulate -- [seed] [last seed]')
  process.exit(2)
}

const server = await startTestServer()
const totals = { fileCount: 0, killCount: 0, lossCount: 0 }
const failedSeeds = []

for (let seed = firstSeed; seed <= lastSeed; seed++) {
  try {
    const counts = await simulateBackup({ server, seed })
    for (const name of Object.keys(totals)) totals[name] += counts[name]
  } catch (error) {
    failedSeeds.push(seed)
    console.error(`Seed ${seed} failed. Play it again with: npm run simulate -- ${seed}\n${error.stack}`)
  }

  if (seed % SEEDS_A_REPORT === 0) {
    console.log(`Played up to seed ${seed}`)
    // Each seed signs up, and one address gets only so many codes in an hour.
    server.advanceClock(HOUR_MS)
  }
}

await server.stop()

const seedCount = lastSeed - firstSeed + 1
console.log(`${seedCount - failedSeeds.length} of ${seedCount} seeds passed: ${totals.fileCount} files stored ` +
  `through ${totals.killCount} kills and ${totals.lossCount} lost requests or replies`)
process.exit(failedSeeds.length > 0 ? 1 : 0)
