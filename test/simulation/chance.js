// Random choices that follow from a seed.

import { createHash } from 'node:crypto'

export function createChance (seed) {
  let draws = 0

  const fraction = () => createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32
  const below = (limit) => Math.floor(fraction() * limit)

  return { below, happens: (odds) => fraction() < odds, oneOf: (values) => values[below(values.length)] }
}
