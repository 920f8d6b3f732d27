// `npm run faults`: drives uploads, shares and deletions through the production server while things
// break, and then checks that nothing confirmed was lost, changed or doubled. It needs Linux.
//
//   npm run faults -- [--short] [--seed 7] [fault…]

import { parseArgs } from 'node:util'

import { SECOND_MS } from '@khizana/common/time.js'

import { createChance } from '#test/simulation/chance.js'
import { audit } from './audit.js'
import { backupUnderLoad } from './backup-under-load.js'
import { startCluster } from './cluster.js'
import { kills } from './kills.js'
import { bucketAway, databaseAway, diskAway, diskFull } from './outages.js'
import { stalledClients } from './stalled-clients.js'
import { startWorkload } from './workload.js'

// A fault is `{ cause({ cluster, workload, chance, short }), usesBucket?, skip? }`. `cause` gives a
// sentence on what it did.
const FAULTS = {
  kills,
  database: databaseAway,
  disk: diskAway,
  bucket: bucketAway,
  full: diskFull,
  stalls: stalledClients,
  backup: backupUnderLoad
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { short: { type: 'boolean', default: false }, seed: { type: 'string', default: '1' } }
})

const unknown = positionals.find((name) => !FAULTS[name])
if (unknown) {
  console.error(`There is no fault "${unknown}". Choose from: ${Object.keys(FAULTS).join(', ')}`)
  process.exit(1)
}

for (const name of positionals.length > 0 ? positionals : Object.keys(FAULTS)) {
  const startedAt = Date.now()

  try {
    const outcome = FAULTS[name].skip ? `skipped, as ${FAULTS[name].skip}` : await play(FAULTS[name])
    console.log(`${name}: ${outcome} (${Math.round((Date.now() - startedAt) / SECOND_MS)} s)`)
  } catch (error) {
    console.error(`${name}: FAILED with seed ${values.seed}\n`, error.stack)
    process.exitCode = 1
  }
}

async function play ({ cause, usesBucket }) {
  const chance = createChance(values.seed)
  const cluster = await startCluster({ usesBucket })
  let workload

  try {
    workload = await startWorkload({ cluster, chance })
    const caused = await cause({ cluster, workload, chance, short: values.short })
    await workload.finish()

    return `passed. ${caused} ${await audit({ cluster, workload })}`
  } finally {
    workload?.abandon()
    await cluster.stop()
  }
}
