// Asks before ending one participant's share, and says how far that reaches.

import { SHARE_KEYS } from '#core/sharing/queries.js'
import { shareStrings } from '#strings/sharing.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

/** `shares` are all of the item's participants. */
export function RevokeDialog ({ share, shares, onClose }) {
  const { api } = useAccount()
  const revoke = useAction({
    run: () => api.sharing.revoke(share.id),
    stale: SHARE_KEYS,
    done: shareStrings.revoked,
    onDone: onClose
  })

  const holdsAnother = shares.some(({ id, granteeUid }) => id !== share.id && granteeUid === share.granteeUid)
  const sentences = [
    share.inherited && shareStrings.coversFolder(share.itemName),
    shareStrings.revokeWarning,
    holdsAnother && shareStrings.holdsAnother
  ]

  return (
    <ConfirmDialog
      danger
      title={shareStrings.revokeQuestion(share.granteeName)}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={shareStrings.revoke}
      cancelLabel={shareStrings.keepAccess}
      busy={revoke.busy}
      onConfirm={revoke.start}
      onClose={onClose}
    />
  )
}
