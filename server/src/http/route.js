// Describes a route once, for both the checking of its input and /openapi.json.

import { createRoute } from '@hono/zod-openapi'

import { cutStalledJson, limitJsonSize } from './json-body.js'
import { isPublicPath } from './public-paths.js'
import { ErrorJson } from './schemas.js'

const RAW_BYTES = { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } }

/**
 * `params`, `query`, `body` and `gives` are zod schemas. A route that gives something other than
 * JSON lists its own `responses`, and one with neither answers 204.
 */
export function route ({ params, query, body, takesBytes, gives, responses, ...operation }) {
  return createRoute({
    ...operation,
    security: isPublicPath(operation.path) ? [] : [{ token: [] }],
    middleware: body ? [cutStalledJson, limitJsonSize] : [],
    request: { params, query, body: requestBody({ body, takesBytes }) },
    responses: {
      ...(responses ?? success(gives)),
      default: { description: 'An error', content: json(ErrorJson) }
    }
  })
}

function requestBody ({ body, takesBytes }) {
  if (body) return { required: true, content: json(body) }
  if (takesBytes) return { content: RAW_BYTES }
}

function success (gives) {
  if (gives) return { 200: { description: 'The result', content: json(gives) } }

  return { 204: { description: 'Done' } }
}

function json (schema) {
  return { 'application/json': { schema } }
}
