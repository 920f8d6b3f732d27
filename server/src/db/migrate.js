// Brings the database up to date. Processes that start together take turns.

import { fileURLToPath } from 'node:url'

import { migrate } from 'drizzle-orm/node-postgres/migrator'

import { SettingError } from '#server/settings.js'
import { drizzleOver } from './database.js'

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url))

export async function migrateDatabase (pool) {
  const client = await connect(pool)

  try {
    await requireUtf8(client)
    await client.query("select pg_advisory_lock(hashtext('khizana migrations'))")
    await migrate(drizzleOver(client), { migrationsFolder: MIGRATIONS_FOLDER })
  } catch (error) {
    // Drizzle's own message is the whole statement. PostgreSQL's names the missing right or extension.
    throw new SettingError('DATABASE_URL', `cannot be migrated (${(error.cause ?? error).message})`)
  } finally {
    // Closing the connection frees the lock, whatever state a failure left it in.
    client.release(true)
  }
}

async function requireUtf8 (client) {
  const { rows: [{ encoding }] } = await client.query('select getdatabaseencoding() as encoding')

  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8`)
}

async function connect (pool) {
  try {
    return await pool.connect()
  } catch (error) {
    throw new SettingError('DATABASE_URL', `cannot be reached (${error.message || error.code})`)
  }
}
