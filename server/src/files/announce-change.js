// Tells everyone concerned that an item was renamed, moved, locked or deleted. Call it after the
// commit.

/** `item` is the row as it was before. `affectedUids` are those whose shares the change touched. */
export function announceChange ({ events }, { item, newParentId, affectedUids, linksDisabled }) {
  const { ownerUid } = item

  events.folderChanged({ ownerUid, folderId: item.parentId })
  if (newParentId !== undefined) events.folderChanged({ ownerUid, folderId: newParentId })
  if (item.type === 'folder') events.folderChanged({ ownerUid, folderId: item.id })

  events.itemChanged(item.id)
  events.sharesChanged(affectedUids)
  if (linksDisabled > 0) events.linksChanged(ownerUid)
}
