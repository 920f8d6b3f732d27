// Making, reading, listing, renaming, moving and deleting files and folders.

import { OpenAPIHono } from '@hono/zod-openapi'

import { longJson } from '#server/http/long-json.js'
import { route } from '#server/http/route.js'
import { IdParams, listOf } from '#server/http/schemas.js'
import { deleteItem } from '#server/trash/delete-item.js'
import { createFolder } from './create-folder.js'
import { hashRoutes } from './hash-routes.js'
import { listItems } from './list-items.js'
import { readItem } from './read-item.js'
import { renameAndMove } from './rename-and-move.js'
import {
  ChangedFileJson, ChangedFolderJson, FileChanges, FileJson, FolderChanges, FolderJson, FolderParams,
  FolderWithPathJson, ItemJson, ListingQuery, NewFolder, OpenedFolderJson
} from './schemas.js'

export function fileRoutes (services) {
  const routes = new OpenAPIHono()

  // These go first, or /files/{id} would take their names for ids.
  routes.route('/', hashRoutes(services))

  routes.openapi(route({
    method: 'post',
    path: '/folders',
    summary: 'Make a folder',
    body: NewFolder,
    gives: FolderJson
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await createFolder(services, { caller, ...context.req.valid('json') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/folders/{id}',
    summary: 'Read a folder, with the path down to it',
    params: FolderParams,
    gives: OpenedFolderJson
  }), async (context) => context.json(await readItem(services, subjectOf(context, 'folder'))))

  routes.openapi(route({
    method: 'get',
    path: '/folders/{id}/items',
    summary: 'List what a folder holds, folders first',
    params: FolderParams,
    query: ListingQuery,
    gives: listOf(ItemJson)
  }), async (context) => {
    const { caller, itemId: folderId } = subjectOf(context, 'folder')
    const page = await listItems(services, { caller, folderId, ...context.req.valid('query') })

    return longJson(context, page)
  })

  routes.openapi(route({
    method: 'patch',
    path: '/folders/{id}',
    summary: 'Rename or move a folder',
    params: FolderParams,
    body: FolderChanges,
    gives: ChangedFolderJson
  }), async (context) => {
    const { name, parentId } = context.req.valid('json')
    return context.json(await renameAndMove(services, { ...subjectOf(context, 'folder'), name, parentId }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/folders/{id}',
    summary: 'Move a folder and all in it to Trash',
    params: FolderParams,
    gives: FolderWithPathJson
  }), async (context) => context.json(await deleteItem(services, subjectOf(context, 'folder'))))

  routes.openapi(route({
    method: 'get',
    path: '/files/{id}',
    summary: 'Read the details of a file',
    params: IdParams,
    gives: FileJson
  }), async (context) => context.json(await readItem(services, subjectOf(context, 'file'))))

  routes.openapi(route({
    method: 'patch',
    path: '/files/{id}',
    summary: 'Rename or move a file',
    params: IdParams,
    body: FileChanges,
    gives: ChangedFileJson
  }), async (context) => {
    const { name, folderId: parentId } = context.req.valid('json')
    return context.json(await renameAndMove(services, { ...subjectOf(context, 'file'), name, parentId }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/files/{id}',
    summary: 'Move a file to Trash',
    params: IdParams,
    gives: FileJson
  }), async (context) => context.json(await deleteItem(services, subjectOf(context, 'file'))))

  return routes
}

function subjectOf (context, type) {
  return { caller: context.get('caller'), itemId: context.req.valid('param').id, type }
}
