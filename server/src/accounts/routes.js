// Signing in and out, and a person's own account and devices.

import { OpenAPIHono, z } from '@hono/zod-openapi'

import { clientAddress } from '#server/http/client-address.js'
import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { Id, IdParams, listOf } from '#server/http/schemas.js'
import { deleteAccount, restoreAccount, startOver } from './delete-account.js'
import { listDevices, savePushToken, signOutDevice } from './devices.js'
import {
  CodeProof, CodeRequest, DeviceJson, PushToken, SignInRequest, UserChanges, UserJson
} from './schemas.js'
import { mailCode } from './sign-in-codes.js'
import { signIn } from './sign-in.js'
import { changeUser, readUser } from './users.js'

export function accountRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a code to an address, whether or not it has an account',
    body: CodeRequest,
    gives: z.object({ requestId: Id })
  }), async (context) => {
    const address = clientAddress(context, services.settings)
    return context.json(await mailCode(services, { ...context.req.valid('json'), address }))
  })

  routes.openapi(route({
    method: 'post',
    path: '/auth/signin',
    summary: 'Sign a device in with a mailed code',
    body: SignInRequest,
    gives: z.object({ token: z.string(), user: UserJson })
  }), async (context) => context.json(await signIn(services, context.req.valid('json'))))

  routes.openapi(route({
    method: 'post',
    path: '/auth/signout',
    summary: 'Sign this device out'
  }), async (context) => {
    const caller = context.get('caller')
    await signOutDevice(services, { caller, deviceId: caller.deviceId })
    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'get',
    path: '/me',
    summary: 'Read your account',
    gives: UserJson
  }), async (context) => context.json(await readUser(services, context.get('caller'))))

  routes.openapi(route({
    method: 'patch',
    path: '/me',
    summary: 'Change your display name or the app lock',
    body: UserChanges,
    gives: UserJson
  }), async (context) => {
    const changes = context.req.valid('json')
    return context.json(await changeUser(services, { caller: context.get('caller'), changes }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/me',
    summary: 'Delete your account, with a fresh mailed code',
    body: CodeProof,
    gives: UserJson
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await deleteAccount(services, { caller, ...context.req.valid('json') }))
  })

  routes.openapi(route({
    method: 'post',
    path: '/me/restore',
    summary: 'Bring back your deleted account with its files',
    gives: UserJson
  }), async (context) => context.json(await restoreAccount(services, { caller: context.get('caller') })))

  routes.openapi(route({
    method: 'post',
    path: '/me/start-over',
    summary: 'Give up your deleted account for an empty one',
    gives: UserJson
  }), async (context) => context.json(await startOver(services, { caller: context.get('caller') })))

  routes.openapi(route({
    method: 'get',
    path: '/me/devices',
    summary: 'List your signed-in devices, newest first',
    query: PageQuery,
    gives: listOf(DeviceJson)
  }), async (context) => {
    const caller = context.get('caller')
    return context.json(await listDevices(services, { caller, ...context.req.valid('query') }))
  })

  routes.openapi(route({
    method: 'delete',
    path: '/me/devices/{id}',
    summary: 'Sign one of your devices out',
    params: IdParams
  }), async (context) => {
    await signOutDevice(services, { caller: context.get('caller'), deviceId: context.req.valid('param').id })
    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'put',
    path: '/me/push-token',
    summary: 'Store the push token of this device',
    body: PushToken
  }), async (context) => {
    await savePushToken(services, { caller: context.get('caller'), ...context.req.valid('json') })
    return context.body(null, 204)
  })

  return routes
}
