// Tries the bucket once at start, so that a wrong setting is named before anyone's upload meets it.

import { SettingError } from '#server/settings.js'
import { readAll } from './byte-reader.js'
import { DamagedObject } from './errors.js'
import { newObjectName } from './object-names.js'

const SETTING_AT_FAULT = {
  NoSuchBucket: 'S3_URL',
  PermanentRedirect: 'S3_URL',
  AuthorizationHeaderMalformed: 'S3_REGION',
  InvalidAccessKeyId: 'S3_ACCESS_KEY',
  // Also what a key that may not list hears about a missing object.
  AccessDenied: 'S3_ACCESS_KEY',
  SignatureDoesNotMatch: 'S3_SECRET_KEY'
}

export async function checkBucket ({ store, log }) {
  try {
    await readAll(store.read({ name: newObjectName(), start: 0, end: 0 }))
  } catch (error) {
    // No object has that name, so "missing" is the right answer.
    if (error instanceof DamagedObject) return

    const setting = SETTING_AT_FAULT[error.s3Code]
    if (setting) throw new SettingError(setting, `is refused by the bucket (${error.s3Code})`)

    // An outage passes, and listings and sign-in work meanwhile.
    log.warn({ error }, 'the bucket at S3_URL does not answer')
    return
  }

  // A web console answers 200 to anything, and uploads to it would be confirmed and lost.
  throw new SettingError('S3_URL', 'is not a bucket: it gave an object that does not exist')
}
