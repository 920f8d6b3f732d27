// Gives a folder a password, or offers what can be done with the one it has.

import { useState } from 'react'

import { folderLockStrings } from '#strings/folder-locks.js'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'

import { ForgottenPasswordSheet } from './forgotten-password-sheet.jsx'
import { NewPasswordSheet } from './new-password-sheet.jsx'
import { RemovePasswordSheet } from './remove-password-sheet.jsx'

export function FolderPasswordSheet ({ folder, onClose }) {
  const [choice, setChoice] = useState(folder.locked ? null : 'new')

  if (choice === 'new') return <NewPasswordSheet folder={folder} onClose={onClose} />
  if (choice === 'remove') return <RemovePasswordSheet folder={folder} onClose={onClose} />
  if (choice === 'forgot') {
    return <ForgottenPasswordSheet folder={folder} onDeleted={onClose} onClose={onClose} />
  }

  return (
    <Sheet title={folderLockStrings.manageTitle(folder.name)} onClose={onClose}>
      <MenuRow icon='key-outline' title={folderLockStrings.change} onPress={() => setChoice('new')} />
      <MenuRow icon='lock-open-outline' title={folderLockStrings.remove} onPress={() => setChoice('remove')} />
      <MenuRow icon='lock-question' title={folderLockStrings.forgot} onPress={() => setChoice('forgot')} />
    </Sheet>
  )
}
