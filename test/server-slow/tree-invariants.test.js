// Random changes to one tree, several at a time, must leave its rows agreeing with each other.

import { randomBytes } from 'node:crypto'
import { after, test } from 'node:test'

import { eq } from 'drizzle-orm'
import { expect } from 'expect'
import fc from 'fast-check'

import { items, trashEntries } from '#server/db/schema/items.js'
import { startTestServer } from '#test/support/server.js'
import { lock, pathOf, share, tryAddFile, unlock } from '#test/support/sharing.js'
import { restore } from '#test/support/trash.js'

const QUOTA_BYTES = 100
const FILE_BYTES = 24

const server = await startTestServer({ env: { QUOTA_BYTES: String(QUOTA_BYTES) } })
const { db } = server.services
after(server.stop)

// A step may be refused, as when its item has just been deleted. It must never fail.
const STEPS = {
  makeFolder: ({ actor, folder }) => actor.post('/folders', { name: 'مجلد', parentId: folder.id }),
  upload: ({ actor, folder }) => tryAddFile(actor, folder, { bytes: randomBytes(FILE_BYTES) }),
  move: ({ owner, live, folder }) => owner.patch(pathOf(live), { parentId: folder.id, folderId: folder.id }),
  delete: ({ actor, live }) => actor.delete(pathOf(live)),
  restore: ({ owner, trashed }) => restore(owner, trashed),
  deleteForGood: ({ owner, trashed }) => owner.delete(`/trash/${trashed.id}`)
}

const anyStep = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS), 'makeFolder', 'upload', 'delete'),
  byOwner: fc.boolean(),
  first: fc.nat(),
  second: fc.nat()
})
const anyHistory = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 3 }), { minLength: 40 })

const rowsOf = ({ user }) => db.select().from(items)
  .where(eq(items.ownerUid, user.uid))
  .orderBy(items.createdAt)
const sizeOf = (rows) => rows.reduce((total, row) => total + row.sizeBytes, 0)

async function sharedAndLockedFolders () {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const [shared, vault] = [await owner.createFolder('مشترك'), await owner.createFolder('خاص')]
  await share(owner, shared, recipient, { upload: true, delete: true })
  await lock(owner, vault)
  await unlock(owner, vault)

  return { owner, recipient, shared }
}

function takeStep ({ owner, recipient, shared }, rows, { kind, byOwner, first, second }) {
  const pick = (choices, number) => choices[number % choices.length] ?? { ...shared, type: 'file' }
  const liveRows = rows.filter((row) => row.trashId === null)

  return STEPS[kind]({
    owner,
    actor: byOwner ? owner : recipient,
    live: pick(liveRows.filter((row) => row.id !== shared.id), first),
    folder: pick(liveRows.filter((row) => row.type === 'folder'), second),
    trashed: pick(rows.filter((row) => row.trashId === row.id), first)
  })
}

async function expectAgreement (owner) {
  const rows = await rowsOf(owner)
  const entries = await db.select().from(trashEntries).where(eq(trashEntries.ownerUid, owner.user.uid))
  const rowsIn = (trashId) => rows.filter((row) => row.trashId === trashId)

  expect((await owner.get('/me')).body.usedBytes).toBe(sizeOf(rowsIn(null)))
  expect(sizeOf(entries)).toBeLessThanOrEqual(QUOTA_BYTES)
  for (const entry of entries) expect(entry.sizeBytes).toBe(sizeOf(rowsIn(entry.id)))

  for (const row of rows) {
    const parent = rows.find(({ id }) => id === row.parentId)
    const isEntry = entries.some(({ id }) => id === row.id)

    expect(row.trashId).toBe(isEntry ? row.id : parent?.trashId ?? null)
    expect(row.underLock).toBe(Boolean(parent?.underLock || parent?.passwordHash))
  }
}

test('quota, Trash and locks stay exact through random changes', async () => {
  await fc.assert(fc.asyncProperty(anyHistory, async (history) => {
    const cast = await sharedAndLockedFolders()

    for (const steps of history) {
      const rows = await rowsOf(cast.owner)
      const responses = await Promise.all(steps.map((step) => takeStep(cast, rows, step)))

      expect(responses.filter(({ status }) => status >= 500)).toEqual([])
      await expectAgreement(cast.owner)
    }
  }), { seed: 1, numRuns: 2, endOnFailure: true })
})
