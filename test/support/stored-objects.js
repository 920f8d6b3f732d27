// Looks at, and harms, what a test server keeps in its disk store.

import { readFile, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { eq } from 'drizzle-orm'

import { items } from '#server/db/schema/items.js'
import { findContent } from '#server/storage/content.js'
import { isObjectName, objectPath } from '#server/storage/object-names.js'
import { verifyEverything } from '#server/verifying/verify-everything.js'

export async function blobIdOf ({ services }, file) {
  const [{ blobId }] = await services.db.select().from(items).where(eq(items.id, file.id))

  return blobId
}

/** Where the parts of a file, or of its copy of that `kind`, lie on disk. */
export async function objectPathsOf (server, file, kind) {
  const { parts } = await findContent(server.services, { blobId: await blobIdOf(server, file), kind })

  return parts.map(({ name }) => join(server.env.DATA_DIR, objectPath(name)))
}

export async function countObjects ({ env }) {
  const entries = await readdir(env.DATA_DIR, { recursive: true, withFileTypes: true })

  return entries.filter(({ name }) => isObjectName(name)).length
}

/** Doing it twice puts the byte back. */
export async function flipLastByte (path) {
  const bytes = await readFile(path)
  bytes[bytes.length - 1] ^= 1

  await writeFile(path, bytes)
}

export async function verify ({ services }) {
  const lines = []
  const isClean = await verifyEverything(services, { print: (line) => lines.push(line) })

  return { isClean, output: lines.join('\n') }
}
