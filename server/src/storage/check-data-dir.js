// Refuses to start a new store for a database that already has files. On an unmounted disk, or on
// a second machine, every old file would be marked as damaged and every new one put out of sight.

import { existsSync } from 'node:fs'
import path from 'node:path'

import { objects } from '#server/db/schema/blobs.js'
import { SettingError } from '#server/settings.js'
import { SHARDS, shardPath } from './object-names.js'

export async function checkDataDir ({ db, settings }) {
  const [anyObject] = await db.select({ name: objects.name }).from(objects).limit(1)
  const folder = path.join(settings.dataDir, path.dirname(shardPath(SHARDS[0])))
  if (!anyObject || existsSync(folder)) return

  throw new SettingError(
    'DATA_DIR',
    `does not hold this database's files. If they are lost for good, make an empty ${folder}`
  )
}
