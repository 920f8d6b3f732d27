// Says why some uploads failed, or gives null unless it is the same for all of them.

import { ROOT_ID } from '#core/files/root-id.js'
import { transferStrings } from '#strings/transfers.js'
import { useFolder } from '#views/components/items/use-folder.js'

export function useCause (failures) {
  const { lastError, folderId } = failures[0] ?? {}
  const isFull = lastError === 'storage_full'
  // An upload takes the room of its folder's owner, who may be someone else.
  const folder = useFolder({ folderId: isFull && folderId ? folderId : ROOT_ID })

  const isAlike = (failure) => failure.lastError === lastError && (!isFull || failure.folderId === folderId)
  if (failures.length === 0 || !failures.every(isAlike)) return null

  return folder && !folder.can.own ? transferStrings.ownerIsFull : transferStrings.failure(lastError)
}
