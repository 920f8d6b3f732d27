// The server's main routes over a few maps. They give answers of the right shape and hold no rule:
// no rights, quota, names or hashes are checked.

import { randomUUID } from 'node:crypto'

import { ERRORS } from '@khizana/common/errors.js'
import { FREE_QUOTA_BYTES, PART_BYTES } from '@khizana/common/limits.js'
import { Hono } from 'hono'

export function refuse (context, code) {
  const { status, message } = ERRORS[code]

  return context.json({ error: { code, message } }, status, { 'Error-Code': code })
}

const noContent = (context) => context.body(null, 204)
const bytesOf = async (context) => Buffer.from(await context.req.arrayBuffer())

export function accountRoutes () {
  const person = { publicId: 'K7M2QX9', displayName: 'ليلى' }
  const user = { ...person, uid: randomUUID(), quotaBytes: FREE_QUOTA_BYTES, usedBytes: 0 }

  return new Hono()
    .get('/health', noContent)
    .post('/auth/code', (context) => context.json({ requestId: randomUUID() }))
    .post('/auth/signin', (context) => context.json({ token: randomUUID(), user }))
    .get('/me', (context) => context.json(user))
    .get(`/users/by-id/${person.publicId}`, (context) => context.json(person))
    .get('/users/by-id/:publicId', (context) => refuse(context, 'no_such_user'))
}

/** `files` maps an upload's id to `{ file, bytes }`. */
export function uploadRoutes ({ files }) {
  const uploads = new Map()
  const has = (hash) => [...files.values()].some(({ file }) => file.contentHash === hash)
  const offsetOf = (id) => uploads.get(id).parts.reduce((total, part) => total + part.length, 0)

  function store ({ id, name, contentHash, bytes }) {
    files.set(id, { file: { id, type: 'file', name, contentHash, sizeBytes: bytes.length }, bytes })

    return files.get(id).file
  }

  return new Hono()
    .get('/files', (context) => has(context.req.query('hash')) ? context.body(null) : context.notFound())
    .post('/files/known', async (context) => {
      const { hashes } = await context.req.json()
      return context.json({ stored: hashes.filter(has), deleted: [] })
    })
    .post('/uploads', async (context) => {
      const fields = await context.req.json()
      if (!uploads.has(fields.id)) uploads.set(fields.id, { ...fields, parts: [] })
      return context.json({ id: fields.id, partBytes: PART_BYTES, offset: offsetOf(fields.id) })
    })
    .put('/uploads/:id', async (context) => {
      const fields = { ...context.req.query(), id: context.req.param('id') }
      return context.json(store({ ...fields, bytes: await bytesOf(context) }))
    })
    .delete('/uploads/:id', (context) => {
      uploads.delete(context.req.param('id'))
      return noContent(context)
    })
    .use('/uploads/:id/*', async (context, next) => {
      return uploads.has(context.req.param('id')) ? next() : refuse(context, 'no_such_upload')
    })
    .put('/uploads/:id/parts/:number', async (context) => {
      const { id, number } = context.req.param()
      uploads.get(id).parts[number - 1] = await bytesOf(context)
      return context.json({ offset: offsetOf(id) })
    })
    .post('/uploads/:id/complete', (context) => {
      const upload = uploads.get(context.req.param('id'))
      return context.json(store({ ...upload, bytes: Buffer.concat(upload.parts) }))
    })
}

export function linkRoutes ({ files }) {
  const targets = new Map()

  function remember (context, { prefix, target }) {
    const slug = randomUUID()
    targets.set(slug, target)

    return { slug, url: new URL(`/${prefix}/${slug}`, context.req.url).href }
  }

  return new Hono()
    .post('/links', async (context) => {
      const { fileId } = await context.req.json()
      const link = remember(context, { prefix: 'p', target: files.get(fileId).bytes })
      return context.json({ ...link, id: link.slug, fileId })
    })
    .delete('/links/:id', (context) => {
      targets.delete(context.req.param('id'))
      return noContent(context)
    })
    .post('/short', async (context) => {
      const { url: targetUrl } = await context.req.json()
      return context.json({ ...remember(context, { prefix: 's', target: targetUrl }), targetUrl })
    })
    .get('/p/:slug', (context) => {
      const bytes = targets.get(context.req.param('slug'))
      return bytes ? context.body(bytes) : context.notFound()
    })
    .get('/s/:slug', (context) => {
      const targetUrl = targets.get(context.req.param('slug'))
      return targetUrl ? context.redirect(targetUrl) : context.notFound()
    })
}
