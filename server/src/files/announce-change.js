// Tells everyone concerned that an item was renamed, moved, locked or deleted. Call it after the
// commit.

/** `item` is the row as it was before. `affectedUids` are those whose shares the change touched. */
export function announceChange ({ events }, item, { affectedUids = [], linksDisabled = 0 } = {}) {
  const { ownerUid } = item

  events.folderChanged({ ownerUid, folderId: item.parentId, itemId: item.id })
  if (item.type === 'folder') events.folderChanged({ ownerUid, folderId: item.id })

  if (affectedUids.length > 0) events.sharesChanged(affectedUids)
  if (linksDisabled > 0) events.toUser(ownerUid, { kind: 'linksChanged' })
}
