// The menu of an item in Trash: restore it, or delete it for good.

import { useState } from 'react'

import { isolate } from '#strings/format.js'
import { restoreStrings } from '#strings/item-actions.js'
import { trashStrings } from '#strings/trash.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { BatchRun } from '#views/components/items/batch-run.jsx'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

export function TrashedItemActions ({ item, onClose }) {
  const online = useOnline()
  const [chosen, setChosen] = useState(null)

  if (chosen === 'restore') return <Restore item={item} onClose={onClose} />
  if (chosen === 'purge') return <Purge item={item} onClose={onClose} />

  return (
    <Sheet title={isolate(item.name)} onClose={onClose}>
      <MenuRow
        icon='restore'
        title={trashStrings.restore}
        disabled={!online}
        onPress={() => setChosen('restore')}
      />
      <MenuRow
        icon='delete-forever-outline'
        tone='error'
        title={trashStrings.purge}
        disabled={!online}
        onPress={() => setChosen('purge')}
      />
    </Sheet>
  )
}

function Restore ({ item, onClose }) {
  const { api } = useAccount()

  return <BatchRun items={[item]} run={api.files.restore} strings={restoreStrings} onClose={onClose} />
}

function Purge ({ item, onClose }) {
  const { api } = useAccount()

  const { start, busy } = useAction({
    run: () => api.files.purge(item),
    stale: [['trash']],
    done: trashStrings.purged,
    onDone: onClose
  })

  return (
    <ConfirmDialog
      danger
      title={trashStrings.purgeQuestion(item.name)}
      message={trashStrings.purgeWarning}
      confirmLabel={trashStrings.purge}
      busy={busy}
      onConfirm={start}
      onClose={onClose}
    />
  )
}
