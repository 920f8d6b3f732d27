// Asks before something that cannot be undone.

import { common } from '#strings/common.js'

import { Dialog } from './dialog.jsx'

export function ConfirmDialog ({ title, message, confirmLabel, danger, busy, onConfirm, onClose }) {
  const actions = [
    { label: confirmLabel, kind: danger ? 'danger' : 'primary', busy, onPress: onConfirm },
    { label: common.cancel, onPress: onClose }
  ]

  return <Dialog title={title} message={message} actions={actions} onClose={onClose} />
}
