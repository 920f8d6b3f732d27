// Search, recents and Photos.

import { OpenAPIHono, z } from '@hono/zod-openapi'
import { MAX_NAME_LENGTH } from '@khizana/common/limits.js'
import { characterCount } from '@khizana/common/text.js'

import { FileJson, ItemJson } from '#server/files/schemas.js'
import { longJson } from '#server/http/long-json.js'
import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { listOf } from '#server/http/schemas.js'
import { listMonths, listPhotos } from './photos.js'
import { listRecents } from './recents.js'
import { search } from './search.js'

const MAX_QUERY_LENGTH = MAX_NAME_LENGTH.file

const SearchText = z.string()
  .refine((text) => characterCount(text) <= MAX_QUERY_LENGTH, `can have at most ${MAX_QUERY_LENGTH} characters`)
  .openapi({ maxLength: MAX_QUERY_LENGTH })

const Month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month such as 2024-12')

export function findingRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'get',
    path: '/search',
    summary: 'Find your files and folders by name',
    query: PageQuery.extend({ q: SearchText }),
    gives: listOf(ItemJson)
  }), async (context) => {
    const { q: query, ...page } = context.req.valid('query')
    return longJson(context, await search(services, { caller: context.get('caller'), query, ...page }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/recents',
    summary: 'List your files, last added first',
    query: PageQuery,
    gives: listOf(FileJson)
  }), async (context) => {
    const caller = context.get('caller')
    return longJson(context, await listRecents(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/photos',
    summary: 'List your photos and videos, last taken first',
    query: PageQuery.extend({ month: Month.optional() }),
    gives: listOf(FileJson)
  }), async (context) => {
    const caller = context.get('caller')
    return longJson(context, await listPhotos(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/photos/months',
    summary: 'Count your photos and videos by month, newest first',
    gives: listOf(z.object({ month: Month, count: z.int() }))
  }), async (context) => context.json(await listMonths(services, { caller: context.get('caller') })))

  return routes
}
