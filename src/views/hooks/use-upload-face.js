// The name and the picture to show for an upload. One that is bound for a locked folder gives
// neither away while that folder is locked.

import { useSelector } from 'react-redux'

import { transferStrings } from '#strings/transfers.js'

export function useUploadFace ({ name, asset, locksAbove = [], lockedFolderId }) {
  const locks = lockedFolderId ? [...locksAbove, lockedFolderId] : locksAbove
  const isLocked = useSelector((state) => locks.some((folderId) => !state.folderLocks.grants[folderId]))
  if (isLocked) return { name: transferStrings.lockedFile }

  // iOS tells an asset's name only once it has been opened.
  return { name: name ?? transferStrings.kindOf(asset), asset }
}
