// Lets an owner who forgot a folder's password delete it unread, with a mailed code.

import { folderLockStrings } from '#strings/folder-locks.js'
import { DeletionForm } from '#views/components/account/deletion-form.jsx'
import { Form } from '#views/components/form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccount } from '#views/hooks/use-core.js'

export function ForgottenPasswordSheet ({ folder, onDeleted, onClose }) {
  const { folderLocks } = useAccount()

  return (
    <Sheet title={folderLockStrings.deleteTitle(folder.name)} onClose={onClose}>
      <Form><Text tone='secondary'>{folderLockStrings.forgotMessage}</Text></Form>
      <DeletionForm
        subjectId={folder.id}
        submitLabel={folderLockStrings.deleteFolder}
        run={(proof) => folderLocks.deleteUnread({ folderId: folder.id, ...proof })}
        done={folderLockStrings.deleted}
        onDone={onDeleted}
      />
    </Sheet>
  )
}
