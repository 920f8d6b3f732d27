// Wraps every blob's key with the new master key. No object is touched, servers may keep running,
// and a run that was stopped can simply be started again.

import { eq, ne } from 'drizzle-orm'

import { inBatches } from '#server/db/in-batches.js'
import { blobs, masterKeys } from '#server/db/schema/blobs.js'
import { inTransaction } from '#server/db/transaction.js'
import { SettingError } from '#server/settings.js'
import { DamagedObject } from './errors.js'
import { fingerprintOf, isKeyConflict, unwrapBlobKey, wrapBlobKey } from './master-keys.js'

export async function rotateMasterKey (services, { print }) {
  const { db, settings } = services
  if (!settings.oldMasterKey || settings.oldMasterKey.equals(settings.masterKey)) {
    throw new SettingError('OLD_MASTER_KEY', 'must hold the earlier key, and MASTER_KEY the new one')
  }

  const newKeyId = fingerprintOf(settings.masterKey)
  const where = ne(blobs.masterKeyId, newKeyId)
  const total = await db.$count(blobs, where)
  let done = 0

  for await (const batch of inBatches(db, { table: blobs, key: 'id', where })) {
    await inTransaction(services, async (tx) => {
      for (const blob of batch) {
        await tx.update(blobs).set(rewrapped(settings, { blob, print })).where(eq(blobs.id, blob.id))
      }
    })

    done += batch.length
    print(`Rewrapped ${done} of ${total} keys`)
  }

  const isRetired = await retireOtherKeys(db, newKeyId)
  print(isRetired
    ? 'Done. Remove OLD_MASTER_KEY from the settings, and keep it for as long as the backups made with it.'
    : 'A server is still storing files under the earlier key. Restart it with both keys, then run this again.')

  return isRetired
}

// A key that no longer opens is lost under either master key, and must not hold up the rest.
function rewrapped (settings, { blob, print }) {
  try {
    const key = unwrapBlobKey(settings, { blobId: blob.id, ...blob })
    return wrapBlobKey(settings, { blobId: blob.id, key })
  } catch (error) {
    if (!(error instanceof DamagedObject)) throw error

    print(`DAMAGED key of blob ${blob.id}`)
    return { masterKeyId: fingerprintOf(settings.masterKey), damaged: true }
  }
}

// The foreign key refuses while any blob needs the earlier key, and afterwards refuses a new one.
async function retireOtherKeys (db, newKeyId) {
  try {
    await db.delete(masterKeys).where(ne(masterKeys.id, newKeyId))
    return true
  } catch (error) {
    if (!isKeyConflict(error)) throw error
    return false
  }
}
