// How objects are named and laid out. The disk and a bucket share the layout, so a plain copy moves
// a store from one to the other.

import { randomBytes } from 'node:crypto'

const NAME_BYTES = 16
const SHARD_LENGTH = 2

/** '00' to 'ff': an object lies in the shard that its name starts with. */
export const SHARDS = Array.from(
  { length: 16 ** SHARD_LENGTH },
  (_, index) => index.toString(16).padStart(SHARD_LENGTH, '0')
)

export function newObjectName () {
  return randomBytes(NAME_BYTES).toString('hex')
}

/** True of our own objects and the disk store's unfinished ones, and of nothing else that lies there. */
export function isObjectName (name) {
  return /^[0-9a-f]{32}(\.tmp)?$/.test(name)
}

export function shardPath (shard) {
  return `objects/${shard}`
}

export function objectPath (name) {
  return `${shardPath(name.slice(0, SHARD_LENGTH))}/${name}`
}
