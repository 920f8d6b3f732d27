// Asks before typed text is thrown away.

import { common } from '#strings/common.js'

import { Dialog } from './dialog.jsx'

export function DiscardDialog ({ onDiscard, onClose }) {
  const actions = [
    { label: common.keepTyping, onPress: onClose },
    { label: common.discard, kind: 'danger', onPress: onDiscard }
  ]

  return <Dialog title={common.discardTitle} actions={actions} onClose={onClose} />
}
