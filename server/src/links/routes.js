// The routes with which an owner makes, lists and disables public links.

import { OpenAPIHono } from '@hono/zod-openapi'

import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { Id, IdParams, listOf } from '#server/http/schemas.js'
import { createLink } from './create-link.js'
import { disableLink, listLinks } from './own-links.js'
import { LinkJson, NewLink } from './schemas.js'
import { visitorRoutes } from './visitor-routes.js'

export function linkRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'post',
    path: '/links',
    summary: 'Make a public link to a photo or video, or get its active one',
    body: NewLink,
    gives: LinkJson
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await createLink(services, { caller, ...context.req.valid('json') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/links',
    summary: 'List your links that are neither disabled nor expired, newest first',
    query: PageQuery.extend({ fileId: Id.optional() }),
    gives: listOf(LinkJson)
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await listLinks(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/links/{id}',
    summary: 'Disable a link for good',
    params: IdParams,
    gives: LinkJson
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await disableLink(services, { caller, ...context.req.valid('param') }))
  })

  routes.route('/', visitorRoutes(services))

  return routes
}
