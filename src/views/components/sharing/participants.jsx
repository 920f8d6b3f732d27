// The people who have an item, with Edit and Revoke on the shares that this person may change.

import { useState } from 'react'

import { isolate, joinDetails } from '#strings/format.js'
import { permissionsText, shareStrings } from '#strings/sharing.js'
import { Avatar } from '#views/components/avatar.jsx'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { QueryState } from '#views/components/query-state.jsx'
import { SectionTitle } from '#views/components/section-title.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { EditShareSheet } from './edit-share-sheet.jsx'
import { RevokeDialog } from './revoke-dialog.jsx'

export function Participants ({ query, shares }) {
  if (!query.data) return <QueryState query={query} />

  return (
    <>
      <SectionTitle>{shareStrings.participants}</SectionTitle>
      {shares.map((share) => <Participant key={share.id} share={share} shares={shares} />)}
      {shares.length === 0 && (
        <Form><Text variant='label' tone='secondary'>{shareStrings.noParticipants}</Text></Form>
      )}
      {query.hasNextPage && (
        <Button kind='text' label={shareStrings.more} busy={query.isFetching} onPress={query.fetchNextPage} />
      )}
    </>
  )
}

function Participant ({ share, shares }) {
  const { uid } = useAccount()
  const [step, setStep] = useState(null)
  const close = () => setStep(null)
  const name = share.granteeName

  const detail = joinDetails([
    permissionsText(share.perms),
    share.grantedByUid !== uid && shareStrings.addedBy(share.grantedByName),
    share.inherited && shareStrings.throughFolder(share.itemName)
  ])

  const buttons = (
    <>
      <Button
        kind='text'
        label={shareStrings.edit}
        accessibilityLabel={shareStrings.editOf(name)}
        onPress={() => setStep('edit')}
      />
      <Button
        kind='dangerText'
        label={shareStrings.revoke}
        accessibilityLabel={shareStrings.revokeOf(name)}
        onPress={() => setStep('revoke')}
      />
    </>
  )

  return (
    <>
      <ListRow
        title={isolate(name)}
        detail={detail}
        start={<Avatar name={name} />}
        end={share.canEdit && buttons}
      />
      {step === 'edit' && <EditShareSheet share={share} onClose={close} />}
      {step === 'revoke' && <RevokeDialog share={share} shares={shares} onClose={close} />}
    </>
  )
}
