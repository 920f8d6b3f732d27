// Who may give or change a share, and how much it may hold.

import { ALL_PERMISSIONS, PERMISSIONS, VIEW_ONLY } from '@khizana/common/permissions.js'

import { addUp, permsOf } from '#server/access/rights.js'

// Nothing can be uploaded into a file.
export function fitToType (perms, type) {
  return { ...perms, upload: perms.upload && type === 'folder' }
}

export function isWithin (perms, ceiling) {
  return PERMISSIONS.every((permission) => !perms[permission] || ceiling[permission])
}

export function mayManage ({ caller, share }) {
  return caller.uid === share.ownerUid || caller.uid === share.grantedByUid
}

/** The most that the caller can make this share hold while it keeps its source. */
export function editCeiling ({ caller, share, source }) {
  if (!mayManage({ caller, share })) return VIEW_ONLY
  if (!source) return ALL_PERMISSIONS

  // A granter who has since lost the right to reshare can only take permissions away.
  const mayWiden = caller.uid === share.ownerUid || source.reshare
  return permsOf(mayWiden ? source : share)
}

/** The permissions that the caller could put in a new share of the item that `access` is about. */
export function grantCeiling (access) {
  if (access.isOwner) return ALL_PERMISSIONS

  return addUp(access.heldShares.filter((share) => share.reshare))
}

/** The oldest of a person's shares that alone allows a reshare with these permissions. */
export function chooseSource ({ heldShares, perms }) {
  return heldShares
    .filter((share) => share.reshare && isWithin(perms, share))
    .sort((first, second) => first.arrival - second.arrival)
    .at(0)
}
