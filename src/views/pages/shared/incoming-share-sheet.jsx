// What a recipient can do with a share: act on its item, leave it, or leave and block its sender.

import { useState } from 'react'

import { SHARE_KEYS } from '#core/sharing/queries.js'
import { isolate } from '#strings/format.js'
import { permissionsText, sharedStrings } from '#strings/sharing.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

export function IncomingShareSheet ({ share, onClose }) {
  const online = useOnline()
  const [step, setStep] = useState('menu')
  const { item } = share

  if (step === 'item') return <ItemActions item={item} onClose={onClose} />
  if (step !== 'menu') return <LeaveDialog share={share} block={step === 'block'} onClose={onClose} />

  return (
    <Sheet title={isolate(item.name)} onClose={onClose}>
      <ListRow icon='key-outline' title={sharedStrings.myPermissions} detail={permissionsText(share.perms)} />
      {!item.underLock && (
        <MenuRow icon='dots-horizontal' title={sharedStrings.itemActions[item.type]} onPress={() => setStep('item')} />
      )}
      <MenuRow
        icon='account-minus-outline'
        tone='error'
        title={sharedStrings.leave}
        disabled={!online}
        onPress={() => setStep('leave')}
      />
      <MenuRow
        icon='account-cancel-outline'
        tone='error'
        title={sharedStrings.block(share.grantedByName)}
        disabled={!online}
        onPress={() => setStep('block')}
      />
    </Sheet>
  )
}

function LeaveDialog ({ share, block, onClose }) {
  const { api } = useAccount()
  const leave = useAction({
    run: () => api.sharing.leave({ shareId: share.id, block }),
    stale: [...SHARE_KEYS, ['blocks']],
    done: block ? sharedStrings.blocked(share.grantedByName) : sharedStrings.left,
    onDone: onClose
  })

  return (
    <ConfirmDialog
      danger
      title={block ? sharedStrings.blockQuestion(share.grantedByName) : sharedStrings.leaveQuestion}
      message={block ? sharedStrings.blockWarning : sharedStrings.leaveWarning}
      confirmLabel={block ? sharedStrings.confirmBlock : sharedStrings.confirmLeave}
      busy={leave.busy}
      onConfirm={leave.start}
      onClose={onClose}
    />
  )
}
