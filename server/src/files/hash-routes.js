// The routes by which backup learns what the server already has.

import { OpenAPIHono, z } from '@hono/zod-openapi'

import { ApiError } from '#server/http/api-error.js'
import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { ContentHash, listOf } from '#server/http/schemas.js'
import { knownHashes, listDeletedHashes } from './known-hashes.js'
import { HashCheck, KnownHashesJson } from './schemas.js'

export function hashRoutes (services) {
  const routes = new OpenAPIHono()

  // Hono answers HEAD with the GET route.
  routes.openapi(route({
    method: 'get',
    path: '/files',
    summary: 'Ask, with HEAD or GET, whether one of your files has this content',
    query: z.object({ hash: ContentHash }),
    responses: { 200: { description: 'The content is stored' } }
  }), async (context) => {
    const hashes = [context.req.valid('query').hash]
    const { stored } = await knownHashes(services, { caller: context.get('caller'), hashes })
    if (stored.length === 0) throw new ApiError('not_found')

    return context.body(null, 200)
  })

  routes.openapi(route({
    method: 'post',
    path: '/files/known',
    summary: 'Sort hashes into those you have stored and those you deleted',
    body: HashCheck,
    gives: KnownHashesJson
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await knownHashes(services, { caller, ...context.req.valid('json') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/files/deleted-hashes',
    summary: 'List the content that you deleted, which backup leaves alone',
    query: PageQuery,
    gives: listOf(z.object({ contentHash: ContentHash }))
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await listDeletedHashes(services, { caller, ...context.req.valid('query') }))
  })

  return routes
}
