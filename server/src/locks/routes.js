// The routes for folder passwords.

import { OpenAPIHono, z } from '@hono/zod-openapi'
import { hasPasswordLength } from '@khizana/common/folder-password.js'
import {
  MAX_FOLDER_PASSWORD_LENGTH as MAX_LENGTH, MIN_FOLDER_PASSWORD_LENGTH as MIN_LENGTH
} from '@khizana/common/limits.js'

import { CodeProof } from '#server/accounts/schemas.js'
import { FolderJson } from '#server/files/schemas.js'
import { PageQuery } from '#server/http/paging.js'
import { route } from '#server/http/route.js'
import { IdParams, listOf } from '#server/http/schemas.js'
import { deleteWithMailedCode, listLockedFolders } from './locked-folders.js'
import { replacePassword, unlockFolder } from './passwords.js'

const NewPassword = z.string()
  .refine(hasPasswordLength, `must be ${MIN_LENGTH} to ${MAX_LENGTH} characters`)
  .openapi({ minLength: MIN_LENGTH, maxLength: MAX_LENGTH })

const CurrentPassword = z.string().nullish().transform((typed) => typed ?? '')

export function lockRoutes (services) {
  const routes = new OpenAPIHono()

  routes.openapi(route({
    method: 'put',
    path: '/folders/{id}/password',
    summary: "Set or change a folder's password",
    params: IdParams,
    body: z.object({ password: NewPassword, currentPassword: CurrentPassword }),
    responses: { 204: { description: 'Done', headers: z.object({ 'Links-Disabled': z.int() }) } }
  }), async (context) => {
    const linksDisabled = await replacePassword(services, aboutFolder(context))

    return context.body(null, 204, { 'Links-Disabled': String(linksDisabled) })
  })

  routes.openapi(route({
    method: 'delete',
    path: '/folders/{id}/password',
    summary: "Remove a folder's password",
    params: IdParams,
    body: z.object({ currentPassword: CurrentPassword })
  }), async (context) => {
    await replacePassword(services, { ...aboutFolder(context), password: null })

    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'post',
    path: '/folders/{id}/unlock',
    summary: 'Trade the password for a grant, to be sent in Folder-Grants',
    params: IdParams,
    body: z.object({ password: z.string() }),
    gives: z.object({ grant: z.string() })
  }), async (context) => {
    return context.json({ grant: await unlockFolder(services, aboutFolder(context)) })
  })

  routes.openapi(route({
    method: 'post',
    path: '/folders/{id}/delete-locked',
    summary: 'Delete a locked folder with a mailed code in place of its password',
    params: IdParams,
    body: CodeProof
  }), async (context) => {
    await deleteWithMailedCode(services, aboutFolder(context))

    return context.body(null, 204)
  })

  routes.openapi(route({
    method: 'get',
    path: '/locked-folders',
    summary: "List the caller's locked folders",
    query: PageQuery,
    gives: listOf(FolderJson)
  }), async (context) => {
    const caller = context.get('caller')

    return context.json(await listLockedFolders(services, { caller, ...context.req.valid('query') }))
  })

  return routes
}

function aboutFolder (context) {
  return {
    ...context.req.valid('json'),
    caller: context.get('caller'),
    folderId: context.req.valid('param').id
  }
}
