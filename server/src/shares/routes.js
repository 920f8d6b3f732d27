// The routes for sharing, and for finding and blocking people.

import { OpenAPIHono, z } from '@hono/zod-openapi'

import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { Id, IdParams, listOf } from '#server/http/schemas.js'
import { listBlocks, unblockSender } from './blocks.js'
import { lookUpPerson } from './find-person.js'
import { editShare, shareItem } from './grant-shares.js'
import { listIncoming, listParticipants } from './list-shares.js'
import { leaveShare, revokeShare } from './revoke-shares.js'
import {
  BlockJson, IncomingShareJson, ItemType, ParticipantJson, Perms, PersonJson, ShareJson, TypedPublicId
} from './schemas.js'

const PublicIdParams = z.object({ publicId: TypedPublicId })

export function shareRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'get',
    path: '/users/by-id/{publicId}',
    summary: 'Find a person by their ID',
    params: PublicIdParams,
    gives: PersonJson
  }), async (context) => {
    const caller = context.get('caller')

    return context.json(await lookUpPerson(services, { caller, ...context.req.valid('param') }))
  })

  routes.openapi(route({
    method: 'post',
    path: '/shares',
    summary: 'Share a file or a folder with a person',
    body: z.object({ itemType: ItemType, itemId: Id, publicId: TypedPublicId, perms: Perms }),
    gives: ShareJson
  }), async (context) => {
    const caller = context.get('caller')

    return context.json(await shareItem(services, { caller, ...context.req.valid('json') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/shares',
    summary: 'List the participants of a file or a folder',
    query: PageQuery.extend({ itemId: Id }),
    gives: listOf(ParticipantJson).extend({ grantable: Perms })
  }), async (context) => {
    const caller = context.get('caller')

    return context.json(await listParticipants(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'get',
    path: '/shares/incoming',
    summary: 'List what was shared with the caller, newest first',
    query: PageQuery,
    gives: listOf(IncomingShareJson)
  }), async (context) => {
    const caller = context.get('caller')

    return context.json(await listIncoming(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'patch',
    path: '/shares/{id}',
    summary: 'Change what a share allows',
    params: IdParams,
    body: z.object({ perms: Perms }),
    gives: ShareJson
  }), async (context) => {
    return context.json(await editShare(services, { ...aboutShare(context), ...context.req.valid('json') }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/shares/{id}',
    summary: 'Revoke a share, and the reshares that came from it',
    params: IdParams
  }), async (context) => {
    await revokeShare(services, aboutShare(context))

    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'post',
    path: '/shares/{id}/leave',
    summary: 'Leave a share. Blocking its sender also ends their other shares with the caller',
    params: IdParams,
    body: z.object({ block: z.boolean().default(false) })
  }), async (context) => {
    await leaveShare(services, { ...aboutShare(context), ...context.req.valid('json') })

    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'get',
    path: '/blocks',
    summary: 'List the senders that the caller has blocked',
    query: PageQuery,
    gives: listOf(BlockJson)
  }), async (context) => {
    const caller = context.get('caller')

    return context.json(await listBlocks(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/blocks/{publicId}',
    summary: 'Unblock a sender',
    params: PublicIdParams
  }), async (context) => {
    await unblockSender(services, { caller: context.get('caller'), ...context.req.valid('param') })

    return context.body(null, 204)
  })

  return routes
}

function aboutShare (context) {
  return { caller: context.get('caller'), shareId: context.req.valid('param').id }
}
