// Asks before offline copies leave the phone, since only a new download brings them back.

import { offlineStrings } from '#strings/offline.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { useAction } from '#views/hooks/use-action.js'

export function RemoveDialog ({ title, remove, onClose }) {
  const removal = useAction({ run: remove, onDone: onClose })

  return (
    <ConfirmDialog
      danger
      title={title}
      message={offlineStrings.removeMessage}
      confirmLabel={offlineStrings.confirmRemove}
      busy={removal.busy}
      onConfirm={removal.start}
      onClose={onClose}
    />
  )
}
