// Takes a backup of a busy server with the commands in docs/operating.md, and restores it to an
// empty one.

import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { expect } from 'expect'

import { createHttpClient } from '#test/support/http-client.js'
import { spawnServer } from '#test/support/production-server.js'
import { createTestSettings } from '#test/support/test-settings.js'
import { isOnPath } from '../../bench/programs.js'
import { expectIntact, expectVerified } from './audit.js'

const run = promisify(execFile)
const missingProgram = ['pg_dump', 'pg_restore', 'rclone'].find((program) => !isOnPath(program))

export const backupUnderLoad = {
  skip: missingProgram && `${missingProgram} is not on the PATH`,

  async cause ({ cluster: { env }, workload, short }) {
    const backup = await mkdtemp(join(tmpdir(), 'khizana-backup-'))
    const empty = await createTestSettings()
    const restoredEnv = { ...empty.env, MASTER_KEY: env.MASTER_KEY }

    try {
      await workload.steps(short ? 100 : 2000)
      const confirmed = new Set(workload.desks.flatMap(({ files }) => files))
      const stepsBefore = workload.tally.steps

      await takeBackup({ env, backup })
      const stepsDuring = workload.tally.steps - stepsBefore
      expect(stepsDuring).toBeGreaterThan(0)

      // Confirmed before the backup began, and not deleted before it ended.
      const owed = workload.desks.map(({ owner, files }) =>
        ({ token: owner.token, files: files.filter((file) => confirmed.has(file)) }))

      await workload.finish()
      await restoreBackup({ env: restoredEnv, backup })
      await checkRestored({ env: restoredEnv, owed })

      return `${stepsDuring} steps during the backup; ${owed.flatMap(({ files }) => files).length} files restored.`
    } finally {
      await empty.remove()
      await rm(backup, { recursive: true })
    }
  }
}

async function takeBackup ({ env, backup }) {
  await run('pg_dump', ['--format=custom', `--file=${backup}/khizana.dump`, env.DATABASE_URL])
  await run('rclone', ['copy', '--exclude=*.tmp', `${env.DATA_DIR}/objects`, `${backup}/objects`])
}

async function restoreBackup ({ env, backup }) {
  await run('rclone', ['copy', `${backup}/objects`, `${env.DATA_DIR}/objects`])
  await run('pg_restore', [
    '--no-owner', '--single-transaction', `--dbname=${env.DATABASE_URL}`, `${backup}/khizana.dump`
  ])
}

async function checkRestored ({ env, owed }) {
  await expectVerified(env)

  const { url, kill } = await spawnServer({ env })
  try {
    for (const { token, files } of owed) await expectIntact(createHttpClient({ url, token }), files)
  } finally {
    await kill('SIGTERM')
  }
}
