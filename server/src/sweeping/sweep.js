// Removes what has had its time. The worker calls it hourly, and any number may run at once.
// Rows go first and bytes last, so that one sweep finishes what its own earlier steps let go.

import { purgeDeletedAccounts } from '#server/accounts/purge-accounts.js'
import { sweepSignInCodes } from '#server/accounts/sign-in-codes.js'
import { sweepRateLimits } from '#server/http/rate-limit.js'
import { purgeExpiredTrash } from '#server/trash/purge.js'
import { sweepExpiredUploads } from './expired-uploads.js'
import { noticeStrayObjects } from './stray-objects.js'
import { releaseUnusedBlobs } from './unused-blobs.js'
import { removeDueObjects } from './unused-objects.js'

const STEPS = [
  sweepSignInCodes,
  sweepRateLimits,
  sweepExpiredUploads,
  purgeExpiredTrash,
  purgeDeletedAccounts,
  releaseUnusedBlobs,
  removeDueObjects,
  noticeStrayObjects
]

export async function sweep (services) {
  for (const step of STEPS) {
    try {
      await step(services)
    } catch (error) {
      // A step that keeps failing must not stop the others for good.
      services.log.error({ error, step: step.name }, 'a step of the sweep failed')
    }
  }
}
