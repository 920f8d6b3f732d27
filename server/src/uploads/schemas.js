// What the upload routes take and give.

import { z } from '@hono/zod-openapi'
import { MAX_WHOLE_UPLOAD_BYTES } from '@khizana/common/limits.js'

import { FileJson, FolderParams } from '#server/files/schemas.js'
import { ContentHash, Id } from '#server/http/schemas.js'

const MAX_ASSET_ID_LENGTH = 1024
const MAX_DATE_LENGTH = 40

export const NewUpload = z.object({
  id: Id,
  name: z.string(),
  sizeBytes: z.int().min(0),
  contentHash: ContentHash,
  source: z.enum(['upload', 'gallerySync']),
  folderId: FolderParams.shape.id.nullish(),
  deviceAssetId: z.string().max(MAX_ASSET_ID_LENGTH)
    .refine((id) => !id.includes('\0'), 'must hold no null character').nullish(),
  takenAt: z.iso.datetime({ offset: true, local: true }).max(MAX_DATE_LENGTH).nullish(),
  keepBoth: z.boolean().nullish()
})

const NullInQuery = z.enum(['', 'null']).transform(() => null)

export const WholeUploadQuery = NewUpload.omit({ id: true }).extend({
  sizeBytes: z.coerce.number().int().min(0)
    .max(MAX_WHOLE_UPLOAD_BYTES, `one request takes at most ${MAX_WHOLE_UPLOAD_BYTES / 2 ** 20} MiB; send parts`),
  folderId: z.union([NullInQuery, FolderParams.shape.id], 'must be a UUID or "root"').optional(),
  keepBoth: z.stringbool().optional()
})

export const PartParams = z.object({ id: Id, number: z.coerce.number().int().min(1) })

export const OffsetJson = z.object({ offset: z.int() })

export const UploadJson = OffsetJson.extend({ id: Id, partBytes: z.int() }).openapi('Upload')

// Only the id, when the file lies under a closed lock or the caller can no longer see it.
export const UploadedFileJson = z.union([FileJson, z.object({ id: Id })])
