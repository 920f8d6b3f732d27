// Marks items to be kept offline. Their badges then show how the download is going.

import { keepStrings } from '#strings/item-actions.js'
import { useAccount } from '#views/hooks/use-core.js'

import { BatchRun } from './batch-run.jsx'

export function KeepItems ({ items, onDone, onClose }) {
  const { offline } = useAccount()

  // Nothing under a lock is kept offline, so its password would not help.
  return (
    <BatchRun
      items={items}
      run={offline.keep}
      asksToUnlock={false}
      strings={keepStrings}
      onDone={onDone}
      onClose={onClose}
    />
  )
}
