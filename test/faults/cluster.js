// Two API processes and a worker, as `npm start` runs them, on a throw-away database and store.

import { EventEmitter } from 'node:events'

import { signIn } from '#test/support/http-client.js'
import { spawnServer } from '#test/support/production-server.js'
import { S3_ENV } from '#test/support/s3.js'
import { startSmtpSink } from '#test/support/smtp-sink.js'
import { createTestSettings } from '#test/support/test-settings.js'
import { startRelay } from './relay.js'

const ROLES = ['api', 'api', 'worker']

export async function startCluster ({ usesBucket }) {
  const settings = await createTestSettings()
  const smtp = await startSmtpSink()
  const database = await startRelay(settings.env.DATABASE_URL)
  const bucket = usesBucket ? await startRelay(S3_ENV.S3_URL) : null
  const env = {
    ...settings.env,
    // Node warns of a file that was left for the garbage collector to close. This makes it a crash.
    NODE_OPTIONS: '--throw-deprecation',
    SMTP_URL: smtp.url,
    DATABASE_URL: database.url,
    ...(bucket && { ...S3_ENV, S3_URL: bucket.url })
  }
  const crashes = []

  // Emits each entry of the servers' logs under its message.
  const log = new EventEmitter().on('internal_error', (entry) => crashes.push(entry))

  function onLog (line) {
    // A kill can cut a line short.
    if (!line.endsWith('"}')) return

    const entry = JSON.parse(line)
    log.emit(entry.msg, entry)
  }

  async function start (ROLE) {
    const started = await spawnServer({ env: { ...env, ROLE }, onLog })
    // A process that we killed has no exit code.
    started.exited.then(async (exitCode) => exitCode !== null && crashes.push(await started.stderr))

    return started
  }

  // All three migrate the empty database at the same moment.
  const processes = await Promise.all(ROLES.map(start))
  const apis = () => processes.filter(({ url }) => url)

  return {
    env,
    database,
    bucket,
    processes,
    apis,
    crashes,
    log,
    signUp: () => signIn({ url: apis()[0].url, codeFor: smtp.mailbox.codeFor }),

    async restart (index) {
      processes[index] = await start(ROLES[index])
    },

    async stop () {
      await Promise.all(processes.map((running) => running.kill('SIGTERM')))
      database.stop()
      bucket?.stop()
      await smtp.stop()
      await settings.remove()
    }
  }
}
