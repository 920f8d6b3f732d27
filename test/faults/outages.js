// The database or the store goes away, or the disk fills up. The servers must answer 503, and go on
// by themselves when it is back. Any other refusal, "Storage full" included, fails the workload.

import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { rename } from 'node:fs/promises'
import { join } from 'node:path'

import { expect } from 'expect'

import { createHttpClient } from '#test/support/http-client.js'
import { NEEDS_S3 } from '#test/support/s3.js'
import { sendWhole, upload } from '#test/support/uploads.js'
import { expectIntact } from './audit.js'

const OUTAGES = { long: 20, short: 3 }
const ROOM_LEFT_BYTES = 4096

export const databaseAway = outage({
  begin: ({ database }) => database.cut(),
  end: ({ database }) => database.mend()
})

export const diskAway = outage({
  begin: ({ env }) => rename(join(env.DATA_DIR, 'objects'), join(env.DATA_DIR, 'unmounted')),
  end: ({ env }) => rename(join(env.DATA_DIR, 'unmounted'), join(env.DATA_DIR, 'objects'))
})

export const bucketAway = {
  ...NEEDS_S3,
  usesBucket: true,
  ...outage({ begin: ({ bucket }) => bucket.cut(), end: ({ bucket }) => bucket.mend() })
}

// Filling a real disk takes root. A limit on file size makes the kernel fail writes in the same way:
// the file is created, a little is written, and the rest is refused.
export const diskFull = outage({
  begin: (cluster) => limitFileSize(cluster, ROOM_LEFT_BYTES),
  end: (cluster) => limitFileSize(cluster, 'unlimited'),
  readsGoOn: true
})

function outage ({ begin, end, readsGoOn }) {
  async function cause ({ cluster, workload, short }) {
    const count = short ? OUTAGES.short : OUTAGES.long
    const witness = await cluster.signUp()
    const file = await upload(witness, { bytes: randomBytes(500_000) })

    for (let done = 0; done < count; done++) {
      await workload.steps(30)
      const refusedBefore = workload.tally.unavailable

      await begin(cluster)
      await workload.until(() => expect(workload.tally.unavailable).toBeGreaterThan(refusedBefore))

      for (const { url } of cluster.apis()) {
        const direct = createHttpClient({ url, token: witness.token })
        const { status, code } = await sendWhole(direct, { bytes: randomBytes(500_000) })

        expect([status, code]).toEqual([503, 'unavailable'])
        if (readsGoOn) await expectIntact(direct, [file])
      }

      await end(cluster)
    }

    await workload.steps(30)
    return `${count} outages.`
  }

  return { cause }
}

function limitFileSize ({ processes }, bytes) {
  for (const { pid } of processes) execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`])
}
