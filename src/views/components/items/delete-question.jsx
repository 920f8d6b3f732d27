// Asks before a deletion that Undo could not wholly put back, and lets any other go straight on.

import { useEffect, useEffectEvent, useState } from 'react'

import { common } from '#strings/common.js'
import { errorText } from '#strings/errors.js'
import { deleteStrings } from '#strings/item-actions.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useSlow } from '#views/hooks/use-slow.js'

import { RunningDialog } from './running-dialog.jsx'

export function DeleteQuestion ({ items, onConfirm, onClose }) {
  const { api } = useAccount()
  const slow = useSlow()
  const [warning, setWarning] = useState(null)

  const check = useAction({
    run: () => warningFor({ api, items }),
    onDone: (found) => (found ? setWarning(found) : onConfirm()),
    inlineError: true
  })
  const startCheck = useEffectEvent(check.start)
  useEffect(() => { startCheck() }, [])

  if (warning) {
    return (
      <ConfirmDialog
        danger
        title={deleteStrings.question(items)}
        message={warning}
        confirmLabel={common.delete}
        onConfirm={onConfirm}
        onClose={onClose}
      />
    )
  }

  if (check.error) {
    return (
      <ConfirmDialog
        title={deleteStrings.failed(items)}
        message={errorText(check.error)}
        confirmLabel={common.retry}
        onConfirm={check.start}
        onClose={onClose}
      />
    )
  }

  return slow && <RunningDialog title={deleteStrings.running} onStop={onClose} />
}

async function warningFor ({ api, items }) {
  if (items.some((item) => !item.can.own)) return deleteStrings.notYours

  const { hasShares, hasLinks } = await api.files.exposure(items)
  if (hasShares) return hasLinks ? deleteStrings.endsBoth : deleteStrings.endsShares

  return hasLinks ? deleteStrings.endsLinks : null
}
