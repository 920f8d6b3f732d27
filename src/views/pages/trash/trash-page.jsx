// Trash: what was deleted and can still be restored.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { trashQuery } from '#core/files/queries.js'
import { lockedFoldersQuery } from '#core/folder-locks/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { joinDetails } from '#strings/format.js'
import { trashStrings } from '#strings/trash.js'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { Text } from '#views/components/text.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useChosen } from '#views/hooks/use-chosen.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'
import { Page } from '#views/layouts/page.jsx'

import { TrashedItemActions } from './trashed-item-actions.jsx'

export function TrashPage () {
  const { api, device } = useAccount()
  const query = useInfiniteQuery(trashQuery({ api }))
  const { chosen, choose, letGo } = useChosen(query)

  function renderItem ({ item }) {
    const detail = joinDetails([
      !item.deletedByOwner && trashStrings.deletedBy(item.deletedByName),
      trashStrings.goesIn(Date.parse(item.expiresAt) - device.clock.now())
    ])

    return <ItemRow item={item} detail={detail} onPress={choose} onActions={choose} />
  }

  return (
    <Page back title={trashStrings.title} actions={recordsOf(query.data).length > 0 && <EmptyTrashButton />}>
      <LockedFoldersNote />
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={<EmptyState icon='trash-can-outline' title={trashStrings.emptyTitle} hint={trashStrings.keptFor} />}
      />
      {chosen && <TrashedItemActions key={chosen.id} item={chosen} onClose={letGo} />}
    </Page>
  )
}

// Without it, someone who deleted a file from a locked folder would take the file for lost.
function LockedFoldersNote () {
  const { api } = useAccount()
  const { data } = useInfiniteQuery(lockedFoldersQuery({ api }))
  if (recordsOf(data).length === 0) return null

  return <Form><Text variant='caption' tone='secondary'>{trashStrings.lockedFoldersNote}</Text></Form>
}

function EmptyTrashButton () {
  const { api } = useAccount()
  const online = useOnline()
  const [asking, setAsking] = useState(false)
  const close = () => setAsking(false)

  const { start, busy } = useAction({
    run: api.files.emptyTrash,
    stale: [['trash']],
    done: trashStrings.emptied,
    onDone: close
  })

  return (
    <>
      <Button kind='dangerText' label={trashStrings.empty} disabled={!online} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={trashStrings.emptyQuestion}
          message={trashStrings.emptyWarning}
          confirmLabel={trashStrings.purge}
          busy={busy}
          onConfirm={start}
          onClose={close}
        />
      )}
    </>
  )
}
