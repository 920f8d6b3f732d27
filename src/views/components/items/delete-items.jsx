// Deletes items and offers Undo. It asks first only where Undo could not put everything back.

import { useState } from 'react'

import { deleteStrings } from '#strings/item-actions.js'
import { useAccount } from '#views/hooks/use-core.js'

import { BatchRun } from './batch-run.jsx'
import { DeleteQuestion } from './delete-question.jsx'
import { useUndoDeletion } from './use-undo-deletion.js'

export function DeleteItems ({ items: selected, onDone, onUndone, onClose }) {
  const { api } = useAccount()
  const undoDeletion = useUndoDeletion(onUndone)
  const [confirmed, setConfirmed] = useState(false)
  // What is ticked while the server is being asked was not part of the question.
  const [items] = useState(selected)

  if (!confirmed) {
    return <DeleteQuestion items={items} onConfirm={() => setConfirmed(true)} onClose={onClose} />
  }

  return (
    <BatchRun
      items={items}
      run={api.files.remove}
      undo={items[0].can.own ? undoDeletion : null}
      strings={deleteStrings}
      onDone={onDone}
      onClose={onClose}
    />
  )
}
