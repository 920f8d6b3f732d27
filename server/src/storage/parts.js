// Writes and reads one part: a run of a blob's bytes, sealed as one object in the store.
// A part is `{ name, kind, number, sizeBytes }`, as in the objects table.

import { Readable, pipeline } from 'node:stream'

import { newObjectName } from './object-names.js'
import { sealedSize } from './sealed-format.js'
import { createSealer, unseal } from './sealing.js'

export const ORIGINAL = 'original'

const REMOVALS_AT_ONCE = 16

/** Resolves with the part once it is durable. It counts as stored only when its row is committed. */
export async function writePart (store, { key, kind, number, sizeBytes, source }) {
  const part = { name: newObjectName(), kind, number, sizeBytes }
  const sealer = createSealer({ key, label: labelOf(part), sizeBytes })

  // An error of the source ends the sealer too, and so comes back from `put`.
  pipeline(source, sealer, () => {})

  try {
    await store.put({ name: part.name, sizeBytes: sealedSize(sizeBytes), source: sealer })
    return part
  } finally {
    sealer.destroy()
  }
}

export function readPart (store, { key, part, start, end }) {
  return unseal({
    key,
    label: labelOf(part),
    sizeBytes: part.sizeBytes,
    readSealed: (range) => store.read({ name: part.name, ...range }),
    start,
    end
  })
}

/**
 * Removes parts that are known to have no row. Never call it after an error from the database: a
 * commit whose answer was lost may have gone through. What is left behind, the sweeper finds.
 */
export async function discardParts ({ store, log }, parts) {
  try {
    await removeObjects(store, parts)
  } catch (error) {
    log.warn({ error }, 'an unused object is left for the sweeper')
  }
}

export async function removeObjects (store, objects) {
  if (objects.length === 0) return

  await Readable.from(objects).forEach(({ name }) => store.remove(name), { concurrency: REMOVALS_AT_ONCE })
}

// A part opens only under its own name and in its own place, so neither files nor rows can be swapped.
function labelOf ({ name, kind, number }) {
  return `object/${name}/${kind}/${number}`
}
