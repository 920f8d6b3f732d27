// The owner's folders that have a password. A row opens its folder, and its dots manage the password.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { lockedFoldersQuery } from '#core/folder-locks/queries.js'
import { folderLockStrings } from '#strings/folder-locks.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { FolderPasswordSheet } from '#views/components/locks/folder-password-sheet.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'
import { Page } from '#views/layouts/page.jsx'

export function LockedFoldersPage () {
  const { api } = useAccount()
  const folders = useInfiniteQuery(lockedFoldersQuery({ api }))
  const openItem = useOpenItem()
  const [managed, setManaged] = useState(null)
  const { listTitle, emptyTitle, emptyHint } = folderLockStrings

  return (
    <Page back title={listTitle}>
      <PagedList
        query={folders}
        renderItem={({ item }) => <ItemRow item={item} onPress={openItem} onActions={setManaged} />}
        empty={<EmptyState icon='folder-lock-outline' title={emptyTitle} hint={emptyHint} />}
      />
      {managed && <FolderPasswordSheet folder={managed} onClose={() => setManaged(null)} />}
    </Page>
  )
}
