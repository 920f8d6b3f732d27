// Shares a file or a folder with a person by their ID, and lists who has it already.

import { useInfiniteQuery } from '@tanstack/react-query'

import { recordsOf } from '#core/queries/paged-query.js'
import { participantsQuery } from '#core/sharing/queries.js'
import { shareStrings } from '#strings/sharing.js'
import { Sheet } from '#views/components/sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { Participants } from './participants.jsx'
import { ShareForm } from './share-form.jsx'
import { useRecipient } from './use-recipient.js'

export function ShareSheet ({ item, onClose }) {
  const { api } = useAccount()
  const recipient = useRecipient()
  const query = useInfiniteQuery(participantsQuery({ api, itemId: item.id }))
  const shares = recordsOf(query.data)
  const grantable = query.data?.pages[0].grantable ?? item.can

  return (
    <Sheet title={shareStrings.title(item.name)} guarded={recipient.typed !== ''} onClose={onClose}>
      <ShareForm item={item} recipient={recipient} shares={shares} grantable={grantable} />
      <Participants query={query} shares={shares} />
    </Sheet>
  )
}
