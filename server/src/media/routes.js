// The routes for a file's thumbnail and preview.

import { OpenAPIHono } from '@hono/zod-openapi'

import { sendContent } from '#server/downloads/send-content.js'
import { route } from '#server/http/route.js'
import { IdParams } from '#server/http/schemas.js'
import { findPicture } from './find-picture.js'

const SUMMARIES = {
  thumbnail: 'A small picture of a photo or video, for lists',
  preview: 'A picture of a photo or video that fills a screen'
}

const JPEG = { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } }

export function mediaRoutes (services) {
  const routes = new OpenAPIHono()

  for (const [kind, summary] of Object.entries(SUMMARIES)) {
    routes.openapi(route({
      method: 'get',
      path: `/files/{id}/${kind}`,
      summary,
      params: IdParams,
      responses: { 200: { description: 'An upright JPEG', content: JPEG } }
    }), async (context) => {
      const fileId = context.req.valid('param').id
      const content = await findPicture(services, { caller: context.get('caller'), fileId, kind })

      return sendContent(context, services, { content })
    })
  }

  return routes
}
