// Asks before something that cannot be undone.

import { common } from '#strings/common.js'

import { Dialog } from './dialog.jsx'

/** `cancelLabel` is for a question about cancelling, to which "Cancel" could mean yes. */
export function ConfirmDialog ({
  title, message, confirmLabel, cancelLabel = common.cancel, danger, busy, onConfirm, onClose
}) {
  const actions = [
    { label: confirmLabel, kind: danger ? 'danger' : 'primary', busy, onPress: onConfirm },
    { label: cancelLabel, onPress: onClose }
  ]

  return <Dialog title={title} message={message} actions={actions} onClose={onClose} />
}
