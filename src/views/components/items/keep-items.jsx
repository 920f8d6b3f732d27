// Marks items to be kept offline. Their badges then show how the download is going.

import { keepStrings } from '#strings/item-actions.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useToast } from '#views/hooks/use-toast.js'

import { BatchRun } from './batch-run.jsx'

export function KeepItems ({ items, onDone, onClose }) {
  const { offline } = useAccount()
  const toast = useToast()

  function announce ({ items: kept }) {
    toast(keepStrings.done(kept))
    onDone?.()
  }

  // Nothing under a lock is kept offline, so its password would not help.
  return (
    <BatchRun
      items={items}
      run={offline.keep}
      asksToUnlock={false}
      strings={keepStrings}
      onDone={announce}
      onClose={onClose}
    />
  )
}
