// Shared with me: each share's item, its owner and its date.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { incomingSharesQuery } from '#core/sharing/queries.js'
import { formatDate } from '#strings/dates.js'
import { joinDetails } from '#strings/format.js'
import { sharedStrings } from '#strings/sharing.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useCopy } from '#views/hooks/use-copy.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { useMe } from '#views/hooks/use-me.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'

import { IncomingShareSheet } from './incoming-share-sheet.jsx'

export function IncomingShares () {
  const { api } = useAccount()
  const { clock } = useDevice()
  const openItem = useOpenItem()
  const query = useInfiniteQuery(incomingSharesQuery({ api }))
  const [chosen, setChosen] = useState(null)

  function renderShare ({ item: share }) {
    // The server gives no name for an item beneath a lock.
    const item = { ...share.item, name: share.item.name ?? sharedStrings.lockedItem }
    const date = formatDate({ date: share.createdAt, now: clock.now() })

    return (
      <ItemRow
        item={item}
        detail={joinDetails([sharedStrings.ownedBy(share.ownerName), date])}
        onPress={() => openItem(share.item)}
        onActions={() => setChosen({ ...share, item })}
      />
    )
  }

  return (
    <>
      <PagedList query={query} renderItem={renderShare} empty={<NothingShared />} />
      {chosen && <IncomingShareSheet share={chosen} onClose={() => setChosen(null)} />}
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
