// Makes and drops the databases that development and the tests use, on the server at DATABASE_URL.

import pg from 'pg'

import { SettingError } from '#server/settings.js'
import './load-env.js'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/khizana'

// The trigram index sees Arabic letters only under a UTF-8 locale. Linux has the first of these
// and macOS the second. With the last, search is right but reads every name of the account.
const LOCALES = ['C.UTF-8', 'en_US.UTF-8', 'C']
const UNKNOWN_LOCALE = '42809'

export function databaseUrl () {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL
}

export function withDatabaseName (url, name) {
  const address = new URL(url)
  address.pathname = name

  return address.href
}

/** Gives true if the database had to be made. */
export function ensureDatabase (url) {
  return onServerOf(url, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name])
    if (rowCount > 0) return false

    await createDatabase({ client, name })
    return true
  })
}

export async function dropDatabase (url) {
  await onServerOf(url, (client, name) => {
    return client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
  })
}

async function createDatabase ({ client, name }) {
  const statement = `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`

  for (const locale of LOCALES) {
    try {
      return await client.query(`${statement} locale '${locale}'`)
    } catch (error) {
      if (error.code !== UNKNOWN_LOCALE) throw error
    }
  }
}

async function onServerOf (url, task) {
  if (!URL.canParse(url)) throw new SettingError('DATABASE_URL', `must look like ${DEFAULT_DATABASE_URL}`)

  const { host, pathname } = new URL(url)
  const client = new pg.Client({ connectionString: withDatabaseName(url, 'postgres') })

  try {
    await client.connect()
    return await task(client, decodeURIComponent(pathname.slice(1)))
  } catch (error) {
    throw new SettingError(
      'DATABASE_URL',
      `must name a running PostgreSQL and a user who can create databases (${host}: ${error.message || error.code})`
    )
  } finally {
    await client.end()
  }
}
