// Opens the one object that the whole server is handed.

import { createSmtpMailer } from './accounts/smtp-mailer.js'
import { openDatabase } from './db/database.js'
import { migrateDatabase } from './db/migrate.js'
import { createEvents } from './events/events.js'
import { createJobs } from './jobs/jobs.js'
import { createLog } from './log.js'
import { createSocketPushSender } from './notifications/socket-push-sender.js'
import { checkBucket } from './storage/check-bucket.js'
import { checkDataDir } from './storage/check-data-dir.js'
import { checkMasterKey } from './storage/master-keys.js'
import { openStore } from './storage/open-store.js'

/** Migrates the database and checks the key and the store. What is not handed in is real. */
export async function openServices ({
  settings,
  mailer = createSmtpMailer(settings),
  clock = { now: Date.now },
  log = createLog({ level: settings.logLevel }),
  pushSender
}) {
  const { pool, db, close: closeDatabase } = openDatabase({ url: settings.databaseUrl, log })
  let store

  try {
    await migrateDatabase(pool)
    await checkMasterKey({ db, settings })

    // Opening the disk store makes its folders, so that check comes first.
    if (!settings.s3) await checkDataDir({ db, settings })
    store = await openStore(settings)
    if (settings.s3) await checkBucket({ store, log })
  } catch (error) {
    await closeDatabase()
    throw error
  }

  const jobs = createJobs()
  const events = createEvents({ settings, db, clock, log })
  pushSender ??= createSocketPushSender(events)

  async function close () {
    await events.stop()
    await closeDatabase()
  }

  return { settings, db, pool, store, mailer, pushSender, clock, log, events, jobs, close }
}
