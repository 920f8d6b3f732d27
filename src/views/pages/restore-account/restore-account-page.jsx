// Meets someone who signs in to an account that they deleted, while its files can still come back.

import { useState } from 'react'

import { restoreAccountStrings as strings } from '#strings/account.js'
import { formatDateTime } from '#strings/dates.js'
import { SignOutButton } from '#views/components/account/sign-out-button.jsx'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { useMe } from '#views/hooks/use-me.js'
import { Page } from '#views/layouts/page.jsx'

export function RestoreAccountPage () {
  const { api, profile } = useAccount()
  const { clock } = useDevice()
  const { restorableUntil } = useMe()
  const [asking, setAsking] = useState(false)
  const deadline = formatDateTime({ date: restorableUntil, now: clock.now() })

  const restore = useAction({
    run: async () => profile.replace(await api.account.restore()),
    stale: [['me']],
    done: strings.restored
  })
  const startOver = useAction({
    run: async () => profile.replace(await api.account.startOver()),
    stale: [['me']]
  })

  return (
    <Page scroll title={strings.title}>
      <EmptyState icon='history' title={strings.heading} hint={strings.until(deadline)}>
        <Button label={strings.restore} busy={restore.busy} onPress={restore.start} />
        <Button kind='danger' label={strings.startOver} onPress={() => setAsking(true)} />
        <SignOutButton />
      </EmptyState>
      {asking && (
        <ConfirmDialog
          danger
          title={strings.startOverTitle}
          message={strings.startOverMessage}
          confirmLabel={strings.startOverConfirm}
          busy={startOver.busy}
          onConfirm={startOver.start}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  )
}
