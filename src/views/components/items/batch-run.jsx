// Does one thing to some items as soon as it is mounted. It shows progress that can be stopped,
// asks for the password of a lock in the way, and ends with a toast for those that were done and
// an account of any that failed.

import { common } from '#strings/common.js'
import { UnlockSheet } from '#views/components/locks/unlock-sheet.jsx'
import { useSlow } from '#views/hooks/use-slow.js'
import { useToast } from '#views/hooks/use-toast.js'

import { FailuresDialog } from './failures-dialog.jsx'
import { RunningDialog } from './running-dialog.jsx'
import { useBatch } from './use-batch.js'

/**
 * `strings` has `running`, `done(items, results)` and `failed(items)`. Where there is an
 * `undo(items)`, the toast offers it.
 */
export function BatchRun ({ items, run, undo, strings, asksToUnlock = true, onDone, onClose }) {
  const toast = useToast()
  const slow = useSlow()
  const { count, total, lock, failed, stopped, stop } = useBatch({
    items, run, asksToUnlock, onDone: announce, onClose
  })

  function announce ({ done, results }) {
    toast(strings.done(done, results), undo && { label: common.undo, onPress: () => undo(done) })
    onDone?.()
  }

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

  // After Stop one call may still be on its way, and nobody should have to watch it.
  if (!slow || stopped) return null

  return <RunningDialog title={strings.running} count={count} total={total} onStop={stop} />
}
