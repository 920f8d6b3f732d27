// Marks an item that is kept offline.

export function OfflineBadge () {
  return null
}
