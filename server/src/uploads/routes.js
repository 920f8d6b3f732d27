// The routes that take files in. Every call can be repeated with the same id.

import { OpenAPIHono } from '@hono/zod-openapi'

import { route } from '#server/http/route.js'
import { IdParams } from '#server/http/schemas.js'
import { cancelUpload } from './cancel-upload.js'
import { completeUpload } from './complete-upload.js'
import { describeUpload, openUpload } from './open-upload.js'
import { receivePart } from './receive-part.js'
import { receiveWhole } from './receive-whole.js'
import { answerAfterBody } from './request-body.js'
import { createRunningHashes } from './running-hashes.js'
import {
  NewUpload, OffsetJson, PartParams, UploadedFileJson, UploadJson, WholeUploadQuery
} from './schemas.js'

export function uploadRoutes (services) {
  const routes = new OpenAPIHono()
  const hashes = createRunningHashes()
  const target = (context) => ({ caller: context.get('caller'), ...context.req.valid('param') })

  routes.on('PUT', ['/uploads/:id', '/uploads/:id/parts/:number'], answerAfterBody)

  routes.openapi(route({
    method: 'post',
    path: '/uploads',
    summary: 'Open or resume an upload',
    body: NewUpload,
    gives: UploadJson
  }), async (context) => context.json(
    await openUpload(services, { caller: context.get('caller'), ...context.req.valid('json') })
  ))

  routes.openapi(route({
    method: 'get',
    path: '/uploads/{id}',
    summary: 'How much of an upload is confirmed',
    params: IdParams,
    gives: UploadJson
  }), async (context) => context.json(await describeUpload(services, target(context))))

  routes.openapi(route({
    method: 'put',
    path: '/uploads/{id}/parts/{number}',
    summary: 'Send the next part',
    params: PartParams,
    takesBytes: true,
    gives: OffsetJson
  }), async (context) => context.json(
    await receivePart(services, { ...target(context), request: context.env.incoming, hashes })
  ))

  routes.openapi(route({
    method: 'post',
    path: '/uploads/{id}/complete',
    summary: 'Check the parts and make the file',
    params: IdParams,
    gives: UploadedFileJson
  }), async (context) => context.json(await completeUpload(services, { ...target(context), hashes })))

  routes.openapi(route({
    method: 'put',
    path: '/uploads/{id}',
    summary: 'Send a small file in one request',
    params: IdParams,
    query: WholeUploadQuery,
    takesBytes: true,
    gives: UploadedFileJson
  }), async (context) => context.json(await receiveWhole(services, {
    ...target(context), ...context.req.valid('query'), request: context.env.incoming
  })))

  routes.openapi(route({
    method: 'delete',
    path: '/uploads/{id}',
    summary: 'Cancel an upload',
    params: IdParams
  }), async (context) => {
    await cancelUpload(services, target(context))
    return context.body(null, 204)
  })

  return routes
}
