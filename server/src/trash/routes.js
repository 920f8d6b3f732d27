// Listing Trash, restoring from it, and deleting for good.

import { OpenAPIHono, z } from '@hono/zod-openapi'

import { FileJson, FolderJson, ItemJson } from '#server/files/schemas.js'
import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { IdParams, listOf, Moment } from '#server/http/schemas.js'
import { listTrash } from './list-trash.js'
import { deleteForGood, emptyTrash } from './purge.js'
import { restoreItem } from './restore.js'

const ENTRY_FIELDS = {
  sizeBytes: z.int(),
  deletedByName: z.string(),
  deletedByOwner: z.boolean(),
  deletedAt: Moment,
  expiresAt: Moment
}

const EntryJson = z.discriminatedUnion('type', [FolderJson.extend(ENTRY_FIELDS), FileJson.extend(ENTRY_FIELDS)])

export function trashRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'get',
    path: '/trash',
    summary: 'List your Trash, last deleted first',
    query: PageQuery,
    gives: listOf(EntryJson)
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await listTrash(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'post',
    path: '/trash/{id}/restore',
    summary: 'Restore a deleted file or folder',
    params: IdParams,
    gives: ItemJson
  }), async (context) => {
    const itemId = context.req.valid('param').id
    return context.json(await restoreItem(services, { caller: context.get('caller'), itemId }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/trash/{id}',
    summary: 'Delete one entry of your Trash for good',
    params: IdParams
  }), async (context) => {
    await deleteForGood(services, { caller: context.get('caller'), itemId: context.req.valid('param').id })
    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'delete',
    path: '/trash',
    summary: 'Empty your Trash'
  }), async (context) => {
    await emptyTrash(services, { caller: context.get('caller') })
    return context.body(null, 204)
  })

  return routes
}
