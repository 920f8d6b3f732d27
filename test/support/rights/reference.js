// The rules of sharing and locks, written as plainly as they can be, to hold the server against.
//
// An item is { id, type, owner, parent, locked, deleted }, a share is { id, item, from, to, source,
// perms }, and a person's `unlocked` is the set of folders that they hold a grant for.

export const PERMISSIONS = ['upload', 'delete', 'rename', 'reshare']

/** From the top down to the item. */
export function lineage (item) {
  return item ? [...lineage(item.parent), item] : []
}

export function isLive (item) {
  return lineage(item).every(({ deleted }) => !deleted)
}

function heldOver (world, person, item) {
  return world.shares.filter((share) => share.to === person && lineage(item).includes(share.item))
}

/** Null where the person may not even see the item. */
export function rights (world, person, item) {
  const own = item.owner === person
  const held = heldOver(world, person, item)
  if (!isLive(item) || (!own && held.length === 0)) return null

  const allows = (permission, shares) => own || shares.some(({ perms }) => perms[permission])
  const notOfThisFolder = held.filter((share) => share.item !== item || item.type === 'file')

  return {
    upload: item.type === 'folder' && allows('upload', held),
    delete: allows('delete', notOfThisFolder),
    rename: allows('rename', notOfThisFolder),
    reshare: allows('reshare', held),
    own
  }
}

/** The error that the person should get, or null. `passing` are the folders that must be open. */
export function refusal (world, { person, item, right, passing = lineage(item.parent) }) {
  const can = rights(world, person, item)
  if (!can || (right && !can[right])) return 'no_access'
  if (passing.some((folder) => folder.locked && !person.unlocked.has(folder))) return 'folder_locked'

  return null
}

export function holdsAll (share, perms) {
  return PERMISSIONS.every((permission) => share.perms[permission] || !perms[permission])
}

/** The share that a reshare comes from: the oldest that allows it. */
export function sourceFor (world, { person, item, perms }) {
  return heldOver(world, person, item).find((share) => share.perms.reshare && holdsAll(share, perms))
}

/** After any change: drops the shares that no longer lead back to the owner, and trims the rest. */
export function settle (world) {
  const stands = (share) => world.shares.includes(share) && isLive(share.item) &&
    (!share.source || (lineage(share.item).includes(share.source.item) && stands(share.source)))
  const holds = (share, permission) => !share || (share.perms[permission] && holds(share.source, permission))

  world.shares = world.shares.filter(stands)
  for (const share of world.shares) {
    share.perms = Object.fromEntries(PERMISSIONS.map((permission) => [permission, holds(share, permission)]))
  }
}
