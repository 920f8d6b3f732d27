// Turns the shares that a person holds into what they can do with one item.

import { PERMISSIONS } from '@khizana/common/permissions.js'

export const TOP_RIGHTS = { upload: true, delete: false, rename: false, reshare: false, own: true }

export function ownerRights (type) {
  return { upload: type === 'folder', delete: true, rename: true, reshare: true, own: true }
}

/** `shares` are the person's shares on the item and on the folders above it. */
export function recipientRights ({ item, shares }) {
  const granted = addUp(shares)

  // On a shared folder, delete and rename are about what is inside it.
  const overItem = addUp(shares.filter((share) => item.type === 'file' || share.itemId !== item.id))

  return {
    upload: item.type === 'folder' && granted.upload,
    delete: overItem.delete,
    rename: overItem.rename,
    reshare: granted.reshare,
    own: false
  }
}

/** The rights over something just made inside the folder that `access` is about. */
export function childRights (access, type) {
  if (access.isOwner) return ownerRights(type)

  return recipientRights({ item: { id: null, type }, shares: access.heldShares })
}

export function permsOf (share) {
  return addUp([share])
}

/** Every permission that at least one of the shares holds. */
export function addUp (shares) {
  return Object.fromEntries(
    PERMISSIONS.map((permission) => [permission, shares.some((share) => share[permission])])
  )
}
