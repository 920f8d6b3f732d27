// Asks where items should go, and moves them there.

import { useState } from 'react'

import { joinDetails } from '#strings/format.js'
import { moveStrings } from '#strings/item-actions.js'
import { useAccount } from '#views/hooks/use-core.js'

import { BatchRun } from './batch-run.jsx'
import { DestinationSheet } from './destination-sheet.jsx'

export function MoveItems ({ items, onDone, onClose }) {
  const { api } = useAccount()
  const [folderId, setFolderId] = useState(null)

  if (!folderId) return <DestinationSheet items={items} onChoose={setFolderId} onClose={onClose} />

  return (
    <BatchRun
      items={items}
      run={(item) => api.files.move({ item, folderId })}
      strings={{ ...moveStrings, done: movedText }}
      onDone={onDone}
      onClose={onClose}
    />
  )
}

function movedText (items, results) {
  const disabled = results.reduce((count, result) => count + result.linksDisabled, 0)

  return joinDetails([moveStrings.done(items), disabled > 0 && moveStrings.linksDisabled(disabled)])
}
