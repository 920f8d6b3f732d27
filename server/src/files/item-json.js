// A file or a folder as clients see it. Fields are picked one by one, so a new column stays private.

export function itemJson (row, { can, sharedWith = row.sharedWith ?? 0 }) {
  const json = {
    id: row.id,
    type: row.type,
    name: row.name,
    ownerUid: row.ownerUid,
    uploaderUid: row.uploaderUid,
    uploaderName: row.uploaderName,
    underLock: row.underLock,
    deleted: row.trashId !== null,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    sharedWith: can.own ? sharedWith : 0,
    can
  }

  if (row.type === 'folder') {
    json.parentId = row.parentId
    json.locked = row.passwordHash !== null
  } else {
    json.folderId = row.parentId
    json.mime = row.mime
    json.sizeBytes = row.sizeBytes
    json.contentHash = row.contentHash
    json.source = row.source
    json.deviceAssetId = can.own ? row.deviceAssetId : null
    json.takenAt = row.takenAt
    json.durationSeconds = row.durationSeconds
  }

  return json
}

/** The row for a recipient who cannot see its folder. Even a " (2)" would tell what else is there. */
export function withoutFolder (row) {
  return { ...row, parentId: null, name: row.typedName ?? row.name }
}
