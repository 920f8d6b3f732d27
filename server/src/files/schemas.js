// What the routes for files and folders take and give.

import { z } from '@hono/zod-openapi'
import { MAX_HASHES_PER_CHECK, MAX_NAME_LENGTH } from '@khizana/common/limits.js'

import { PageQuery } from '#server/http/paging.js'
import { ContentHash, Id, Moment } from '#server/http/schemas.js'

// A bad name has an error code of its own, so `checkedName` judges it and the schema describes it.
const nameOf = (type) => z.string().openapi({ minLength: 1, maxLength: MAX_NAME_LENGTH[type] })

const hasChange = (changes) => Object.keys(changes).length > 0

const FolderId = z.union([z.literal('root'), Id], 'must be a UUID or "root"')
  .transform((id) => id === 'root' ? null : id)

export const FolderParams = z.object({ id: FolderId })

export const ListingQuery = PageQuery.extend({
  sort: z.enum(['name', 'date', 'size']).default('name'),
  order: z.enum(['asc', 'desc']).default('asc')
})

export const NewFolder = z.object({ name: nameOf('folder'), parentId: FolderId.nullable().default(null) })

export const FolderChanges = z.object({ name: nameOf('folder'), parentId: FolderId.nullable() })
  .partial().refine(hasChange, 'must hold name or parentId')

export const FileChanges = z.object({ name: nameOf('file'), folderId: FolderId.nullable() })
  .partial().refine(hasChange, 'must hold name or folderId')

export const HashCheck = z.object({ hashes: z.array(ContentHash).max(MAX_HASHES_PER_CHECK) })

export const KnownHashesJson = z.object({ stored: z.array(ContentHash), deleted: z.array(ContentHash) })

const ITEM_FIELDS = {
  id: Id,
  name: z.string(),
  ownerUid: Id,
  uploaderUid: Id,
  uploaderName: z.string(),
  underLock: z.boolean(),
  deleted: z.boolean(),
  createdAt: Moment,
  updatedAt: Moment,
  sharedWith: z.int(),
  can: z.object({
    upload: z.boolean(),
    delete: z.boolean(),
    rename: z.boolean(),
    reshare: z.boolean(),
    own: z.boolean()
  })
}

export const FolderJson = z.object({
  ...ITEM_FIELDS,
  type: z.literal('folder'),
  parentId: Id.nullable(),
  locked: z.boolean()
}).openapi('Folder')

export const FileJson = z.object({
  ...ITEM_FIELDS,
  type: z.literal('file'),
  folderId: Id.nullable(),
  mime: z.string(),
  sizeBytes: z.int(),
  contentHash: ContentHash,
  source: z.enum(['upload', 'gallerySync']),
  deviceAssetId: z.string().nullable(),
  takenAt: z.string().nullable(),
  durationSeconds: z.number().nullable()
}).openapi('File')

export const ItemJson = z.discriminatedUnion('type', [FolderJson, FileJson])

const Path = z.array(z.object({ id: Id, name: z.string() }))

const TopJson = FolderJson.pick({ type: true, ownerUid: true, locked: true, underLock: true, can: true })
  .extend({ id: z.null(), name: z.null(), parentId: z.null(), sharedWith: z.literal(0), path: Path })

export const FolderWithPathJson = FolderJson.extend({ path: Path })
export const OpenedFolderJson = z.union([FolderWithPathJson, TopJson])

export const ChangedFolderJson = FolderWithPathJson.extend({ linksDisabled: z.int() })

export const ChangedFileJson = FileJson.extend({ linksDisabled: z.int() })
