// The routes that give files out.

import { OpenAPIHono, z } from '@hono/zod-openapi'

import { requireAccess } from '#server/access/gate.js'
import { FolderParams } from '#server/files/schemas.js'
import { ApiError } from '#server/http/api-error.js'
import { route } from '#server/http/route.js'
import { Id, IdParams } from '#server/http/schemas.js'
import { findContent } from '#server/storage/content.js'
import { createArchiveRoom } from './archive-limits.js'
import { planArchive } from './plan-archive.js'
import { sendArchive } from './send-archive.js'
import { sendContent } from './send-content.js'

const NamedItems = z.array(z.object({ id: Id, name: z.string() }))

const ArchivePlanJson = z.object({
  fileCount: z.int(),
  sizeBytes: z.int(),
  lockedFolders: NamedItems,
  damagedFiles: NamedItems
})

// Whatever a file holds, a browser that opens it runs none of it.
const INERT = { 'Content-Security-Policy': "default-src 'none'; sandbox" }

export function downloadRoutes (services) {
  const routes = new OpenAPIHono()
  const takeRoom = createArchiveRoom()
  const target = (context) => ({ caller: context.get('caller'), itemId: context.req.valid('param').id })

  routes.openapi(route({
    method: 'get',
    path: '/files/{id}/content',
    summary: "A file's bytes",
    params: IdParams,
    responses: {
      200: { description: 'The whole file' },
      206: { description: 'The range asked for' },
      304: { description: 'Unchanged' }
    }
  }), async (context) => {
    const { item, seenItem } = await requireAccess(services, { ...target(context), type: 'file', need: 'view' })

    // A repair can replace the blob between the two queries.
    const content = await findContent(services, { blobId: item.blobId })
    if (!content) throw new ApiError('unavailable')

    return sendContent(context, services, {
      content, fileName: seenItem.name, disposition: 'attachment', headers: INERT
    })
  })

  routes.openapi(route({
    method: 'get',
    path: '/folders/{id}/archive/plan',
    summary: "What a folder's zip would hold, and what it would leave out",
    params: FolderParams,
    gives: ArchivePlanJson
  }), async (context) => context.json(await planArchive(services, target(context))))

  routes.openapi(route({
    method: 'get',
    path: '/folders/{id}/archive',
    summary: 'A folder, or the whole account, as a zip',
    params: FolderParams,
    responses: { 200: { description: 'The zip' } }
  }), (context) => sendArchive(context, services, { ...target(context), takeRoom }))

  return routes
}
