// A kept folder as the server would list it, for browsing it with no network.

const collator = new Intl.Collator('ar', { numeric: true })

const COMPARE_BY = {
  name: (one, other) => collator.compare(one.name, other.name),
  date: (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt),
  size: (one, other) => (one.sizeBytes ?? 0) - (other.sizeBytes ?? 0)
}

/** Gives `{ folder, items }`, or null when the folder is not kept. Its path starts at what was chosen. */
export function keptListing (kept, { folderId, sort, order }) {
  const record = kept.get(folderId)
  if (!record) return null

  const items = kept.heldBy(folderId).map(({ item }) => item)
  if (record.listedAt === null && items.length === 0) return null

  return { folder: { ...record.item, path: pathTo(kept, record) }, items: sortItems(items, { sort, order }) }
}

export function sortItems (items, { sort = 'name', order = 'asc' } = {}) {
  const direction = order === 'asc' ? 1 : -1
  const rank = (item) => item.type === 'folder' ? 0 : 1

  return [...items].sort((one, other) => rank(one) - rank(other) || direction * COMPARE_BY[sort](one, other))
}

function pathTo (kept, { item, holderId }) {
  const holder = kept.get(holderId)

  return [...holder ? pathTo(kept, holder) : [], { id: item.id, name: item.name }]
}
