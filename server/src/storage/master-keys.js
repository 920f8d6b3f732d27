// Each blob has a key of its own, stored wrapped by a master key. The database knows a master key
// only by its fingerprint.

import { hkdfSync, randomBytes, randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'

import { masterKeys } from '#server/db/schema/blobs.js'
import { inTransaction } from '#server/db/transaction.js'
import { SettingError } from '#server/settings.js'
import { StoreUnavailable } from './errors.js'
import { KEY_BYTES } from './sealed-format.js'
import { sealKey, unsealKey } from './sealing.js'

const FINGERPRINT_BYTES = 8
const MASTER_KEY_CONSTRAINT = 'blobs_master_key_id_master_keys_id_fk'

const fingerprints = new WeakMap()

export function fingerprintOf (masterKey) {
  if (!fingerprints.has(masterKey)) {
    const derived = hkdfSync('sha256', masterKey, '', 'khizana/1/fingerprint', FINGERPRINT_BYTES)
    fingerprints.set(masterKey, Buffer.from(derived).toString('hex'))
  }

  return fingerprints.get(masterKey)
}

/** Refuses settings that cannot open everything stored, and otherwise records MASTER_KEY as in use. */
export async function checkMasterKey ({ db, settings }) {
  await inTransaction({ pool: db.$client }, async (tx) => {
    // Two processes starting on an empty database with different keys must not both pass.
    await tx.execute(sql`lock table ${masterKeys} in share row exclusive mode`)

    const inUse = await tx.select().from(masterKeys)
    if (inUse.some(({ id }) => !findMasterKey(settings, id))) throw wrongKey(inUse)

    await tx.insert(masterKeys).values({ id: fingerprintOf(settings.masterKey) }).onConflictDoNothing()
  })
}

/** The id and key of a blob that has no row yet: `{ id, key, masterKeyId, wrappedKey }`. */
export function newBlob (settings) {
  const id = randomUUID()
  const key = randomBytes(KEY_BYTES)

  return { id, key, ...wrapBlobKey(settings, { blobId: id, key }) }
}

export function wrapBlobKey (settings, { blobId, key }) {
  return {
    masterKeyId: fingerprintOf(settings.masterKey),
    wrappedKey: sealKey({ key: settings.masterKey, label: keyLabel(blobId), secret: key })
  }
}

export function unwrapBlobKey (settings, { blobId, masterKeyId, wrappedKey }) {
  const masterKey = findMasterKey(settings, masterKeyId)
  if (!masterKey) throw outdatedKey()

  return unsealKey({ key: masterKey, label: keyLabel(blobId), sealed: wrappedKey })
}

/** True when the database refused to leave a blob under a master key that is no longer in use. */
export function isKeyConflict (error) {
  return error.cause?.constraint === MASTER_KEY_CONSTRAINT
}

// Another process has been given a new key, and this one has not been restarted yet.
export function outdatedKey () {
  return new StoreUnavailable('This process does not have the current MASTER_KEY')
}

function findMasterKey (settings, masterKeyId) {
  return [settings.masterKey, settings.oldMasterKey].find((key) => key && fingerprintOf(key) === masterKeyId)
}

function keyLabel (blobId) {
  return `key/${blobId}`
}

function wrongKey (inUse) {
  const problem = inUse.length > 1
    ? 'is being rotated: keep the earlier key in OLD_MASTER_KEY until `npm run rotate-key` has ended'
    : 'is not the key that the stored files were sealed with'

  return new SettingError('MASTER_KEY', problem)
}
