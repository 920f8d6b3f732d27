// The settings of the dev server. Its key and its files stand in .data/.

import { createHash, randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { readSettings } from '#server/settings.js'

import { databaseUrl, withDatabaseName } from './database.js'

const DATA_DIR = join(import.meta.dirname, '../.data')
const KEY_FILE = join(DATA_DIR, 'master-key')
const KEY_BYTES = 32

export async function readDevSettings () {
  const { HOST = '127.0.0.1', PORT = '3000', LOG_LEVEL = 'warn' } = process.env
  const masterKey = await readMasterKey()

  return readSettings({
    DATABASE_URL: withDatabaseName(databaseUrl(), databaseNameFor(masterKey)),
    DATA_DIR: join(DATA_DIR, 'objects'),
    MASTER_KEY: masterKey,
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    // Never dialled: the dev entry hands in a mailbox.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'khizana@example.com',
    HOST,
    PORT,
    LOG_LEVEL
  })
}

async function readMasterKey () {
  if (!existsSync(KEY_FILE)) {
    await mkdir(DATA_DIR, { recursive: true })
    await writeFile(KEY_FILE, randomBytes(KEY_BYTES).toString('base64'), { mode: 0o600 })
  }

  return readFile(KEY_FILE, 'utf8')
}

// Rows are of no use without their key and files. So each .data/ has a database of its own, and
// deleting the folder starts afresh.
function databaseNameFor (masterKey) {
  return `khizana_dev_${createHash('sha256').update(masterKey).digest('hex').slice(0, 8)}`
}
