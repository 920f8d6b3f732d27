// An empty database that one test file can throw away.

import { randomBytes } from 'node:crypto'

import { databaseUrl, dropDatabase, ensureDatabase, withDatabaseName } from '#dev/database.js'

export async function createTestDatabase () {
  const url = withDatabaseName(databaseUrl(), `khizana_test_${randomBytes(6).toString('hex')}`)
  await ensureDatabase(url)

  return { url, drop: () => dropDatabase(url) }
}
