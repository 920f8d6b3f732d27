// Asks for the password of a folder that stands in the way of a move or a deletion.

import { folderLockStrings } from '#strings/folder-locks.js'
import { Sheet } from '#views/components/sheet.jsx'

import { UnlockForm } from './unlock-form.jsx'

export function UnlockSheet ({ folderId, onUnlocked, onClose }) {
  return (
    <Sheet title={folderLockStrings.unlockTitle} onClose={onClose}>
      <UnlockForm autoFocus key={folderId} folderId={folderId} onUnlocked={onUnlocked} onDeleted={onClose} />
    </Sheet>
  )
}
