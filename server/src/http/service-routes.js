// The routes about the server itself: whether it is well, and the description of its API.

import { OpenAPIHono, z } from '@hono/zod-openapi'

import { route } from './route.js'

const DOCUMENT = { openapi: '3.1.0', info: { title: 'Khizana', version: '1' } }

export function serviceRoutes ({ db }, app) {
  const routes = new OpenAPIHono()
  let description

  routes.openAPIRegistry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' })

  // The app waits out a failure while this fails too, so it must fail when the database does.
  routes.openapi(route({
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer'
  }), async (context) => {
    await db.execute('select 1')
    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'get',
    path: '/openapi.json',
    summary: 'Describe this API',
    gives: z.looseObject({ openapi: z.string() })
  }), (context) => {
    description ??= app.getOpenAPI31Document(DOCUMENT)
    return context.json(description)
  })

  return routes
}
