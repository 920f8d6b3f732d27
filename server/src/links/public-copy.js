// Asks the worker for the cleaned copy that a public link serves in place of its file.

import { mediaKind } from '@khizana/common/media-kind.js'

import { hurryJob } from '#server/jobs/queue.js'

export const PUBLIC_COPY = 'public'

export async function orderPublicCopy (db, { file, now }) {
  const kind = mediaKind(file.mime) === 'video' ? 'publicVideo' : 'publicPhoto'

  await hurryJob(db, { kind, blobId: file.blobId, now })
}
