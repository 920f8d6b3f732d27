// What happens when stored bytes fail their check. A damaged original stops counting as stored, so
// a phone that still has it sends it again. A damaged copy is dropped, to be made afresh.

import { eq, inArray } from 'drizzle-orm'

import { blobs, objects } from '#server/db/schema/blobs.js'
import { ORIGINAL } from './parts.js'
import { afterBackupWindow, releaseObjects } from './release.js'

export async function recordDamage ({ db, clock, log }, { content, error }) {
  const { blobId, kind, parts } = content
  const report = () => log.error({ blobId, kind, reason: error.message }, 'stored content is damaged')

  if (kind === ORIGINAL) {
    const { rowCount } = await db.update(blobs).set({ damaged: true }).where(eq(blobs.id, blobId))

    // A blob with no row was cancelled while it was being read, and its parts are rightly gone.
    if (rowCount > 0) report()
    return
  }

  report()
  await releaseObjects(db, {
    where: inArray(objects.name, parts.map((part) => part.name)),
    removeAt: afterBackupWindow(clock.now())
  })
}
