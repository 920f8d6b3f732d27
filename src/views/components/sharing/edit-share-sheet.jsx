// Changes what one participant may do.

import { useState } from 'react'

import { SHARE_KEYS } from '#core/sharing/queries.js'
import { common } from '#strings/common.js'
import { shareStrings } from '#strings/sharing.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

import { PermissionSwitches } from './permission-switches.jsx'

export function EditShareSheet ({ share, onClose }) {
  const { api } = useAccount()
  const [perms, setPerms] = useState(share.perms)
  const { itemType, grantable } = share

  const save = useAction({
    run: () => api.sharing.edit({ shareId: share.id, perms }),
    stale: SHARE_KEYS,
    done: shareStrings.edited,
    onDone: onClose
  })

  return (
    <Sheet title={shareStrings.editOf(share.granteeName)} onClose={onClose}>
      <PermissionSwitches itemType={itemType} perms={perms} grantable={grantable} onChange={setPerms} />
      <Form>
        <Button label={common.save} busy={save.busy} onPress={save.start} />
      </Form>
    </Sheet>
  )
}
