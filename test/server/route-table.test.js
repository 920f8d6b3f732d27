// Walks every route that the server has, so that a new one cannot forget the gate.

import { randomUUID } from 'node:crypto'
import { after, before, describe, test } from 'node:test'

import { ALL_PERMISSIONS } from '@khizana/common/permissions.js'
import { eq } from 'drizzle-orm'
import { expect } from 'expect'

import { items } from '#server/db/schema/items.js'
import { readRoutes, requestTo } from '#test/support/api-routes.js'
import { newPhotoBytes } from '#test/support/gallery-upload.js'
import { bodyOf } from '#test/support/http-client.js'
import { mentions, probeRoutes } from '#test/support/probe-routes.js'
import { startTestServer } from '#test/support/server.js'
import { addFile, beginUpload, listed, lock, pathOf, share, unlock } from '#test/support/sharing.js'

const MEANT_TO_BE_PUBLIC = [
  'GET /events',
  'GET /health',
  'GET /openapi.json',
  'GET /p/{slug}',
  'GET /p/{slug}/download',
  'GET /p/{slug}/media',
  'GET /p/{slug}/poster',
  'GET /s/{slug}',
  'POST /auth/code',
  'POST /auth/signin'
]

// It is in the name and in the bytes of everything that must not get out.
const SECRET = 'classified'

let server, routes, privateRoutes
before(async () => {
  server = await startTestServer()
  routes = await readRoutes(server.stranger)
  privateRoutes = routes.filter(({ name }) => !MEANT_TO_BE_PUBLIC.includes(name))
})
after(() => server.stop())

/** An owner with one of everything. All that is secret lies inside `vault`, which is in `outer`. */
async function furnishedAccount () {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const outer = await owner.createFolder('عمل')
  const vault = await owner.createFolder('خاص', outer)
  const folder = await owner.createFolder(`${SECRET} folder`, vault)

  const bytes = Buffer.from(`${SECRET} ${randomUUID()}`)
  const file = await addFile(owner, folder, { name: `${SECRET}.txt`, bytes })
  const photo = await addFile(owner, vault, { name: `${SECRET}.gif`, bytes: newPhotoBytes() })
  const trashed = await addFile(owner, vault, { name: `${SECRET} draft.txt` })
  bodyOf(await owner.delete(pathOf(trashed)))
  await share(owner, outer, recipient, ALL_PERMISSIONS)

  const inside = { folder: folder.id, file: file.id, photo: photo.id, trashed: trashed.id }
  const around = {
    top: 'root',
    outer: outer.id,
    vault: vault.id,
    share: (await share(owner, file, recipient)).id,
    link: bodyOf(await owner.post('/links', { fileId: photo.id })).id,
    upload: (await beginUpload(owner, vault)).id
  }

  return { owner, recipient, vault, bytes, inside, around }
}

async function probeAs (person, { bytes, targets, routes = privateRoutes }) {
  const { publicId } = (await server.signUp()).user

  return probeRoutes({ routes, person, targets, bytes, publicId, q: SECRET })
}

function labelsOf (probes, isWrong) {
  return probes.filter(isWrong).map(({ label }) => label)
}

function leaks (probe) {
  return mentions(probe, SECRET)
}

function rowsOf (owner) {
  return server.services.db.select().from(items).where(eq(items.ownerUid, owner.user.uid)).orderBy(items.id)
}

test('every route is in /openapi.json, where the tests below find it', () => {
  const mounted = server.app.routes
    .filter(({ path }) => !path.endsWith('*'))
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`)

  expect(new Set(routes.map(({ name }) => name))).toEqual(new Set(mounted))
})

test('only the routes that are meant to be public answer without a token', async () => {
  const answering = []

  for (const route of routes) {
    const response = await server.stranger.send(...requestTo(route, { values: { id: randomUUID() } }))
    if (response.code !== 'signed_out') answering.push(route.name)
  }

  expect(answering.sort()).toEqual(MEANT_TO_BE_PUBLIC)
})

describe("a signed-in stranger who tries another account's ids on every route", () => {
  let owner, accountBefore, probes

  async function readAccount (around) {
    const paths = [`/shares?itemId=${around.vault}`, '/links', `/uploads/${around.upload}`, '/me']
    const answers = await Promise.all(paths.map(async (path) => bodyOf(await owner.get(path))))

    return { around, answers, rows: await rowsOf(owner) }
  }

  before(async () => {
    const { bytes, inside, around, ...people } = await furnishedAccount()
    owner = people.owner
    accountBefore = await readAccount(around)

    const [device] = await listed(owner, '/me/devices')
    const { top, ...targets } = { ...inside, ...around, device: device.id, uid: owner.user.uid }
    probes = await probeAs(await server.signUp(), { bytes, targets })
  })

  test('sends requests that are well formed enough to reach the gate', () => {
    expect(labelsOf(probes, ({ ifUnknown }) => ifUnknown?.code === 'invalid_request')).toEqual([])
  })

  test('is refused just as for an id that names nothing', () => {
    const differs = ({ response, ifUnknown }) => ifUnknown?.code && response.code !== ifUnknown.code

    expect(labelsOf(probes, differs)).toEqual([])
  })

  test('gets no name and no byte', () => {
    expect(labelsOf(probes, leaks)).toEqual([])
  })

  test('changes nothing', async () => {
    expect(await readAccount(accountBefore.around)).toEqual(accountBefore)
  })
})

for (const role of ['owner', 'recipient']) {
  describe(`the ${role} of a locked folder, who tries every route without its password`, () => {
    let account, rowsBefore, probes

    const lockedRows = async () => (await rowsOf(account.owner)).filter(({ name }) => name.includes(SECRET))

    before(async () => {
      account = await furnishedAccount()
      await lock(account.owner, account.vault)
      rowsBefore = await lockedRows()

      const targets = { ...account.inside, ...account.around }
      probes = await probeAs(account[role], { bytes: account.bytes, targets })
    })

    test('gets no name and no byte from under it', () => {
      expect(labelsOf(probes, leaks)).toEqual([])
    })

    test('is refused whatever is under it, pictures included', () => {
      const isLetIn = ({ target, response, ifUnknown }) =>
        target in account.inside && ifUnknown.code && ![403, 404, 423].includes(response.status)

      expect(labelsOf(probes, isLetIn)).toEqual([])
    })

    test('changes nothing under it', async () => {
      expect(await lockedRows()).toEqual(rowsBefore)
    })
  })
}

test('the same walk does find names and bytes once the folder is unlocked', async () => {
  const { owner, vault, bytes, inside } = await furnishedAccount()
  await lock(owner, vault)
  await unlock(owner, vault)

  const reads = privateRoutes.filter(({ method }) => method === 'GET')
  const probes = await probeAs(owner, { bytes, routes: reads, targets: { file: inside.file, top: 'root' } })

  expect(labelsOf(probes, leaks)).toEqual(expect.arrayContaining([
    'GET /files/{id}/content with id = file',
    'GET /folders/{id}/archive with id = top',
    'GET /trash'
  ]))
})
