// Changes what one participant may do.

import { useState } from 'react'

import { SHARE_KEYS } from '#core/sharing/queries.js'
import { shareStrings } from '#strings/sharing.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

import { PermissionSwitches } from './permission-switches.jsx'

export function EditShareSheet ({ share, onClose }) {
  const { api, uid } = useAccount()
  const [perms, setPerms] = useState(share.perms)

  const save = useAction({
    run: () => api.sharing.edit({ shareId: share.id, perms }),
    stale: SHARE_KEYS,
    done: shareStrings.edited,
    onDone: onClose
  })

  return (
    <Sheet title={shareStrings.editOf(share.granteeName)} onClose={onClose}>
      {share.inherited && (
        <Form><Text variant='label' tone='secondary'>{shareStrings.coversFolder(share.itemName)}</Text></Form>
      )}
      <PermissionSwitches
        itemType={share.itemType}
        perms={perms}
        grantable={share.grantable}
        granterName={share.grantedByUid === uid ? null : share.grantedByName}
        onChange={(change) => setPerms({ ...perms, ...change })}
      />
      <Form>
        <Button label={shareStrings.savePermissions} busy={save.busy} onPress={save.start} />
      </Form>
    </Sheet>
  )
}
