// Says what deleting the account does, and does it on a mailed code.

import { deleteAccountStrings } from '#strings/account.js'
import { DeletionForm } from '#views/components/account/deletion-form.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useAccount, useCore } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

export function DeleteAccountPage () {
  const { session } = useCore()
  const { uid } = useAccount()
  const { title, stops, canReturn, staysWithOthers, confirm } = deleteAccountStrings

  return (
    <Page back scroll title={title}>
      <ListRow {...stops} icon='link-off' divider={false} />
      <ListRow {...canReturn} icon='history' divider={false} />
      <ListRow {...staysWithOthers} icon='folder-account-outline' divider={false} />
      <DeletionForm subjectId={uid} submitLabel={confirm} run={session.deleteAccount} />
    </Page>
  )
}
