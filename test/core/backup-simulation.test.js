// A few of the seeds that `npm run simulate` plays.

import { after, test } from 'node:test'

import { simulateBackup } from '#test/simulation/simulate-backup.js'
import { startTestServer } from '#test/support/server.js'

const SEEDS = 6

const server = await startTestServer()
after(() => server.stop())

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`every asset is stored exactly once through the mishaps of seed ${seed}`, async () => {
    await simulateBackup({ server, seed })
  })
}
