// Deletes items and offers Undo. It asks first only where Undo could not put everything back.

import { useState } from 'react'

import { common } from '#strings/common.js'
import { deleteStrings } from '#strings/item-actions.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { useToast } from '#views/hooks/use-toast.js'

import { BatchRun } from './batch-run.jsx'
import { useUndoDeletion } from './use-undo-deletion.js'

export function DeleteItems ({ items, onDone, onClose }) {
  const { api } = useAccount()
  const toast = useToast()
  const undoDeletion = useUndoDeletion()
  const [confirmed, setConfirmed] = useState(false)
  const warning = warningFor(items)

  function announce ({ items: deleted }) {
    const undo = { label: common.undo, onPress: () => undoDeletion(deleted) }

    toast(deleteStrings.done(deleted), deleted[0].can.own ? undo : null)
    onDone?.()
  }

  if (warning && !confirmed) {
    return (
      <ConfirmDialog
        danger
        title={deleteStrings.question(items)}
        message={warning}
        confirmLabel={common.delete}
        onConfirm={() => setConfirmed(true)}
        onClose={onClose}
      />
    )
  }

  return (
    <BatchRun
      items={items}
      run={api.files.remove}
      strings={deleteStrings}
      onDone={announce}
      onClose={onClose}
    />
  )
}

function warningFor (items) {
  if (items.some((item) => !item.can.own)) return deleteStrings.notYours
  if (items.some((item) => item.sharedWith > 0)) return deleteStrings.endsShares

  return null
}
