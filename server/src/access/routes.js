// The routes that ask about many items at once.

import { OpenAPIHono, z } from '@hono/zod-openapi'
import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

import { route } from '#server/http/route.js'
import { Id } from '#server/http/schemas.js'
import { findExposure } from './exposure.js'
import { findWithdrawn } from './withdrawn.js'

const ItemIds = z.object({ ids: z.array(Id).max(MAX_PAGE_SIZE) })

export function accessRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'post',
    path: '/items/withdrawn',
    summary: 'Which of these files and folders are gone, out of reach or locked',
    body: ItemIds,
    gives: ItemIds
  }), async (context) => {
    const { ids } = context.req.valid('json')

    return context.json({ ids: await findWithdrawn(services, { caller: context.get('caller'), ids }) })
  })

  routes.openapi(route({
    method: 'post',
    path: '/items/exposure',
    summary: 'Whether any of these items of yours, or anything in them, has a share or a public link',
    body: ItemIds,
    gives: z.object({ hasShares: z.boolean(), hasLinks: z.boolean() })
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await findExposure(services, { caller, ...context.req.valid('json') }))
  })

  return routes
}
