// The real server on a throw-away database and store, with a mailbox and a clock that can be moved.

import { eq } from 'drizzle-orm'

import { createMailbox } from '#dev/mailbox.js'
import { createMovableClock } from '#dev/stand-ins/clock.js'
import { users } from '#server/db/schema/accounts.js'
import { readSettings } from '#server/settings.js'
import { startServer } from '#server/start-server.js'
import { createHttpClient, signIn } from './http-client.js'
import { createTestSettings } from './test-settings.js'

/** `env` holds settings by their variables' names. A `pushSender`, `mailer` or `log` is handed on. */
export async function startTestServer ({ worker = false, env: overrides = {}, ...parts } = {}) {
  const testSettings = await createTestSettings()
  const env = { ...testSettings.env, ROLE: worker ? 'all' : 'api', LOG_LEVEL: 'error', ...overrides }
  const mailbox = createMailbox()
  const clock = createMovableClock()
  const running = new Set()

  /** One more server on the same database, store and clock. */
  async function startPeer (peerEnv) {
    const settings = readSettings({ ...env, ...peerEnv })
    const server = await startServer({ settings, mailer: mailbox, clock, ...parts })
    running.add(server)

    // The port is known only now, and links must lead back to it.
    if (!overrides.PUBLIC_URL) settings.publicUrl = server.url

    return {
      ...server,
      async stop () {
        if (running.delete(server)) await server.stop()
      }
    }
  }

  async function stop () {
    await Promise.all([...running].map((server) => server.stop()))
    await testSettings.remove()
  }

  const { url, app, services } = await startPeer().catch(async (error) => {
    await stop()
    throw error
  })

  return {
    url,
    app,
    services,
    env,
    mailbox,
    clock,
    codeFor: mailbox.codeFor,
    advanceClock: clock.advance,
    stranger: createHttpClient({ url }),
    signUp: (person) => signIn({ url, codeFor: mailbox.codeFor, ...person }),
    startPeer,
    stop,

    async setQuota ({ user }, quotaBytes) {
      await services.db.update(users).set({ quotaBytes }).where(eq(users.uid, user.uid))
    }
  }
}
