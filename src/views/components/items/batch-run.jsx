// Does one thing to some items as soon as it is mounted. It shows progress that can be stopped,
// asks for the password of a lock in the way, and ends with an account of any that failed.

import { actionStrings } from '#strings/item-actions.js'
import { Dialog } from '#views/components/dialog.jsx'
import { UnlockSheet } from '#views/components/locks/unlock-sheet.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'

import { FailuresDialog } from './failures-dialog.jsx'
import { useBatch } from './use-batch.js'

/** `strings` has `running` and `failed(items)`. The other props are `useBatch`'s. */
export function BatchRun ({ strings, ...batchOptions }) {
  const { items, onClose } = batchOptions
  const { count, slow, lock, failed, stop } = useBatch(batchOptions)

  if (failed.length > 0) {
    const title = strings.failed(failed.map(({ item }) => item))

    return <FailuresDialog title={title} failed={failed} onClose={onClose} />
  }

  if (lock) {
    return (
      <UnlockSheet
        key={lock.folderId}
        folderId={lock.folderId}
        onUnlocked={() => lock.answer(true)}
        onClose={() => lock.answer(false)}
      />
    )
  }

  if (!slow) return null

  return (
    <Dialog
      title={strings.running}
      message={actionStrings.progress({ count, total: items.length })}
      actions={[{ label: actionStrings.stop, kind: 'secondary', onPress: stop }]}
      onClose={stop}
    >
      <ProgressBar fraction={count / items.length} label={strings.running} />
    </Dialog>
  )
}
