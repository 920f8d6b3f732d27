// The routes that make a short link and follow one.

import { OpenAPIHono, z } from '@hono/zod-openapi'

import { route } from '#server/http/route.js'
import { forVisitors } from '#server/links/for-visitors.js'
import { lookUpSlug } from '#server/links/look-up-slug.js'
import { SlugParams } from '#server/links/schemas.js'
import { selectTarget, shorten } from './short-links.js'

const ShortLinkJson = z.object({ slug: z.string(), url: z.string(), targetUrl: z.string() })
  .openapi('ShortLink')

export function shortLinkRoutes (services) {
  const routes = new OpenAPIHono()
  routes.use('/s/*', forVisitors)

  routes.openapi(route({
    method: 'post',
    path: '/short',
    summary: 'Shorten a web address. The same address gives you the same link',
    body: z.object({ url: z.string() }),
    gives: ShortLinkJson
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await shorten(services, { caller, ...context.req.valid('json') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/s/{slug}',
    summary: 'Follow a short link',
    params: SlugParams,
    responses: { 302: { description: 'A redirect to the target' } }
  }), async (context) => {
    const find = (slug) => selectTarget(services.db, { slug })
    const { targetUrl } = await lookUpSlug(services, { context, find })

    // A header holds only ASCII, which `href` is.
    return context.redirect(new URL(targetUrl).href, 302)
  })

  return routes
}
