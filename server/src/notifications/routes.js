// The routes of the Notifications screen.

import { OpenAPIHono, z } from '@hono/zod-openapi'
import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { Id, listOf, Moment } from '#server/http/schemas.js'
import { ItemType } from '#server/shares/schemas.js'
import { listNotifications, markRead } from './notifications.js'

const NotificationJson = z.object({
  id: Id,
  toUid: Id,
  kind: z.literal('shareReceived'),
  shareId: Id,
  shareEnded: z.boolean(),
  fromName: z.string(),
  itemType: ItemType,
  itemId: Id,
  itemName: z.string().nullable(),
  read: z.boolean(),
  createdAt: Moment
}).openapi('Notification')

export function notificationRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first',
    query: PageQuery,
    gives: listOf(NotificationJson).extend({ unreadCount: z.int() })
  }), async (context) => {
    const caller = context.get('caller')

    return context.json(await listNotifications(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark these notifications as read, or all of them when no ids are given',
    body: z.object({ ids: z.array(Id).max(MAX_PAGE_SIZE).optional() })
  }), async (context) => {
    await markRead(services, { caller: context.get('caller'), ...context.req.valid('json') })

    return context.body(null, 204)
  })

  return routes
}
