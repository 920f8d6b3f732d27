// Shared with me: each share's item, its owner, whoever passed it on, and its date.

import { useInfiniteQuery } from '@tanstack/react-query'

import { incomingSharesQuery } from '#core/sharing/queries.js'
import { formatDate } from '#strings/dates.js'
import { joinDetails } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'
import { sharedStrings, shareStrings } from '#strings/sharing.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useChosen } from '#views/hooks/use-chosen.js'
import { useCopy } from '#views/hooks/use-copy.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { useMe } from '#views/hooks/use-me.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'

import { IncomingShareActions } from './incoming-share-actions.jsx'

export function IncomingShares () {
  const { api, notifications } = useAccount()
  const { clock } = useDevice()
  const openItem = useOpenItem()
  const query = useInfiniteQuery(incomingSharesQuery({ api }))
  const { chosen, choose, letGo } = useChosen(query)

  function open (share) {
    notifications.markShareRead(share)
    openItem(share.item)
  }

  function renderShare ({ item: share }) {
    // The server gives no name for an item beneath a lock.
    const item = { ...share.item, name: share.item.name ?? itemStrings.underLock[share.itemType] }
    const detail = joinDetails([
      sharedStrings.ownedBy(share.ownerName),
      share.grantedByUid !== share.ownerUid && shareStrings.addedBy(share.grantedByName),
      formatDate({ date: share.createdAt, now: clock.now() })
    ])

    return <ItemRow item={item} detail={detail} onPress={() => open(share)} onActions={() => choose(share)} />
  }

  return (
    <>
      <PagedList query={query} renderItem={renderShare} empty={<NothingShared />} />
      {chosen && <IncomingShareActions key={chosen.id} share={chosen} onClose={letGo} />}
    </>
  )
}

function NothingShared () {
  const { publicId } = useMe()
  const copy = useCopy()

  return (
    <EmptyState icon='account-multiple-outline' title={sharedStrings.emptyTitle} hint={sharedStrings.emptyHint}>
      <Button label={sharedStrings.copyMyId} onPress={() => copy(publicId)} />
    </EmptyState>
  )
}
