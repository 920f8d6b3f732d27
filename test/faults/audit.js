// Holds what the servers have against what they confirmed.

import { expect } from 'expect'

import { bodyOf } from '#test/support/http-client.js'
import { runServerCommand } from '#test/support/server-command.js'
import { download, hashOf, usedBytesOf } from '#test/support/uploads.js'

const totalBytes = (files) => files.reduce((total, file) => total + file.sizeBytes, 0)
const describe = (files) => files.map(({ id, name, contentHash }) => `${id} ${name} ${contentHash}`).sort()

/** Throws at the first difference, and otherwise gives a sentence of figures. */
export async function audit ({ cluster, workload: { clients, desks, tally } }) {
  for (const { owner, guest, folder, files, given } of desks) {
    expect(describe(await listAll(owner, folder))).toEqual(describe(files))
    expect((await guest.get(`/folders/${folder.id}`)).status).toBe(given ? 200 : 403)
    await expectIntact(owner, files)
  }

  for (const client of clients) {
    const files = desks.filter(({ owner }) => owner === client).flatMap((desk) => desk.files)
    expect(await usedBytesOf(client)).toBe(totalBytes(files))
  }

  await expectVerified(cluster.env)
  expect(cluster.crashes).toEqual([])

  const kept = desks.flatMap((desk) => desk.files)
  expect(kept.length).toBeGreaterThan(0)

  return `${tally.steps} steps, ${tally.cut} requests cut, ${tally.unavailable} answered 503. ` +
    `${kept.length} files (${Math.round(totalBytes(kept) / 1e6)} MB) intact, quotas exact.`
}

export async function expectIntact (person, files) {
  for (const file of files) expect(hashOf((await download(person, file)).bytes)).toBe(file.contentHash)
}

export async function expectVerified (env) {
  const { exitCode, output } = await runServerCommand('verify', env)
  if (exitCode !== 0) throw new Error(`npm run verify is not clean:\n${output}`)
}

async function listAll (person, folder) {
  const items = []
  let cursor = ''

  do {
    const page = bodyOf(await person.get(`/folders/${folder.id}/items?limit=1000&cursor=${cursor}`))
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)

  return items
}
