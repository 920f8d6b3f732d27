import { OpenAPIHono } from '@hono/zod-openapi'

export function lockRoutes () {
  return new OpenAPIHono()
}
