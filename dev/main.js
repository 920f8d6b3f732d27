// `npm run dev`: the real server with a mailbox in place of SMTP, Metro, and the browser preview.

import { SettingError } from '#server/settings.js'
import { startServer } from '#server/start-server.js'

import { ensureDatabase } from './database.js'
import { createMailbox } from './mailbox.js'
import { startMetro } from './metro.js'
import { startPreview } from './preview/start-preview.js'
import { isSeeded, seed, TEST_LOGINS } from './seed/seed.js'
import { readDevSettings } from './settings.js'

const { METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env

const stopAsked = new Promise((resolve) => {
  process.on('SIGINT', resolve)
  process.on('SIGTERM', resolve)
})

const running = []

try {
  await run()
} catch (error) {
  if (!(error instanceof SettingError)) throw error

  console.error(`${error.message}. Set it in .env (see .env.example).`)
  process.exitCode = 1
} finally {
  for (const part of running.reverse()) await part.stop()
}

async function run () {
  const settings = await readDevSettings()
  await ensureDatabase(settings.databaseUrl)

  let ready = false
  const mailbox = createMailbox({ onMail: (mail) => ready && printMail(mail) })
  const server = await startServer({ settings, mailer: mailbox })
  running.push(server)

  const metro = startMetro({ host: settings.host, port: METRO_PORT })
  running.push(metro)

  if (!await isSeeded(server.services)) await seed({ url: server.url, codeFor: mailbox.codeFor })
  // The seed's own codes are spent.
  mailbox.messages.length = 0

  const preview = await startPreview({ serverUrl: server.url, mailbox, port: Number(PREVIEW_PORT) })
  running.push(preview)

  ready = true
  printAddresses({ server, metro, preview })

  const metroEnded = await Promise.race([stopAsked.then(() => false), metro.ended.then(() => true)])
  if (metroEnded) throw new SettingError('METRO_PORT', `may be in use: Metro stopped on port ${METRO_PORT}`)
}

function printMail ({ to, subject, code }) {
  console.log(`Mail to ${to}: ${code ?? subject}`)
}

function printAddresses ({ server, metro, preview }) {
  console.log(`
Khizana is running. Ctrl-C stops it.

  Preview  ${preview.url}
  API      ${server.url}
  Metro    ${metro.url}

Sign in as ${TEST_LOGINS.owner.email} or ${TEST_LOGINS.guest.email}, or with any other address.
Mailed codes show here and beside the preview.
`)
}
