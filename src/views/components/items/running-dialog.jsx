// Shows that work on some items is under way, and offers to stop it. Many items get a count.

import { actionStrings } from '#strings/item-actions.js'
import { Dialog } from '#views/components/dialog.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'

export function RunningDialog ({ title, count, total = 1, onStop }) {
  const isCounted = total > 1

  return (
    <Dialog
      title={title}
      message={isCounted && actionStrings.progress({ count, total })}
      actions={[{ label: actionStrings.stop, kind: 'secondary', onPress: onStop }]}
      onClose={onStop}
    >
      {isCounted ? <ProgressBar fraction={count / total} label={title} /> : <LoadingState />}
    </Dialog>
  )
}
