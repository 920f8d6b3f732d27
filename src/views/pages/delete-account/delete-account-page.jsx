// Says what deleting the account does, and does it on a mailed code.

import { deleteAccountStrings } from '#strings/account.js'
import { MailedCodeForm } from '#views/components/account/mailed-code-form.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useAccount, useCore } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

export function DeleteAccountPage () {
  const { api } = useAccount()
  const { session } = useCore()

  async function deleteAccount (proof) {
    await api.account.remove(proof)
    await session.signOut()
  }

  return (
    <Page back scroll title={deleteAccountStrings.title}>
      {deleteAccountStrings.consequences.map((row) => <ListRow key={row.title} {...row} divider={false} />)}
      <MailedCodeForm confirmLabel={deleteAccountStrings.confirm} run={deleteAccount} />
    </Page>
  )
}
