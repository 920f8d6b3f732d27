// Shares a file or a folder with a person by their ID, and lists who has it already.

import { VIEW_ONLY } from '@khizana/common/permissions.js'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { recordsOf } from '#core/queries/paged-query.js'
import { participantsQuery, SHARE_KEYS } from '#core/sharing/queries.js'
import { common } from '#strings/common.js'
import { shareStrings } from '#strings/sharing.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

import { Participants } from './participants.jsx'
import { PermissionSwitches } from './permission-switches.jsx'
import { RecipientField } from './recipient-field.jsx'
import { useRecipient } from './use-recipient.js'

export function ShareSheet ({ item, onClose }) {
  const { api } = useAccount()
  const recipient = useRecipient()
  const [perms, setPerms] = useState(VIEW_ONLY)
  const participants = useInfiniteQuery(participantsQuery({ api, itemId: item.id }))
  const grantable = participants.data?.pages[0].grantable ?? item.can

  const share = useAction({
    run: () => api.sharing.share({ item, publicId: recipient.publicId, perms }),
    stale: SHARE_KEYS,
    done: ({ granteeName }) => shareStrings.shared(granteeName),
    onDone: startAfresh
  })

  function startAfresh () {
    Keyboard.dismiss()
    recipient.type('')
    setPerms(VIEW_ONLY)
  }

  function submit () {
    if (recipient.publicId) share.start()
    else recipient.insist()
  }

  return (
    <Sheet title={shareStrings.title(item.name)} guarded={recipient.typed !== ''} onClose={onClose}>
      <Form>
        <RecipientField recipient={recipient} />
      </Form>
      <PermissionSwitches itemType={item.type} perms={perms} grantable={grantable} onChange={setPerms} />
      <Form>
        <Button label={common.share} busy={share.busy} onPress={submit} />
      </Form>
      <Participants query={participants} shares={recordsOf(participants.data)} />
    </Sheet>
  )
}
