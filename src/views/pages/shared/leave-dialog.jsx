// Asks before leaving a share. With `block`, it blocks the share's sender too.

import { SHARE_KEYS } from '#core/sharing/queries.js'
import { blockStrings, leaveStrings } from '#strings/sharing.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

export function LeaveDialog ({ share, block, onClose }) {
  const { api } = useAccount()
  const { question, warning, confirm, done } = block ? blockStrings(share.grantedByName) : leaveStrings

  const leave = useAction({
    run: () => api.sharing.leave({ shareId: share.id, block }),
    stale: [...SHARE_KEYS, ['blocks'], ['notifications']],
    done,
    onDone: onClose
  })

  return (
    <ConfirmDialog
      danger
      title={question}
      message={share.perms.reshare ? `${warning} ${leaveStrings.endsReshares}` : warning}
      confirmLabel={confirm}
      busy={leave.busy}
      onConfirm={leave.start}
      onClose={onClose}
    />
  )
}
