// Takes a folder's password off, given that password.

import { folderLockStrings } from '#strings/folder-locks.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { PasswordField } from './password-field.jsx'
import { usePasswordForm } from './use-password-form.js'

export function RemovePasswordSheet ({ folder, onClose }) {
  const { folderLocks } = useAccount()
  const { fieldProps, submit, busy, changed } = usePasswordForm({
    run: (currentPassword) => folderLocks.removePassword({ folderId: folder.id, currentPassword }),
    done: folderLockStrings.removed,
    onDone: () => onClose()
  })

  return (
    <Sheet title={folderLockStrings.manageTitle(folder.name)} guarded={changed} onClose={onClose}>
      <Form>
        <PasswordField {...fieldProps} autoFocus label={folderLockStrings.currentPassword} />
        <Button label={folderLockStrings.remove} busy={busy} onPress={submit} />
      </Form>
    </Sheet>
  )
}
