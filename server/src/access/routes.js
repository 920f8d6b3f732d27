// The route that asks about many items at once.

import { OpenAPIHono, z } from '@hono/zod-openapi'
import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

import { route } from '#server/http/route.js'
import { Id } from '#server/http/schemas.js'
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

  return routes
}
