// Asks where items should go, and moves them there.

import { useState } from 'react'

import { joinDetails } from '#strings/format.js'
import { moveStrings } from '#strings/item-actions.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useToast } from '#views/hooks/use-toast.js'

import { BatchRun } from './batch-run.jsx'
import { DestinationSheet } from './destination-sheet.jsx'

export function MoveItems ({ items, onDone, onClose }) {
  const { api } = useAccount()
  const toast = useToast()
  const [folderId, setFolderId] = useState(null)

  function announce ({ items: moved, results }) {
    const disabled = results.reduce((count, result) => count + result.linksDisabled, 0)

    toast(joinDetails([moveStrings.done(moved), disabled > 0 && moveStrings.linksDisabled(disabled)]))
    onDone?.()
  }

  if (!folderId) return <DestinationSheet items={items} onChoose={setFolderId} onClose={onClose} />

  return (
    <BatchRun
      items={items}
      run={(item) => api.files.move({ item, folderId })}
      strings={moveStrings}
      onDone={announce}
      onClose={onClose}
    />
  )
}
