// Forgets uploads a week after their last activity, with any parts that they hold.

import { DAY_MS } from '@khizana/common/time.js'
import { and, isNull, lte } from 'drizzle-orm'

import { uploads } from '#server/db/schema/uploads.js'
import { deleteUpload } from '#server/uploads/cancel-upload.js'
import { isUpload } from '#server/uploads/upload-rows.js'

const UPLOAD_LIFE_MS = 7 * DAY_MS

export async function sweepExpiredUploads (services) {
  const { db, clock } = services
  const isExpired = lte(uploads.lastActiveAt, new Date(clock.now() - UPLOAD_LIFE_MS))

  await db.delete(uploads).where(and(isExpired, isNull(uploads.blobId)))

  // Its age is checked again as it goes, since a part may arrive in between.
  const withParts = await db.select().from(uploads).where(isExpired)
  for (const upload of withParts) await deleteUpload(services, and(isUpload(upload), isExpired))
}
