// Asks before signing this phone out.

import { signOutStrings } from '#strings/account.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useCore } from '#views/hooks/use-core.js'

export function SignOutDialog ({ onClose }) {
  const { session } = useCore()
  const signOut = useAction({ run: session.signOut })

  return (
    <ConfirmDialog
      danger
      title={signOutStrings.title}
      message={signOutStrings.message}
      confirmLabel={signOutStrings.signOut}
      busy={signOut.busy}
      onConfirm={signOut.start}
      onClose={onClose}
    />
  )
}
